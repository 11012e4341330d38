import {
  type ArgumentsHost,
  Catch,
  HttpException,
  InternalServerErrorException,
  Logger,
  ServiceUnavailableException,
} from '@nestjs/common';
import { BaseExceptionFilter } from '@nestjs/core';
import type { FastifyReply } from 'fastify';
import { isConnectionError } from '../database/connection-error.js';
import { getErrorMessage } from '../utils/error-message.js';

@Catch()
export class ApiExceptionFilter extends BaseExceptionFilter {
  private readonly errorLogger = new Logger(ApiExceptionFilter.name);

  override catch(error: unknown, host: ArgumentsHost): void {
    // Nest applies a route's `@Header` before its handler runs, and a shared cache must not store an error.
    host.switchToHttp().getResponse<FastifyReply>().header('Cache-Control', 'no-store');
    super.catch(this.mapError(error), host);
  }

  private mapError(error: unknown): HttpException {
    if (error instanceof HttpException) return error;
    if (isConnectionError(error)) {
      this.errorLogger.error(`PostgreSQL is unavailable: ${getErrorMessage(error)}`);
      return new ServiceUnavailableException('The database is unavailable.');
    }
    // Only the stack is logged: the properties of a query error include tokens and installIds.
    this.errorLogger.error(error instanceof Error ? error.stack : String(error));
    return new InternalServerErrorException();
  }
}
