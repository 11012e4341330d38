import type { Order } from '@/api/types';
import type { SearchQuery } from './parseQuery';
import { getSearchText } from './searchText';

/** Returns the orders that `query` names by number or citation, and apart from them those that contain it. */
export function searchOrders(
  orders: Order[],
  query: SearchQuery,
): { namedOrders: Order[]; textMatches: Order[] } {
  const isNamed = (order: Order) =>
    getSearchText(order).identifiers.some((id) => query.identifiers.includes(id));
  const namedOrders = query.identifiers.length > 0 ? orders.filter(isNamed) : [];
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
    matches = matches.filter((order) => containsAnyNeedle(getSearchText(order).words, needles));
  return matches;
}

export function containsAnyNeedle(words: string, needles: string[]): boolean {
  return needles.some((needle) => {
    // On Hermes this is twice as fast as searching for the needle with a leading space.
    let index = words.indexOf(needle);
    while (index > 0 && words[index - 1] !== ' ') index = words.indexOf(needle, index + 1);
    return index !== -1;
  });
}
