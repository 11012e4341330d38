import { isRepeal } from './legal-status.js';
import { excludeUnconfirmedRepeals } from './notes/exclude-unconfirmed-repeals.js';
import { isMistypedReference } from './notes/is-mistyped-reference.js';
import { parseDispositionNotes } from './notes/parse-disposition-notes.js';
import { compareOrders, type SequencedOrder } from './order-sequence.js';
import { getPairKey, getRelationId } from './relation-keys.js';
import type { RelationEntity } from './relation.entity.js';
import type { TextRelation } from './text-relations.entity.js';

interface OrderWithEvidence extends SequencedOrder {
  dispositionNotes: string | null;
  textRelations: TextRelation[];
}

interface UnresolvedRelation extends Pick<
  RelationEntity,
  'toEoNumber' | 'type' | 'isPartial' | 'source' | 'sourceSpans'
> {
  actingOrder: SequencedOrder;
  /** Absent when the target is not stored. */
  targetOrder?: SequencedOrder;
}

type OrdersByEoNumber = ReadonlyMap<number | null, SequencedOrder>;

/** Returns every legal relation that the notes and texts of `orders` state, one per pair and type. */
export function resolveLegalRelations(orders: OrderWithEvidence[]): RelationEntity[] {
  const ordersByEoNumber: OrdersByEoNumber = new Map(orders.map((order) => [order.eoNumber, order]));
  const textRelations = orders
    .flatMap((order) => listTextRelations(order, ordersByEoNumber))
    .flatMap(resolveRelation);
  const noteRelations = orders
    .flatMap((order) => listNoteRelations(order, ordersByEoNumber))
    .flatMap(resolveRelation);

  // The text decides `isPartial`. Without it, "in part" in either order's notes does.
  const partialNotes = noteRelations.filter((relation) => relation.isPartial);
  const isPartialByAction = new Map(
    [...partialNotes, ...textRelations].map((relation) => [getActionKey(relation), relation.isPartial]),
  );
  const scopedNotes = noteRelations.map((relation) => ({
    ...relation,
    isPartial: isPartialByAction.get(getActionKey(relation)) ?? false,
  }));

  const relations = [...excludeUnconfirmedRepeals(scopedNotes, textRelations), ...textRelations];
  // A later entry replaces an earlier one, so the text is the source of a relation that both state.
  return [...new Map(relations.map((relation) => [relation.id, relation])).values()];
}

function getActionKey(relation: RelationEntity): string {
  return isRepeal(relation.type) ? getPairKey(relation) : relation.id;
}

function listTextRelations(
  order: OrderWithEvidence,
  ordersByEoNumber: OrdersByEoNumber,
): UnresolvedRelation[] {
  return order.textRelations.map((relation) => ({
    ...relation,
    actingOrder: order,
    targetOrder: ordersByEoNumber.get(relation.toEoNumber),
    source: 'text',
  }));
}

function listNoteRelations(
  order: OrderWithEvidence,
  ordersByEoNumber: OrdersByEoNumber,
): UnresolvedRelation[] {
  return parseDispositionNotes(order.dispositionNotes ?? '')
    .filter((reference) => !isMistypedReference(reference, ordersByEoNumber))
    .flatMap(({ eoNumber, type, isIncoming, isPartial }): UnresolvedRelation[] => {
      const referencedOrder = ordersByEoNumber.get(eoNumber);
      const fields = { type, isPartial, source: 'disposition_notes' as const, sourceSpans: [] };
      if (!isIncoming)
        return [{ ...fields, actingOrder: order, targetOrder: referencedOrder, toEoNumber: eoNumber }];
      if (!referencedOrder) return [];
      return [{ ...fields, actingOrder: referencedOrder, targetOrder: order, toEoNumber: order.eoNumber }];
    });
}

/** Returns no relation when the target is the acting order itself or a later one. */
function resolveRelation({ actingOrder, targetOrder, ...fields }: UnresolvedRelation): RelationEntity[] {
  const isTargetEarlier = targetOrder
    ? compareOrders(targetOrder, actingOrder) < 0
    : (fields.toEoNumber ?? 0) < (actingOrder.eoNumber ?? Infinity);
  if (!isTargetEarlier) return [];

  const relation = {
    ...fields,
    fromDoc: actingOrder.documentNumber,
    fromEoNumber: actingOrder.eoNumber,
    toDoc: targetOrder?.documentNumber ?? null,
    confidence: 1,
  };
  return [{ ...relation, id: getRelationId(relation) }];
}
