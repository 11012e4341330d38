import { PROVISION_NAME, PROVISION_PREFIX } from './citation-context.js';
import { CITATION_TOKEN } from './citations.js';

/** A whole order, some of its text, a measure that it imposed, or a council or deadline that it set up. */
export type TargetKind = 'order' | 'provision' | 'measure' | 'creation';

export interface Target {
  token: string;
  kind: TargetKind;
  /** The rest of the phrase. */
  textAfter: string;
}

const MAX_CONTEXT_LENGTH = 300;

const CONJUNCTION = '(?:and|as well as|together with|along with)';
const BOUNDARY = String.raw`(?:^|[,;:.—]|\b(?:order|ordered|direct|directed) that)`;
const CLAUSE_END = String.raw`\b(?:is|are|shall) (?:(?:\w+ ){0,2}\w+ed|[^,;]{1,120},) and`;
const FILLER = String.raw`(?: ?\(\w{1,5}\)| ?(?:therefore|accordingly|both|each of|all of)){0,2} ?`;
const PHRASE_START = `(?:${BOUNDARY}|\\b${CONJUNCTION})${FILLER}`;

/** Another item of the same series: "the Presidential Memorandum on Buoys". */
const OTHER_DOCUMENT = `(?:(?!(?:of|to|in|by|with|under) )[\\w'’]+ ){0,5}(?:memorand(?:um|a)|proclamations?|directives?|orders?)\\b[^,;]{0,120}(?:, (?:entitled:? )?“”)?`;
const MEASURE_NOUN =
  '(?:dut(?:y|ies)|tariffs?|sanctions|prohibitions?|restrictions?|requirements?|measures?|delegations?|exemptions?|exclusions?|suspension|amendments?)';
const MEASURE_VERB =
  '(?:imposed|made|contained|set forth|established|prescribed|provided|described|specified)';
const ORIGIN = `(?:in|by|under|pursuant to|of) (?:${PROVISION_PREFIX})?`;

/** Matched against the end of the words before a citation. The first match decides; none means a mention. */
const KIND_SOURCES: [TargetKind, string][] = [
  ['provision', `${PHRASE_START}(?:(?:(?:the \\w+ )?“” )?in |of )?${PROVISION_PREFIX}`],
  ['provision', `${PHRASE_START}${PROVISION_NAME}, `],
  ['order', `(?:${BOUNDARY}|${CLAUSE_END})${FILLER}`],
  [
    'order',
    `(?:^|^,? (?:which|\\w+ing)\\b.*[,;]|${PHRASE_START}${OTHER_DOCUMENT})[,;]{0,2} ${CONJUNCTION}${FILLER}`,
  ],
  ['order', `\\b(?:amendments thereto|(?:all|any) (?:\\w+ ){0,2}executive orders[^,]{0,80}), including `],
  [
    'measure',
    `${PHRASE_START}(?:the|all|any) (?:(?!of )[\\w-]+ |rates? of ){0,4}${MEASURE_NOUN}(?:[ ,][^;]{0,80}\\b${MEASURE_VERB}\\b[^,;]{0,40})? ${ORIGIN}`,
  ],
  ['creation', `(?:established|created|declared|specified|set forth|described|provided for) ${ORIGIN}`],
];
const KIND_PATTERNS = KIND_SOURCES.map(([kind, source]) => ({
  kind,
  pattern: new RegExp(`${source}$`, 'i'),
}));

/** In "licenses issued under the Act, {90001}, and {90002}", the commas do not start a new phrase. */
const DERIVED_INSTRUMENT =
  /\b(?:(?:issued|taken|promulgated|adopted|granted) (?:under|pursuant to|to implement)|implementing|enforcing) /;

const COORDINATION = new RegExp(
  `^[,;]{0,2} (?:(?<conjunction>${CONJUNCTION}|or) )?(?:${PROVISION_PREFIX})?$`,
  'i',
);
const PROVISION_SUFFIX = new RegExp(
  `^[,:]? (?:at |specifically |${PROVISION_PREFIX})?${PROVISION_NAME}(?:[,;.]? ?|[,;] and ?)$`,
  'i',
);

/** Any other word after a citation means that it has its own verb: "and {90001} remains in effect". */
const TARGET_SUFFIX =
  /^(?!, (?:shall|will|is|are|remains?|continues?|appl(?:y|ies))\b) ?(?:$|[,;:.—]|(?:and|or|as|by|to|in|on|with|except|insofar|effective|only|which|that|together|along|\w{3,20}ing)\b)/;

/** Between a subject and its verb stands nothing, an aside that a comma closes, a modifier or a last conjunct. */
const SUBJECT_SUFFIX = new RegExp(
  `[,—] ?$|^[^,;]*$|^, (?:which|that|\\w+ing)\\b[^,;]*$|[,;}] ${CONJUNCTION} [^,;]*$|“” $`,
);

/** Starts the words after an object that give the reason or the means of the action. */
const OBJECT_END =
  /\b(?:consistent with|in accordance with|in light of|subject to|except|but|by \w+ing|as follows)\b|, (?:pursuant to|under) /;

/** Returns the citations that `phrase` denotes, as opposed to those that it only mentions. */
export function findTargets(phrase: string): Target[] {
  const gaps = phrase.split(new RegExp(CITATION_TOKEN));
  const matches = [...phrase.matchAll(new RegExp(CITATION_TOKEN, 'g'))];

  const targets: Target[] = [];
  let kind: TargetKind | undefined;
  for (const [index, match] of matches.entries()) {
    // In "rules under {90001} and {90002}", the preposition governs both citations.
    const followsPreposition = index > 0 && kind !== 'order' && kind !== 'provision';
    if (!followsPreposition || !continuesSeries(gaps.slice(index, -1)))
      kind = classifyCitation(gaps[index] ?? '');

    const textAfter = phrase.slice(match.index + match[0].length);
    const canPrecedeProvision = kind === 'order' || (gaps[index] ?? '').endsWith('In ');
    if (canPrecedeProvision && PROVISION_SUFFIX.test(gaps[index + 1] ?? '')) {
      targets.push({ token: match[0], kind: 'provision', textAfter });
    } else if (kind && TARGET_SUFFIX.test(textAfter)) {
      targets.push({ token: match[0], kind, textAfter });
    }
  }
  return targets;
}

/** Also excludes the citations of an introduction: "Under the Act, {90001}, and {90002}, {90003} is revoked". */
export function findSubjectTargets(phrase: string): Target[] {
  const targets = findTargets(phrase);
  return targets.slice(targets.findLastIndex(({ textAfter }) => endsIntroduction(textAfter)) + 1);
}

export function findObjectTargets(phrase: string): Target[] {
  return findTargets(phrase.slice(0, OBJECT_END.exec(phrase)?.index));
}

function endsIntroduction(textAfter: string): boolean {
  if (PROVISION_SUFFIX.test(textAfter)) return false;
  const startsOtherSubject =
    /^, [^,]*\{/.test(textAfter) && !/^, (?:which|as|\w+ing)\b|\band\b/.test(textAfter);
  return startsOtherSubject || textAfter.includes(' ordered that ') || !SUBJECT_SUFFIX.test(textAfter);
}

function classifyCitation(textBefore: string): TargetKind | undefined {
  const context = textBefore.slice(-MAX_CONTEXT_LENGTH);
  if (DERIVED_INSTRUMENT.test(context.split(/ ordered that|;/).at(-1) ?? '')) return undefined;
  return KIND_PATTERNS.find(({ pattern }) => pattern.test(context))?.kind;
}

/** A series needs a conjunction. The comma in "To carry out {90001}, {90002} is amended" starts a new phrase. */
function continuesSeries(gaps: string[]): boolean {
  for (const gap of gaps) {
    const match = COORDINATION.exec(gap);
    if (!match) return false;
    if (match.groups?.conjunction) return true;
  }
  return false;
}
