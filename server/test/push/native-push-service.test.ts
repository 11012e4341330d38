import { generateKeyPairSync } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import http2 from 'node:http2';
import { Duplex } from 'node:stream';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildBreakingAlert } from '../../src/push/breaking-alert.js';
import { createPushService } from '../../src/push/native-push-service.js';
import { startPushServers } from '../support/push-servers.js';

const APNS_TOKEN = 'ab'.repeat(32);
const FCM_TOKEN = 'device-1:APA91b';
const ORDER = {
  documentNumber: '2030-90001',
  eoNumber: 90001,
  title: 'Improving Harbor Signs',
  publishedAt: new Date('2030-03-06T11:00:00Z'),
};
const ALERT = buildBreakingAlert(ORDER);

async function startPushService() {
  const servers = await startPushServers();
  const clock = { now: new Date('2030-03-06T12:00:00Z'), getNow: () => clock.now };
  const pushService = createPushService(servers.environment, clock);
  onTestFinished(() => pushService.closeConnections());
  return { ...servers, clock, pushService };
}

describe('APNs', () => {
  test('the payload has the text under aps and the document number under body', async () => {
    const { pushService, apnsRequests } = await startPushService();

    await pushService.sendBreaking(APNS_TOKEN, ALERT);

    expect(apnsRequests[0].payload).toEqual({
      aps: { alert: { title: 'Breaking: EO 90001', body: 'Improving Harbor Signs' }, sound: 'default' },
      body: { documentNumber: '2030-90001' },
    });
  });

  test('the headers set the push type, the collapse id and the expiration', async () => {
    const { pushService, apnsRequests } = await startPushService();

    await pushService.sendBreaking(APNS_TOKEN, ALERT);

    expect(apnsRequests[0].headers).toMatchObject({
      'apns-push-type': 'alert',
      'apns-collapse-id': '2030-90001',
      'apns-expiration': String(Date.parse('2030-03-09T11:00:00Z') / 1000),
    });
  });

  test('a failed request is not retried without backoff', async () => {
    const { pushService, apnsRequests, failureByToken } = await startPushService();
    failureByToken.set(APNS_TOKEN, { status: 503, reason: 'ServiceUnavailable' });

    await pushService.sendBreaking(APNS_TOKEN, ALERT);

    expect(apnsRequests).toHaveLength(1);
  });

  test('the request after ExpiredProviderToken has a new JWT', async () => {
    const { pushService, apnsRequests, failureByToken } = await startPushService();
    failureByToken.set(APNS_TOKEN, { status: 403, reason: 'ExpiredProviderToken' });

    await pushService.sendBreaking(APNS_TOKEN, ALERT);
    await pushService.sendBreaking(APNS_TOKEN, ALERT);

    expect(apnsRequests[1].headers.authorization).not.toBe(apnsRequests[0].headers.authorization);
  });

  test('the request after a timeout uses a new connection', async () => {
    const { connect } = http2;
    const { pushService, connectSpy } = await startPushService();
    const stalledSocket = new Duplex({ read() {}, write: (_chunk, _encoding, callback) => callback() });
    connectSpy.mockImplementationOnce((authority) =>
      connect(authority, { createConnection: () => stalledSocket }),
    );
    await pushService.sendBreaking(APNS_TOKEN, ALERT);

    expect(await pushService.sendBreaking(APNS_TOKEN, ALERT)).toEqual({ outcome: 'sent' });
  });

  test('closeConnections resolves after a refused connection', async () => {
    const { pushService, apnsServer } = await startPushService();
    apnsServer.stopServer();
    await pushService.sendBreaking(APNS_TOKEN, ALERT);

    await expect(pushService.closeConnections()).resolves.toBeUndefined();
  });
});

describe('FCM', () => {
  test('the message has the text, the document number, the channel, the collapse id and the TTL', async () => {
    const { pushService, fcmMessages } = await startPushService();

    await pushService.sendBreaking(FCM_TOKEN, ALERT);

    expect(fcmMessages[0]).toEqual({
      token: FCM_TOKEN,
      notification: { title: 'Breaking: EO 90001', body: 'Improving Harbor Signs' },
      data: { body: '{"documentNumber":"2030-90001"}', channelId: 'breaking', tag: '2030-90001' },
      android: {
        priority: 'high',
        ttl: `${71 * 3600}s`,
        collapseKey: '2030-90001',
        notification: { channelId: 'breaking', tag: '2030-90001' },
      },
    });
  });

  test.each([
    [120, 119, 'temporary_failure'],
    [120, 120, 'sent'],
    [undefined, 59, 'temporary_failure'],
    [undefined, 60, 'sent'],
  ])(
    'after a 429 with Retry-After %s, a send %i seconds later is %s',
    async (retryAfterSeconds, elapsedSeconds, outcome) => {
      const { pushService, clock, failureByToken } = await startPushService();
      failureByToken.set(FCM_TOKEN, { status: 429, reason: 'QUOTA_EXCEEDED', retryAfterSeconds });
      await pushService.sendBreaking(FCM_TOKEN, ALERT);

      clock.now = new Date(clock.now.getTime() + elapsedSeconds * 1000);

      expect(await pushService.sendBreaking('device-2:APA91b', ALERT)).toMatchObject({ outcome });
    },
  );

  test('a revoked service account key is a temporary failure', async () => {
    const { environment } = await startPushServers();
    const account = JSON.parse(await readFile(environment.FCM_SERVICE_ACCOUNT_FILE, 'utf8'));
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    account.private_key = privateKey.export({ type: 'pkcs8', format: 'pem' });
    await writeFile(environment.FCM_SERVICE_ACCOUNT_FILE, JSON.stringify(account));

    expect(await createPushService(environment).sendBreaking(FCM_TOKEN, ALERT)).toEqual({
      outcome: 'temporary_failure',
      reason: 'FCM access token request failed',
    });
  });
});

test.each([
  ['APNs', 410, 'Unregistered', 'invalid_token'],
  ['APNs', 410, 'ExpiredToken', 'invalid_token'],
  ['APNs', 400, 'BadDeviceToken', 'rejected_token'],
  ['APNs', 400, 'DeviceTokenNotForTopic', 'rejected_token'],
  ['APNs', 403, 'Forbidden', 'permanent_failure'],
  ['APNs', 413, 'PayloadTooLarge', 'permanent_failure'],
  ['APNs', 403, 'InvalidProviderToken', 'temporary_failure'],
  ['APNs', 403, 'ExpiredProviderToken', 'temporary_failure'],
  ['APNs', 429, 'TooManyRequests', 'temporary_failure'],
  ['APNs', 500, 'InternalServerError', 'temporary_failure'],
  ['FCM', 404, 'UNREGISTERED', 'invalid_token'],
  ['FCM', 400, 'INVALID_ARGUMENT', 'rejected_token'],
  ['FCM', 403, 'SENDER_ID_MISMATCH', 'rejected_token'],
  ['FCM', 404, 'NOT_FOUND', 'permanent_failure'],
  ['FCM', 401, 'UNAUTHENTICATED', 'temporary_failure'],
  ['FCM', 429, 'QUOTA_EXCEEDED', 'temporary_failure'],
  ['FCM', 503, 'UNAVAILABLE', 'temporary_failure'],
])('%s %i %s is classified as %s', async (channelName, status, reason, outcome) => {
  const { pushService, failureByToken } = await startPushService();
  const token = channelName === 'APNs' ? APNS_TOKEN : FCM_TOKEN;
  failureByToken.set(token, { status, reason });

  expect(await pushService.sendBreaking(token, ALERT)).toEqual({
    outcome,
    reason: expect.stringContaining(`${channelName} ${status}`),
  });
});

describe.each([
  ['APNs', APNS_TOKEN],
  ['FCM', FCM_TOKEN],
])('%s', (channelName, token) => {
  test.each([
    ['905 letters', 'a'.repeat(905)],
    ['5000 quotation marks', '"'.repeat(5000)],
    ['5000 multibyte characters', '’'.repeat(5000)],
  ])('a title of %s fits the payload limit', async (_description, title) => {
    const { pushService } = await startPushService();

    expect(await pushService.sendBreaking(token, buildBreakingAlert({ ...ORDER, title }))).toEqual({
      outcome: 'sent',
    });
  });

  test('a lost connection is a temporary failure', async () => {
    const { pushService, apnsServer, fcmServer } = await startPushService();
    await pushService.sendBreaking(token, ALERT);

    apnsServer.stopServer();
    fcmServer.stopServer();

    expect(await pushService.sendBreaking(token, ALERT)).toEqual({
      outcome: 'temporary_failure',
      reason: `${channelName} did not respond`,
    });
  });
});
