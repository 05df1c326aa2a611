import type { Encoding, Reading } from '@tabbed/core';
import { cp20127, cp28591, utf16be, utf16le, utf8, windows1250, windows1252 } from 'iconv-lite/codecs';

// The code pages are named by number because the labels `latin1` and `ascii` both mean Windows-1252.
const codecs = {
  'utf-8': utf8,
  'utf-16le': utf16le,
  'utf-16be': utf16be,
  'windows-1250': windows1250,
  'windows-1252': windows1252,
  'latin-1': cp28591,
  ascii: cp20127,
} satisfies Record<Encoding, unknown>;

/** A streaming decoder that throws on bad bytes unless the reading is lossy. It keeps a BOM, as U+FEFF. */
export function createDecoder({ encoding, lossy }: Reading) {
  return codecs[encoding].getDecoder({ fatal: !lossy, stripBOM: false });
}

/** Decodes whole bytes as `createDecoder` does. */
export function decode(bytes: Uint8Array, { encoding, lossy }: Reading): string {
  return codecs[encoding].decode(bytes, { fatal: !lossy, stripBOM: false });
}

/** Null where `bytes` aren't valid in the encoding. With `whole` off, they may end inside a character. */
export function tryDecode(bytes: Uint8Array, encoding: Encoding, whole = true): string | null {
  const reading = { encoding, lossy: false };
  try {
    return whole ? decode(bytes, reading) : createDecoder(reading).write(bytes);
  } catch {
    return null;
  }
}

/** The bytes that read back as exactly `text`, or null where the encoding has none. */
export function encodeExactly(text: string, encoding: Encoding): Uint8Array | null {
  const bytes = codecs[encoding].encode(text);
  return tryDecode(bytes, encoding) === text ? bytes : null;
}
