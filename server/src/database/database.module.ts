import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { DataSource, MigrationExecutor } from 'typeorm';
import { ConfigurationError } from '../config/parse-environment.js';
import { ServerConfig } from '../config/server-config.js';
import { connectDatabase } from './connect-database.js';

async function connectMigratedDatabase(config: ServerConfig): Promise<DataSource> {
  const dataSource = await connectDatabase(config.database);
  const pendingMigrations = await new MigrationExecutor(dataSource).getPendingMigrations();
  if (pendingMigrations.length === 0) return dataSource;

  await dataSource.destroy();
  throw new ConfigurationError(
    `The database at DATABASE_URL has ${pendingMigrations.length} unapplied migration(s). Run "npm run migration:run".`,
  );
}

@Global()
@Module({
  providers: [{ provide: DataSource, inject: [ServerConfig], useFactory: connectMigratedDatabase }],
  exports: [DataSource],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly dataSource: DataSource) {}

  async onApplicationShutdown(): Promise<void> {
    await this.dataSource.destroy();
  }
}
