const WORD_CHARACTERS = '[a-zA-Z0-9\\u00c0-\\u024f\\u0300-\\u036f]+';

/** Keeps "President’s", "U.S." and "14,257" together as one word each. */
const WORD_PATTERN = new RegExp(`${WORD_CHARACTERS}(?:['‘’.]${WORD_CHARACTERS}|,\\d{3}(?!\\d))*`, 'g');

function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’.,]/g, '');
}

/** Returns the words of `text` in lower case, without accents or punctuation, separated by single spaces. */
export function normalizeText(text: string): string {
  return foldText((text.match(WORD_PATTERN) ?? []).join(' '));
}

export interface Word {
  original: string;
  normalized: string;
  startOffset: number;
  endOffset: number;
}

/** The words of `normalizeText`, with their positions in `text`. */
export function listWords(text: string): Word[] {
  const normalizedWords = normalizeText(text).split(' ');
  return [...text.matchAll(WORD_PATTERN)].map((match, wordIndex) => ({
    original: match[0],
    normalized: normalizedWords[wordIndex] ?? '',
    startOffset: match.index,
    endOffset: match.index + match[0].length,
  }));
}
