import { expect, test } from 'vitest';
import { createTestDatabase } from '../support/test-database.js';

test('the migrations produce the schema that the entities declare', async () => {
  const { dataSource } = await createTestDatabase();

  const { upQueries } = await dataSource.driver.createSchemaBuilder().log();

  expect(upQueries.map(({ query }) => query)).toEqual([]);
});

test('reverting every migration leaves only the migrations table', async () => {
  const { dataSource } = await createTestDatabase();

  for (let index = 0; index < dataSource.migrations.length; index += 1) await dataSource.undoLastMigration();

  const tables = await dataSource.query(
    'SELECT tablename FROM pg_tables WHERE schemaname = current_schema()',
  );
  expect(tables).toEqual([{ tablename: 'migrations' }]);
});
