import { CITATION_TOKEN } from './citations.js';
import { PROVISION_PREFIX } from './provisions.js';

const CITED_PROVISION = `(?:${PROVISION_PREFIX})?${CITATION_TOKEN}`;
const UNCITED_SOURCE = `(?:${PROVISION_PREFIX})?(?:this order|(?:subsequent|later|other) (?:executive )?orders|proclamation \\d+)`;
const HISTORY_VERB =
  '(?:amended|modified|revised|extended|continued|supplemented|expanded|superseded|replaced|reinstated)';

/** ", as further amended by section 2 of {90002}" */
const HISTORY_START = `,? (?:and )?as (?:\\w+ ){0,2}${HISTORY_VERB} (?:\\w+ ){0,2}(?:by|in) ${CITED_PROVISION}`;

/** " and by {90004}". A citation with a history of its own is a separate target. */
const HISTORY_CONJUNCTION = ` and (?:(?:\\w+ ){0,2}${HISTORY_VERB} )?(?:by |in )?(?:${CITED_PROVISION}|${UNCITED_SOURCE})(?!,? as ${HISTORY_VERB})`;

/** ", {90003}, and {90004}", or ", {90003}" directly before the verb. */
const HISTORY_CONTINUATION = `(?:, (?:by )?${CITED_PROVISION}){0,30},?(?:${HISTORY_CONJUNCTION}){1,10}|(?:, ${CITATION_TOKEN}){1,30}(?=,? $)`;

const SHORTEST_HISTORY = new RegExp(HISTORY_START, 'gi');
const LONGEST_HISTORY = new RegExp(`${HISTORY_START}(?:${HISTORY_CONTINUATION})?`, 'gi');
const PLURAL_SUBJECT = /\b(?:\w*sections|paragraphs|parts|provisions)\b|\+|\},? and\b|\band \{/i;

/**
 * Removes "as amended by {90002} and {90003}". In "{90001}, as amended by {90002}, and {90003} are revoked",
 * only the plural verb shows that {90003} is a second subject.
 */
export function removeAmendmentHistory(phrase: string, hasPluralVerb = false): string {
  const remainder = phrase.replace(LONGEST_HISTORY, '');
  return hasPluralVerb && !PLURAL_SUBJECT.test(remainder) ? phrase.replace(SHORTEST_HISTORY, '') : remainder;
}
