import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

/** The API has dates only. Each issue is due at 06:00 in Washington. */
export function getPublishedAt(publicationDate: string): Date {
  return dayjs.tz(`${publicationDate} 06:00`, 'America/New_York').toDate();
}
