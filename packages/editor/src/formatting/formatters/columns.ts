import type { Indentation } from '../types';

export function leadingSpace(line: string): string {
  return /^[ \t]*/.exec(line)![0];
}

export function widthOf(text: string, tabSize: number): number {
  let column = 0;
  for (const character of text) column += character === '\t' ? tabSize - (column % tabSize) : 1;
  return column;
}

/** `line` with its leading white space replaced, so that its text starts at `column`. */
export function indentTo(line: string, column: number, { indentSize, useTabs }: Indentation): string {
  const width = Math.max(0, column);
  const tabs = useTabs ? Math.floor(width / indentSize) : 0;
  return '\t'.repeat(tabs) + ' '.repeat(width - tabs * indentSize) + line.slice(leadingSpace(line).length);
}

export const closerOf = new Map(Object.entries({ '(': ')', '[': ']', '{': '}' }));
