import { listNeedles } from './needles';
import { normalizeText } from './normalizeText';

/** Longer than any title, so that a pasted title can be searched. */
export const MAX_QUERY_LENGTH = 1000;

export interface SearchQuery {
  /** An order must contain one needle of every term. */
  terms: string[][];
  /** What the query may name an order by: its number, citation or document number. */
  identifiers: string[];
  /** The query when it has no letters or digits to form words, such as "(" or "§". */
  literal: string | null;
}

const ORDER_NUMBER_PREFIX =
  /\b(?:exec(?:utive|\.)? order|order|e\.? ?o\.?|no\.?)[ :#–—-]{0,3}(?:no\.?|number)? ?(?=\d)/gi;
const CITATION = /\b(\d{2,3}) ?(?:f\.? ?r|fed\.? ?reg)\.? ?(?=\d)/gi;
const TOKEN_SEPARATOR = /[ /;+—]|,(?!\d)/;

/** Words of a question such as "what are the executive orders on trade", which no order has to contain. */
const STOP_WORDS = new Set(
  'a about an and are by executive for in is of on order orders the to what which with'.split(' '),
);

export function parseQuery(input: string): SearchQuery {
  const text = input.normalize('NFKC').replace(/\s+/g, ' ').trim();
  const canonicalText = text.replace(ORDER_NUMBER_PREFIX, '').replace(CITATION, '$1 FR ');
  const normalizedText = normalizeText(canonicalText);

  const allTokens = [...new Set(canonicalText.split(TOKEN_SEPARATOR))].filter(
    (token) => normalizeText(token) !== '',
  );
  const contentTokens = allTokens.filter((token) => !STOP_WORDS.has(normalizeText(token)));
  const tokens = contentTokens.length > 0 ? contentTokens : allTokens;

  return {
    // A long word tends to be rare, so it leaves few orders for the other terms.
    terms: tokens
      .sort((left, right) => right.length - left.length)
      .map((token) => listNeedles(token, allTokens.length > 1)),
    identifiers: /\d/.test(normalizedText) ? [normalizedText, ...listOrderNumbers(normalizedText)] : [],
    literal: tokens.length === 0 && text !== '' ? text : null,
  };
}

/** The five-digit words that are not the second half of a citation or document number. */
function listOrderNumbers(normalizedText: string): string[] {
  const words = normalizedText.split(' ');
  return words.filter((word, index) => /^\d{5}$/.test(word) && !/^fr$|\d$/.test(words[index - 1] ?? ''));
}
