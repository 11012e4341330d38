import { setTimeout as sleep } from 'node:timers/promises';
import { UpstreamRateLimitError, UpstreamUnavailableError } from './federal-register-client.js';

const USER_AGENT = 'Hereby/1.0 (independent plain-language index of executive orders)';

export interface RequestLimits {
  requestIntervalMs: number;
  /** Covers the whole request, including the body. */
  timeoutMs: number;
  maxBodyBytes: number;
}

/** The response is complete but unusable, so the service itself is working. */
class InvalidResponseError extends Error {}

/** Sends GET requests within `limits`. Follows no redirect, because the access check is served through one. */
export class UpstreamHttpClient {
  private nextRequestTime = 0;

  constructor(private readonly limits: RequestLimits) {}

  async fetchBody(url: URL, signal?: AbortSignal): Promise<string> {
    await this.waitForInterval(signal);
    const timeoutSignal = AbortSignal.timeout(this.limits.timeoutMs);
    const requestName = `GET ${url.origin}${url.pathname}`;
    try {
      const response = await fetch(url, {
        headers: { 'user-agent': USER_AGENT },
        redirect: 'manual',
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
      return await this.readBody(response, requestName);
    } catch (error) {
      signal?.throwIfAborted();
      if (error instanceof InvalidResponseError || error instanceof UpstreamUnavailableError) throw error;
      if (timeoutSignal.aborted) {
        throw new UpstreamUnavailableError(`${requestName} timed out after ${this.limits.timeoutMs} ms`);
      }
      throw new UpstreamUnavailableError(`${requestName} failed`, { cause: error });
    }
  }

  /** Reserves its start time before waiting, so concurrent runs share one request rate. */
  private async waitForInterval(signal?: AbortSignal): Promise<void> {
    const now = performance.now();
    const startTime = Math.max(now, this.nextRequestTime);
    this.nextRequestTime = startTime + this.limits.requestIntervalMs;
    if (startTime > now) await sleep(startTime - now, undefined, { signal });
  }

  private async readBody({ status, body }: Response, requestName: string): Promise<string> {
    if (status !== 200 || !body) {
      await body?.cancel();
      throw createStatusError(status, `${requestName} returned status ${status}`);
    }

    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of body as AsyncIterable<Uint8Array>) {
      byteCount += chunk.byteLength;
      if (byteCount > this.limits.maxBodyBytes) {
        throw new InvalidResponseError(`${requestName} returned more than ${this.limits.maxBodyBytes} bytes`);
      }
      chunks.push(chunk);
    }
    return new TextDecoder().decode(Buffer.concat(chunks));
  }
}

function createStatusError(status: number, message: string): Error {
  if (status === 429) return new UpstreamRateLimitError(message);
  return status >= 500 ? new UpstreamUnavailableError(message) : new InvalidResponseError(message);
}
