import pluralize from 'pluralize';
import { ABBREVIATIONS } from './abbreviations';
import { listWords, normalizeText } from './normalizeText';

/** Longer than any title, so that a pasted title can be searched. */
export const MAX_QUERY_LENGTH = 1000;

export interface SearchQuery {
  /**
   * An order must contain one needle of every term. A needle is normalized text that matches at the start
   * of a word; one that ends with a space matches whole words only.
   */
  terms: string[][];
  /** The query as an order number, citation or document number; null when it has no digit. */
  identifier: string | null;
  /** The query when it has no letters or digits to form words, such as "(" or "§". */
  literal: string | null;
}

const ORDER_NUMBER_PREFIX =
  /\b(?:exec(?:utive|\.)? order|order|e\.? ?o\.?)[ :#–—-]{0,3}(?:no\.?|number)? ?(?=\d)/gi;
const CITATION = /\b(\d{2,3}) ?(?:f\.? ?r|fed\.? ?reg)\.? ?(?=\d)/gi;
const ACRONYM = /^(?:[A-Z]\.?){2,}s?$/;

export function parseQuery(input: string): SearchQuery {
  const text = input.normalize('NFKC').replace(/\s+/g, ' ').trim();
  const canonicalText = text.replace(ORDER_NUMBER_PREFIX, '').replace(CITATION, '$1 FR ');
  const words = [...new Set(listWords(canonicalText).map((word) => word.text))];

  return {
    // A long word tends to be rare, so it leaves few orders for the other terms.
    terms: words.sort((left, right) => right.length - left.length).map(listNeedles),
    identifier: /\d/.test(canonicalText) ? normalizeText(canonicalText) : null,
    literal: words.length === 0 && text !== '' ? text : null,
  };
}

function listNeedles(word: string): string[] {
  const forms = listWordForms(normalizeText(word));
  const fullNames = forms.flatMap((form) => ABBREVIATIONS.get(form) ?? []);
  const needles = [
    ...new Set([...forms.map((form) => (ACRONYM.test(word) ? `${form} ` : form)), ...fullNames]),
  ];
  // "tariff" already finds "tariffs".
  return needles.filter((needle) => !needles.some((other) => other !== needle && needle.startsWith(other)));
}

/** Returns `word` with its singular and plural. */
function listWordForms(word: string): string[] {
  // English inflection rules misread "irs" as a plural and "hbcus" as a singular.
  const abbreviation = [word, word.replace(/s$/, '')].find((candidate) => ABBREVIATIONS.has(candidate));
  if (abbreviation) return [abbreviation, `${abbreviation}s`];
  if (!/^[a-z]{3,30}$/.test(word)) return [word];

  const singular = pluralize.singular(word);
  return [word, singular, pluralize.plural(singular)];
}
