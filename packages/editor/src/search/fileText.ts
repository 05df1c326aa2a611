import { BINARY_SNIFF_BYTES, type Encoding } from '@tabbed/core';
import { utf16Candidates } from '../encoding/candidates';
import { decode, tryDecode } from '../encoding/codecs';
import { detectEncoding } from '../encoding/detect';

export interface FileText {
  bom: '' | '\ufeff';
  /** What follows the BOM, with the file's own line endings. */
  raw: string;
  /** Null where opening the file would ask. `raw` is then only the likeliest reading. */
  encoding: Encoding | null;
}

/** The encoding that a file's start suggests, and whether it settles the matter. Null for a binary file. */
export function sniff(bytes: Uint8Array): { encoding: Encoding; sure: boolean } | null {
  const { encoding } = detectEncoding(bytes);
  if (encoding === 'utf-32') return null;
  if (encoding !== 'nul') return { encoding, sure: true };
  const [likeliest] = utf16Candidates(
    bytes.subarray(0, BINARY_SNIFF_BYTES),
    bytes.length < BINARY_SNIFF_BYTES,
  );
  return likeliest ? { encoding: likeliest.encoding, sure: false } : null;
}

/** Reads a file in the encoding that the user once chose for it, or as opening it would. */
export function readFileText(bytes: Uint8Array, chosen: Encoding | null): FileText {
  const found = chosen ? { encoding: chosen, sure: true } : sniff(bytes);
  if (!found) return { bom: '', raw: '', encoding: null };
  const { encoding, sure } = found;
  const exact = tryDecode(bytes, encoding);
  // The 8-bit encodings all read ASCII alike, and Windows-1252 reads any byte.
  const unmarked = encoding === 'utf-8' && !detectEncoding(bytes).bom;
  const text = exact ?? decode(bytes, { encoding: unmarked ? 'windows-1252' : encoding, lossy: true });
  const bom = text.startsWith('\ufeff') ? '\ufeff' : '';
  return { bom, raw: text.slice(bom.length), encoding: sure && exact !== null ? encoding : null };
}

/** The text as the editor would hold it. */
export const withPlainBreaks = (raw: string) => raw.replace(/\r\n?/g, '\n');
