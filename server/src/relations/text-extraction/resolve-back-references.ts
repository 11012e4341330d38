import type { Sentence } from '../../order-text/split-sentences.js';
import { CITATION_TOKEN, formatCitationToken, parseEoNumbers } from './citations.js';
import { PROVISION_NAME } from './provisions.js';
import { removeAmendmentHistory } from './remove-amendment-history.js';

const MAX_SENTENCE_DISTANCE = 3;

const BACK_REFERENCE =
  /\b(?:that|such|said|these|those|both)(?: (?:two|three|four|prior|earlier)){0,2} (?:executive )?order(s)?\b/gi;

/** An order without a number. A back-reference after it cannot mean an earlier citation. */
const UNCITED_ORDER =
  /\b(?:any|all|other|prior|previous|previously issued|earlier|existing|agency|court|secretarial|secretary's|military|an?|the(?= executive)) (?:executive )?orders?\b/i;

/** The subject of "(a) Section 2 is amended", which leaves out "of that order". */
const UNATTRIBUTED_PROVISION = new RegExp(
  String.raw`^(?:\(\w{1,5}\) )?(?=(?:sub)?section)${PROVISION_NAME}(?= (?:is|are) (?:hereby |further ){0,2}amended)`,
  'i',
);

/** Replaces "that order" and "these orders" with the token of the orders that were cited just before. */
export function resolveBackReferences(sentences: Sentence[]): Sentence[] {
  const texts = sentences.map(({ text }) => text);
  return sentences.map(({ text, span }, index) => {
    const explicitText = text.replace(UNATTRIBUTED_PROVISION, '$& of that order');
    const precedingTexts = texts.slice(Math.max(0, index - MAX_SENTENCE_DISTANCE), index);
    return { text: replaceBackReferences(explicitText, precedingTexts), span };
  });
}

function replaceBackReferences(text: string, precedingTexts: string[]): string {
  return text.replace(BACK_REFERENCE, (reference, pluralSuffix: string | undefined, offset: number) => {
    const eoNumbers = findAntecedents([...precedingTexts, text.slice(0, offset)]);
    const isUnambiguous = pluralSuffix ? eoNumbers.length > 1 : eoNumbers.length === 1;
    return isUnambiguous ? formatCitationToken(eoNumbers) : reference;
  });
}

/** Returns the orders cited in the last of `texts` that names any order. */
function findAntecedents(texts: string[]): number[] {
  const antecedentText = texts
    .map((text) => text.replace(BACK_REFERENCE, ''))
    .findLast((text) => text.includes('{') || UNCITED_ORDER.test(text));
  const phrase = removeAmendmentHistory(antecedentText?.split(UNCITED_ORDER).at(-1) ?? '');
  return [...new Set(phrase.match(new RegExp(CITATION_TOKEN, 'g'))?.flatMap(parseEoNumbers))];
}
