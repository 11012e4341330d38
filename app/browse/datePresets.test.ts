import { setRangeEnd } from './datePresets';

test.each([
  ['from', '2030-07-01'],
  ['to', '2030-01-01'],
])('moving "%s" past the other end takes that end along', (end, date) => {
  expect(setRangeEnd({ from: '2030-03-01', to: '2030-04-01' }, end, date)).toEqual({ from: date, to: date });
});
