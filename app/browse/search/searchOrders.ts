import type { Order } from '@/api/types';
import type { SearchQuery } from './parseQuery';
import { getSearchText } from './searchText';

/** Returns the orders that `query` names by number or citation, and apart from them those that contain it. */
export function searchOrders(
  orders: Order[],
  query: SearchQuery,
): { namedOrders: Order[]; textMatches: Order[] } {
  const { identifier } = query;
  const namedOrders = identifier
    ? orders.filter((order) => getSearchText(order).identifiers.includes(identifier))
    : [];
  const textMatches = findTextMatches(orders, query);

  return {
    namedOrders,
    textMatches:
      namedOrders.length > 0 ? textMatches.filter((order) => !namedOrders.includes(order)) : textMatches,
  };
}

function findTextMatches(orders: Order[], { terms, literal }: SearchQuery): Order[] {
  if (literal !== null) {
    return orders.filter(
      ({ title, summary }) => title.includes(literal) || summary.plainSummary?.includes(literal),
    );
  }

  let matches = orders;
  for (const needles of terms)
    matches = matches.filter((order) => containsAny(getSearchText(order).words, needles));
  return matches;
}

function containsAny(words: string, needles: string[]): boolean {
  return needles.some((needle) => words.includes(needle));
}
