import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Adds `dayCount` days, which may be negative, to a YYYY-MM-DD date. */
export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Adds `monthCount` months to a YYYY-MM-DD date. A day that the target month lacks becomes its last day. */
export function addMonths(date: string, monthCount: number): string {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}
