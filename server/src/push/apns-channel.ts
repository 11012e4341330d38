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

function classifyFailure(status: number, reason = ''): SendResult {
  return {
    outcome: OUTCOME_BY_REASON.get(reason) ?? classifyFailureStatus(status),
    reason: `APNs ${status} ${reason}`.trim(),
  };
}

function createProvider(config: ApnsConfig): apn.Provider {
  const { host, port } = new URL(config.APNS_BASE_URL);
  return new apn.Provider({
    token: { key: config.APNS_KEY_FILE, keyId: config.APNS_KEY_ID, teamId: config.APNS_TEAM_ID },
    address: host,
    port: Number(port || 443),
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The library retries without a delay. The job queue retries with backoff instead.
    connectionRetryLimit: 0,
  });
}

export class ApnsChannel implements PushChannel {
  private provider: apn.Provider;

  constructor(private readonly config: ApnsConfig) {
    this.provider = createProvider(config);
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
    const { provider } = this;
    const [failure] = (await provider.send(notification, token)).failed;
    if (!failure) return { outcome: 'sent' };
    // After a timeout or a connection error the library omits `status` or sets it to a string.
    if (typeof failure.status === 'number') return classifyFailure(failure.status, failure.response?.reason);

    // The library would reuse the unresponsive connection. The first request that fails on it replaces it.
    if (this.provider === provider) {
      this.provider = createProvider(this.config);
      await provider.shutdown();
    }
    return { outcome: 'temporary_failure', reason: 'APNs did not respond' };
  }

  async closeConnections(): Promise<void> {
    // The callback form of `shutdown` never completes after a connection error.
    await this.provider.shutdown();
  }
}
