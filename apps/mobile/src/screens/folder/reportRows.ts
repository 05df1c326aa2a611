import type { MatchedLine } from '@tabbed/core';
import { counted } from '../../counted';
import type { FoundFile, Hit, Report } from '../../documents/folders/folderView';

export type ReportRow = { file: FoundFile } & (
  | { kind: 'file'; note: string; line?: MatchedLine }
  | { kind: 'skipped'; note: string }
  | { kind: 'line'; line: MatchedLine }
);

export function summaryOf({ kind, phase, files, matches, hits, skipped }: Report): string {
  const found = counted(matches, 'match', 'matches');
  const searched = counted(files, 'file');
  const sentences =
    kind === 'replace'
      ? [
          phase === 'running' && 'Replacing…',
          `Replaced ${found} in ${searched}.`,
          phase === 'cancelled' && 'The rest was cancelled.',
        ]
      : [
          hits.length > 0
            ? `${found} in ${counted(hits.length, 'file')}.`
            : phase !== 'running' && 'No matches.',
          {
            running: `Searching… ${searched} so far.`,
            done: `Searched ${searched}.`,
            cancelled: `Cancelled after ${searched}.`,
            'at-limit': `Stopped at the limit of ${searched}. Filter by extension, or open a smaller folder.`,
          }[phase],
        ];
  return [...sentences, skipped.length > 0 && `Skipped ${skipped.length}.`].filter(Boolean).join(' ');
}

const noteOn = ({ count, lines, more, hash, ambiguous }: Hit) =>
  [
    counted(count, 'match', 'matches'),
    more && `${counted(lines.length, 'line')} shown`,
    hash === null && 'unsaved text',
    ambiguous && 'encoding unknown',
  ]
    .filter(Boolean)
    .join(' · ');

/** Each file over its lines, and then the files that were skipped. */
export function rowsOf({ hits, skipped }: Report): ReportRow[] {
  const rows: ReportRow[] = [];
  for (const hit of hits) {
    const { file, lines } = hit;
    rows.push({ kind: 'file', file, note: noteOn(hit), line: lines[0] });
    for (const line of lines) rows.push({ kind: 'line', file, line });
  }
  for (const { file, reason } of skipped) rows.push({ kind: 'skipped', file, note: reason });
  return rows;
}
