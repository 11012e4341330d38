import type { Order } from '@/api/types';
import { countDaysBetween, getWeekToDate } from '@/utils/dates';
import { filterOrders } from '@/utils/orderFilters';

const CONDENSED_ORDERS_PER_DAY = 3;
const LATEST_ORDER_COUNT = 3;

export interface RecentOrders {
  /** `latest` stands in for a week without orders. */
  scope: 'thisWeek' | 'latest';
  orders: Order[];
  isCondensed: boolean;
}

/** `orders` must be newest first. */
export function selectRecentOrders(orders: Order[], today: string): RecentOrders {
  const week = getWeekToDate(today);
  const weekOrders = filterOrders(orders, { publishedRange: week });
  if (weekOrders.length === 0)
    return { scope: 'latest', orders: orders.slice(0, LATEST_ORDER_COUNT), isCondensed: false };

  const elapsedDayCount = countDaysBetween(week.from, today) + 1;
  return {
    scope: 'thisWeek',
    orders: weekOrders,
    isCondensed: weekOrders.length / elapsedDayCount >= CONDENSED_ORDERS_PER_DAY,
  };
}
