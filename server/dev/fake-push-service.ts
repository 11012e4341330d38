import { Logger } from '@nestjs/common';
import type { BreakingAlert, PushService, SendResult } from '../src/push/push-service.js';

/** Accepts every token, and logs and records each alert instead of sending it. */
export class FakePushService implements PushService {
  readonly sentAlerts: { token: string; alert: BreakingAlert }[] = [];
  private readonly logger = new Logger(FakePushService.name);

  canSendTo(): boolean {
    return true;
  }

  sendBreaking(token: string, alert: BreakingAlert): Promise<SendResult> {
    this.sentAlerts.push({ token, alert });
    this.logger.log(`Alert ${alert.documentNumber}: "${alert.title}", "${alert.body}"`);
    return Promise.resolve({ outcome: 'sent' });
  }

  closeConnections(): Promise<void> {
    return Promise.resolve();
  }
}
