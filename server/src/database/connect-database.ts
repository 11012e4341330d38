import { DataSource } from 'typeorm';
import { ConfigurationError } from '../config/parse-environment.js';
import { getErrorMessage } from '../utils/error-message.js';
import { createDataSourceOptions } from './data-source-options.js';
import type { DatabaseConfig } from './database-config.js';

export async function connectDatabase(config: DatabaseConfig): Promise<DataSource> {
  try {
    return await new DataSource(createDataSourceOptions(config)).initialize();
  } catch (error) {
    const { host, pathname } = new URL(config.url);
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${getErrorMessage(error)}). Check DATABASE_URL.`,
    );
  }
}
