import { runCommand } from './commands/run-command.js';
import { loadServerConfig } from './config/server-config.js';
import { createProductionAdapters } from './production-adapters.js';
import { startServer } from './start-server.js';

await runCommand(async () => {
  await startServer(loadServerConfig(process.env), createProductionAdapters(process.env));
});
