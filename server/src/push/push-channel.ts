import type { BreakingAlert, SendResult } from './push-service.js';

export const REQUEST_TIMEOUT_MS = 10_000;

export type ChannelName = 'APNs' | 'FCM';

/** The push transport of one operating system. */
export interface PushChannel {
  sendBreaking(token: string, alert: BreakingAlert): Promise<SendResult>;
  closeConnections?(): Promise<void>;
}

export function getChannelName(token: string): ChannelName {
  return /^[0-9a-f]+$/i.test(token) ? 'APNs' : 'FCM';
}

/** 401 and 403 count as temporary, so that an alert still arrives after the operator corrects a credential. */
export function classifyFailureStatus(status: number): 'temporary_failure' | 'permanent_failure' {
  return status >= 500 || [401, 403, 408, 429].includes(status) ? 'temporary_failure' : 'permanent_failure';
}
