import type { Paragraph } from '../../order-text/order-text.schema.js';
import { splitSentences } from '../../order-text/split-sentences.js';
import { isRepeal } from '../legal-status.js';
import type { TextRelation } from '../text-relations.entity.js';
import { LIST_TOKEN, markCitations } from './citations.js';
import { findClauses } from './find-clauses.js';
import { findListItems } from './find-list-items.js';
import { findRetainedEoNumbers } from './find-retained-eo-numbers.js';
import { maskQuotations } from './mask-quotations.js';
import { resolveBackReferences } from './resolve-back-references.js';
import { resolveClause } from './resolve-clause.js';

/** Increment after any change to the output. The next pipeline run then extracts all stored texts again. */
export const EXTRACTOR_VERSION = 7;

/** Bounds the work for one sentence, measured without its titles, dates and quotations. */
const MAX_SENTENCE_LENGTH = 3000;

const MAX_SPAN_COUNT = 6;

/** Returns what an order's text does to other orders, one relation per target and type. */
export function extractTextRelations(paragraphs: Paragraph[]): TextRelation[] {
  const markedSentences = splitSentences(maskQuotations(paragraphs))
    .map(({ text, span }) => ({ text: markCitations(text), span }))
    .filter(({ text }) => text.length <= MAX_SENTENCE_LENGTH);
  const sentences = resolveBackReferences(markedSentences);

  const relations = sentences.flatMap((sentence, index) => {
    if (!sentence.text.includes('{')) return [];
    const listItems = sentence.text.includes(LIST_TOKEN) ? findListItems(sentences, index) : [];
    return findClauses(sentence.text).flatMap((clause) => resolveClause(clause, sentence.span, listItems));
  });

  const retainedEoNumbers = new Set(sentences.flatMap(({ text }) => findRetainedEoNumbers(text)));
  return mergeRelations(relations).map((relation) =>
    isRepeal(relation.type) && retainedEoNumbers.has(relation.toEoNumber)
      ? { ...relation, isPartial: true }
      : relation,
  );
}

/** Joins the sentences of each relation. A whole action makes a partial one of the same effect redundant. */
function mergeRelations(relations: TextRelation[]): TextRelation[] {
  const getActionKey = ({ toEoNumber, type }: TextRelation) =>
    `${toEoNumber}:${isRepeal(type) ? 'repeals' : type}`;
  const wholeActionKeys = new Set(relations.filter((relation) => !relation.isPartial).map(getActionKey));

  const merged = new Map<string, TextRelation>();
  for (const relation of relations) {
    if (relation.isPartial && wholeActionKeys.has(getActionKey(relation))) continue;
    const key = `${relation.toEoNumber}:${relation.type}`;
    const spans = new Set([...(merged.get(key)?.sourceSpans ?? []), ...relation.sourceSpans]);
    merged.set(key, { ...relation, sourceSpans: [...spans].slice(0, MAX_SPAN_COUNT) });
  }
  return [...merged.values()];
}
