import dayjs from 'dayjs';
import { addDays, type DateRange, getYear, HOUR_MS, MINUTE_MS, toCalendarDate } from './dates';

const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

// Every card formats a date, so calendar dates are sliced instead of parsed.

export function formatMonth(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

export function formatDayOfMonth(date: string): string {
  return String(Number(date.slice(8, 10)));
}

/** "Oct 5" */
export function formatMonthAndDay(date: string): string {
  return `${formatMonth(date)} ${formatDayOfMonth(date)}`;
}

/** "Oct 5, 2026" */
export function formatDate(date: string): string {
  return `${formatMonthAndDay(date)}, ${getYear(date)}`;
}

/** "Oct 5 – Oct 11, 2026" */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(from);
  return `${getYear(from) === getYear(to) ? formatMonthAndDay(from) : formatDate(from)} – ${formatDate(to)}`;
}

/** "Friday, October 9" */
export function formatWeekdayAndDate(date: string): string {
  return dayjs(date).format('dddd, MMMM D');
}

/** "8:12 AM" today; otherwise preceded by the day. */
export function formatTimestamp(instant: number, today: string): string {
  const date = toCalendarDate(instant);
  const time = dayjs(instant).format('h:mm A');
  if (date === today) return time;
  if (date === addDays(today, -1)) return `yesterday, ${time}`;
  return `${getYear(date) === getYear(today) ? formatMonthAndDay(date) : formatDate(date)}, ${time}`;
}

/** "3 h ago" */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  return `${Math.floor(ageMs / HOUR_MS)} h ago`;
}
