import { expect, test } from 'vitest';
import { splitIntoBatches } from './split-into-batches.js';

test.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('%j in batches of 2 is %j', (items, expected) => {
  expect(splitIntoBatches(items, 2)).toEqual(expected);
});
