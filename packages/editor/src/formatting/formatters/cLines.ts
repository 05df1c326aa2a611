import { errorAt } from '../errors';

export interface CToken {
  value: string;
  /** The position in the line's text. */
  at: number;
}

export interface CLine {
  text: string;
  /** `fixed` lines continue a string or a line that ends in a backslash; `comment` lines, a block comment. */
  kind: 'code' | 'directive' | 'comment' | 'fixed';
  /** Code only: no comments, and nothing from a directive. */
  tokens: CToken[];
}

const token = new RegExp(
  [
    String.raw`(?<comment>//(?:\\\n|[^\n])*|/\*[^]*?\*/)`,
    String.raw`(?:u8|[uUL])?R"(?<delimiter>[^\s()\\]{0,16})\([^]*?\)\k<delimiter>"`,
    String.raw`(?<unclosed>/\*|(?:u8|[uUL])?R"[^\s()\\"]{0,16}\()`,
    String.raw`"(?:\\[^]|[^"\\\n])*"|'(?:\\[^]|[^'\\\n])*'`,
    // A number may hold apostrophes, as in 1'000.
    String.raw`\d(?:'?[\w.])*|[\p{L}_$][\p{L}\d_$]*`,
    String.raw`::|\+\+|--|\\[ \t]*\n|\n|\S`,
  ].join('|'),
  'gu',
);

/** Splits C or C++ into lines of tokens. Throws on an unclosed comment, string or raw string. */
export function readCLines(text: string): CLine[] {
  const lines = text.split('\n').map((text): CLine => ({ text, kind: 'code', tokens: [] }));
  let index = 0;
  let lineStart = 0;
  let inDirective = false;
  // The depth of conditionals inside an `#if 0`, whose text needn't be code.
  let disabled = 0;

  for (const { 0: value, index: offset, groups = {} } of text.matchAll(token)) {
    const line = lines[index]!;
    if (groups.unclosed) throw errorAt(text, offset, `This ${value} is never closed.`);
    if (value === '#' && !inDirective && line.tokens.length === 0) {
      inDirective = true;
      const directive = line.text.slice(offset - lineStart + 1).trimStart();
      if (disabled ? directive.startsWith('if') : /^if\s+0\s*(\/|$)/.test(directive)) disabled++;
      else if (
        disabled &&
        (directive.startsWith('endif') || (disabled === 1 && directive.startsWith('el')))
      ) {
        disabled--;
      }
      line.kind = 'directive';
    }
    const isCode = !inDirective && !disabled && !groups.comment && !value.endsWith('\n');
    if (isCode && value === '"') throw errorAt(text, offset, 'This string is never closed.');
    if (isCode) line.tokens.push({ value, at: offset - lineStart });
    if (value === '\n') inDirective = false;
    for (let at = value.indexOf('\n'); at >= 0; at = value.indexOf('\n', at + 1)) {
      lineStart = offset + at + 1;
      const inBlockComment = value.startsWith('/*') && value[at - 1] !== '\\' && !inDirective;
      lines[++index]!.kind = disabled
        ? 'fixed'
        : value === '\n'
          ? 'code'
          : inBlockComment
            ? 'comment'
            : 'fixed';
    }
  }
  return lines;
}
