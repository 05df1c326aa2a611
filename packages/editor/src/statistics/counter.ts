import type { Counts } from '@tabbed/core';

const OTHER = 1;
const SPACE = 2;
const BREAK = 3;
/** Belongs to the character before it: an accent, a skin tone, a Hangul vowel. */
const EXTENDER = 4;
const JOINER = 5;
const PICTURE = 6;
/** Two in a row are a flag. */
const FLAG_HALF = 7;
/** A joiner after a picture, which draws the next picture in. */
const PICTURE_JOINER = 8;

const patterns: [RegExp, number][] = [
  [/\n/, BREAK],
  [/\p{White_Space}/u, SPACE],
  [/\u200d/, JOINER],
  [/[\p{Grapheme_Extend}\p{Emoji_Modifier}\p{Mc}\u1160-\u11ff]/u, EXTENDER],
  [/\p{Regional_Indicator}/u, FLAG_HALF],
  [/\p{Extended_Pictographic}/u, PICTURE],
];

/** The kind of each code point met so far. */
let kinds: Uint8Array | undefined;

function classify(point: number): number {
  const character = String.fromCodePoint(point);
  return patterns.find(([pattern]) => pattern.test(character))?.[1] ?? OTHER;
}

/**
 * Counts a text that arrives in pieces. A character is what a reader sees as one, so an emoji sequence or a
 * flag counts once. `Intl.Segmenter` would agree, but takes many seconds over a large file.
 */
export class Counter {
  readonly counts: Counts = { lines: 1, words: 0, characters: 0, visibleCharacters: 0 };
  private previous = BREAK;

  /** A piece must not end between the halves of a surrogate pair. */
  add(piece: string): void {
    const known = (kinds ??= new Uint8Array(0x110000));
    let { lines, words, characters, visibleCharacters } = this.counts;
    let { previous } = this;
    for (let index = 0; index < piece.length; index++) {
      const point = piece.codePointAt(index)!;
      if (point > 0xffff) index++;
      const kind = (known[point] ||= classify(point));
      if (kind > BREAK && previous !== BREAK) {
        const joined = join(previous, kind);
        if (joined) {
          previous = joined;
          continue;
        }
      }
      characters++;
      if (kind === BREAK) lines++;
      else if (kind !== SPACE) {
        visibleCharacters++;
        if (previous === SPACE || previous === BREAK) words++;
      }
      previous = kind;
    }
    this.previous = previous;
    Object.assign(this.counts, { lines, words, characters, visibleCharacters });
  }
}

/** What a character is once a code point has joined it, or 0 if that starts a new one. */
function join(previous: number, kind: number): number {
  if (kind === JOINER && previous === PICTURE) return PICTURE_JOINER;
  if (kind === JOINER || kind === EXTENDER)
    return previous === PICTURE || previous === SPACE ? previous : OTHER;
  if (kind === PICTURE) return previous === PICTURE_JOINER ? PICTURE : 0;
  return previous === FLAG_HALF ? OTHER : 0;
}
