import { PipelineService } from '../pipeline/pipeline.service.js';
import { runWithContext } from './run-with-context.js';

await runWithContext(async (context) => {
  const report = await context.get(PipelineService).runPipeline('complete');
  if (!report.isUpstreamAvailable) process.exitCode = 1;
});
