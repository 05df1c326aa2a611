import * as v from 'valibot';

/** The user's own chord for the command with this id. Null if they took its keys away. */
export const shortcutSchema = v.object({ id: v.string(), chord: v.nullable(v.string()) });
