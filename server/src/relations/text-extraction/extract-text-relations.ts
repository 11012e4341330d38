import type { Paragraph } from '../../order-text/order-text.schema.js';
import { type Sentence, splitSentences } from '../../order-text/split-sentences.js';
import { isRepeal } from '../legal-status.js';
import type { LegalRelationType } from '../relation.schema.js';
import type { TextRelation } from '../text-relations.entity.js';
import { removeAmendmentHistory } from './citation-context.js';
import { LIST_TOKEN, markCitations, parseEoNumbers } from './citations.js';
import { type Clause, containsScopeLimit, findClauses } from './find-clauses.js';
import { findListItems } from './find-list-items.js';
import { findTargets, type TargetKind } from './find-targets.js';
import { maskQuotations } from './mask-quotations.js';
import { resolveBackReferences } from './resolve-back-references.js';

/** Increment after any change to the output. The next pipeline run then extracts all stored texts again. */
export const EXTRACTOR_VERSION = 2;

/** Bounds the work for one sentence, measured without its titles, dates and quotations. */
const MAX_SENTENCE_LENGTH = 3000;

/** Ending a council does not revoke the order that set it up, but continuing the council extends the order. */
const ACCEPTED_KINDS: Record<LegalRelationType, TargetKind[]> = {
  revokes: ['order', 'provision', 'measure'],
  supersedes: ['order', 'provision', 'measure'],
  amends: ['order', 'provision', 'measure'],
  reinstates: ['order', 'provision', 'measure'],
  extends: ['order', 'provision', 'measure', 'institution'],
};

/** Returns what an order's text does to other orders, one relation per target and type. */
export function extractTextRelations(paragraphs: Paragraph[]): TextRelation[] {
  const markedSentences = splitSentences(maskQuotations(paragraphs))
    .map(({ text, span }) => ({ text: markCitations(text), span }))
    .filter(({ text }) => text.length <= MAX_SENTENCE_LENGTH);
  const sentences = resolveBackReferences(markedSentences);

  const relations = sentences.flatMap((sentence, index) => {
    if (!sentence.text.includes('{')) return [];
    const listItems = sentence.text.includes(LIST_TOKEN) ? findListItems(sentences, index) : [];
    return findClauses(sentence.text).flatMap((clause) => resolveClause(clause, sentence, listItems));
  });
  return mergeRelations(relations);
}

function resolveClause(
  { type, targetPhrase, hasScopeLimit }: Clause,
  { span }: Sentence,
  listItems: Sentence[],
): TextRelation[] {
  return findTargets(targetPhrase)
    .filter(({ kind }) => ACCEPTED_KINDS[type].includes(kind))
    .flatMap(({ token, kind }) => {
      const isPartial = hasScopeLimit || (kind !== 'order' && kind !== 'institution');
      if (token !== LIST_TOKEN) {
        return parseEoNumbers(token).map((toEoNumber) => ({
          toEoNumber,
          type,
          isPartial,
          sourceSpans: [span],
        }));
      }
      return listItems.flatMap((item) => {
        const itemClause = {
          type,
          targetPhrase: removeAmendmentHistory(item.text),
          hasScopeLimit: isPartial || containsScopeLimit(item.text),
        };
        const sourceSpans = [...new Set([span, item.span])];
        return resolveClause(itemClause, item, []).map((relation) => ({ ...relation, sourceSpans }));
      });
    });
}

/** Keeps the first statement of each relation. A whole action makes a partial one of the same effect redundant. */
function mergeRelations(relations: TextRelation[]): TextRelation[] {
  const getActionKey = ({ toEoNumber, type }: TextRelation) =>
    `${toEoNumber}:${isRepeal(type) ? 'repeals' : type}`;
  const wholeActionKeys = new Set(relations.filter((relation) => !relation.isPartial).map(getActionKey));

  const merged = new Map<string, TextRelation>();
  for (const relation of relations) {
    const key = `${relation.toEoNumber}:${relation.type}`;
    const isRedundant =
      merged.has(key) || (relation.isPartial && wholeActionKeys.has(getActionKey(relation)));
    if (!isRedundant) merged.set(key, relation);
  }
  return [...merged.values()];
}
