import type { ThrottlerStorage } from '@nestjs/throttler';

/**
 * Counts requests per fixed window in constant time. The throttler's default storage keeps a timestamp per
 * request and filters them all on each one, which is quadratic for many phones behind one address.
 */
export class FixedWindowStorage implements ThrottlerStorage {
  private readonly windows = new Map<string, { hitCount: number; endTime: number }>();

  increment(key: string, ttlMs: number, limit: number): ReturnType<ThrottlerStorage['increment']> {
    let window = this.windows.get(key);
    if (!window) {
      window = { hitCount: 0, endTime: Date.now() + ttlMs };
      this.windows.set(key, window);
      setTimeout(() => this.windows.delete(key), ttlMs).unref();
    }
    window.hitCount += 1;

    const remainingSeconds = Math.max(1, Math.ceil((window.endTime - Date.now()) / 1000));
    return Promise.resolve({
      totalHits: window.hitCount,
      isBlocked: window.hitCount > limit,
      timeToExpire: remainingSeconds,
      timeToBlockExpire: remainingSeconds,
    });
  }
}
