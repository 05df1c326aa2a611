import { editsBetween } from './edits';
import type { Edit, FormatRequest, Formatter } from './types';

/** Makes a formatter into the handler of a worker. */
export function formatJob(format: Formatter): (request: FormatRequest) => Promise<Edit[]> {
  return async ({ text, ...options }) =>
    text.trim() === '' ? [] : editsBetween(text, await format(text, options));
}
