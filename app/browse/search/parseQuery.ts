import pluralize from 'pluralize';
import { ABBREVIATIONS } from './abbreviations';
import { listWords, normalizeText, type Word } from './normalizeText';

/** Longer than any title, so that a pasted title can be searched. */
export const MAX_QUERY_LENGTH = 1000;

export interface SearchQuery {
  /**
   * An order must contain one needle of every term. A needle is normalized text that starts with a space,
   * so it matches at the start of a word; one that also ends with a space matches whole words only.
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

export function parseQuery(input: string): SearchQuery {
  const text = input.normalize('NFKC').replace(/\s+/g, ' ').trim();
  const canonicalText = text.replace(ORDER_NUMBER_PREFIX, '').replace(CITATION, '$1 FR ');
  const words = listWords(canonicalText);

  return {
    terms: words.map(listNeedles),
    identifier: /\d/.test(canonicalText) ? normalizeText(canonicalText) : null,
    literal: words.length === 0 && text !== '' ? text : null,
  };
}

function listNeedles({ original, normalized }: Word): string[] {
  const isAcronym = /^(?:[A-Z]\.?){2,}s?$/.test(original);
  const forms = listWordForms(normalized);
  const fullNames = forms.flatMap((form) => ABBREVIATIONS.get(form) ?? []);
  const needles = [
    ...forms.map((form) => (isAcronym ? ` ${form} ` : ` ${form}`)),
    ...fullNames.map((name) => ` ${name}`),
  ];
  // " tariff" already finds " tariffs".
  return needles.filter((needle) => !needles.some((other) => other !== needle && needle.startsWith(other)));
}

function listWordForms(word: string): string[] {
  // "IRS" and "us" are not plurals.
  const isUninflected = word.length < 3 || /\d/.test(word) || (ABBREVIATIONS.has(word) && word.endsWith('s'));
  if (isUninflected) return [word];

  const singular = pluralize.singular(word);
  return [...new Set([word, singular, pluralize.plural(singular)])];
}
