import { expect, test } from 'vitest';
import { findInvalidTokens, formatResultCounts } from './send-results.js';

test.each([
  ['an invalid token is deleted even if nothing was sent', { a1: 'invalid_token' }, ['a1']],
  [
    'a rejected token is deleted if its channel accepted more',
    { a1: 'rejected_token', a2: 'sent', a3: 'sent' },
    ['a1'],
  ],
  [
    'rejected tokens are kept if the channel accepted none',
    { a1: 'rejected_token', a2: 'rejected_token' },
    [],
  ],
  ['a rejected token is kept if the counts are equal', { a1: 'rejected_token', a2: 'sent' }, []],
  [
    'a rejected token is kept if only the other channel works',
    { a1: 'rejected_token', 'fcm:1': 'sent', 'fcm:2': 'sent' },
    [],
  ],
  ['other failures delete no token', { a1: 'temporary_failure', a2: 'permanent_failure', a3: 'sent' }, []],
])('%s', (_name, outcomeByToken, expectedTokens) => {
  const results = Object.entries(outcomeByToken).map(([token, outcome]) => ({ token, outcome }));

  expect(findInvalidTokens(results)).toEqual(expectedTokens);
});

test('results are counted by outcome and reason', () => {
  const failure = { outcome: 'temporary_failure', reason: 'FCM 503 UNAVAILABLE' };

  expect(formatResultCounts([failure, { outcome: 'sent' }, failure])).toBe(
    '1 sent, 2 temporary_failure (FCM 503 UNAVAILABLE)',
  );
});
