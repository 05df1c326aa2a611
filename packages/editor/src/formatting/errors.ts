const longestCause = 160;

/** An error that names the line, counted from 1. Parsers' code frames and token lists are left out. */
export function errorOnLine(line: number, cause: string): Error {
  const [summary = ''] = cause.trim().split('\n');
  const shortened = summary.length > longestCause ? `${summary.slice(0, longestCause)}…` : summary;
  return new Error(`Line ${line}: ${shortened}`);
}

export function errorAt(text: string, offset: number, cause: string): Error {
  return errorOnLine(text.slice(0, offset).split('\n').length, cause);
}
