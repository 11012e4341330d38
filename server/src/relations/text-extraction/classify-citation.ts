import { createAlternation } from './create-alternation.js';
import { PROVISION_NAME, PROVISION_PREFIX } from './provisions.js';

/** A whole order, some of its text, a measure that it imposed, or a council or deadline that it set up. */
export type TargetKind = 'order' | 'provision' | 'measure' | 'creation';

const MAX_CONTEXT_LENGTH = 300;

export const CONJUNCTION = '(?:and|as well as|together with|along with)';

const BOUNDARY = String.raw`(?:^|[,;:.—]|\b(?:(?:order|direct)(?:ed)? that|hereby declare that|at which time|whereupon|revocations?|States of America))`;
const FILLER = String.raw`(?: ?\(\w{1,5}\)| ?(?:therefore|accordingly|in addition|both|each of|all of|its successor)){0,2} ?`;
const PHRASE_START = String.raw`(?:${BOUNDARY}|\b${CONJUNCTION})${FILLER}`;
const NEXT_CONJUNCT = `[,;]{0,2} ${CONJUNCTION}${FILLER}`;

const MODIFIERS = String.raw`(?:(?!(?:of|to|in|by|with|under) )[\w'’-]+ |rates? of ){0,5}`;
const DOCUMENT_NOUN = '(?:memorand(?:um|a)|proclamations?|directives?|orders?)';
const WORDING_NOUN =
  '(?:number|word|phrase|term|date|reference|list|table|definition|membership|order of succession)s?';
const BODY_NOUN = '(?:board|commission|committee|council|group|panel|task force)';
const MEASURE_NOUN = createAlternation(`
  duty duties tariffs? sanctions? prohibitions? restrictions? requirements? measures? delegations?
  designations? exemptions? exclusions? suspensions? amendments?`);
const ORIGIN_VERB =
  '(?:imposed|effectuated|made|contained|set forth|established|created|declared|prescribed|provided(?: for)?|described|specified)';
const ORIGIN = `(?:in|by|under|pursuant to|of) (?:${PROVISION_PREFIX})?`;

/** Each pattern is matched against the end of the words before a citation. The first match decides. */
const KIND_SOURCES: [TargetKind, string][] = [
  // "Section 2 of"
  ['provision', `${PHRASE_START}(?:(?:“” )?in |of )?${PROVISION_PREFIX}`],
  // "Section 2,"
  ['provision', `${PHRASE_START}${PROVISION_NAME}, `],
  // "The list of ports in section 2 of"
  ['provision', `${PHRASE_START}the ${WORDING_NOUN} (?:[^,;]{1,60} )?in (?:${PROVISION_PREFIX})?`],
  // "(a) The Buoy Council,"
  ['creation', `^(?! )${FILLER}${MODIFIERS}${BODY_NOUN}(?: (?:on|for|of) [^,;]{1,80})?[,;] `],
  // "Accordingly,"
  ['order', `${BOUNDARY}${FILLER}`],
  // "Effective May 1, 2030"
  ['order', String.raw`${PHRASE_START}(?:effective|upon|on|as of) [^;]{0,40}(?:\d{4}|this order) `],
  // "The Council is abolished and"
  [
    'order',
    String.raw`\b(?:is|are|shall) (?:(?:\w+ ){0,2}(?:\w+ed|terminate)|[^,;]{1,120},)${NEXT_CONJUNCT}`,
  ],
  // "{90001}, which covers piers, and"
  ['order', String.raw`^(?:,? (?:which|\w+ing)\b.*[,;])?${NEXT_CONJUNCT}`],
  // "The Presidential Memorandum on Buoys and"
  [
    'order',
    String.raw`${PHRASE_START}${MODIFIERS}${DOCUMENT_NOUN}\b[^,;]{0,120}(?:, (?:entitled:? )?“”)?${NEXT_CONJUNCT}`,
  ],
  // "and amendments thereto, including"
  [
    'order',
    String.raw`${PHRASE_START}(?:all )?(?:amendments thereto|${MODIFIERS}(?:executive|prior|previous|related) orders[^,]{0,80}), including `,
  ],
  // "The additional duties imposed under the Act in"
  [
    'measure',
    String.raw`${PHRASE_START}(?:the|all|any) ${MODIFIERS}${MEASURE_NOUN}(?:[ ,][^;]{0,80}\b${ORIGIN_VERB}\b[^,;]{0,40})? ${ORIGIN}`,
  ],
  // "The Harbor Manual, prescribed by"
  ['provision', ' prescribed by '],
  // "The Buoy Council established by"
  ['creation', `(?:established|created|declared|specified|set forth) ${ORIGIN}`],
];
const KIND_PATTERNS = KIND_SOURCES.map(([kind, source]) => ({
  kind,
  pattern: new RegExp(`${source}$`, 'i'),
}));

/** In "licenses issued under the Act, {90001}, and {90002}", the commas do not start a new phrase. */
const DERIVED_INSTRUMENT =
  /\b(?:(?:issued|taken|promulgated|adopted|granted|awarded|approved) (?:under|pursuant to|to implement)|implementing|enforcing) /;
const INTRODUCTION = /\b(?:To|[Ii]n order to|By the authority) .{1,400}, /;

/** Returns what a citation denotes after the words `textBefore`, or undefined when it is only a mention. */
export function classifyCitation(textBefore: string): TargetKind | undefined {
  const context = textBefore.replace(INTRODUCTION, ', ').slice(-MAX_CONTEXT_LENGTH);
  if (DERIVED_INSTRUMENT.test(context.split(/ ordered that|;/).at(-1) ?? '')) return undefined;
  return KIND_PATTERNS.find(({ pattern }) => pattern.test(context))?.kind;
}
