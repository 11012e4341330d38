import { setTimeout } from 'node:timers/promises';
import { RateLimitError } from 'openai';

const MAX_RETRY_COUNT = 3;
const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Retry-After holds either a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number | undefined {
  if (!header) return undefined;
  const delayMs = Number.isNaN(Number(header)) ? Date.parse(header) - Date.now() : Number(header) * 1000;
  return Number.isNaN(delayMs) ? undefined : Math.max(delayMs, 0);
}

/** Repeats `sendRequest` after status 429. Rethrows when the retries run out or the delay is too long. */
export async function retryRateLimited<Result>(
  sendRequest: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!(error instanceof RateLimitError) || retryCount === MAX_RETRY_COUNT) throw error;
      const delayMs =
        parseRetryAfterMs(error.headers.get('retry-after')) ?? INITIAL_DELAY_MS * 2 ** retryCount;
      if (delayMs > MAX_DELAY_MS) throw error;
      await setTimeout(delayMs, undefined, { signal });
    }
  }
}
