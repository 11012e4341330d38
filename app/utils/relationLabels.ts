import type { Relation } from '@/api/types';
import { formatOrderReference } from './orderLabels';

function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** An amendment or extension always concerns part of an order, so it needs no qualifier. */
export function getQualifier({ type, isPartial }: Relation): string | undefined {
  return isPartial && type !== 'amends' && type !== 'extends' ? 'in part' : undefined;
}

function formatAction(relation: Relation, target?: string): string {
  return [relation.type, target, getQualifier(relation)].filter(Boolean).join(' ');
}

/** The tag of the other order, as seen from `documentNumber`: "Revokes" or "Revokes this order in part". */
export function formatRelationTag(relation: Relation, documentNumber: string): string {
  if (relation.type === 'similar') return 'Similar topic';
  return capitalizeFirstLetter(
    formatAction(relation, relation.toDoc === documentNumber ? 'this order' : undefined),
  );
}

/** A full sentence, as seen from `documentNumber`: "EO 14148 revokes this order." */
function describeRelation(relation: Relation, documentNumber: string): string {
  const actor =
    relation.fromDoc === documentNumber ? 'this order' : formatOrderReference(relation.fromEoNumber);
  const target = relation.toDoc === documentNumber ? 'this order' : formatOrderReference(relation.toEoNumber);
  const predicate =
    relation.type === 'similar' ? `and ${target} cover a similar topic` : formatAction(relation, target);
  return `${capitalizeFirstLetter(actor)} ${predicate}.`;
}

export function describeRelations(relations: Relation[], documentNumber: string): string {
  return relations.map((relation) => describeRelation(relation, documentNumber)).join(' ');
}
