import { Module } from '@nestjs/common';
import { FederalRegisterModule } from '../federal-register/federal-register.module.js';
import { JobQueueModule } from '../job-queue/job-queue.module.js';
import { KeyDatesModule } from '../key-dates/key-dates.module.js';
import { OrderTextModule } from '../order-text/order-text.module.js';
import { PushModule } from '../push/push.module.js';
import { RelationsModule } from '../relations/relations.module.js';
import { SummariesModule } from '../summaries/summaries.module.js';
import { AnalysisStage } from './analysis-stage.js';
import { IngestStage } from './ingest-stage.js';
import { PipelineScheduler } from './pipeline.scheduler.js';
import { PipelineService } from './pipeline.service.js';
import { SummaryStage } from './summary-stage.js';

@Module({
  imports: [
    FederalRegisterModule,
    JobQueueModule,
    KeyDatesModule,
    OrderTextModule,
    PushModule,
    RelationsModule,
    SummariesModule,
  ],
  providers: [AnalysisStage, IngestStage, PipelineScheduler, PipelineService, SummaryStage],
})
export class PipelineModule {}
