import PgBoss from 'pg-boss';
import { expect, test, vi } from 'vitest';
import { PipelineService } from '../../src/pipeline/pipeline.service.js';
import { createTestApp } from '../support/test-app.js';

async function startScheduler(isPipelineEnabled = true) {
  const endlessRun = new Promise<never>(() => {});
  const runPipeline = vi.spyOn(PipelineService.prototype, 'runPipeline').mockReturnValue(endlessRun);
  const { app } = await createTestApp({ config: { isPipelineEnabled } });
  return { runPipeline, jobQueue: app.get(PgBoss) };
}

test('a complete run starts with the server', async () => {
  const { runPipeline } = await startScheduler();

  expect(runPipeline).toHaveBeenCalledWith('complete');
});

test('a poll is scheduled every 10 minutes from minute 1 and a complete run every day', async () => {
  const { jobQueue } = await startScheduler();

  expect(await jobQueue.getSchedules()).toMatchObject([
    { name: 'pipeline-recent', cron: '1-59/10 * * * *' },
    { name: 'pipeline-complete', cron: '5 3 * * *', timezone: 'America/New_York' },
  ]);
});

test('a scheduled job completes while its run continues', async () => {
  const { runPipeline, jobQueue } = await startScheduler();

  const jobId = await vi.waitUntil(() => jobQueue.send('pipeline-recent', {}), { timeout: 30_000 });

  await expect
    .poll(() => jobQueue.getJobById('pipeline-recent', jobId))
    .toMatchObject({ state: 'completed' });
  expect(runPipeline).toHaveBeenCalledWith('recent');
});

test('an API-only replica neither starts nor schedules a run', async () => {
  const { runPipeline, jobQueue } = await startScheduler(false);

  expect(runPipeline).not.toHaveBeenCalled();
  expect(await jobQueue.getSchedules()).toEqual([]);
});
