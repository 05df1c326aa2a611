import * as v from 'valibot';

export const bookmarkSchema = v.object({
  /** Unique within its document. */
  id: v.number(),
  line: v.pipe(v.number(), v.integer(), v.minValue(1)),
  label: v.nullable(v.string()),
});

export type Bookmark = v.InferOutput<typeof bookmarkSchema>;
