import type { ImpactScore, LegalStatus, Order } from '@/api/types';
import { type DateRange, isInRange } from './dates';

export interface ImpactRange {
  min: ImpactScore;
  max: ImpactScore;
}

/** An order must match every field, and any one value of a list. An empty list or null matches all orders. */
export interface OrderFilters {
  topicIds: string[];
  groupIds: string[];
  impactRange: ImpactRange | null;
  publishedRange: DateRange | null;
  presidents: string[];
  statuses: LegalStatus[];
}

export const EMPTY_FILTERS: OrderFilters = {
  topicIds: [],
  groupIds: [],
  impactRange: null,
  publishedRange: null,
  presidents: [],
  statuses: [],
};

/** Home counts and Browse lists with this function, so a count always equals the list that it opens. */
export function filterOrders(orders: Order[], filters: Partial<OrderFilters>): Order[] {
  const { topicIds, groupIds, impactRange, publishedRange, presidents, statuses } = {
    ...EMPTY_FILTERS,
    ...filters,
  };
  let matches = orders;

  if (publishedRange) matches = matches.filter((order) => isInRange(order.publicationDate, publishedRange));
  if (impactRange)
    matches = matches.filter((order) => isInImpactRange(order.summary.impactScore, impactRange));
  if (presidents.length > 0) matches = matches.filter((order) => presidents.includes(order.president ?? ''));
  if (statuses.length > 0) matches = matches.filter((order) => statuses.includes(order.legalStatus));
  if (topicIds.length > 0) matches = matches.filter((order) => includesAny(order.summary.topics, topicIds));
  if (groupIds.length > 0)
    matches = matches.filter((order) => includesAny(order.summary.affectedGroups, groupIds));
  return matches;
}

export function isInImpactRange(score: ImpactScore | null, range: ImpactRange): boolean {
  return score !== null && score >= range.min && score <= range.max;
}

function includesAny(ids: string[], selectedIds: string[]): boolean {
  return ids.some((id) => selectedIds.includes(id));
}
