import { connectDatabase } from '../database/connect-database.js';
import { loadDatabaseConfig } from '../database/database-config.js';
import { buildSummaryReport } from '../summaries/summary-report.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const dataSource = await connectDatabase(loadDatabaseConfig(process.env));
  // One snapshot keeps the counts consistent while the pipeline writes.
  console.log(await dataSource.transaction('REPEATABLE READ', buildSummaryReport));
  await dataSource.destroy();
});
