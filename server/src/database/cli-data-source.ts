import { DataSource } from 'typeorm';
import { createDataSourceOptions } from './data-source-options.js';
import { loadDatabaseConfig } from './database-config.js';

/** Read by the TypeORM command line (`migration:generate`, `migration:revert`). */
export default new DataSource(createDataSourceOptions(loadDatabaseConfig(process.env)));
