import type { Order } from '@/api/types';
import { addDays, type DateRange, getWeekToDate, getWholeYear, getYear, getYearToDate } from '@/utils/dates';
import { filterOrders } from '@/utils/orderFilters';

export interface WeekStat {
  /** Monday to Sunday, clipped to the year and to today. */
  range: DateRange;
  count: number;
  /** 0 when the week has no rated order. */
  maxImpact: number;
  /** Orders from January 1 to the end of the week. */
  runningTotal: number;
}

export interface Pulse {
  currentWeeks: WeekStat[];
  /** The whole prior year in January; otherwise empty. */
  priorWeeks: WeekStat[];
}

export function computePulse(orders: Order[], today: string): Pulse {
  const isJanuary = today.slice(5, 7) === '01';
  return {
    currentWeeks: computeWeekStats(orders, getYearToDate(today)),
    priorWeeks: isJanuary ? computeWeekStats(orders, getWholeYear(getYear(today) - 1)) : [],
  };
}

export function getTotal(weeks: WeekStat[]): number {
  return weeks[weeks.length - 1]?.runningTotal ?? 0;
}

/** `orders` must be newest first. */
function computeWeekStats(orders: Order[], year: DateRange): WeekStat[] {
  const oldestFirst = filterOrders(orders, { publishedRange: year }).reverse();
  let endIndex = 0;

  return listWeeks(year).map((range) => {
    const startIndex = endIndex;
    while (isPublishedBy(oldestFirst[endIndex], range.to)) endIndex += 1;
    const scores = oldestFirst.slice(startIndex, endIndex).map((order) => order.summary.impactScore ?? 0);
    return { range, count: scores.length, maxImpact: Math.max(0, ...scores), runningTotal: endIndex };
  });
}

function isPublishedBy(order: Order | undefined, date: string): boolean {
  return order !== undefined && order.publicationDate <= date;
}

function listWeeks({ from, to }: DateRange): DateRange[] {
  const weeks = [];
  for (let monday = getWeekToDate(from).from; monday <= to; monday = addDays(monday, 7)) {
    const sunday = addDays(monday, 6);
    weeks.push({ from: monday < from ? from : monday, to: sunday > to ? to : sunday });
  }
  return weeks;
}
