import { createAlternation } from './create-alternation.js';

const PROVISION_NOUN = createAlternation(`
  (?:sub)?sections? (?:sub)?paragraphs? (?:sub)?parts? secs?[.] §§? clauses? sentences? items? schedules?
  titles? headings? annex(?:es)? appendix attachments? preamble provisions? proviso portions? text
  definitions? list table contents remainder much`);
const PROVISION_MODIFIER = createAlternation(`
  the that those such all any each both and two three first second third fourth fifth last final introductory
  following remaining new applicable (?:pre)?existing current certain other conflicting inconsistent
  contrary relevant penultimate opening concluding newly (?:un|re)designated (?:un|re)numbered so`);
const PROVISION_NUMBER = String.raw`(?:[\d(][\w().–-]{0,24}|[IVX]{2,5}|[A-Z]|“”)`;
const PROVISION_WORD = `(?:${PROVISION_NOUN}|${PROVISION_MODIFIER}|${PROVISION_NUMBER}|of|to|in|or|through|inclusive|attached)`;

/** "section 2(a)" or "sections 3 and 4". */
export const PROVISION_NAME = `${PROVISION_NOUN} ${PROVISION_NUMBER}(?:,? (?:and |through )?${PROVISION_NUMBER}){0,20}`;

/** The words that narrow a citation: "the last sentence of section 2(a) of ", "the Annex to ", "so much of ". */
export const PROVISION_PREFIX = `(?:${PROVISION_MODIFIER} ){0,5}${PROVISION_NOUN},? (?:${PROVISION_WORD},? ){0,30}(?:of|to|in|within),? (?:the )?`;
