import type { LegalRelationType } from '../relation.schema.js';

export interface VerbPattern {
  type: LegalRelationType;
  /** The side of the verb that names the affected order. */
  targetPosition: 'subject' | 'object';
  pattern: RegExp;
}

const ADVERBS =
  '(?:(?:here ?by|further|also|now|each|both|all|therefore|thus|likewise|again|\\w{3,12}ly) ){0,3}';
const ASIDE = String.raw`(?:, (?:therefore|accordingly|to the extent|as of|effective)[^,]{0,80}(?:, \d{4})?,)?`;

/** "ordered that {90001} be amended" and "be, and it hereby is, amended". */
const SUBJUNCTIVE = String.raw`be,? and (?:it |they )?(?:hereby )?(?:is|are)(?: hereby)?,?|(?<=\},? )be`;
const AUXILIARY = `${ADVERBS}(?:is|are|shall ${ADVERBS}(?:be|stand)|${SUBJUNCTIVE})${ASIDE} ${ADVERBS}(?:deemed )?`;
const THIS_ORDER = '\\b[Tt]his (?:[Ee]xecutive )?(?:[Oo]rder|section|delegation)';

/** Only the President or the order itself can act. "The Secretary shall rescind" is an instruction. */
const ACTOR = `(?:\\bI(?: am| do)?|\\bhereby|${THIS_ORDER}(?: shall)?)`;

const NON_OPERATIVE_WORD = String.raw`(?:not|shall|should|may|whether|(?:ask|direct|instruct|request)(?:s|ed|ing)?|propos\w+|recommend\w*)`;

/** "I hereby end the emergency and revoke", but not "I hereby direct the Secretary to review and revoke". */
const EARLIER_PREDICATE = String.raw`(?:\bI,?|\bhereby|(?:^|[.)] )${THIS_ORDER}(?: shall)?) (?:(?!\b${NON_OPERATIVE_WORD}\b).){1,400}(?:,| and)`;

const STATED_PURPOSE =
  '(?:in order|purpose of this order is|determined? that it is necessary(?: and appropriate)?) to';

/** Revoking a section in order to reword it is an amendment. */
const NEW_WORDING = ',? and (?:a new (?:sub)?section|replaced (?:by|with) (?:the following|\\{list))';

/** Matches "is hereby revoked" and either verb of "are revoked and superseded". */
function createPassivePattern(type: LegalRelationType, participles: string): VerbPattern {
  return createSubjectPattern(
    type,
    `${AUXILIARY}(?:\\w+ed,? (?:and|or) (?:is |are )?${ADVERBS})?(?:${participles})`,
  );
}

function createActivePattern(type: LegalRelationType, verbs: string): VerbPattern {
  const actor = `(?:${ACTOR}(?: ${ADVERBS}\\w+ and)?|${EARLIER_PREDICATE})`;
  return createObjectPattern(type, `(?=(?:${verbs})\\b)(?<=${actor} ${ADVERBS})(?:${verbs})(?: and \\w+)?`);
}

function createSubjectPattern(type: LegalRelationType, source: string): VerbPattern {
  return { type, targetPosition: 'subject', pattern: new RegExp(`\\b(?:${source})\\b`, 'g') };
}

function createObjectPattern(type: LegalRelationType, source: string): VerbPattern {
  return { ...createSubjectPattern(type, source), targetPosition: 'object' };
}

/** Past tenses are absent on purpose: "was revoked" and "which revoked" report another order's action. */
export const VERB_PATTERNS: VerbPattern[] = [
  createPassivePattern(
    'revokes',
    `revoked(?!${NEW_WORDING})|rescinded|repealed|terminated|withdrawn|cancell?ed|nullified|null and void`,
  ),
  createActivePattern('revokes', 'revok(?:es?|ing)|rescind(?:s|ing)?|repeal(?:s|ing)?|terminat(?:es?|ing)'),
  createSubjectPattern(
    'revokes',
    '(?:shall|is|are) no longer (?:be |remain |have )?(?:in |of |any ){0,2}(?:effect|effective|force)',
  ),
  createObjectPattern('revokes', 'hereby order the revocation of'),
  createObjectPattern('revokes', '(?<=(?:revoked|rescinded), )as (?:is|are)'),
  createObjectPattern('revokes', 'shall no longer be subject to(?= the [^{]{0,60}duty)'),
  createSubjectPattern('revokes', '(?:shall (?:have|be of)|is of|are of) no (?:further )?(?:force|effect)'),
  createSubjectPattern(
    'revokes',
    '(?:shall cease|ceases?) to (?:be effective|(?:be in|have) (?:any )?(?:force|effect))',
  ),

  createPassivePattern(
    'supersedes',
    'super[sc]eded|replaced(?= (?:in its entirety )?(?:by|with) this order)',
  ),
  createActivePattern('supersedes', 'super[sc]ed(?:es?|ing)|replaces?'),

  createPassivePattern(
    'amends',
    'amended|modified|revised|replaced(?= (?:in (?:its|their) entirety )?(?:by|with) (?:the following|(?:the )?Annex|\\{list|(?:a )?new|“))',
  ),
  createPassivePattern(
    'amends',
    `added|deleted|stricken|struck|renumbered|relettered|redesignated|restated|corrected|updated|changed|increased|reduced|revoked(?=${NEW_WORDING})`,
  ),
  createActivePattern('amends', 'amend(?:s|ing)?|modif(?:y|ies|ying)|revis(?:es?|ing)'),
  createSubjectPattern('amends', 'shall (?:now )?read'),
  createSubjectPattern('amends', '(?<=\\}, )(?:strike|delete|insert)(?= “| the)'),
  createObjectPattern('amends', '(?<=^|\\) )(?:Amend|Strike|Delete)'),
  createObjectPattern('amends', `${AUXILIARY}(?:added|inserted) (?:to|in|into|after|at the end of)`),
  createObjectPattern('amends', `${AUXILIARY}(?:(?:deleted|removed|stricken) from|substituted for)`),
  createObjectPattern('amends', `${STATED_PURPOSE} (?:further )?(?:amend|modify)`),
  createObjectPattern(
    'amends',
    `(?:${ACTOR}|${STATED_PURPOSE}) (?:order|prescribe|make) (?:\\w+ ){0,2}amendments? to`,
  ),
  createObjectPattern('amends', `(?:amendments?|changes?) ${AUXILIARY}made to`),

  createPassivePattern('extends', 'extended|continued|renewed|re-?established'),
  createActivePattern('extends', 'extend(?:s|ing)?|continues?|renews?'),

  createPassivePattern('reinstates', 'reinstated|restored|revived|reinstituted'),
  createActivePattern('reinstates', 'reinstat(?:es?|ing)|restor(?:es?|ing)|revives?'),
];
