import { toggleImpactScore } from './impactRange';

const toRange = (ends) => ends && { min: ends[0], max: ends[1] };

test.each([
  [null, 4, [4, 4]],
  [[4, 4], 5, [4, 5]],
  [[4, 5], 1, [1, 5]],
  [[2, 5], 2, [3, 5]],
  [[2, 5], 5, [2, 4]],
  [[2, 5], 3, [3, 3]],
  [[3, 3], 3, null],
])('the range %j with a tap on %i becomes %j', (ends, score, expectedEnds) => {
  expect(toggleImpactScore(toRange(ends), score)).toEqual(toRange(expectedEnds));
});
