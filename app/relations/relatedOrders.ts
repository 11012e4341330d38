import type { Order, Relation } from '@/api/types';
import { formatRelationTag } from '@/utils/relationLabels';

/** Another order, with all its relations to the one on screen. */
export interface RelatedOrder {
  key: string;
  /** Null for an order from before 1994. */
  documentNumber: string | null;
  eoNumber: number | null;
  /** Undefined when the phone does not have the order. */
  order: Order | undefined;
  /** `incoming`: the related order acts on the one on screen. */
  direction: 'incoming' | 'outgoing' | 'similar';
  relations: Relation[];
}

export function getActionDate(order: Order): string {
  return order.signingDate ?? order.publicationDate;
}

/** Oldest first. */
export function listRelatedOrders(order: Order, ordersByDocumentNumber: Map<string, Order>): RelatedOrder[] {
  const relatedOrders = new Map<string, RelatedOrder>();

  for (const relation of order.relations) {
    const legalDirection = relation.toDoc === order.documentNumber ? 'incoming' : 'outgoing';
    const documentNumber = legalDirection === 'incoming' ? relation.fromDoc : relation.toDoc;
    const eoNumber = legalDirection === 'incoming' ? relation.fromEoNumber : relation.toEoNumber;
    const key = documentNumber ?? String(eoNumber);

    relatedOrders.set(key, {
      key,
      documentNumber,
      eoNumber,
      order: ordersByDocumentNumber.get(key),
      direction: relation.type === 'similar' ? 'similar' : legalDirection,
      relations: [...(relatedOrders.get(key)?.relations ?? []), relation],
    });
  }
  return [...relatedOrders.values()].sort(compareOldestFirst);
}

function compareOldestFirst(left: RelatedOrder, right: RelatedOrder): number {
  const getTime = ({ order }: RelatedOrder) => (order ? Date.parse(getActionDate(order)) : 0);
  return getTime(left) - getTime(right) || (left.eoNumber ?? 0) - (right.eoNumber ?? 0);
}

const DIRECTION_ORDER = ['incoming', 'outgoing', 'similar'];

/** One group per tag, such as "Revokes". An order with two relations appears in two groups. */
export function groupByRelationTag(relatedOrders: RelatedOrder[], documentNumber: string) {
  const groups = new Map<string, RelatedOrder[]>();
  const sortedOrders = DIRECTION_ORDER.flatMap((direction) =>
    relatedOrders.filter((related) => related.direction === direction),
  );

  for (const related of sortedOrders) {
    for (const relation of related.relations) {
      const tag = formatRelationTag(relation, documentNumber);
      groups.set(tag, [...(groups.get(tag) ?? []), { ...related, relations: [relation] }]);
    }
  }
  return [...groups].map(([tag, members]) => ({ tag, members }));
}

export function getRelatedTitle({ order, documentNumber }: RelatedOrder): string {
  if (documentNumber === null) return 'From before 1994, outside our records';
  return order?.title ?? 'Not on your phone yet';
}
