import { expect, test } from 'vitest';
import { getLatestPublicationDate, getPublishedAt } from './publication-time.js';

test.each([
  ['standard time', '2030-03-08', '2030-03-08T11:00:00.000Z'],
  ['daylight time', '2030-03-11', '2030-03-11T10:00:00.000Z'],
  ['the daylight time rules before 2007', '2001-03-20', '2001-03-20T11:00:00.000Z'],
])('an issue is published at 06:00 New York time under %s', (_name, date, expected) => {
  expect(getPublishedAt(date).toISOString()).toBe(expected);
});

test.each([
  ['2030-03-11T09:59:59Z', '2030-03-10'],
  ['2030-03-11T10:00:00Z', '2030-03-11'],
  ['2030-03-12T01:00:00Z', '2030-03-11'],
])('the latest publication date at %s is %s', (now, expected) => {
  expect(getLatestPublicationDate(new Date(now))).toBe(expected);
});
