import type { Order } from '@/api/types';

export type SortKey = 'newest' | 'impact' | 'number';

/** A total order: publication date, then order number, then document number. */
export function compareNewestFirst(left: Order, right: Order): number {
  if (left.publicationDate !== right.publicationDate)
    return left.publicationDate < right.publicationDate ? 1 : -1;
  return compareHighestNumberFirst(left, right) || (left.documentNumber < right.documentNumber ? 1 : -1);
}

function compareHighestNumberFirst(left: Order, right: Order): number {
  return (right.eoNumber ?? 0) - (left.eoNumber ?? 0);
}

const DESCENDING_SCORES = [5, 4, 3, 2, 1, null];

/** `orders` must be newest first. Ties keep that order; unrated or unnumbered orders come last. */
export function sortOrders(orders: Order[], sortKey: SortKey): Order[] {
  switch (sortKey) {
    case 'newest':
      return orders;
    case 'impact':
      return DESCENDING_SCORES.flatMap((score) =>
        orders.filter((order) => order.summary.impactScore === score),
      );
    case 'number':
      return [...orders].sort(compareHighestNumberFirst);
  }
}
