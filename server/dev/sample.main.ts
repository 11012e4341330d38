import { ConsoleLogger, Logger } from '@nestjs/common';
import { SystemClock } from '../src/clock/clock.js';
import { runCommand } from '../src/commands/run-command.js';
import { startServer } from '../src/start-server.js';
import { loadSampleConfig } from './dev-config.js';
import { importSamples } from './sample-orders/import-samples.js';
import { createSampleAdapters } from './sample-orders/sample-adapters.js';

await runCommand(async () => {
  const config = loadSampleConfig(process.env);
  const adapters = createSampleAdapters(new SystemClock());
  await importSamples(config, adapters);

  Logger.overrideLogger(new ConsoleLogger());
  Logger.log(`Imported the sample orders into schema "${config.database.schema}"`, 'Samples');
  await startServer(config, adapters);
});
