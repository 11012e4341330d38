import { createAlternation } from './create-alternation.js';

/** Matches what `markCitations` writes: "{90001}", "{90001+90002}" or `LIST_TOKEN`. */
export const CITATION_TOKEN = String.raw`\{[^{}]+\}`;

/** Stands for "the following orders". */
export const LIST_TOKEN = '{list}';

const MAX_RANGE_LENGTH = 10;

const MONTH = String.raw`(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]{0,6}\.?`;

/** Older texts print the digit 1 of a year as the letter l. */
const DATE = String.raw`${MONTH},? (?:\d{1,2},? ?)?[\dl]\d{3}`;
const ORDER_PREFIX = String.raw`\b(?:Executive Orders?|Exec\. Order|E\. ?O\.s?|EOs?),? ?(?:(?:Nos?\.?|Numbers?|Numbered) ?)?`;

/** "9001-A" is a different order from 9001, and has no integer number. */
const ORDER_NUMBER = String.raw`(?:\d{4,5}|\d{1,2},\d{3})(?!\d|-[A-Z]\b)`;
const LISTED_WORD = createAlternation(`
  executive presidential prior additional federal advisory two three four and of orders? actions? memorand(?:um|a)
  directives? documents proclamations? provisions sections portions committees?`);

/** Excludes subsection markers such as "(b)" and "(iii)". */
const PARENTHETICAL = / ?\((?!(?:[\da-z]{1,5}|[A-Z]|[IVX]{2,4})\))(?:[^()]|\([^()]{0,200}\)){1,600}\)/g;

/** Applied in order. Titles and dates go first, so that the numbers of a plural citation become adjacent. */
const NORMALIZATIONS: [RegExp, string][] = [
  [/[{}•]/g, ''],
  [/\s+/g, ' '],
  // A masked quotation.
  [/[“”"]x*[^“”"]?[“”"]/g, '“”'],
  // A parenthetical that narrows the citation is kept, between commas.
  [/(?<=\d{4}) \((in part|(?:except|other than|sec(?:tions?|s?\.)(?= \d)) [^()]{1,60})\)/g, ', $1,'],
  // A parenthetical that gives the numbers of "all related orders".
  [/(?<= orders) \((Executive Orders? \d[^()]{1,600})\)/g, ', including $1,'],
  [PARENTHETICAL, ''],
  [new RegExp(`,? (?:(?<! as )of|dated|(?:issued|signed)(?: on)?) ${DATE}|(?<=\\d{4}),? ${DATE}`, 'g'), ''],
  [/(?<=\d{4}) of (?:19|20)\d\d\b/g, ''],
  // A title in quotation marks.
  [/(?<=\d{4}),? (?:(?:en)?titled,? )?“”/g, ','],
  [/,? as (?:\w+ )?amended(?! (?:by|in|and|most)\b)/g, ''],
  [/,{2,}/g, ','],
  // A list that directly follows its verb.
  [/\b((?:revoke|rescind|supersede|amend|reinstate)s?)(?::|—$)/g, '$1 the following:'],
  [/\bthose(?= and all \w+ orders)/g, 'those orders'],
  // Before a colon, "these orders" are the ones that follow.
  [/\b[Tt]hese(?= (?:Executive )?[Oo]rders are (?:hereby )?\w+:)/g, 'the following'],
  // A list of bare numbers.
  [/(following Executive Orders are (?:hereby )?\w+: )(?=\d{4})/g, '$1EO '],
];

const CITATION = new RegExp(
  `${ORDER_PREFIX}${ORDER_NUMBER}(?:(?:,?[,;]|,?[,;]? and| through) (?:No\\. )?${ORDER_NUMBER}){0,100}`,
  'gi',
);

/** " harmful Executive Orders of the prior Administration" */
const LIST_DESCRIPTION = String.raw`(?: [\w-]+(?= (?:executive )?orders))?(?:,? ${LISTED_WORD}){0,6}(?:(?<=orders) (?:of|issued|signed)(?: \w+){1,4}?)?`;

const LIST_REFERENCE = new RegExp(
  `\\b(?:(?:each|all) of )?the following${LIST_DESCRIPTION}(?=[:,.]| (?:is|are|shall|that|which|or|relating|concerning|regarding|establishing)\\b)` +
    `|\\b(?:each|the)(?: ${LISTED_WORD}){1,6} (?:listed|identified|named) below`,
  'gi',
);

/**
 * Replaces each citation with a token and removes titles and dates:
 * "Executive Order 90001 of May 1, 2030 (Harbor Signs), is revoked." becomes "{90001}, is revoked."
 */
export function markCitations(sentenceText: string): string {
  return NORMALIZATIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    sentenceText,
  )
    .replace(CITATION, (citation) => formatCitationToken(listCitedEoNumbers(citation)))
    .replace(LIST_REFERENCE, LIST_TOKEN);
}

/** Reads "90,001" as one number and expands "90001 through 90003". A reversed or overlong range is a misprint. */
function listCitedEoNumbers(citation: string): number[] {
  const ranges = citation.replace(/,(?=\d)/g, '').match(/\d+(?: through \d+)?/g) ?? [];
  return ranges.flatMap((range) => {
    const [first = 0, last = first] = parseEoNumbers(range);
    const length = last - first + 1;
    return length > MAX_RANGE_LENGTH ? [] : Array.from({ length }, (_, index) => first + index);
  });
}

export function formatCitationToken(eoNumbers: number[]): string {
  return `{${eoNumbers.join('+')}}`;
}

export function parseEoNumbers(citation: string): number[] {
  return (citation.match(/\d+/g) ?? []).map(Number);
}
