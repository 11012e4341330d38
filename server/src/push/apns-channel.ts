import apn from '@parse/node-apn';
import { classifyFailureStatus, type PushChannel, REQUEST_TIMEOUT_MS } from './push-channel.js';
import type { ApnsConfig } from './push-config.js';
import type { BreakingAlert, SendOutcome, SendResult } from './push-service.js';

const OUTCOME_BY_REASON = new Map<string, SendOutcome>([
  ['Unregistered', 'invalid_token'],
  ['ExpiredToken', 'invalid_token'],
  ['BadDeviceToken', 'rejected_token'],
  ['DeviceTokenNotForTopic', 'rejected_token'],
  ['Forbidden', 'permanent_failure'],
]);

function classifyFailure({ status, response }: apn.ResponseFailure): SendResult {
  // After a timeout or a connection error the library omits `status` or sets it to a string.
  if (typeof status !== 'number') return { outcome: 'temporary_failure', reason: 'APNs did not respond' };

  const reason = response?.reason ?? '';
  return {
    outcome: OUTCOME_BY_REASON.get(reason) ?? classifyFailureStatus(status),
    reason: `APNs ${status} ${reason}`.trim(),
  };
}

export class ApnsChannel implements PushChannel {
  private readonly provider: apn.Provider;

  constructor(private readonly config: ApnsConfig) {
    const { host, port } = new URL(config.APNS_BASE_URL);
    this.provider = new apn.Provider({
      token: { key: config.APNS_KEY_FILE, keyId: config.APNS_KEY_ID, teamId: config.APNS_TEAM_ID },
      address: host,
      port: Number(port || 443),
      requestTimeout: REQUEST_TIMEOUT_MS,
      // The library retries without a delay. The job queue retries with backoff instead.
      connectionRetryLimit: 0,
    });
  }

  async sendBreaking(token: string, alert: BreakingAlert): Promise<SendResult> {
    const notification = new apn.Notification({
      topic: this.config.APNS_BUNDLE_ID,
      pushType: 'alert',
      collapseId: alert.documentNumber,
      expiry: Math.floor(alert.expiresAt.getTime() / 1000),
      alert: { title: alert.title, body: alert.body },
      sound: 'default',
      // expo-notifications reads `content.data` from the top-level key `body`.
      payload: { body: { documentNumber: alert.documentNumber } },
    });
    const [failure] = (await this.provider.send(notification, token)).failed;
    return failure ? classifyFailure(failure) : { outcome: 'sent' };
  }

  async closeConnections(): Promise<void> {
    // The callback form of `shutdown` never completes after a connection error.
    await this.provider.shutdown();
  }
}
