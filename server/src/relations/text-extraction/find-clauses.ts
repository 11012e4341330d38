import type { LegalRelationType } from '../relation.schema.js';
import { PROVISION_PREFIX, removeAmendmentHistory } from './citation-context.js';
import { VERB_PATTERNS, type VerbPattern } from './verb-patterns.js';

export interface Clause {
  type: LegalRelationType;
  /** The subject of a passive verb or the object of an active one. */
  targetPhrase: string;
  /** True for wording such as "to the extent inconsistent with this order". */
  hasScopeLimit: boolean;
}

interface Verb extends VerbPattern {
  text: string;
  startOffset: number;
  endOffset: number;
}

const NEGATION_OR_CONDITION =
  /(?:^|[.)] )(?:If|Unless|Until|Should|In the event|No|None|Neither)\b|\b(?:[Nn]othing|no (?:provision|part)|whether)\b/;
const OTHER_ACTING_ORDER = new RegExp(`^ by (?:${PROVISION_PREFIX})?\\{\\d`, 'i');
const RELATIVE_PRONOUN = /,? (?:(?:both|all|each) of )?which $/;

const SCOPE_LIMITS = [
  /\bto the extent\b(?! (?:permitted|consistent with (?:applicable )?law|(?:\w+ ){0,4}(?:already|previously|still)\b))/i,
  /\b(?:in ?so ?far as|partially|in (?:relevant |pertinent )?part\b(?! [\dIVX])|as applied to)/i,
  /\bas (?:it|they) (?:relates?|appl(?:y|ies)|pertains?|concerns?)\b/i,
  /\b(?:except(?! as (?:otherwise )?provided)|exception of|other than|excluding|save for|apart from)\b/i,
  /\b(?:but|provided|however)\b.{0,30}\b(?:sections?|parts?) .{1,80}\b(?:remains?|continues?)\b/i,
];

/** These limit the verb only when they follow it directly. A limit to later transactions is a savings clause. */
const TRAILING_SCOPE_LIMIT =
  /^,? (?:but )?(?:only|solely|where|wherever|as to|for (?:the )?purposes? of|with (?:respect|regard) to(?! \w+ occurring))\b/;

/** Returns one clause for each operative verb in a sentence whose citations are marked. */
export function findClauses(text: string): Clause[] {
  const verbs = findVerbs(text);
  return verbs.flatMap((verb) => {
    const previousVerb = verbs.findLast(({ endOffset }) => endOffset <= verb.startOffset);
    const nextVerb = verbs.find(({ startOffset }) => startOffset >= verb.endOffset);
    const [, textBefore] = splitBetweenVerbs(text, previousVerb, verb);
    const [textAfter] = splitBetweenVerbs(text, verb, nextVerb);
    if (NEGATION_OR_CONDITION.test(text.slice(0, verb.startOffset)) || OTHER_ACTING_ORDER.test(textAfter))
      return [];

    return {
      type: verb.type,
      targetPhrase:
        verb.targetPosition === 'subject'
          ? removeAmendmentHistory(textBefore, /\bare\b/.test(verb.text))
          : removeAmendmentHistory(textAfter),
      hasScopeLimit:
        TRAILING_SCOPE_LIMIT.test(textAfter) || containsScopeLimit(textBefore + verb.text + textAfter),
    };
  });
}

export function containsScopeLimit(text: string): boolean {
  return SCOPE_LIMITS.some((limit) => limit.test(text));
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
  if (first?.targetPosition !== 'object' || second?.targetPosition !== 'subject') return [words, words];

  // "This order supersedes {90001}, which is revoked": the object is also the next subject.
  const object = words.replace(RELATIVE_PRONOUN, '');
  if (object !== words) return [object, object];

  const boundary = [';', ', and ', ' and ']
    .map((separator) => words.lastIndexOf(separator))
    .find((index) => index >= 0);
  return [words.slice(0, boundary), words.slice(boundary)];
}
