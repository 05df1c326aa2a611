import { Language, StreamLanguage, type StreamParser } from '@codemirror/language';
import { Tree } from '@lezer/common';
import type { Grammar, Mode } from './lexicon';
import { finishedParse, PieceParser } from './parsers';
import type { Piece } from './pieces';

/**
 * Puts a stream parser under the window mechanism. For each chunk it starts from `startState` and reads the
 * open regions' headers, then the chunk. Indentation is left to an `indentService` in the grammar's `support`.
 */
export function streamGrammar<State>(spec: StreamParser<State>, lexicon: Mode): Grammar {
  const { data, parser, name } = StreamLanguage.define(spec);
  // StreamLanguage misreads a gap that starts with an empty line, so it is given the pieces as one text.
  const joining = new PieceParser((pieces) =>
    finishedParse(spread(parser.parse(pieces.map(({ text }) => text).join('')), pieces)),
  );
  return { language: new Language(data, joining, [], name), lexicon };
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
