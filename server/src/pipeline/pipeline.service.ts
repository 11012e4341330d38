import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { ServerConfig } from '../config/server-config.js';
import { AdvisoryLocks } from '../database/advisory-locks.js';
import { getErrorMessage } from '../utils/error-message.js';
import { AnalysisStage } from './analysis-stage.js';
import { IngestStage } from './ingest-stage.js';
import { formatReport, PipelineReport, type PipelineRun, type PipelineScope } from './pipeline-run.js';
import { SummaryStage } from './summary-stage.js';

/** A waiting poll fails when the next one is due, so polls do not accumulate behind a slow run. */
const LOCK_TIMEOUT_MS = 10 * 60_000;

/**
 * Runs the stages in order. Each stage finds its work in the database, so any run continues a killed one.
 *
 * Runs may overlap. Recent and older orders are processed under different locks: a run waits to import
 * the recent ones but skips a backfill that is in progress, so a new order never waits behind a backfill.
 */
@Injectable()
export class PipelineService implements OnModuleDestroy {
  private readonly logger = new Logger(PipelineService.name);
  private readonly shutdown = new AbortController();
  private readonly activeRuns = new Set<Promise<PipelineReport>>();

  constructor(
    private readonly config: ServerConfig,
    private readonly ingest: IngestStage,
    private readonly analysis: AnalysisStage,
    private readonly summary: SummaryStage,
  ) {}

  /** Resolves despite an upstream or model outage. Rejects on shutdown and when the database fails. */
  runPipeline(scope: PipelineScope): Promise<PipelineReport> {
    const activeRun = this.connectAndRun(scope).finally(() => this.activeRuns.delete(activeRun));
    this.activeRuns.add(activeRun);
    return activeRun;
  }

  /** Starts a run in the background and logs its failure. */
  startPipeline(scope: PipelineScope): void {
    this.runPipeline(scope).catch((error: unknown) => {
      if (this.shutdown.signal.aborted) this.logger.log(`The ${scope} run was stopped for shutdown`);
      else this.logger.error(`The ${scope} run failed: ${getErrorMessage(error)}`, (error as Error).stack);
    });
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await Promise.allSettled(this.activeRuns);
  }

  private async connectAndRun(scope: PipelineScope): Promise<PipelineReport> {
    this.shutdown.signal.throwIfAborted();
    const locks = new AdvisoryLocks(this.config.database, this.shutdown.signal);
    const report = new PipelineReport();
    await locks.connect();
    try {
      await this.runStages({ scope, locks, signal: locks.signal, report, consecutiveFailureCount: 0 });
    } finally {
      await locks.disconnect();
    }
    this.logger.log(`The ${scope} run finished. ${formatReport(report)}`);
    return report;
  }

  private async runStages(run: PipelineRun): Promise<void> {
    const { locks } = run;
    await locks.acquireLock('recent-orders', LOCK_TIMEOUT_MS);
    await this.ingest.importOrders(run);
    const recentStartDate = await this.ingest.findRecentStartDate();
    if (!recentStartDate) return;
    await this.ingest.downloadRecentTexts(run, recentStartDate);
    await this.analyzeTexts(run);
    await locks.releaseLock('recent-orders');
    await this.summary.summarizeRecentOrders(run, recentStartDate);

    if (await locks.tryAcquireLock('text-backfill')) {
      const recentTextCount = run.report.downloadedTextCount;
      await this.ingest.downloadOlderTexts(run, recentStartDate);
      await locks.releaseLock('text-backfill');
      if (run.report.downloadedTextCount > recentTextCount) await this.analyzeTexts(run);
    }

    await this.analysis.updateSimilarOrders(run);
    if (await locks.tryAcquireLock('summary-backfill')) {
      await this.summary.summarizeOlderOrders(run, recentStartDate);
    }
  }

  private async analyzeTexts(run: PipelineRun): Promise<void> {
    await run.locks.acquireLock('analysis', LOCK_TIMEOUT_MS);
    await this.analysis.updateDatesAndRelations(run);
    await run.locks.releaseLock('analysis');
  }
}
