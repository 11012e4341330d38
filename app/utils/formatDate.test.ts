import { formatDate, formatDateRange, formatTimestamp } from './formatDate';

test('a calendar date reads the same in every time zone', () => {
  expect(formatDate('2030-01-01')).toBe('Jan 1, 2030');
});

test('a range across a year end names both years', () => {
  expect(formatDateRange({ from: '2029-12-31', to: '2030-01-06' })).toBe('Dec 31, 2029 – Jan 6, 2030');
});

test.each([
  ['2030-03-06T00:05', '12:05 AM'],
  ['2030-03-05T23:55', 'yesterday, 11:55 PM'],
  ['2030-03-01T08:12', 'Mar 1, 8:12 AM'],
  ['2029-03-06T08:12', 'Mar 6, 2029, 8:12 AM'],
])('on March 6, 2030 the time %s reads "%s"', (localTime, expectedText) => {
  expect(formatTimestamp(new Date(localTime).getTime(), '2030-03-06')).toBe(expectedText);
});
