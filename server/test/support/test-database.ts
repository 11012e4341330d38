import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { dropSchema, getLocalDatabaseConfig, migrateSchema } from '../../dev/local-database.js';
import { connectDatabase } from '../../src/database/connect-database.js';

/** Creates a migrated schema that exists until the current test finishes. */
export async function createTestDatabase() {
  const config = getLocalDatabaseConfig(`test_${randomUUID().replaceAll('-', '')}`);
  await migrateSchema(config);
  const dataSource = await connectDatabase(config);
  onTestFinished(async () => {
    await dataSource.destroy();
    await dropSchema(config);
  });
  return { config, dataSource };
}
