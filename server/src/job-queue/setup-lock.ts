import type { DataSource } from 'typeorm';

const LOCK = `SELECT pg_advisory_xact_lock(hashtextextended(current_schema() || ':job-queue-setup', 0))`;

/**
 * Runs `setUp` in one replica at a time. `start` and `createQueue` of pg-boss create tables, and deadlock
 * when several replicas call them together on a new database.
 */
export function runWithSetupLock<Result>(
  dataSource: DataSource,
  setUp: () => Promise<Result>,
): Promise<Result> {
  return dataSource.transaction(async (manager) => {
    await manager.query(LOCK);
    return setUp();
  });
}
