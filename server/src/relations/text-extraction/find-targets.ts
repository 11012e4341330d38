import { PROVISION_PREFIX } from './citation-context.js';
import { CITATION_TOKEN } from './citations.js';

/** What a phrase denotes: a whole order, some of its text, a measure that it imposed, or a body that it set up. */
export type TargetKind = 'order' | 'provision' | 'measure' | 'institution';

export interface Target {
  token: string;
  kind: TargetKind;
}

const MAX_CONTEXT_LENGTH = 300;

const PHRASE_START = String.raw`(?:^|[,;:.—]|\band|\b(?:order|ordered|direct|directed) that)(?: ?\(\w{1,5}\)| therefore| both| each of| all of){0,2} ?`;
const QUOTED_WORDS = '(?:the (?:\\w+ ){1,2})?“”';
const MEASURE_NOUN =
  '(?:dut(?:y|ies)|tariffs?|sanctions|prohibitions?|restrictions?|requirements?|measures?|delegations?|exemptions?|exclusions?|suspension|amendments?|national emergency)';
const ORIGIN = `\\b(?:in|by|under|pursuant to|of) (?:${PROVISION_PREFIX})?$`;

/** Tested in order on the words before a citation. A citation that matches none is a mention. */
const KIND_PATTERNS: [TargetKind, RegExp][] = [
  ['provision', new RegExp(`${PHRASE_START}(?:(?:${QUOTED_WORDS} )?in |of )?${PROVISION_PREFIX}$`, 'i')],
  ['order', new RegExp(`${PHRASE_START}$`, 'i')],
  [
    'measure',
    new RegExp(
      `${PHRASE_START}(?:the|all|any) (?:(?!of )[\\w-]+ ){0,4}${MEASURE_NOUN}\\b(?:[^;]{0,80}\\b(?:imposed|declared|made|contained|set forth|established|prescribed|provided|described|specified)\\b[^,;]{0,40})? ${ORIGIN}`,
      'i',
    ),
  ],
  [
    'institution',
    new RegExp(`(?:established|created|specified|set forth|described|provided for) ${ORIGIN}`, 'i'),
  ],
];

const COORDINATION = new RegExp(`^[,;]{0,2} (?:(?<conjunction>and|or) )?(?:${PROVISION_PREFIX})?$`, 'i');

/** What can follow a target. Other words mean that the citation has its own verb: "{90001} remains in effect". */
const TARGET_SUFFIX = new RegExp(
  `^ ?(?:$|[,;:.—]|(?:and|or|as|by|to|in|with|except|insofar|effective|only|which|that|\\w{3,20}ing)\\b)`,
);

/** Returns the citations that are the subject or object `phrase` itself, as opposed to mentions inside it. */
export function findTargets(phrase: string): Target[] {
  const gaps = phrase.split(new RegExp(CITATION_TOKEN));
  const tokens = phrase.match(new RegExp(CITATION_TOKEN, 'g')) ?? [];

  const targets: Target[] = [];
  let kind: TargetKind | undefined;
  for (const [index, token] of tokens.entries()) {
    // In "rules under {90001} and {90002}", the preposition governs both citations.
    const sharesPreposition =
      index > 0 && kind !== 'order' && kind !== 'provision' && continuesSeries(gaps.slice(index, -1));
    if (!sharesPreposition) kind = classifyCitation(gaps[index] ?? '');
    if (kind && TARGET_SUFFIX.test(gaps[index + 1] ?? '')) targets.push({ token, kind });
  }
  return targets;
}

function classifyCitation(textBefore: string): TargetKind | undefined {
  const context = textBefore.slice(-MAX_CONTEXT_LENGTH);
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(context))?.[0];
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
