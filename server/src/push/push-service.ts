export interface BreakingAlert {
  documentNumber: string;
  title: string;
  body: string;
  expiresAt: Date;
}

export type SendOutcome = 'sent' | 'invalid_token' | 'temporary_failure' | 'permanent_failure';

/** Sends alerts to phones. Also the injection token. */
export abstract class PushService {
  /** False when the operator has supplied no credentials for the channel of `token`. */
  abstract canSendTo(token: string): boolean;
  abstract sendBreaking(token: string, alert: BreakingAlert): Promise<SendOutcome>;
  abstract closeConnections(): Promise<void>;
}
