import type { Relation, RelationType } from './relation.schema.js';

type RelationEnds = Pick<Relation, 'fromDoc' | 'toDoc' | 'toEoNumber'>;

/** `fromDoc` is always the later order, so two orders have one key for all their relations. */
export function getPairKey({ fromDoc, toDoc, toEoNumber }: RelationEnds): string {
  return `${fromDoc}:${toEoNumber ?? toDoc}`;
}

export function getRelationId(relation: RelationEnds & { type: RelationType }): string {
  return `${getPairKey(relation)}:${relation.type}`;
}
