import dayjs from 'dayjs';

// Calendar dates are YYYY-MM-DD strings: they compare as text and read the same in every time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Both ends are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: number | Date): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: string): Date {
  return dayjs(date).toDate();
}

/** Counts in UTC, where every day has 24 hours. dayjs is too slow on Hermes to call in a loop. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

export function isInRange(date: string, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

/** Weeks start on Monday. */
export function getWeekToDate(date: string): DateRange {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return { from: addDays(date, -daysSinceMonday), to: date };
}

export function getLast30Days(today: string): DateRange {
  return { from: addDays(today, -29), to: today };
}

export function getYearToDate(date: string): DateRange {
  return { from: `${getYear(date)}-01-01`, to: date };
}

export function getWholeYear(year: number): DateRange {
  return getYearToDate(`${year}-12-31`);
}

/** February 29 maps to February 28. */
export function subtractOneYear(date: string): string {
  return `${getYear(date) - 1}${date.slice(4).replace('02-29', '02-28')}`;
}
