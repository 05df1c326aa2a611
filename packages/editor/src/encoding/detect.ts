import { BINARY_SNIFF_BYTES, type Encoding } from '@tabbed/core';

// UTF-32 comes first because its little-endian mark starts with UTF-16's.
const marks: [Encoding | 'utf-32', number[]][] = [
  ['utf-32', [0xff, 0xfe, 0, 0]],
  ['utf-32', [0, 0, 0xfe, 0xff]],
  ['utf-8', [0xef, 0xbb, 0xbf]],
  ['utf-16le', [0xff, 0xfe]],
  ['utf-16be', [0xfe, 0xff]],
];

/**
 * What to read a file as, going by its start: the encoding of its BOM, else strict UTF-8.
 * `nul` is a file with no BOM and an early NUL byte, which is binary or unmarked UTF-16.
 */
export function detectEncoding(start: Uint8Array): { encoding: Encoding | 'utf-32' | 'nul'; bom: boolean } {
  const marked = marks.find(([, mark]) => mark.every((byte, i) => start[i] === byte));
  if (marked) return { encoding: marked[0], bom: true };
  return { encoding: start.subarray(0, BINARY_SNIFF_BYTES).includes(0) ? 'nul' : 'utf-8', bom: false };
}
