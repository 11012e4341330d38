import { compareOrders, type SequencedOrder } from './order-sequence.js';
import type { LegalStatus, Relation, RelationType, StatusCause } from './relation.schema.js';

interface DerivedStatus {
  legalStatus: LegalStatus;
  statusCause: StatusCause | null;
}

export const DEFAULT_STATUS: DerivedStatus = { legalStatus: 'none_recorded', statusCause: null };

/** A higher rank wins. Within one rank the latest acting order wins. */
const STATUS_RANKS: Record<LegalStatus, number> = {
  none_recorded: 0,
  amended: 1,
  partially_revoked: 2,
  revoked: 3,
  superseded: 3,
  reinstated: 3,
};

/** Drafters and the Federal Register's editors use "revoke" and "supersede" for the same action. */
export function isRepeal(type: RelationType): boolean {
  return type === 'revokes' || type === 'supersedes';
}

/** Returns statuses by document number. An order without an entry has `DEFAULT_STATUS`. */
export function deriveLegalStatuses(
  orders: SequencedOrder[],
  relations: Relation[],
): Map<string, DerivedStatus> {
  const orderIndexes = new Map(
    orders.toSorted(compareOrders).map((order, index) => [order.documentNumber, index]),
  );
  const causesByPrecedence = relations
    .map((relation) => ({
      ...relation,
      legalStatus: getResultingStatus(relation),
      orderIndex: orderIndexes.get(relation.fromDoc) ?? 0,
    }))
    .sort(
      (first, second) =>
        STATUS_RANKS[second.legalStatus] - STATUS_RANKS[first.legalStatus] ||
        second.orderIndex - first.orderIndex ||
        Number(second.source === 'text') - Number(first.source === 'text') ||
        first.type.localeCompare(second.type, 'en'),
    );

  const statuses = new Map<string, DerivedStatus>();
  for (const { toDoc, legalStatus, fromDoc, fromEoNumber, source } of causesByPrecedence) {
    if (toDoc === null || legalStatus === 'none_recorded' || statuses.has(toDoc)) continue;
    statuses.set(toDoc, {
      legalStatus,
      statusCause: { documentNumber: fromDoc, eoNumber: fromEoNumber, source },
    });
  }
  return statuses;
}

function getResultingStatus({ type, isPartial }: Relation): LegalStatus {
  if (type === 'amends') return 'amended';
  if (isPartial) return isRepeal(type) ? 'partially_revoked' : 'none_recorded';
  if (type === 'revokes') return 'revoked';
  if (type === 'supersedes') return 'superseded';
  return type === 'reinstates' ? 'reinstated' : 'none_recorded';
}
