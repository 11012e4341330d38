import { Global, Module, type OnApplicationShutdown } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ServerConfig } from '../config/server-config.js';
import { connectDatabase } from './connect-database.js';

@Global()
@Module({
  providers: [
    {
      provide: DataSource,
      inject: [ServerConfig],
      useFactory: (config: ServerConfig) => connectDatabase(config.database),
    },
  ],
  exports: [DataSource],
})
export class DatabaseModule implements OnApplicationShutdown {
  constructor(private readonly dataSource: DataSource) {}

  async onApplicationShutdown(): Promise<void> {
    await this.dataSource.destroy();
  }
}
