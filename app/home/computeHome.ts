import type { Order, Topic } from '@/api/types';
import { addDays, type DateRange, getLast30Days, getYear, toCalendarDate } from '@/utils/dates';
import { filterOrders } from '@/utils/orderFilters';
import { computeHero } from './hero';
import { selectRecentOrders } from './recentOrders';
import { countByTopic, type TopicCount } from './topicCounts';
import { selectUpcomingDates } from './upcomingDates';
import { computePulse } from './weekStats';

export interface Trend {
  range: DateRange;
  orderCount: number;
  topicCounts: TopicCount[];
}

/** Everything that Home shows. `orders` must be newest first. */
export function computeHome(orders: Order[], topics: Topic[], now: number) {
  const today = toCalendarDate(now);
  // One pass over the archive; the date-based sections then scan only this year and the last.
  const publishedRange = { from: `${getYear(today) - 1}-01-01`, to: addDays(today, 1) };
  const twoYearOrders = filterOrders(orders, { publishedRange });

  return {
    hero: computeHero(twoYearOrders, topics, now),
    pulse: computePulse(twoYearOrders, today),
    trend: computeTrend(twoYearOrders, topics, today),
    recentOrders: selectRecentOrders(orders, today),
    upcomingDates: selectUpcomingDates(orders, today),
  };
}

function computeTrend(orders: Order[], topics: Topic[], today: string): Trend {
  const range = getLast30Days(today);
  const windowOrders = filterOrders(orders, { publishedRange: range });
  return { range, orderCount: windowOrders.length, topicCounts: countByTopic(windowOrders, topics) };
}
