import { ConfigurationError } from '../config/parse-environment.js';
import { ModelUnavailableError } from '../summaries/language-model.js';
import { selectSummaries } from '../summaries/select-summaries.js';
import { SummariesService } from '../summaries/summaries.service.js';
import { runWithContext } from './run-with-context.js';

await runWithContext(async (context) => {
  const summaries = context.get(SummariesService);
  const documentNumbers = await selectSummaries(summaries, process.argv.slice(2));

  const counts = { ready: 0, failed: 0, skipped: 0 };
  try {
    for (const [index, documentNumber] of documentNumbers.entries()) {
      const outcome = await summaries.regenerateSummary(documentNumber);
      counts[outcome] += 1;
      console.log(`${index + 1}/${documentNumbers.length} ${documentNumber}: ${outcome}`);
    }
  } catch (error) {
    throw error instanceof ModelUnavailableError ? new ConfigurationError(error.message) : error;
  } finally {
    console.log(`${counts.ready} regenerated, ${counts.failed} failed, ${counts.skipped} skipped.`);
  }
  if (counts.failed > 0) process.exitCode = 1;
});
