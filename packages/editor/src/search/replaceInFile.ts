import { encodingName, lineBreaks, type LineEnding, type Query } from '@tabbed/core';
import { encodeExactly } from '../encoding/codecs';
import { TextBuilder } from '../encoding/textBuilder';
import { withPlainBreaks, type FileText } from './fileText';
import { matchesIn, replacer } from './matcher';

/** Maps ascending offsets in the text with plain line breaks to offsets in `raw`, where a CRLF is two. */
function rawOffsets(raw: string): (offset: number) => number {
  let passed = 0;
  let next = raw.indexOf('\r\n');
  return (offset) => {
    for (; next >= 0 && next < offset + passed; next = raw.indexOf('\r\n', next + 2)) passed++;
    return offset + passed;
  };
}

function commonestEnding(raw: string): LineEnding | null {
  const builder = new TextBuilder();
  builder.add(raw);
  return builder.endings.lineEnding;
}

/**
 * A file's bytes with each match replaced and all else as it was. Matches are found as in the editor, where
 * every line ends in `\n`, and then cut out of the text that still has the file's own endings.
 */
export function replaceInFile(
  { bom, raw, encoding }: FileText,
  { query, replacement, lineEnding }: { query: Query; replacement: string; lineEnding: LineEnding },
): { bytes: Uint8Array; count: number } {
  if (!encoding) throw new Error('Its encoding is ambiguous.');
  const lineBreak = lineBreaks[commonestEnding(raw) ?? lineEnding];
  const replace = replacer(query, replacement);
  const toRaw = rawOffsets(raw);
  let [text, copied, count] = [bom as string, 0, 0];
  for (const match of matchesIn(withPlainBreaks(raw), query)) {
    count++;
    const insert = replace(match);
    if (insert === match[0]) continue;
    text += raw.slice(copied, toRaw(match.index)) + insert.replaceAll('\n', lineBreak);
    copied = toRaw(match.index + match[0].length);
  }
  const bytes = encodeExactly(text + raw.slice(copied), encoding);
  if (!bytes) throw new Error(`${encodingName({ encoding })} can’t hold the replacement.`);
  return { bytes, count };
}
