import type { Candidate, Encoding, Reading } from '@tabbed/core';
import { analyse } from 'chardet';
import { decode, tryDecode } from './codecs';

const PREVIEW_LINES = 4;
const PREVIEW_WIDTH = 120;
const CONTEXT_BEFORE = 16;
/** How many lines with non-ASCII bytes are weighed. */
const SAMPLE_LINES = 200;

const lossyUtf8: Reading = { encoding: 'utf-8', lossy: true };
const strict = (encoding: Encoding): Reading => ({ encoding, lossy: false });
const splitLines = (text: string, limit?: number) => text.split(/\r\n?|\n/, limit);
const toBytes = (line: string) => Uint8Array.from(line, (character) => character.charCodeAt(0));

/** The readings of 8-bit text, with the names that chardet knows each by. */
const eightBit: [Reading, string[]][] = [
  [strict('windows-1252'), ['windows-1252', 'ISO-8859-1']],
  [strict('windows-1250'), ['windows-1250', 'ISO-8859-2']],
  [lossyUtf8, ['UTF-8']],
];

function withFirstLines(reading: Reading, text: string): Candidate {
  const preview = splitLines(text, PREVIEW_LINES).map((line, i) => ({
    line: i + 1,
    text: line.slice(0, PREVIEW_WIDTH),
  }));
  return { ...reading, preview };
}

/** The reading that any file has. */
export function readOnlyCandidate(start: Uint8Array): Candidate {
  return withFirstLines(lossyUtf8, decode(start, lossyUtf8));
}

/** The byte orders in which a file's start is UTF-16 text, the one that gives more ASCII first. */
export function utf16Candidates(start: Uint8Array, whole: boolean): Candidate[] {
  return (['utf-16le', 'utf-16be'] as const)
    .flatMap((encoding) => {
      const text = tryDecode(start, encoding, whole);
      return text === null || text.includes('\0') ? [] : { encoding, text };
    })
    .map((found) => ({ ...found, others: found.text.replace(/\p{ASCII}/gu, '').length }))
    .sort((a, b) => a.others - b.others)
    .map(({ encoding, text }) => withFirstLines(strict(encoding), text));
}

/** The readings of `sample`, which starts on `firstLine`, likeliest first, previewing where they differ. */
export function eightBitCandidates(sample: Uint8Array, firstLine: number): Candidate[] {
  const lines = splitLines(decode(sample, strict('latin-1'))).flatMap((text, i) => {
    const at = text.search(/[\x80-\xff]/);
    const from = Math.max(0, at - CONTEXT_BEFORE);
    return at < 0 ? [] : { line: firstLine + i, text: text.slice(from, from + PREVIEW_WIDTH) };
  });
  const weighed = lines.slice(0, SAMPLE_LINES).map(({ text }) => text);
  // Without the last line break, chardet takes a final accented letter for the start of a UTF-8 sequence.
  const matches = analyse(toBytes(`${weighed.join('\n')}\n`));
  const confidence = (names: string[]) => matches.find(({ name }) => names.includes(name))?.confidence ?? 0;
  const [first, ...rest] = [...eightBit].sort((a, b) => confidence(b[1]) - confidence(a[1])).map(([r]) => r);
  // Latin-1 differs from Windows-1252 only in control characters, so it is never the likeliest.
  const editable = [...rest.filter(({ lossy }) => !lossy), strict('latin-1')];
  const readings = [first!, ...editable, ...rest.filter(({ lossy }) => lossy)];

  const shown = tellingLines(lines);
  return readings.map((reading) => ({
    ...reading,
    preview: shown.map(({ line, text }) => ({ line, text: decode(toBytes(text), reading) })),
  }));
}

/** The first line that isn't UTF-8, then those that the Windows code pages read differently, then any. */
function tellingLines<Line extends { line: number; text: string }>(lines: Line[]): Line[] {
  const invalid = lines.find(({ text }) => tryDecode(toBytes(text), 'utf-8') === null);
  const differing = lines.slice(0, SAMPLE_LINES).filter(({ text }) => {
    const bytes = toBytes(text);
    return tryDecode(bytes, 'windows-1250') !== tryDecode(bytes, 'windows-1252');
  });
  const ranked = new Set([...(invalid ? [invalid] : []), ...differing, ...lines.slice(0, PREVIEW_LINES)]);
  return [...ranked].slice(0, PREVIEW_LINES).sort((a, b) => a.line - b.line);
}
