import type { KeyDate, Order } from '@/api/types';
import { isRevokedOrSuperseded } from '@/utils/orderChanges';

const UPCOMING_DATE_COUNT = 4;

export interface UpcomingDate extends KeyDate {
  order: Order;
}

/** The next key dates from `today` on, at most one per order. */
export function selectUpcomingDates(orders: Order[], today: string): UpcomingDate[] {
  const isUpcoming = (keyDate: KeyDate) => keyDate.date >= today;
  const upcomingDates: UpcomingDate[] = [];

  for (const order of orders) {
    const keyDate = order.keyDates.find(isUpcoming);
    if (keyDate && !isRevokedOrSuperseded(order))
      upcomingDates.push({ date: keyDate.date, kind: keyDate.kind, order });
  }
  return upcomingDates.sort(compareSoonestFirst).slice(0, UPCOMING_DATE_COUNT);
}

function compareSoonestFirst(left: KeyDate, right: KeyDate): number {
  if (left.date === right.date) return 0;
  return left.date < right.date ? -1 : 1;
}
