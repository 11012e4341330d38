import { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { Clock } from '../clock/clock.js';
import { classifyFailureStatus, type PushChannel, REQUEST_TIMEOUT_MS } from './push-channel.js';
import type { FcmConfig } from './push-config.js';
import type { BreakingAlert, SendOutcome, SendResult } from './push-service.js';

/** The notification channel that the Android app creates. */
const ANDROID_CHANNEL_ID = 'breaking';
const DEFAULT_RETRY_AFTER_SECONDS = 60;

const OUTCOME_BY_ERROR_CODE = new Map<string, SendOutcome>([
  ['UNREGISTERED', 'invalid_token'],
  ['INVALID_ARGUMENT', 'rejected_token'],
  ['SENDER_ID_MISMATCH', 'rejected_token'],
]);

const errorResponseSchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

function buildMessage(token: string, { documentNumber, title, body, expiresAt }: BreakingAlert, now: Date) {
  const ttlSeconds = Math.max(0, Math.floor((expiresAt.getTime() - now.getTime()) / 1000));
  // Android reads these from `android.notification`; expo-notifications, in the foreground, from `data`.
  const displayOptions = { channelId: ANDROID_CHANNEL_ID, tag: documentNumber };
  return {
    token,
    notification: { title, body },
    // expo-notifications parses `content.data` from the JSON string in `data.body`.
    data: { ...displayOptions, body: JSON.stringify({ documentNumber }) },
    android: {
      priority: 'high',
      ttl: `${ttlSeconds}s`,
      collapseKey: documentNumber,
      notification: displayOptions,
    },
  };
}

function classifyFailure(status: number, responseBody: unknown): SendResult {
  const details = errorResponseSchema.safeParse(responseBody).data?.error.details;
  const errorCode = details?.find((detail) => detail.errorCode)?.errorCode ?? '';
  return {
    outcome: OUTCOME_BY_ERROR_CODE.get(errorCode) ?? classifyFailureStatus(status),
    reason: `FCM ${status} ${errorCode}`.trim(),
  };
}

export class FcmChannel implements PushChannel {
  private readonly authClient: JWT;
  private readonly sendUrl: URL;
  private rateLimitedUntilMs = 0;

  constructor(
    { FCM_SERVICE_ACCOUNT_FILE: account, FCM_BASE_URL }: FcmConfig,
    private readonly clock: Clock,
  ) {
    this.sendUrl = new URL(`/v1/projects/${account.project_id}/messages:send`, FCM_BASE_URL);
    this.authClient = new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: 'https://www.googleapis.com/auth/firebase.messaging',
      transporterOptions: {
        timeout: REQUEST_TIMEOUT_MS,
        // The client requests only access tokens, and by itself ignores the `token_uri` of the key file.
        fetchImplementation: (_url, options) => fetch(account.token_uri, options),
      },
    });
  }

  async sendBreaking(token: string, alert: BreakingAlert): Promise<SendResult> {
    const now = this.clock.getNow();
    if (now.getTime() < this.rateLimitedUntilMs) {
      return { outcome: 'temporary_failure', reason: 'FCM Retry-After has not elapsed' };
    }

    const accessToken = await this.authClient.getAccessToken().catch(() => null);
    if (!accessToken?.token)
      return { outcome: 'temporary_failure', reason: 'FCM access token request failed' };

    const response = await fetch(this.sendUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message: buildMessage(token, alert, now) }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(() => null);
    if (!response) return { outcome: 'temporary_failure', reason: 'FCM did not respond' };

    // Reading the body releases the connection for reuse. A gateway error has no JSON body.
    const responseBody: unknown = await response.json().catch(() => null);
    if (response.status === 429) {
      const delaySeconds = Number(response.headers.get('retry-after')) || DEFAULT_RETRY_AFTER_SECONDS;
      this.rateLimitedUntilMs = this.clock.getNow().getTime() + delaySeconds * 1000;
    }
    return response.ok ? { outcome: 'sent' } : classifyFailure(response.status, responseBody);
  }
}
