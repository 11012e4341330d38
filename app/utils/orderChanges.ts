import type { Order, Relation } from '@/api/types';

/** Returns the relations in which a later order acts on `order`. */
export function listChanges(order: Order): Relation[] {
  return order.relations.filter(
    (relation) => relation.toDoc === order.documentNumber && relation.type !== 'similar',
  );
}

/** Saved orders persist these ids, so the format must not change. */
export function getChangeId(relation: Relation): string {
  return `${relation.fromDoc}:${relation.type}`;
}

export function listChangesExcept(order: Order, changeIds: string[]): Relation[] {
  return listChanges(order).filter((relation) => !changeIds.includes(getChangeId(relation)));
}

export function isRevokedOrSuperseded({ legalStatus }: Pick<Order, 'legalStatus'>): boolean {
  return legalStatus === 'revoked' || legalStatus === 'superseded';
}
