import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { DataSource } from 'typeorm';
import { ServerConfig } from '../config/server-config.js';
import { PUBLICATION_TIME_ZONE } from '../federal-register/publication-time.js';
import { runWithSetupLock } from '../job-queue/setup-lock.js';
import { PipelineService } from './pipeline.service.js';

const SCHEDULES = [
  // Starts at minute 1: at 06:00, a replica whose clock is slightly behind would skip that day's orders.
  { queueName: 'pipeline-recent', scope: 'recent', cron: '1-59/10 * * * *' },
  // Starts hours before the 06:00 issue, so it does not compete with that day's orders.
  { queueName: 'pipeline-complete', scope: 'complete', cron: '5 3 * * *' },
] as const;

@Injectable()
export class PipelineScheduler implements OnApplicationBootstrap {
  constructor(
    private readonly config: ServerConfig,
    private readonly dataSource: DataSource,
    private readonly jobQueue: PgBoss,
    private readonly pipeline: PipelineService,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (!this.config.isPipelineEnabled) return;

    for (const { queueName, scope, cron } of SCHEDULES) {
      // The `short` policy keeps at most one waiting job while no replica runs the pipeline.
      await runWithSetupLock(this.dataSource, () =>
        this.jobQueue.createQueue(queueName, { name: queueName, policy: 'short' }),
      );
      await this.jobQueue.schedule(queueName, cron, {}, { tz: PUBLICATION_TIME_ZONE });
      // A job only selects the replica that starts the run. It completes at once, so neither a long run
      // nor the active job of a killed process delays the next one.
      await this.jobQueue.work(queueName, () => Promise.resolve(this.pipeline.startPipeline(scope)));
    }
    this.pipeline.startPipeline('complete');
  }
}
