import { expect, test } from 'vitest';
import { addDays, addMonths } from './calendar-date.js';

test.each([
  ['2030-12-31', 1, '2031-01-01'],
  ['2032-02-28', 1, '2032-02-29'],
  ['2030-03-03', -7, '2030-02-24'],
])('addDays(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ['2030-11-15', 3, '2031-02-15'],
  ['2030-08-31', 6, '2031-02-28'],
])('addMonths(%s, %i) is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});
