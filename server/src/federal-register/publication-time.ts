import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { addDays } from '../utils/calendar-date.js';

dayjs.extend(utc);
dayjs.extend(timezone);

export const PUBLICATION_TIME_ZONE = 'America/New_York';

/** The API has dates only. Each issue is due at 06:00 in Washington. */
export function getPublishedAt(publicationDate: string): Date {
  return dayjs.tz(`${publicationDate} 06:00`, PUBLICATION_TIME_ZONE).toDate();
}

/** Returns the latest publication date whose issue is published at `now`. */
export function getLatestPublicationDate(now: Date): string {
  // 06:00 in New York is always on the same date in UTC.
  const today = now.toISOString().slice(0, 10);
  return getPublishedAt(today) <= now ? today : addDays(today, -1);
}
