import { expect, test } from 'vitest';
import { startDatabaseProxy } from '../support/database-proxy.js';
import { createTestApp } from '../support/test-app.js';
import { createTestDatabase } from '../support/test-database.js';

test('the error for an unapplied migration names the command that applies it', async () => {
  const { config, dataSource } = await createTestDatabase();
  await dataSource.undoLastMigration();

  await expect(createTestApp({ config: { database: config } })).rejects.toThrow('npm run migration:run');
});

test('the error for an unreachable database names DATABASE_URL', async () => {
  const proxy = await startDatabaseProxy((await createTestDatabase()).config);
  proxy.disconnect();

  await expect(createTestApp({ config: { database: proxy.database } })).rejects.toThrow('DATABASE_URL');
});
