/** Lexers don't go deeper than this, which keeps their states small. */
export const MAX_NESTING = 50;

/** A kind of range that tokens open and close. */
export interface Nest {
  /** A closer also ends the open ranges of a lower rank, and can't reach past one of a higher rank. */
  rank: number;
  /** Lines inside are indented a step further, as they would be without the range, or not at all. */
  lines: 'indented' | 'level' | 'verbatim';
  folds: boolean;
  /** Its closer is indented with the body, not with the opener. */
  trailing?: boolean;
}

export interface Edge {
  nest: Nest;
  opens: boolean;
}

function edgesOf(nest: Nest) {
  const [open, close] = [true, false].map((opens) => ({ nest, opens })) as [Edge, Edge];
  return { open: [open], close: [close], middle: [close, open] } as const;
}

/** `BEGIN`, `then`, `{`: these may be unbalanced, and mean nothing to the lexer. */
export const block = edgesOf({ rank: 0, lines: 'indented', folds: true });
/** From a `case` pattern to its `;;`. */
export const arm = edgesOf({ rank: 1, lines: 'indented', folds: true, trailing: true });
/** `#if`, an INI section, a marker in a comment. */
export const section = edgesOf({ rank: 1, lines: 'level', folds: true });

// The lexer's state follows the next three, so it closes each one that it opens.
export const group = edgesOf({ rank: 2, lines: 'indented', folds: true });
export const literal = edgesOf({ rank: 2, lines: 'verbatim', folds: true });
export const shortLiteral = edgesOf({ rank: 2, lines: 'verbatim', folds: false });

/** How many of the open ranges, given innermost first, a closer ends. */
export function endedBy(closer: Nest, open: Iterable<Nest>): number {
  let count = 0;
  for (const { rank } of open) {
    count++;
    if (rank >= closer.rank) return rank === closer.rank ? count : 0;
  }
  return 0;
}
