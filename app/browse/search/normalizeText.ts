const LETTERS_AND_DIGITS = 'a-zA-Z0-9\\u00c0-\\u02af\\u1e00-\\u1eff';

/** What is dropped inside a word: accents, and the punctuation of "President’s", "U.S." and "14,257". */
const JOINER = `[\\u0300-\\u036f'‘’]|\\.(?=[${LETTERS_AND_DIGITS}])|,(?=\\d{3}(?!\\d))`;

const JOINER_PATTERN = new RegExp(JOINER, 'g');
// Skips single spaces: on Hermes the number of matches decides the cost.
const SEPARATOR_PATTERN = new RegExp(`[^${LETTERS_AND_DIGITS}]{2,}|[^${LETTERS_AND_DIGITS} ]`, 'g');
const WORD_PATTERN = new RegExp(`[${LETTERS_AND_DIGITS}]+(?:(?:${JOINER})+[${LETTERS_AND_DIGITS}]+)*`, 'g');

/** Returns the words of `text` in lower case, without accents or punctuation, separated by single spaces. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(JOINER_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

/** Returns the words of `text` as written, with their positions. */
export function listWords(text: string) {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({
    text: match[0],
    startOffset: match.index,
    endOffset: match.index + match[0].length,
  }));
}
