import type { Order, Topic } from '@/api/types';
import { type DateRange, getLast30Days, toCalendarDate } from '@/utils/dates';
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
  return {
    hero: computeHero(orders, topics, now),
    pulse: computePulse(orders, today),
    trend: computeTrend(orders, topics, today),
    recentOrders: selectRecentOrders(orders, today),
    upcomingDates: selectUpcomingDates(orders, today),
  };
}

function computeTrend(orders: Order[], topics: Topic[], today: string): Trend {
  const range = getLast30Days(today);
  const windowOrders = filterOrders(orders, { publishedRange: range });
  return { range, orderCount: windowOrders.length, topicCounts: countByTopic(windowOrders, topics) };
}
