import type { Order } from '@/api/types';
import { filterOrders, type OrderFilters } from '@/utils/orderFilters';
import { type SortKey, sortOrders } from '@/utils/orderSorting';
import type { SearchQuery } from './search/parseQuery';
import { searchOrders } from './search/searchOrders';

/** The Browse list. An order that the query names by number or citation comes first in every sort order. */
export function selectOrders(
  orders: Order[],
  query: SearchQuery,
  filters: Partial<OrderFilters>,
  sortKey: SortKey,
): Order[] {
  const { namedOrders, textMatches } = searchOrders(filterOrders(orders, filters), query);
  return namedOrders.concat(sortOrders(textMatches, sortKey));
}
