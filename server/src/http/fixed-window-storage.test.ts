import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { FixedWindowStorage } from './fixed-window-storage.js';

const TTL_MS = 60_000;
const LIMIT = 1;
let storage: FixedWindowStorage;

beforeEach(async () => {
  vi.useFakeTimers();
  storage = new FixedWindowStorage();
  await storage.increment('first', TTL_MS, LIMIT);
});
afterEach(() => vi.useRealTimers());

test('a key over its limit is blocked for the rest of the window', async () => {
  vi.advanceTimersByTime(45_000);

  expect(await storage.increment('first', TTL_MS, LIMIT)).toMatchObject({
    isBlocked: true,
    timeToBlockExpire: 15,
  });
});

test('the count restarts in the next window', async () => {
  vi.advanceTimersByTime(TTL_MS);

  expect(await storage.increment('first', TTL_MS, LIMIT)).toMatchObject({ isBlocked: false, totalHits: 1 });
});

test('each key has its own count', async () => {
  expect(await storage.increment('second', TTL_MS, LIMIT)).toMatchObject({ isBlocked: false });
});
