import { compareOrders, type SequencedOrder } from './order-sequence.js';
import type { LegalStatus, Relation, RelationType, StatusCause } from './relation.schema.js';

interface DerivedStatus {
  legalStatus: LegalStatus;
  statusCause: StatusCause | null;
}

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

/** Returns the status of every order, by document number. */
export function deriveLegalStatuses(
  orders: SequencedOrder[],
  relations: Relation[],
): Map<string, DerivedStatus> {
  const orderIndexes = new Map(
    orders.toSorted(compareOrders).map((order, index) => [order.documentNumber, index]),
  );
  const getOrderIndex = (relation: Relation) => orderIndexes.get(relation.fromDoc) ?? 0;
  const getRank = (relation: Relation) => STATUS_RANKS[getResultingStatus(relation)];
  const rankedRelations = relations.toSorted(
    (first, second) =>
      getRank(second) - getRank(first) ||
      getOrderIndex(second) - getOrderIndex(first) ||
      Number(second.source === 'text') - Number(first.source === 'text') ||
      Number(second.type === 'revokes') - Number(first.type === 'revokes'),
  );

  const incomingRelations = new Map<string, Relation[]>(orders.map((order) => [order.documentNumber, []]));
  for (const relation of rankedRelations) {
    if (relation.toDoc) incomingRelations.get(relation.toDoc)?.push(relation);
  }
  return new Map(
    [...incomingRelations].map(([documentNumber, incoming]) => [documentNumber, selectStatus(incoming)]),
  );
}

function selectStatus(rankedRelations: Relation[]): DerivedStatus {
  const [decidingRelation] = rankedRelations;
  const legalStatus = decidingRelation ? getResultingStatus(decidingRelation) : 'none_recorded';
  if (!decidingRelation || legalStatus === 'none_recorded') return { legalStatus, statusCause: null };

  const { fromDoc, fromEoNumber, source } =
    findRepealInText(rankedRelations, legalStatus) ?? decidingRelation;
  return { legalStatus, statusCause: { documentNumber: fromDoc, eoNumber: fromEoNumber, source } };
}

/** When a note repeats a repeal that an earlier order's text made, it usually credits the wrong order. */
function findRepealInText(rankedRelations: Relation[], legalStatus: LegalStatus): Relation | undefined {
  if (legalStatus !== 'revoked' && legalStatus !== 'superseded') return undefined;
  for (const relation of rankedRelations) {
    if (getResultingStatus(relation) !== legalStatus) break;
    if (relation.source === 'text') return relation;
  }
  return undefined;
}

function getResultingStatus({ type, isPartial }: Relation): LegalStatus {
  if (type === 'amends') return 'amended';
  if (isPartial) return isRepeal(type) ? 'partially_revoked' : 'none_recorded';
  if (type === 'revokes') return 'revoked';
  if (type === 'supersedes') return 'superseded';
  return type === 'reinstates' ? 'reinstated' : 'none_recorded';
}
