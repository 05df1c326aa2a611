import type { StringStream } from '@codemirror/language';
import type { UserGrammar } from '@tabbed/core';
import { takeSpace, type Lexer, type LexerState } from '../stream/lexer';
import { MAX_NESTING, section } from '../stream/nesting';
import { numberReader } from './numbers';
import { compile, type FoldRole, type Meaning, type Span } from './rules';
import { styleTags } from './tags';
import type { Match } from './tokenSet';

interface State extends LexerState {
  /** The indexes of the open spans, innermost last. */
  open: readonly number[];
  /** The line ended with the open span's escape. */
  joined: boolean;
  /** A fold marker in the open comment. It counts from the comment's end, so that the two nest. */
  marker: FoldRole | null;
}

type Found = Match<Meaning> | undefined;

const isSpace = (text: string, pos: number) => text.charCodeAt(pos) <= 32;

/** Reads text as Notepad++ does for a User Defined Language. */
export function importedLexer(grammar: UserGrammar): Lexer<State> {
  const { spans, delimiters, comments, touching, symbols, words, prefixes, markers } = compile(grammar);
  const innermost = ({ open }: State) => (open.length > 0 ? spans[open.at(-1)!] : undefined);

  const endsWord = (text: string, pos: number, span?: Span) =>
    pos >= text.length ||
    isSpace(text, pos) ||
    touching.at(text, pos) !== undefined ||
    span?.closers.at(text, pos) !== undefined;
  const numberEnd = numberReader(grammar, endsWord);

  function wordEnd(text: string, from: number, span?: Span): number {
    let pos = from + 1;
    while (!endsWord(text, pos, span) && !span?.escapes.at(text, pos)) pos++;
    return pos;
  }

  function mayStartLineComment(text: string, pos: number): boolean {
    if (grammar.lineCommentsStart === 'anywhere' || pos === 0) return true;
    return grammar.lineCommentsStart === 'afterIndent' && text.search(/\S/) === pos;
  }

  /** The first delimiter that matches, unless a comment's opener is as long. */
  function opener(text: string, pos: number, allowed: (match: Match<Meaning>) => boolean): Found {
    const comment = comments.at(
      text,
      pos,
      (match) => allowed(match) && (match.value.style !== 'lineComment' || mayStartLineComment(text, pos)),
    );
    for (const set of delimiters) {
      const delimiter = set.at(text, pos, allowed);
      if (delimiter) return comment && comment.length >= delimiter.length ? comment : delimiter;
    }
    return comment;
  }

  /** The token at `pos`, out of those that are recognised inside `span`, or all of them outside any. */
  function find(text: string, pos: number, span?: Span): Found {
    const allowed = ({ value }: Match<Meaning>) => !span || span.nests.includes(value.style);
    const isWhole = ({ length }: Match<Meaning>) => endsWord(text, pos + length, span);
    const found = (span?.isComment && markers.at(text, pos, isWhole)) || opener(text, pos, allowed);
    if (found) return found;
    const symbol = symbols.at(text, pos, allowed);
    const word = words.at(text, pos, (match) => allowed(match) && isWhole(match));
    if (word && word.length > (symbol?.length ?? 0)) return word;
    const length = !span || span.nests.includes('number') ? numberEnd(text, pos) - pos : 0;
    if (length > (symbol?.length ?? 0)) return { length, value: { style: 'number' } };
    if (symbol) return symbol;
    const prefix = prefixes.at(text, pos, allowed);
    return prefix && { ...prefix, length: wordEnd(text, pos + prefix.length - 1, span) - pos };
  }

  function closeSpan(state: State, span: Span): void {
    state.open = state.open.slice(0, -1);
    state.edges = [...(state.edges ?? []), ...span.edges.close];
    if (!state.marker || state.open.length > 0) return;
    state.edges = [...state.edges, ...section[state.marker]];
    state.marker = null;
  }

  /** Reads an escape or the closer of the open span. */
  function boundary(stream: StringStream, state: State, span: Span): boolean {
    const { string: text, pos } = stream;
    const afterEscape = span.escapes.skip(text, pos);
    const afterCloser = span.closers.skip(text, pos);
    if (afterEscape > pos) {
      stream.pos = Math.max(span.closers.skip(text, afterEscape), span.escapes.skip(text, afterEscape));
      // Where the escape is the closer, as in 'it''s', a single one closes.
      if (stream.pos > afterEscape || afterCloser === pos) {
        state.joined = afterEscape === text.length;
        return true;
      }
    }
    if (afterCloser === pos) return false;
    stream.pos = afterCloser;
    closeSpan(state, span);
    return true;
  }

  return {
    name: 'imported',
    tokenTable: styleTags,
    start: () => ({ open: [], joined: false, marker: null }),
    token(stream, state) {
      state.edges = undefined;
      const span = innermost(state);
      if ((span && boundary(stream, state, span)) || takeSpace(stream)) return span?.style ?? null;
      const found = find(stream.string, stream.pos, span);
      if (!found) {
        stream.pos = wordEnd(stream.string, stream.pos, span);
        return span?.style ?? null;
      }
      const { style, edges, marker, span: opened } = found.value;
      stream.pos += found.length;
      if (state.open.length >= MAX_NESTING) return style;
      if (opened !== undefined) state.open = [...state.open, opened];
      state.edges = edges;
      state.marker = marker ?? state.marker;
      return style;
    },
    endLine(state) {
      state.edges = undefined;
      for (let span; !state.joined && (span = innermost(state))?.endsWithLine;) closeSpan(state, span);
      state.joined = false;
    },
  };
}
