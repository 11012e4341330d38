import { inspect } from 'node:util';
import { Logger } from '@nestjs/common';
import { expect, test, vi } from 'vitest';
import { createTestApp } from '../support/test-app.js';

test('the log of a failed query has no token, installId or client address', async () => {
  const { api, dataSource } = await createTestApp();
  const registration = {
    installId: '0b9d6a52-1c1e-4f0a-8a53-6f7e8d9c0b1a',
    token: 'cd'.repeat(32),
    topics: [],
  };
  await dataSource.query('ALTER TABLE installs ADD CONSTRAINT reject_all CHECK (false)');
  const logError = vi.spyOn(Logger.prototype, 'error');

  await api.post('/push/register').send(registration).expect(500);

  const log = inspect(logError.mock.calls, { depth: null });
  expect(log).toContain('reject_all');
  for (const value of [registration.installId, registration.token, '127.0.0.1'])
    expect(log).not.toContain(value);
});
