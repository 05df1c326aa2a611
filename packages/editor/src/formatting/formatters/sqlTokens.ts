import { errorAt } from '../errors';
import type { Token } from '../guards';

const oracleVariable = String.raw`(?<![\w)&])&&?[A-Za-z]\w*`;

/** What is never split: placeholders of drivers and template tools, and BigQuery's hyphenated names. */
export const placeholder = [
  String.raw`\$\{.*?\}|\{\{.*?\}\}|\{%.*?%\}|%s\b|%\(\w+\)s`,
  oracleVariable,
  String.raw`(?=\w+-)(?<=\b(?:FROM|JOIN|from|join)\s+)\w+(?:-\w+)+(?:\.\w+)+`,
].join('|');

/** Lines meant for a client program rather than the server, whose line breaks are their syntax. */
const clientLines = [
  String.raw`DELIMITER[ \t]+(?!;)\S[^]*?(?:^[ \t]*DELIMITER[ \t]+;|(?![^]))`,
  String.raw`COPY\b[^;]*\bFROM\s+stdin\b[^]*?^\\\.$`,
  String.raw`(?:GO(?:[ \t]+\d+)?[ \t]*;?|/)[ \t]*$`,
  String.raw`(?<=(?:(?<![^])|;|^\..*)\s*)(?:\.[a-z]|@|(?:REM|PROMPT|SPOOL|SOURCE)[ \t]).*`,
  String.raw`\\.*`,
].join('|');

/** In MySQL `#` starts a comment. Elsewhere it is in operators and in names of temporary tables. */
const hashComment = String.raw`(?<![\w#]|\b(?:FROM|JOIN|INTO|TABLE|UPDATE|EXISTS|ON|INSERT|DELETE)\s+)#(?!>|-[^-]|\w+\.\w).*`;

function tokenPattern(backslashEscapes: boolean): RegExp {
  const quoted = (quote: string, escapes: boolean) =>
    escapes
      ? String.raw`${quote}(?:[^${quote}\\]|\\[^]|${quote}${quote})*${quote}`
      : `${quote}(?:[^${quote}]|${quote}${quote})*${quote}`;
  const strings = [
    `E${quoted("'", true)}`,
    String.raw`N?Q'(?:\[[^]*?\]|\{[^]*?\}|\([^]*?\)|<[^]*?>|(?<quote>\S)[^]*?\k<quote>)'`,
    String.raw`(?:[NBXR]|U&|@)?${quoted("'", backslashEscapes)}`,
    quoted('"', backslashEscapes),
    quoted('`', false),
    String.raw`(?<tag>\$\w*\$)[^]*?\k<tag>`,
  ];
  const kinds = [
    String.raw`(?<client>(?=\S)(?<=^[ \t]*)(?:${clientLines}))`,
    String.raw`(?<comment>--.*|${hashComment}|/\*[^]*?\*/)`,
    `(?<string>${strings.join('|')})`,
    String.raw`(?<unclosed>['"\x60]|/\*)`,
    placeholder,
    String.raw`\[[\p{L}_][\p{L}\d_ ]*\]`,
    String.raw`::|(?:[@#]+|[:$?])?[\p{L}\d_][\p{L}\d_$#]*`,
    String.raw`->>?|\?[|&]|@\?|(?:(?![@#]+\w|${oracleVariable})[<>=!~|&^#@])+|\S`,
  ];
  return new RegExp(kinds.join('|'), 'gimu');
}

export interface SqlToken extends Token {
  kind: 'client' | 'string' | 'other';
}

/** Dialects disagree on whether a backslash escapes a quote, so a script can be read in two ways. */
export function sqlTokenizer(backslashEscapes: boolean): (text: string) => SqlToken[] {
  const pattern = tokenPattern(backslashEscapes);
  return (text) =>
    Array.from(text.matchAll(pattern), ({ 0: source, index: offset, groups = {} }) => {
      if (groups.unclosed) throw errorAt(text, offset, `This ${source} is never closed.`);
      const value = groups.comment ? source.replace(/\s*\n\s*/g, '\n').trim() : source;
      return { value, offset, kind: groups.client ? 'client' : groups.string ? 'string' : 'other' };
    });
}
