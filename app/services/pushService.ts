import type { ApiClient } from '@/api/apiClient';
import { runWithTimeout } from '@/utils/runWithTimeout';

/** iOS leaves a token request pending for as long as it cannot reach APNs. */
export const TOKEN_TIMEOUT_MS = 15_000;

export type PushPermission = 'granted' | 'denied';

export interface BreakingEvent {
  documentNumber: string;
  /** `received` while the app is in the foreground; `opened` when the user taps the alert. */
  kind: 'received' | 'opened';
}

/** The operating system's side of push. Each `on…` method returns the function that removes the handler. */
export interface PushDevice {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getToken(): Promise<string>;
  onTokenChange(handler: () => void): () => void;
  /** Also reports the alert that launched the app. */
  onBreaking(handler: (event: BreakingEvent) => void): () => void;
}

export interface PushService extends PushDevice {
  /** Registers this install for alerts in `topicIds`, or in all topics when it is empty. */
  setTopics(topicIds: string[]): Promise<void>;
  unregisterInstall(): Promise<void>;
}

export class PushTokenError extends Error {}

export function createPushService(
  device: PushDevice,
  api: ApiClient,
  getInstallId: () => string,
): PushService {
  async function getToken(): Promise<string> {
    try {
      return await runWithTimeout(device.getToken, TOKEN_TIMEOUT_MS);
    } catch (cause) {
      throw new PushTokenError('The operating system issued no push token', { cause });
    }
  }

  return {
    ...device,
    getToken,
    setTopics: async (topics) =>
      api.registerInstall({ installId: getInstallId(), token: await getToken(), topics }),
    unregisterInstall: () => api.unregisterInstall(getInstallId()),
  };
}
