import { Logger } from '@nestjs/common';
import { isConnectionError } from '../database/connection-error.js';
import { getErrorMessage } from '../utils/error-message.js';

const logger = new Logger('JobQueue');

/**
 * pg-boss 10 does not await the query that records a job's outcome, so a database outage at that moment
 * would end the process. The job is retried when it expires. Any other rejection still ends the process.
 */
export function handleUnhandledRejection(error: unknown): void {
  if (!isConnectionError(error)) throw error;
  logger.error(`A background query failed: ${getErrorMessage(error)}`);
}
