import { mkdtemp, readFile, rm } from 'node:fs/promises';
import http2 from 'node:http2';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { type ApnsFailure, type ApnsRequest, startApnsServer } from './apns-server.js';
import { type FcmFailure, type FcmMessage, startFcmServer } from './fcm-server.js';

/** Starts local APNs and FCM servers that record their requests until the current test finishes. */
export async function startPushServers() {
  const directory = await mkdtemp(join(tmpdir(), 'hereby-push-'));
  const apnsRequests: ApnsRequest[] = [];
  const fcmMessages: FcmMessage[] = [];
  const failureByToken = new Map<string, ApnsFailure | FcmFailure>();
  const apnsServer = await startApnsServer(directory, (request) => {
    apnsRequests.push(request);
    return failureByToken.get(request.token);
  });
  const fcmServer = await startFcmServer(directory, (message) => {
    fcmMessages.push(message);
    return failureByToken.get(message.token);
  });

  // Node reads NODE_EXTRA_CA_CERTS only at startup, so the generated certificate is trusted per connection.
  const ca = await readFile(apnsServer.certificatePath);
  const { connect } = http2;
  const connectSpy = vi
    .spyOn(http2, 'connect')
    .mockImplementation((authority, options) => connect(authority, { ...options, ca }));

  onTestFinished(async () => {
    connectSpy.mockRestore();
    apnsServer.stopServer();
    fcmServer.stopServer();
    await rm(directory, { recursive: true });
  });
  const environment = { ...apnsServer.environment, ...fcmServer.environment };
  return { environment, apnsServer, fcmServer, apnsRequests, fcmMessages, failureByToken, connectSpy };
}
