import { connectDatabase } from '../database/connect-database.js';
import { loadDatabaseConfig } from '../database/database-config.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const dataSource = await connectDatabase(loadDatabaseConfig(process.env));
  const migrations = await dataSource.runMigrations();
  await dataSource.destroy();
  for (const { name } of migrations) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
