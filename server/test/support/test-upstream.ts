import { onTestFinished } from 'vitest';
import { HttpFederalRegisterClient } from '../../src/federal-register/http-federal-register-client.js';
import type { RequestLimits } from '../../src/federal-register/upstream-http-client.js';
import { FakeFederalRegisterServer } from './federal-register-server.js';

/** Starts a Federal Register on loopback that runs until the current test finishes. */
export async function startUpstream() {
  const upstream = new FakeFederalRegisterServer();
  await upstream.start();
  onTestFinished(() => upstream.stop());
  return upstream;
}

/** Returns the production client, pointed at `origin`. */
export function createUpstreamClient({ origin }: { origin: string }, limits: Partial<RequestLimits> = {}) {
  return new HttpFederalRegisterClient({
    federalRegisterOrigin: origin,
    govinfoOrigin: origin,
    requestIntervalMs: 0,
    timeoutMs: 60_000,
    maxBodyBytes: 1_000_000,
    ...limits,
  });
}
