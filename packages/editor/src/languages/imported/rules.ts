// Compiles a definition into token sets.
import type { UserGrammar, UserSpan, UserStyleName } from '@tabbed/core';
import { block, literal, shortLiteral, type Edge } from '../stream/nesting';
import { TokenSet } from './tokenSet';

export type FoldRole = keyof UserGrammar['folds']['words'];

/** What a token is. */
export interface Meaning {
  style: UserStyleName;
  edges?: readonly Edge[];
  /** The index of the span that it starts. */
  span?: number;
  /** Its part in a fold, if it is a marker in a comment. */
  marker?: FoldRole;
}

export interface Span extends Pick<UserSpan, 'style' | 'endsWithLine' | 'nests'> {
  escapes: TokenSet<true>;
  closers: TokenSet<true>;
  isComment: boolean;
  edges: typeof literal;
}

const foldRoles = ['open', 'middle', 'close'] as const;

export function compile(grammar: UserGrammar) {
  const set = <Value>() => new TokenSet<Value>(grammar.caseSensitive);
  const delimiters = new Map<UserStyleName, TokenSet<Meaning>>();
  const comments = set<Meaning>();
  /** Everything that ends a word by touching it. */
  const touching = set<true>();

  const spans = grammar.spans.map(({ style, open, escape, close, endsWithLine, nests }, index): Span => {
    const isComment = style === 'comment' || style === 'lineComment';
    const edges = style === 'comment' && grammar.folds.comments ? literal : shortLiteral;
    const openers = isComment ? comments : (delimiters.get(style) ?? set<Meaning>());
    if (!isComment) delimiters.set(style, openers);
    openers.add(open, { style, span: index, edges: edges.open });
    if (style !== 'lineComment' || grammar.lineCommentsStart === 'anywhere') touching.add(open, true);
    const [escapes, closers] = [set<true>().add(escape, true), set<true>().add(close, true)];
    return { style, endsWithLine, nests, escapes, closers, isComment, edges };
  });

  const [symbols, words, prefixes, markers] = [
    set<Meaning>(),
    set<Meaning>(),
    set<Meaning>(),
    set<Meaning>(),
  ];
  for (const role of foldRoles) {
    symbols.add(grammar.folds.markers[role], { style: 'foldMarker', edges: block[role] });
    touching.add(grammar.folds.markers[role], true);
    words.add(grammar.folds.words[role], { style: 'foldWord', edges: block[role] });
    markers.add(grammar.folds.inComments[role], { style: 'foldComment', marker: role });
  }
  symbols.add(grammar.operators, { style: 'operator' });
  touching.add(grammar.operators, true);
  for (const group of grammar.keywords)
    (group.prefix ? prefixes : words).add(group.words, { style: group.style });
  words.add(grammar.operatorWords, { style: 'operator' });

  return {
    spans,
    delimiters: [...delimiters.values()],
    comments,
    touching,
    symbols,
    words,
    prefixes,
    markers,
  };
}
