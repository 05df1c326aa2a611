import { errorAt } from './errors';

/** A piece of text that formatting must not change. Only `value` is compared. */
export interface Token {
  value: string;
  offset: number;
}

export type Tokenizer = (text: string) => Token[];

/** Makes a token of each match of a global pattern. Matches that `normalize` empties are left out. */
export function matching(pattern: RegExp, normalize = (match: string) => match): Tokenizer {
  return (text) => {
    const tokens: Token[] = [];
    for (const match of text.matchAll(pattern)) {
      const value = normalize(match[0]);
      if (value) tokens.push({ value, offset: match.index });
    }
    return tokens;
  };
}

export function damageAt(text: string, offset: number): Error {
  const [rest = ''] = text.slice(offset, offset + 30).split('\n');
  const subject = rest.trim() ? `“${rest.trim()}”` : 'the text here';
  return errorAt(text, offset, `Formatting could change the meaning of ${subject}.`);
}

/** Refuses unless both texts have the same tokens in the same order. */
export function requireSameSequence(before: string, after: string, tokenize: Tokenizer): void {
  const [expected, actual] = [tokenize(before), tokenize(after)];
  const changed = expected.find(({ value }, index) => value !== actual[index]?.value);
  if (changed || actual.length > expected.length) throw damageAt(before, changed?.offset ?? before.length);
}

/** Refuses if a token is lost. For formatters that may move comments or sort imports. */
export function requireNoneLost(before: string, after: string, tokenize: Tokenizer): void {
  const left = new Map<string, number>();
  for (const { value } of tokenize(after)) left.set(value, (left.get(value) ?? 0) + 1);
  for (const { value, offset } of tokenize(before)) {
    const count = left.get(value);
    if (!count) throw damageAt(before, offset);
    left.set(value, count - 1);
  }
}

/** The words of code, strings and comments alike. Numbers are skipped, since formatters respell them. */
export const words = matching(/\d[\w.]*|\p{L}[\p{L}\d]*/gu, (word) =>
  /^\d/.test(word) ? '' : word.toLowerCase(),
);

/** A noncharacter, which stands in for or follows white space that Prettier must leave alone. */
export const shield = '\uFDD0';

/** Tags of the template languages that files such as Helm charts and Django pages are written in. */
export const templateTags = matching(/\{\{.*?\}\}|\{%.*?%\}|<%.*?%>/g, (tag) =>
  // The string around a tag may change its quotes, and with them its escapes.
  tag.replace(/['"\\]/g, ''),
);
