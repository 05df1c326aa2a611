import { FileError } from './types';

const MEGABYTE = 1024 * 1024;

export const missingFile = (name: string) =>
  new FileError('missing', `${name} has been moved, renamed or deleted.`);

export const accessDenied = (name: string) =>
  new FileError('denied', `Tabbed no longer has permission to use ${name}.`);

export const diskFull = (name: string) =>
  new FileError('disk-full', `There is not enough free space for ${name}.`);

export const tooLarge = (name: string, maxBytes: number) =>
  new FileError('too-large', `${name} is over ${maxBytes / MEGABYTE} MB, the most that Tabbed opens here.`);

export const failure = (name: string, cause: unknown) =>
  new FileError('failed', `Could not use ${name}: ${cause instanceof Error ? cause.message : String(cause)}`);

/** What messages call a private file, whose own name would mean nothing to the user. */
export const WORKING_COPY = 'the working copy';
