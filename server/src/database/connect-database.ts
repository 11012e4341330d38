import { DataSource } from 'typeorm';
import { ConfigurationError } from '../config/parse-environment.js';
import { createDataSourceOptions } from './data-source-options.js';
import type { DatabaseConfig } from './database-config.js';

export async function connectDatabase(config: DatabaseConfig): Promise<DataSource> {
  try {
    return await new DataSource(createDataSourceOptions(config)).initialize();
  } catch (error) {
    // A host name with several addresses fails with an AggregateError, which has a code but no message.
    const { message, code } = error as NodeJS.ErrnoException;
    const { host, pathname } = new URL(config.url);
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). Check DATABASE_URL.`,
    );
  }
}
