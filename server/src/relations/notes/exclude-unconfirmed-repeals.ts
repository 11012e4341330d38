import { isRepeal } from '../legal-status.js';
import { getPairKey } from '../relation-keys.js';
import type { RelationEntity } from '../relation.entity.js';

/**
 * Removes each whole repeal that the notes of only one of two stored orders report, when the acting order's
 * text names what it repeals and leaves out the target. Such a note is usually filed under the wrong order.
 */
export function excludeUnconfirmedRepeals(
  noteRelations: RelationEntity[],
  textRelations: RelationEntity[],
): RelationEntity[] {
  const repealingDocumentNumbers = new Set(
    textRelations.filter(({ type }) => isRepeal(type)).map(({ fromDoc }) => fromDoc),
  );
  const reportCounts = countRepealsByPair([...noteRelations, ...textRelations]);

  const isUnconfirmed = (relation: RelationEntity) =>
    isRepeal(relation.type) &&
    !relation.isPartial &&
    relation.toDoc !== null &&
    repealingDocumentNumbers.has(relation.fromDoc) &&
    reportCounts.get(getPairKey(relation)) === 1;
  return noteRelations.filter((relation) => !isUnconfirmed(relation));
}

function countRepealsByPair(relations: RelationEntity[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const pairKey of relations.filter(({ type }) => isRepeal(type)).map(getPairKey)) {
    counts.set(pairKey, (counts.get(pairKey) ?? 0) + 1);
  }
  return counts;
}
