import fuzzysort from 'fuzzysort';
import { commands } from './table';
import type { Command } from './types';

/** The palette's rows for what the user has typed, best first. */
export function searchCommands(query: string): readonly Command[] {
  const listed = commands.filter(({ hidden }) => !hidden);
  if (!query.trim()) return listed;
  return fuzzysort
    .go(query, listed, { key: 'title', threshold: 0, limit: listed.length })
    .map(({ obj }) => obj);
}
