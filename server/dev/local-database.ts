import { connectDatabase } from '../src/database/connect-database.js';
import { type DatabaseConfig, loadDatabaseConfig } from '../src/database/database-config.js';

const DEFAULT_DATABASE_URL = 'postgres://hereby:hereby@127.0.0.1:5432/hereby';

/** Returns the address of `schema` in the database that development, tests and benchmarks share. */
export function getLocalDatabaseConfig(schema: string): DatabaseConfig {
  return {
    ...loadDatabaseConfig({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL }),
    schema,
  };
}

/** Creates the schema if it does not exist and runs the pending migrations in it. */
export async function migrateSchema(config: DatabaseConfig): Promise<void> {
  const dataSource = await connectDatabase(config);
  await dataSource.query(`CREATE SCHEMA IF NOT EXISTS "${config.schema}"`);
  await dataSource.runMigrations();
  await dataSource.destroy();
}

/** Drops the schema together with the schema of its job queue. */
export async function dropSchema(config: DatabaseConfig): Promise<void> {
  const dataSource = await connectDatabase(config);
  await dataSource.query(`DROP SCHEMA IF EXISTS "${config.schema}", "${config.schema}_jobs" CASCADE`);
  await dataSource.destroy();
}
