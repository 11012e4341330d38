import { getChannelName } from './push-channel.js';
import type { SendResult } from './push-service.js';

/**
 * Returns the tokens to delete, given the results of sending one alert. A rejected token counts only when
 * its channel accepted more tokens than it rejected, which rules out the configuration and the payload.
 */
export function findInvalidTokens(results: (SendResult & { token: string })[]): string[] {
  const sentCounts = { APNs: 0, FCM: 0 };
  const rejectedCounts = { APNs: 0, FCM: 0 };
  for (const { token, outcome } of results) {
    if (outcome === 'sent') sentCounts[getChannelName(token)] += 1;
    if (outcome === 'rejected_token') rejectedCounts[getChannelName(token)] += 1;
  }

  return results
    .filter(({ token, outcome }) => {
      const channelName = getChannelName(token);
      const isChannelWorking = sentCounts[channelName] > rejectedCounts[channelName];
      return outcome === 'invalid_token' || (outcome === 'rejected_token' && isChannelWorking);
    })
    .map(({ token }) => token);
}

/** Returns counts for the log, such as "998 sent, 2 invalid_token (APNs 410 Unregistered)". */
export function formatResultCounts(results: SendResult[]): string {
  const counts = new Map([['sent', 0]]);
  for (const { outcome, reason } of results) {
    const label = reason ? `${outcome} (${reason})` : outcome;
    counts.set(label, (counts.get(label) ?? 0) + 1);
  }
  return [...counts].map(([label, count]) => `${count} ${label}`).join(', ');
}
