import type { Order, Topic } from '@/api/types';
import {
  addDays,
  type DateRange,
  getWeekToDate,
  getWholeYear,
  getYear,
  getYearToDate,
  HOUR_MS,
  subtractOneYear,
  toCalendarDate,
} from '@/utils/dates';
import { filterOrders } from '@/utils/orderFilters';
import { sortOrders } from '@/utils/orderSorting';
import { sumNumbers } from '@/utils/sumNumbers';
import { countByTopic, type TopicCount } from './topicCounts';

const BREAKING_WINDOW_MS = 72 * HOUR_MS;
/** An order is Breaking on a phone whose clock is slow by up to this much. */
const MAX_CLOCK_SKEW_MS = HOUR_MS;
const LISTED_ITEM_COUNT = 3;

export interface BreakingHero {
  mode: 'breaking';
  leadOrder: Order;
  /** Highest impact first, then newest. */
  otherOrders: Order[];
}

export interface ThisWeekHero {
  mode: 'thisWeek';
  /** Monday to Sunday. */
  week: DateRange;
  count: number;
  /** Over the rated orders; null when none is rated. */
  averageImpact: number | null;
  topOrders: Order[];
}

export interface YearPeriod {
  year: number;
  range: DateRange;
  count: number;
  topicCounts: TopicCount[];
}

export interface PerspectiveHero {
  mode: 'perspective';
  current: YearPeriod;
  /** The same part of the year before. */
  previous: YearPeriod;
  /** `current` and `previous`; or all of last year, in the first days when neither has a topic. */
  topicPeriods: YearPeriod[];
  /** The busiest topics of the first of `topicPeriods`, filled up from the second. */
  topics: Topic[];
}

type Hero = BreakingHero | ThisWeekHero | PerspectiveHero;

export function computeHero(orders: Order[], topics: Topic[], now: number): Hero {
  const today = toCalendarDate(now);
  return (
    computeBreaking(orders, now, today) ??
    computeThisWeek(orders, today) ??
    computePerspective(orders, topics, today)
  );
}

function computeBreaking(orders: Order[], now: number, today: string): BreakingHero | undefined {
  // The range only limits how many instants are parsed: it covers the window in every time zone.
  const publishedRange = { from: addDays(today, -5), to: addDays(today, 1) };
  const breakingOrders = filterOrders(orders, { publishedRange, impactRange: { min: 4, max: 5 } }).filter(
    (order) => {
      const ageMs = now - Date.parse(order.publishedAt);
      return ageMs > -MAX_CLOCK_SKEW_MS && ageMs < BREAKING_WINDOW_MS;
    },
  );

  const [leadOrder, ...otherOrders] = sortOrders(breakingOrders, 'impact');
  return leadOrder && { mode: 'breaking', leadOrder, otherOrders };
}

function computeThisWeek(orders: Order[], today: string): ThisWeekHero | undefined {
  const publishedRange = getWeekToDate(today);
  const weekOrders = filterOrders(orders, { publishedRange });
  if (weekOrders.length === 0) return undefined;

  const scores = weekOrders.flatMap((order) => order.summary.impactScore ?? []);
  return {
    mode: 'thisWeek',
    week: { from: publishedRange.from, to: addDays(publishedRange.from, 6) },
    count: weekOrders.length,
    averageImpact: scores.length > 0 ? sumNumbers(scores) / scores.length : null,
    topOrders: sortOrders(weekOrders, 'impact').slice(0, LISTED_ITEM_COUNT),
  };
}

function computePerspective(orders: Order[], topics: Topic[], today: string): PerspectiveHero {
  function computePeriod(range: DateRange): YearPeriod {
    const periodOrders = filterOrders(orders, { publishedRange: range });
    return {
      year: getYear(range.to),
      range,
      count: periodOrders.length,
      topicCounts: countByTopic(periodOrders, topics),
    };
  }

  const current = computePeriod(getYearToDate(today));
  const previous = computePeriod(getYearToDate(subtractOneYear(today)));
  const hasTopics = current.topicCounts.length + previous.topicCounts.length > 0;
  const topicPeriods = hasTopics ? [current, previous] : [computePeriod(getWholeYear(previous.year))];
  const rankedTopics = new Set(
    topicPeriods.flatMap((period) => period.topicCounts).map(({ topic }) => topic),
  );
  return {
    mode: 'perspective',
    current,
    previous,
    topicPeriods,
    topics: [...rankedTopics].slice(0, LISTED_ITEM_COUNT),
  };
}
