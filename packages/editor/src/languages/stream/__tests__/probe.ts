import { insertNewlineAndIndent, toggleComment } from '@codemirror/commands';
import { foldable, indentRange, indentUnit, StreamLanguage, StringStream } from '@codemirror/language';
import { EditorState } from '@codemirror/state';
import fc from 'fast-check';
import { windowed } from '../../window';
import { eachSpan, paintTree } from '../../window/colors';
import { streamParser } from '../lexer';
import { endedBy } from '../nesting';

/** Asks a grammar what an editor would. `‸` marks the caret. */
export function probe(grammar, lexer) {
  const extensions = [windowed(grammar), indentUnit.of('  ')];
  const stateOf = (text) =>
    EditorState.create({
      doc: text.replace('‸', ''),
      selection: { anchor: Math.max(0, text.indexOf('‸')) },
      extensions,
    });

  function run(command, text) {
    let state = stateOf(text);
    command({ state, dispatch: (tr) => (state = tr.state) });
    return state;
  }

  function paint(state, from = 0, to = state.doc.length) {
    const painted = Array(to - from).fill('');
    eachSpan(state, { from, to }, (a, b, classes) => painted.fill(classes, a - from, b - from));
    return painted;
  }

  /** Each fold as its first line and the last one that it hides. */
  function foldsOf(state) {
    const { doc } = state;
    return Array.from({ length: doc.lines }, (_, i) => doc.line(i + 1)).flatMap(({ number, from, to }) => {
      const fold = foldable(state, from, to);
      return fold ? [[number, doc.lineAt(fold.to).number]] : [];
    });
  }

  const whole = StreamLanguage.define(streamParser(lexer)).parser;
  const paintWhole = (text) =>
    paintTree(whole.parse(text), [{ from: 0, text }], { from: 0, to: text.length });

  /** The ranges with a line between their ends that one pass over the whole text finds, as pairs of lines. */
  function rangesOfWhole(text) {
    const state = lexer.start();
    const open = [];
    const ranges = [];
    text.split('\n').forEach((line, index) => {
      const stream = new StringStream(line, 4, 2);
      for (let done = false; !done; stream.start = stream.pos) {
        state.edges = undefined;
        if ((done = stream.eol())) lexer.endLine(state, line);
        else lexer.token(stream, state);
        for (const { nest, opens } of state.edges ?? []) {
          const nests = open.map((range) => range.nest);
          if (opens) open.unshift({ nest, first: index + 1 });
          else
            for (const { nest: ended, first } of open.splice(0, endedBy(nest, nests)))
              if (ended.folds && index > first) ranges.push([first, index + 1]);
        }
      }
    });
    return ranges;
  }

  return {
    stateOf,
    paint,
    paintWhole,
    /** The runs of text that carry a class. */
    marked(text, name) {
      const has = paint(stateOf(text)).map((classes) => classes.split(' ').includes(name));
      return text
        .replace(/./g, (char, at) => (has[at] ? char : '\n'))
        .split('\n')
        .filter(Boolean);
    },
    folds: (text) => foldsOf(stateOf(text)),
    enter(text) {
      const { doc, selection } = run(insertNewlineAndIndent, text);
      return `${doc.sliceString(0, selection.main.head)}‸${doc.sliceString(selection.main.head)}`;
    },
    reindent(text) {
      const state = stateOf(text.replace(/^ +/gm, ''));
      return indentRange(state, 0, state.doc.length).apply(state.doc).toString();
    },
    toggleComment: (text) => run(toggleComment, text).doc.toString(),

    /** Reads random runs of `fragments`, which must neither throw nor hang nor differ from a whole parse. */
    fuzz(fragments) {
      const piece = fc.oneof(
        { arbitrary: fc.constantFrom(...fragments, ' ', '\n'), weight: 12 },
        { arbitrary: fc.string({ unit: 'binary', maxLength: 2 }), weight: 1 },
      );
      fc.assert(
        fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
          const state = stateOf(pieces.join(''));
          expect(paint(state)).toEqual(paintWhole(state.doc.toString()));
          foldsOf(state);
          indentRange(state, 0, state.doc.length);
        }),
        { numRuns: 300 },
      );
    },

    /**
     * Builds long documents from `parts`, whose `…` stands for more parts, then edits them and jumps about.
     * Colours and folds must be those of one pass over the whole text.
     */
    checkWindow(parts, insertions) {
      const { part } = fc.letrec((tie) => ({
        part: fc.oneof(
          { maxDepth: 2 },
          fc.constantFrom(...parts.filter((text) => !text.includes('…'))),
          fc
            .tuple(
              fc.constantFrom(...parts),
              fc.array(tie('part'), { minLength: 1, maxLength: 3 }),
              fc.nat(30),
            )
            .map(([outer, inner, times]) => outer.replaceAll('…', () => inner.join('').repeat(times + 1))),
        ),
      }));
      const document = fc
        .array(part, { minLength: 12, maxLength: 20 })
        .map((texts) => texts.join('').slice(0, 30_000));
      const edit = fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom('', ...insertions), fc.nat());
      fc.assert(
        fc.property(document, fc.array(edit, { minLength: 1, maxLength: 3 }), (text, edits) => {
          let state = stateOf(text);
          const folds = new Map(foldsOf(state));
          // Of the ranges that start on a line, the innermost folds, and it is the first to close.
          for (const [first, last] of new Map(rangesOfWhole(text).reverse())) {
            const visible = text.split('\n', last - 1).slice(folds.get(first) ?? first);
            expect(visible.filter((line) => !(lexer.spacer ?? /^\s*$/).test(line))).toEqual([]);
            expect(folds.get(first) ?? first).toBeLessThanOrEqual(last);
          }
          for (const [place, removed, insert, jump] of edits) {
            const from = place % state.doc.length;
            const to = Math.min(state.doc.length, from + removed);
            state = state.update({ changes: { from, to, insert } }).state;
            const start = jump % (state.doc.length + 1);
            const end = Math.min(state.doc.length, start + 2000);
            const expected = paintWhole(state.doc.toString()).slice(start, end);
            expect(paint(state, start, end).findIndex((classes, i) => classes !== expected[i])).toBe(-1);
          }
          expect(foldsOf(state)).toEqual(foldsOf(stateOf(state.doc.toString())));
        }),
        { numRuns: 20, endOnFailure: true },
      );
    },
  };
}
