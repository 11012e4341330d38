import pluralize from 'pluralize';
import { ABBREVIATIONS } from './abbreviations';
import { normalizeText } from './normalizeText';

const ACRONYM = /^\W?(?:[A-Z]\.?){2,4}s?\W?$/;

/** Abbreviations that, in lower case, are more often the start of a word being typed. */
const COMMON_WORD_STARTS = ['aca', 'dea', 'ev', 'sec', 'un', 'va'];

/** The first part of a word that is also written in two: "antisemitism", "healthcare", "h1b", "401k". */
const COMPOUND_START = /^(?:anti|non|counter|cyber|health|child|[a-z]+(?=\d)|\d+(?=[a-z]))(?=\S)/;

/**
 * Returns the alternatives that one typed token stands for. A needle is normalized text that matches at the
 * start of a word; one that ends with a space matches whole words only.
 */
export function listNeedles(token: string, hasOtherTokens: boolean): string[] {
  const text = normalizeText(token);
  const isWholeWord =
    ACRONYM.test(token) ||
    (ABBREVIATIONS.has(text) && !COMMON_WORD_STARTS.includes(text)) ||
    (hasOtherTokens && /^[A-Z]$/.test(token));

  const forms = listWordForms(text);
  const spellings = forms.flatMap((form) => [
    form,
    form.replace(/ /g, ''),
    form.replace(COMPOUND_START, '$& '),
  ]);
  const fullNames = forms.flatMap((form) => ABBREVIATIONS.get(form) ?? []);
  const needles = [
    ...new Set([...spellings.map((spelling) => (isWholeWord ? `${spelling} ` : spelling)), ...fullNames]),
  ];
  // "tariff" already finds "tariffs".
  return needles.filter((needle) => !needles.some((other) => other !== needle && needle.startsWith(other)));
}

/** Returns `word` with its singular and plural. */
function listWordForms(word: string): string[] {
  // English inflection rules misread "irs" as a plural and "hbcus" as a singular.
  const abbreviation = [word, word.replace(/s$/, '')].find((candidate) => ABBREVIATIONS.has(candidate));
  if (abbreviation) return [abbreviation, `${abbreviation}s`];
  if (!/^[a-z ]{0,30}[a-z]{3}$/.test(word)) return [word];

  const singular = pluralize.singular(word);
  return [word, singular, pluralize.plural(singular)];
}
