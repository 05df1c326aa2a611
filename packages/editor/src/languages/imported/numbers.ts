import type { UserGrammar } from '@tabbed/core';
import { TokenSet } from './tokenSet';

/** A longer run isn't a number. This keeps a line of near misses from being read again and again. */
const MAX_LENGTH = 256;

const isDigit = (text: string, pos: number) => text.charCodeAt(pos) >= 48 && text.charCodeAt(pos) <= 57;

/** Gives the end of the longest number that starts at `from` and ends a word, or `from` if there is none. */
export function numberReader(
  { numbers, caseSensitive }: UserGrammar,
  endsWord: (text: string, pos: number) => boolean,
): (text: string, from: number) => number {
  const set = (tokens: readonly string[]) => new TokenSet<true>(caseSensitive).add(tokens, true);
  const decimalMarks = set(numbers.decimalMarks);
  const rangeMarks = set(numbers.rangeMarks);
  const forms = [{ prefixes: [], digits: [], suffixes: [] }, ...numbers.forms].map((form) => ({
    prefixes: set(form.prefixes),
    digits: set(form.digits),
    suffixes: set(form.suffixes),
  }));

  function afterExponent(text: string, pos: number): number {
    if (text[pos] !== 'e' && text[pos] !== 'E') return pos;
    return text[pos + 1] === '-' || text[pos + 1] === '+' ? pos + 2 : pos + 1;
  }

  function read(text: string, from: number, { prefixes, digits, suffixes }: (typeof forms)[number]): number {
    let pos = prefixes.skip(text, from);
    // Without a prefix, `FACE` is a word even where its letters are digits.
    const lettersCount = pos > from || isDigit(text, decimalMarks.skip(text, pos));
    let end = from;
    while (lettersCount && pos - from < MAX_LENGTH) {
      const next = isDigit(text, pos) ? pos + 1 : digits.skip(text, pos);
      if (next > pos) {
        pos = next;
        const suffixed = suffixes.skip(text, pos);
        if (endsWord(text, suffixed)) end = suffixed;
        else if (endsWord(text, pos)) end = pos;
      } else {
        pos = Math.max(decimalMarks.skip(text, pos), rangeMarks.skip(text, pos), afterExponent(text, pos));
        if (!isDigit(text, pos)) break;
      }
    }
    return end;
  }

  return (text, from) => forms.reduce((end, form) => Math.max(end, read(text, from, form)), from);
}
