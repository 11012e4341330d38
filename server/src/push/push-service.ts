export interface BreakingAlert {
  documentNumber: string;
  title: string;
  body: string;
  expiresAt: Date;
}

/**
 * `invalid_token` is conclusive. `rejected_token` is a response that a malformed token causes, but so does
 * a wrong APNs environment, a wrong Firebase project or a malformed payload.
 */
export type SendOutcome =
  'sent' | 'invalid_token' | 'rejected_token' | 'temporary_failure' | 'permanent_failure';

export interface SendResult {
  outcome: SendOutcome;
  /** The cause of a failure, such as "APNs 410 Unregistered". It is logged, so it must not contain the token. */
  reason?: string;
}

/** Sends alerts to phones. Also the injection token. */
export abstract class PushService {
  /** False when the operator has supplied no credentials for the channel of `token`. */
  abstract canSendTo(token: string): boolean;
  /** Reports every failure in the result and never rejects. */
  abstract sendBreaking(token: string, alert: BreakingAlert): Promise<SendResult>;
  abstract closeConnections(): Promise<void>;
}
