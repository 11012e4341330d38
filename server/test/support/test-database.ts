import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { dropSchema, getLocalDatabaseConfig, migrateSchema } from '../../dev/local-database.js';
import { connectDatabase } from '../../src/database/connect-database.js';

export function createTestSchemaName(): string {
  return `test_${randomUUID().replaceAll('-', '')}`;
}

/** Creates a migrated schema that exists until the current test finishes. */
export async function createTestDatabase() {
  const config = getLocalDatabaseConfig(createTestSchemaName());
  onTestFinished(() => dropSchema(config));
  await migrateSchema(config);
  const dataSource = await connectDatabase(config);
  onTestFinished(() => dataSource.destroy());
  return { config, dataSource };
}
