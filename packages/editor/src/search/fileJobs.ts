import type { Encoding, FileMatches, LineEnding, Query } from '@tabbed/core';
import { readFileText, withPlainBreaks } from './fileText';
import { replaceInFile } from './replaceInFile';
import { searchText } from './searchFile';

export interface FileBytes {
  bytes: Uint8Array;
  encoding: Encoding | null;
}

export type FileJob = { query: Query } & (
  | { source: FileBytes | string; maxLines: number }
  | { source: FileBytes; replacement: string; lineEnding: LineEnding }
);

export function runFileJob(job: FileJob): FileMatches | ReturnType<typeof replaceInFile> {
  if ('replacement' in job) return replaceInFile(readFileText(job.source.bytes, job.source.encoding), job);
  const { source, query, maxLines } = job;
  if (typeof source === 'string') return { ...searchText(source, query, maxLines), ambiguous: false };
  const { raw, encoding } = readFileText(source.bytes, source.encoding);
  return { ...searchText(withPlainBreaks(raw), query, maxLines), ambiguous: encoding === null };
}
