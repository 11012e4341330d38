import { CITATION_TOKEN } from './citations.js';
import { classifyCitation, CONJUNCTION, type TargetKind } from './classify-citation.js';
import { PROVISION_NAME, PROVISION_PREFIX } from './provisions.js';

export interface Target {
  token: string;
  kind: TargetKind;
  /** The rest of the phrase. */
  textAfter: string;
}

const COORDINATION = new RegExp(
  `^[,;]{0,2} (?:(?<conjunction>${CONJUNCTION}|or) )?(?:${PROVISION_PREFIX})?$`,
  'i',
);

/** Narrows a citation from behind: "{90001}, section 3,". */
const PROVISION_SUFFIX = new RegExp(
  `^[,:]? (?:at |specifically |${PROVISION_PREFIX})?${PROVISION_NAME}(?:[,;.]? ?|[,;] and ?)$`,
  'i',
);

/** Any other word after a citation means that it has its own verb: "and {90001} remains in effect". */
const TARGET_SUFFIX =
  /^(?!, (?:shall|will|is|are|remains?|continues?|appl(?:y|ies))\b) ?(?:$|[,;:.—]|(?:and|or|as|by|to|in|on|for|until|with|except|insofar|effective|only|which|that|together|along|\w{3,20}ing)\b)/;

/** Between a subject and its verb stands nothing, an aside that a comma closes, a modifier or a last conjunct. */
const SUBJECT_SUFFIX = new RegExp(
  `[,—] ?$|^[^,;]*$|^, (?:which|that|\\w+ing)\\b[^,;]*$|[,;}] ${CONJUNCTION} [^,;]*$|“” $`,
);

const NEXT_CITATION = /^, [^,]*\{/;
const SUBJECT_CONTINUATION = /^, (?:which|as|together|along|\w+ing)\b|\band\b/;

/** The verb belongs to a later clause: "{90001}, and its rules shall be reviewed, and old permits are revoked". */
const CLAUSE_BOUNDARY =
  / ordered that |^(?:(?!\b(?:which|that|whose|extent|as)\b).){0,200}\b(?:is|are|shall)\b[^,;]{1,80}[,;] and \w/;

const OBJECT_END =
  /\b(?:consistent with|in accordance with|in light of|subject to|except|but|by \w+ing|as follows)\b|, (?:pursuant to|under) /;

/** Returns the citations that `phrase` denotes, as opposed to those that it only mentions. */
export function findTargets(phrase: string): Target[] {
  const segments = phrase.split(new RegExp(CITATION_TOKEN));
  const matches = [...phrase.matchAll(new RegExp(CITATION_TOKEN, 'g'))];

  const targets: Target[] = [];
  let kind: TargetKind | undefined;
  for (const [index, match] of matches.entries()) {
    // In "rules under {90001} and {90002}", the preposition governs both citations.
    const followsPreposition = index > 0 && kind !== 'order' && kind !== 'provision';
    if (!followsPreposition || !continuesSeries(segments.slice(index, -1))) {
      kind = classifyCitation(segments[index] ?? '');
    }

    const textAfter = phrase.slice(match.index + match[0].length);
    const canPrecedeProvision = kind === 'order' || (segments[index] ?? '').endsWith('In ');
    if (canPrecedeProvision && PROVISION_SUFFIX.test(segments[index + 1] ?? '')) {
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

/** Also excludes the citations in the reason or the means: "revoke the permit, consistent with {90001}". */
export function findObjectTargets(phrase: string): Target[] {
  return findTargets(phrase.slice(0, OBJECT_END.exec(phrase)?.index));
}

function endsIntroduction(textAfter: string): boolean {
  if (PROVISION_SUFFIX.test(textAfter)) return false;
  const startsOtherSubject = NEXT_CITATION.test(textAfter) && !SUBJECT_CONTINUATION.test(textAfter);
  return startsOtherSubject || CLAUSE_BOUNDARY.test(textAfter) || !SUBJECT_SUFFIX.test(textAfter);
}

/** A series needs a conjunction. The comma in "To carry out {90001}, {90002} is amended" starts a new phrase. */
function continuesSeries(segments: string[]): boolean {
  for (const segment of segments) {
    const match = COORDINATION.exec(segment);
    if (!match) return false;
    if (match.groups?.conjunction) return true;
  }
  return false;
}
