// Unquoted words: reserved words, assignments, command names and arguments.
import type { StringStream } from '@codemirror/language';
import { sees, take, takeRun, type Style } from '../stream/lexer';
import { block, type Edge } from '../stream/nesting';
import { VARIABLE } from './expansions';
import { enter, joinWord, leave, type Expect, type State } from './state';

interface Reserved {
  next: Expect;
  edges?: readonly Edge[];
  style?: Style;
}

const each = (words: string, meaning: Reserved) => words.split(' ').map((word) => [word, meaning] as const);

/** Special only as the first word of a command. */
const reserved = new Map<string, Reserved>([
  ...each('if while until time coproc', { next: 'command' }),
  ...each('then do', { next: 'command', edges: block.open }),
  ...each('elif fi done', { next: 'command', edges: block.close }),
  ...each('for select', { next: 'loopName' }),
  ...each('return exit break continue esac', { next: 'argument' }),
  ...each('local export declare typeset readonly alias', { next: 'declaration' }),
  ['else', { next: 'command', edges: block.middle }],
  ['case', { next: 'caseWord' }],
  ['function', { next: 'functionName' }],
  ['!', { next: 'command', style: 'operator' }],
  ['{', { next: 'command', edges: block.open, style: 'brace' }],
  ['}', { next: 'command', edges: block.close, style: 'brace' }],
  ['[[', { next: 'test', style: 'squareBracket' }],
  ['[', { next: 'argument', style: 'squareBracket' }],
]);

const TEXT = /[^\s;&|<>()'"`$\\]+/y;
const WORD_END = /[\s;&|<>()`]|$/y;
const ASSIGNED_NAME = /[a-zA-Z_]\w*(?=\+?=|\[[^\s]{1,200}?\]\+?=)/y;
const ASSIGNMENT = /\+?=/y;
const OPTION = /[^\s;&|<>()'"`$\\=]+/y;
const EMPTY_PARENS = /\s*\(\s*\)/y;
const NUMBER = /^-?(?:\d+(?:\.\d+)?|0[xX][\da-fA-F]+)$/;
const COMPARISON = /^(?:!|[=!]=?|=~)$/;

/** Undefined where the word means nothing special in this place. */
function keyword(word: string, state: State): Style | undefined {
  const { expect, frame } = state;
  if (word === 'esac' && frame?.kind === 'case' && (expect === 'pattern' || expect === 'command')) {
    leave(state, frame);
    return 'keyword';
  }
  if (word === 'in' && (expect === 'caseIn' || expect === 'loopIn')) {
    state.expect = expect === 'caseIn' ? 'command' : 'argument';
    if (expect === 'caseIn') enter(state, 'case', 'pattern');
    return 'keyword';
  }
  if (word === ']]' || word === ']') {
    if (expect === 'test') state.expect = 'command';
    return 'squareBracket';
  }
  const meaning = expect === 'command' || (expect === 'loopIn' && word === 'do') ? reserved.get(word) : null;
  if (!meaning) return undefined;
  state.expect = meaning.next;
  state.edges = meaning.edges;
  return meaning.style ?? 'keyword';
}

function wordStyle(stream: StringStream, state: State, whole: boolean): Style {
  const word = stream.current();
  const { expect, inWord, redirect } = state;
  if (inWord) return stream.string[stream.start - 1] === '=' && whole && NUMBER.test(word) ? 'number' : null;
  if (redirect) return whole && NUMBER.test(word) ? 'number' : null;
  if (expect === 'functionName') return 'variableName.definition.function';
  if (expect === 'command') return 'variableName.function';
  if (whole && NUMBER.test(word)) return 'number';
  if (expect === 'pattern' || expect === 'patternEnd') return 'labelName';
  if (whole && COMPARISON.test(word)) return 'operator';
  if (word[0] === '-') return 'attributeName';
  return expect === 'loopName' || expect === 'declaration' ? VARIABLE : null;
}

export function word(stream: StringStream, state: State): Style {
  const first = !state.inWord && !state.redirect;
  if (
    first &&
    (state.expect === 'command' || state.expect === 'declaration') &&
    take(stream, ASSIGNED_NAME)
  ) {
    // A command may still follow, so what is expected stays as it is.
    state.inWord = true;
    return VARIABLE;
  }
  if (state.inWord && take(stream, ASSIGNMENT)) return 'definitionOperator';
  takeRun(stream, first && stream.peek() === '-' ? OPTION : TEXT);
  const whole = sees(stream, WORD_END);
  if (first && whole) {
    const style = keyword(stream.current(), state);
    if (style !== undefined) return style;
    if (state.expect === 'command' && sees(stream, EMPTY_PARENS)) state.expect = 'functionName';
  }
  const style = wordStyle(stream, state, whole);
  joinWord(state);
  return style;
}
