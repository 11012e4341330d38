import { expect, test } from 'vitest';
import { NUMBER_WORDS_SOURCE, parseNumberWords } from './number-words.js';

test.each([
  ['seven piers', [7]],
  ['Seventeen piers', [17]],
  ['forty-five days', [45]],
  ['one hundred and twenty days', [120]],
  ['three hundred sixty-five days', [365]],
  ['two and three', [2, 3]],
  ['someone often', []],
])('%j contains the numbers %j', (text, expected) => {
  const matches = text.match(new RegExp(NUMBER_WORDS_SOURCE, 'gi')) ?? [];
  expect(matches.map(parseNumberWords)).toEqual(expected);
});
