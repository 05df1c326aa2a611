import {
  indentService,
  Language,
  StreamLanguage,
  StringStream,
  type IndentContext,
  type StreamParser,
} from '@codemirror/language';
import { Tree } from '@lezer/common';
import type { Grammar, Mode } from './lexicon';
import { finishedParse, PieceParser } from './parsers';
import { piecesOf, type Piece } from './pieces';
import { outlineField } from './syntax';

/**
 * Puts a stream parser under the window mechanism. For each chunk it starts from `startState` and reads the
 * open regions' headers, then the chunk. Its `indent` gets the state after the same text, up to the line.
 */
export function streamGrammar<State>(spec: StreamParser<State>, lexicon: Mode): Grammar {
  const { data, parser, name } = StreamLanguage.define(spec);
  // StreamLanguage misreads a gap that starts with an empty line, so it is given the pieces as one text.
  const joining = new PieceParser((pieces) =>
    finishedParse(spread(parser.parse(pieces.map(({ text }) => text).join('')), pieces)),
  );
  return {
    language: new Language(data, joining, [], name),
    lexicon,
    support: indentService.of((context, pos) => indentation(spec, context, pos)),
  };
}

/** Moves the tokens of a tree over joined pieces to the pieces' own positions. */
function spread(joined: Tree, pieces: readonly Piece[]): Tree {
  const tokens: Tree[] = [];
  const positions: number[] = [];
  const origin = pieces[0]!.from;
  let start = 0;
  for (const piece of pieces) {
    const end = start + piece.text.length;
    joined.iterate({
      from: start,
      to: end,
      enter(node) {
        const [from, to] = [Math.max(node.from, start), Math.min(node.to, end)];
        if (node.type.isTop || from >= to) return;
        tokens.push(new Tree(node.type, [], [], to - from));
        positions.push(piece.from - origin + from - start);
      },
    });
    start = end;
  }
  const last = pieces.at(-1)!;
  return new Tree(joined.type, tokens, positions, last.from + last.text.length - origin);
}

function indentation<State>(spec: StreamParser<State>, context: IndentContext, pos: number): number | null {
  if (!spec.indent || !spec.startState) return null;
  const { doc, tabSize } = context.state;
  const pieces = piecesOf(doc, context.state.field(outlineField).chunkAt(pos));
  const before = pieces.map(({ from, text }) => text.slice(0, Math.max(0, pos - from))).join('');
  const state = spec.startState(context.unit);
  for (const line of before.replace(/\n$/, '').split('\n')) {
    const stream = new StringStream(line, tabSize, context.unit);
    if (!line) spec.blankLine?.(state, context.unit);
    for (let stalls = 0; !stream.eol() && stalls < 10; stalls = stream.pos > stream.start ? 0 : stalls + 1) {
      stream.start = stream.pos;
      spec.token(stream, state);
    }
  }
  return spec.indent(state, context.textAfterPos(pos).trimStart(), context);
}
