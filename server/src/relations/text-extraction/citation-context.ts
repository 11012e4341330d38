import { CITATION_TOKEN } from './citations.js';
import { createAlternation } from './create-alternation.js';

export const CONJUNCTION = '(?:and|as well as|together with|along with)';

const PROVISION_NOUN = createAlternation(`
  (?:sub)?sections? (?:sub)?paragraphs? (?:sub)?parts? secs?[.] §§? clauses? sentences? items? schedules?
  titles? headings? annex(?:es)? appendix attachments? preamble provisions? proviso portions? text
  definitions? list remainder`);
const PROVISION_MODIFIER = createAlternation(`
  the that those such all any each both and two three first second third fourth fifth last final introductory
  following remaining new applicable (?:pre)?existing current certain other conflicting inconsistent`);
const PROVISION_NUMBER = String.raw`(?:[\d(][\w().–-]{0,24}|[IVX]{2,5}|[A-Z]|“”)`;
const PROVISION_WORD = `(?:${PROVISION_NOUN}|${PROVISION_MODIFIER}|${PROVISION_NUMBER}|of|to|in|or|through)`;

/** "section 2(a)" or "sections 3 and 4". */
export const PROVISION_NAME = `${PROVISION_NOUN} ${PROVISION_NUMBER}(?:,? (?:and |through )?${PROVISION_NUMBER}){0,20}`;

/** The words that narrow a citation: "the last sentence of section 2(a) of ", "the Annex to ". */
export const PROVISION_PREFIX = `(?:${PROVISION_MODIFIER} ){0,5}${PROVISION_NOUN},? (?:${PROVISION_WORD},? ){0,30}(?:of|to|in|within) `;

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
