import { type BeforeApplicationShutdown, Logger, Module } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { DataSource } from 'typeorm';
import { ServerConfig } from '../config/server-config.js';
import { CONNECTION_TIMEOUT_MS } from '../database/database-config.js';
import { getErrorMessage } from '../utils/error-message.js';
import { runWithSetupLock } from './setup-lock.js';

const MAX_CONNECTION_COUNT = 4;
/** Below the 10 s that Docker allows between SIGTERM and SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;

/** pg-boss skips a timer tick that comes slightly early, so each task can take twice its interval. */
const INTERVAL_OPTIONS = {
  /** Detects the job of a killed worker soon enough for the 15-minute alert target. */
  maintenanceIntervalSeconds: 10,
  /** A cron time is due for only 60 seconds, which twice the default interval of 30 can miss. */
  cronMonitorIntervalSeconds: 10,
};

function startJobQueue({ database }: ServerConfig, dataSource: DataSource): Promise<PgBoss> {
  const logger = new Logger('JobQueue');
  const poolOptions = {
    connectionString: database.url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: MAX_CONNECTION_COUNT,
  };
  const jobQueue = new PgBoss({ ...poolOptions, ...INTERVAL_OPTIONS, schema: `${database.schema}_jobs` });
  jobQueue.on('error', (error) => logger.error(getErrorMessage(error)));
  return runWithSetupLock(dataSource, () => jobQueue.start());
}

@Module({
  providers: [{ provide: PgBoss, inject: [ServerConfig, DataSource], useFactory: startJobQueue }],
  exports: [PgBoss],
})
export class JobQueueModule implements BeforeApplicationShutdown {
  constructor(private readonly jobQueue: PgBoss) {}

  /** Runs before `onApplicationShutdown`, so active jobs can still use the database. */
  async beforeApplicationShutdown(): Promise<void> {
    await this.jobQueue.stop({ timeout: SHUTDOWN_TIMEOUT_MS });
  }
}
