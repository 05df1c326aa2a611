/** Reads the Go to fields. The line's field also takes `12:5`, as compilers print it. */
export function parsePlace(
  lineText: string,
  columnText: string,
  lines: number,
): { line: number; column: number } | { error: string } {
  const [, line, pasted] = /^(\d+)(?::(\d+))?$/.exec(lineText.trim()) ?? [];
  if (!(Number(line) >= 1 && Number(line) <= lines)) return { error: `Enter a line from 1 to ${lines}.` };
  const column = columnText.trim() || (pasted ?? '1');
  if (!/^0*[1-9]\d*$/.test(column)) return { error: 'Enter a column from 1 up, or leave it empty.' };
  return { line: Number(line), column: Math.min(Number(column), Number.MAX_SAFE_INTEGER) };
}
