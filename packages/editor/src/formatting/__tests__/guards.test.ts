import { requireNoneLost, requireSameSequence, words } from '../guards';

test('a lost word is refused, with its line', () => {
  expect(() => requireNoneLost('a\nb // why\nc', 'a\nb\nc', words)).toThrow(/^Line 2: .*“why”/);
  expect(() => requireNoneLost('a\na', 'a', words)).toThrow(/^Line 2: /);
});

test('moved words and respelled numbers are not lost', () => {
  expect(() => requireNoneLost('b a 0XAB 1.50E+3', 'a b 0xab 1.5e3', words)).not.toThrow();
});

test('a sequence may neither change its order nor grow', () => {
  expect(() => requireSameSequence('a\nb\nc', 'a c b', words)).toThrow(/^Line 2: /);
  expect(() => requireSameSequence('a', 'a b', words)).toThrow(/^Line 1: /);
});
