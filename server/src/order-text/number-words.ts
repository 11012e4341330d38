const UNIT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const TEEN_WORDS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
  ' ',
);
const TENS_WORDS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];

const VALUE_BY_WORD = new Map([
  ...[...UNIT_WORDS, ...TEEN_WORDS].map((word, index) => [word, index + 1] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
]);

const UNIT = `(?:${UNIT_WORDS.join('|')})`;
const BELOW_HUNDRED = `(?:(?:${TENS_WORDS.join('|')})(?:[- ]${UNIT})?|${TEEN_WORDS.join('|')}|${UNIT})`;

/** Regular expression source, without capture groups, for a number from 1 to 999 written in words. */
export const NUMBER_WORDS_SOURCE = String.raw`\b(?:${UNIT}[- ]hundred(?:[- ](?:and[- ])?${BELOW_HUNDRED})?|${BELOW_HUNDRED})\b`;

/** Returns the value of a match of `NUMBER_WORDS_SOURCE`, in any letter case: 120 for "One hundred and twenty". */
export function parseNumberWords(numberWords: string): number {
  return numberWords
    .toLowerCase()
    .split(/[- ]/)
    .reduce((total, word) => (word === 'hundred' ? total * 100 : total + (VALUE_BY_WORD.get(word) ?? 0)), 0);
}
