import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CONNECTION_TIMEOUT_MS, type DatabaseConfig } from './database-config.js';

const RETRY_INTERVAL_MS = 500;
/** Makes PostgreSQL release the locks of a host that lost power within about a minute. */
const KEEPALIVE_OPTIONS = '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3';

const TRY_LOCK = 'SELECT 1 WHERE pg_try_advisory_lock(hashtextextended($1, 0))';
const UNLOCK = 'SELECT pg_advisory_unlock(hashtextextended($1, 0))';

/**
 * Named locks across all processes that use one schema. They belong to one dedicated connection, so
 * PostgreSQL releases them as soon as their process is killed.
 */
export class AdvisoryLocks {
  private readonly client: pg.Client;

  /** Aborts with `parentSignal`, or when the connection and with it every held lock is lost. */
  readonly signal: AbortSignal;

  constructor(
    private readonly config: DatabaseConfig,
    parentSignal: AbortSignal,
  ) {
    this.client = new pg.Client({
      connectionString: config.url,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      options: KEEPALIVE_OPTIONS,
    });
    const disconnection = new AbortController();
    this.client.on('error', (error) => disconnection.abort(error));
    this.signal = AbortSignal.any([parentSignal, disconnection.signal]);
  }

  async connect(): Promise<void> {
    await this.client.connect();
  }

  /** Releases every lock that is still held. */
  async disconnect(): Promise<void> {
    await this.client.end();
  }

  /** Returns false at once when another connection holds the lock. */
  async tryAcquireLock(name: string): Promise<boolean> {
    const { rowCount } = await this.client.query(TRY_LOCK, [this.getLockKey(name)]);
    return rowCount === 1;
  }

  /** Polls instead of blocking in PostgreSQL, so that `signal` ends the wait. */
  async acquireLock(name: string, timeoutMs: number): Promise<void> {
    const deadline = performance.now() + timeoutMs;
    while (!(await this.tryAcquireLock(name))) {
      if (performance.now() > deadline) throw new Error(`Lock "${name}" is still held after ${timeoutMs} ms`);
      await sleep(RETRY_INTERVAL_MS, undefined, { signal: this.signal });
    }
  }

  async releaseLock(name: string): Promise<void> {
    await this.client.query(UNLOCK, [this.getLockKey(name)]);
  }

  /** Advisory locks span the database, so the key includes the schema. */
  private getLockKey(name: string): string {
    return `${this.config.schema}:${name}`;
  }
}
