import { Logger } from '@nestjs/common';
import { expect, test, vi } from 'vitest';
import { ConfigurationError } from '../../src/config/parse-environment.js';
import { createPushService } from '../../src/push/native-push-service.js';
import { loadPushConfig } from '../../src/push/push-config.js';
import { startPushServers } from '../support/push-servers.js';

function spyOnWarnings() {
  return vi.spyOn(Logger.prototype, 'warn').mockImplementation(() => {});
}

test('a channel without credentials logs one warning', async () => {
  const { fcmServer } = await startPushServers();
  const warnSpy = spyOnWarnings();

  createPushService(fcmServer.environment);

  expect(warnSpy.mock.calls).toEqual([[expect.stringContaining('APNS_KEY_FILE')]]);
});

test('a channel works without the credentials of the other', async () => {
  const { apnsServer } = await startPushServers();
  spyOnWarnings();

  const pushService = createPushService(apnsServer.environment);

  expect(pushService.canSendTo('ab12')).toBe(true);
  expect(pushService.canSendTo('device-1:APA91b')).toBe(false);
});

test('empty variables count as no credentials', () => {
  expect(loadPushConfig({ APNS_KEY_ID: '', FCM_SERVICE_ACCOUNT_FILE: ' ' })).toEqual({
    apns: null,
    fcm: null,
  });
});

test('APNs defaults to the production environment', async () => {
  const { environment } = await startPushServers();

  const { apns } = loadPushConfig({ ...environment, APNS_BASE_URL: undefined });

  expect(apns.APNS_BASE_URL).toBe('https://api.push.apple.com');
});

test.each(['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'])(
  'APNs credentials without %s are a configuration error',
  async (name) => {
    const { environment } = await startPushServers();

    expect(() => createPushService({ ...environment, [name]: undefined })).toThrow(
      new ConfigurationError(`Invalid configuration. ${name}: is required`),
    );
  },
);

test('a key file that does not exist is a configuration error', async () => {
  const { environment } = await startPushServers();

  expect(() =>
    createPushService({ ...environment, APNS_KEY_FILE: `${environment.APNS_KEY_FILE}.missing` }),
  ).toThrow('APNS_KEY_FILE: must be the path of a .p8 signing key (ENOENT)');
});

test.each([
  ['APNS_KEY_FILE', 'FCM_SERVICE_ACCOUNT_FILE', 'a .p8 signing key'],
  ['FCM_SERVICE_ACCOUNT_FILE', 'APNS_KEY_FILE', 'a JSON service account key'],
])(
  '%s with the content of %s is reported without quoting the content',
  async (name, otherName, description) => {
    const { environment } = await startPushServers();

    expect(() => createPushService({ ...environment, [name]: environment[otherName] })).toThrow(
      new ConfigurationError(
        `Invalid configuration. ${name}: must be the path of ${description} (invalid content)`,
      ),
    );
  },
);
