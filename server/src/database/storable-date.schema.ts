import { z } from 'zod';

// ISO 8601 has a year 0000, which PostgreSQL rejects.
const RANGE_MESSAGE = 'must be in the years 0001 to 9999';
const MIN_INSTANT = new Date('0001-01-01T00:00:00.000Z');
const MAX_INSTANT = new Date('9999-12-31T23:59:59.999Z');

export const storableDateSchema = z.iso.date().refine((date) => !date.startsWith('0000'), RANGE_MESSAGE);

export const storableInstantSchema = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 instant, such as 2030-01-31T12:00:00.000Z' })
  .transform((text) => new Date(text))
  .pipe(z.date().min(MIN_INSTANT, RANGE_MESSAGE).max(MAX_INSTANT, RANGE_MESSAGE));
