import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { ServerConfig } from '../config/server-config.js';
import { PipelineService } from './pipeline.service.js';

const TIME_ZONE = 'America/New_York';

/** The complete run starts hours before the 06:00 issue, so it does not compete with that day's orders. */
const SCHEDULES = [
  { queueName: 'pipeline-recent', scope: 'recent', cron: '*/10 * * * *' },
  { queueName: 'pipeline-complete', scope: 'complete', cron: '5 3 * * *' },
] as const;

@Injectable()
export class PipelineScheduler implements OnApplicationBootstrap {
  constructor(
    private readonly config: ServerConfig,
    private readonly jobQueue: PgBoss,
    private readonly pipeline: PipelineService,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (!this.config.isPipelineEnabled) return;

    for (const { queueName, scope, cron } of SCHEDULES) {
      // The `short` policy keeps at most one waiting job while no replica runs the pipeline.
      await this.jobQueue.createQueue(queueName, { name: queueName, policy: 'short' });
      await this.jobQueue.schedule(queueName, cron, {}, { tz: TIME_ZONE });
      // A job only selects the replica that starts the run. It completes at once, so neither a long run
      // nor the active job of a killed process delays the next one.
      await this.jobQueue.work(queueName, () => Promise.resolve(this.pipeline.startPipeline(scope)));
    }
    this.pipeline.startPipeline('complete');
  }
}
