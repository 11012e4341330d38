import { Logger } from '@nestjs/common';
import { type Clock, SystemClock } from '../clock/clock.js';
import type { Environment } from '../config/parse-environment.js';
import { ApnsChannel } from './apns-channel.js';
import { FcmChannel } from './fcm-channel.js';
import { type ChannelName, getChannelName, type PushChannel } from './push-channel.js';
import { loadPushConfig } from './push-config.js';
import type { BreakingAlert, PushService, SendResult } from './push-service.js';

class NativePushService implements PushService {
  constructor(private readonly channels: Record<ChannelName, PushChannel | null>) {}

  canSendTo(token: string): boolean {
    return this.channels[getChannelName(token)] !== null;
  }

  async sendBreaking(token: string, alert: BreakingAlert): Promise<SendResult> {
    const channelName = getChannelName(token);
    const channel = this.channels[channelName];
    if (!channel) return { outcome: 'temporary_failure', reason: `${channelName} has no credentials` };
    return channel.sendBreaking(token, alert);
  }

  async closeConnections(): Promise<void> {
    for (const channel of Object.values(this.channels)) await channel?.closeConnections?.();
  }
}

export function createPushService(environment: Environment, clock: Clock = new SystemClock()): PushService {
  const { apns, fcm } = loadPushConfig(environment);
  const logger = new Logger(NativePushService.name);
  if (!apns) logger.warn('APNs is disabled because APNS_KEY_FILE is not set. iOS registrations get 503.');
  if (!fcm)
    logger.warn(
      'FCM is disabled because FCM_SERVICE_ACCOUNT_FILE is not set. Android registrations get 503.',
    );

  return new NativePushService({
    APNs: apns && new ApnsChannel(apns),
    FCM: fcm && new FcmChannel(fcm, clock),
  });
}
