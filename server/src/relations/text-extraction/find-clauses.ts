import type { LegalRelationType } from '../relation.schema.js';
import { findObjectTargets, findSubjectTargets, type Target } from './find-targets.js';
import { PROVISION_PREFIX } from './provisions.js';
import { removeAmendmentHistory } from './remove-amendment-history.js';
import { hasScopeLimit } from './scope-limits.js';
import { VERB_PATTERNS, type VerbPattern } from './verb-patterns.js';

export interface Clause {
  type: LegalRelationType;
  targets: Target[];
  isScopeLimited: boolean;
}

interface Verb extends VerbPattern {
  text: string;
  startOffset: number;
  endOffset: number;
}

const NEGATION_OR_CONDITION =
  /(?:^|[.)] )(?:If|Unless|Until|Should|In the event|No|None|Neither)[ ,]|\b(?:[Nn]othing|no (?:provision|part)|not (?:my|the) intent\w*|authorized to determine|whether)\b/;

/** In "is revoked by {90002}" and "shall be updated annually by the Secretary", this order does not act. */
const OTHER_ACTOR = new RegExp(
  String.raw`^ (?:\w+ly )?by (?:(?:${PROVISION_PREFIX})?\{\d|the (?:Act|Congress|Secretary|Director|Administrator)\b)`,
  'i',
);
const RELATIVE_PRONOUN = /,? (?:(?:both|all|each) of )?which $/;

/** In "{90001} is obsolete and (it) is revoked", the last verb shares the first subject. */
const SHARED_SUBJECT =
  /(?:^|[.,)] |\b(?:determined?|find|extent) that )(\{[^}]+\}),? (?:is|are|has|have) (?:(?!\b(?:which|that)\b)[^,;{]){1,120}(?:,? and(?: it| they)?|, it) $/;
const CLAUSE_SEPARATORS = [';', ', and ', ' and '];

/** Returns one clause for each operative verb in a sentence whose citations are marked. */
export function findClauses(text: string): Clause[] {
  const verbs = findVerbs(text);
  return verbs.flatMap((verb) => {
    const previousVerb = verbs.findLast(({ endOffset }) => endOffset <= verb.startOffset);
    const nextVerb = verbs.find(({ startOffset }) => startOffset >= verb.endOffset);
    const [, textBefore] = splitBetweenVerbs(text, previousVerb, verb);
    const [textAfter] = splitBetweenVerbs(text, verb, nextVerb);
    const sentenceStart = text.slice(0, verb.startOffset);
    if (NEGATION_OR_CONDITION.test(sentenceStart) || OTHER_ACTOR.test(textAfter)) return [];

    const subject = SHARED_SUBJECT.exec(sentenceStart)?.[1] ?? textBefore;
    const targets =
      verb.targetPosition === 'subject'
        ? findSubjectTargets(removeAmendmentHistory(subject, /\bare\b/.test(verb.text)))
        : findObjectTargets(removeAmendmentHistory(textAfter));
    return { type: verb.type, targets, isScopeLimited: hasScopeLimit(textBefore + verb.text, textAfter) };
  });
}

function findVerbs(text: string): Verb[] {
  return VERB_PATTERNS.flatMap((verbPattern) =>
    [...text.matchAll(verbPattern.pattern)].map((match) => ({
      ...verbPattern,
      text: match[0],
      startOffset: match.index,
      endOffset: match.index + match[0].length,
    })),
  ).sort((first, second) => first.startOffset - second.startOffset || first.endOffset - second.endOffset);
}

/** Divides the words between two verbs into those that can belong to the first and to the second. */
function splitBetweenVerbs(text: string, first?: Verb, second?: Verb): [string, string] {
  const words = text.slice(first?.endOffset, second?.startOffset);
  if (!first || second?.targetPosition !== 'subject') return [words, words];

  // "This order supersedes {90001}, which is revoked": the object is also the next subject.
  const object = words.replace(RELATIVE_PRONOUN, '');
  if (first.targetPosition === 'object' && object !== words) return [object, object];

  const boundary = CLAUSE_SEPARATORS.map((separator) => words.lastIndexOf(separator)).find(
    (index) => index >= 0,
  );
  return [words.slice(0, boundary), words.slice(boundary)];
}
