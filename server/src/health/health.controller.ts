import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import {
  HealthCheck,
  type HealthCheckResult,
  HealthCheckService,
  HealthIndicatorService,
} from '@nestjs/terminus';
import { SkipThrottle } from '@nestjs/throttler';
import { DataSource } from 'typeorm';

const PING_TIMEOUT_MS = 3000;

@Controller('health')
@SkipThrottle()
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly indicatorService: HealthIndicatorService,
    private readonly dataSource: DataSource,
  ) {}

  @Get()
  @HealthCheck()
  @ApiOperation({ summary: 'Check that the server can reach its database' })
  checkHealth(): Promise<HealthCheckResult> {
    const databaseCheck = this.indicatorService
      .check('database')
      .attempt(() => this.pingDatabase())
      .withTimeout(PING_TIMEOUT_MS);
    return this.healthCheckService.check([databaseCheck]);
  }

  private async pingDatabase(): Promise<void> {
    try {
      await this.dataSource.query('SELECT 1');
    } catch (error) {
      // The response is public, and the driver's message contains the address of the database.
      throw new Error('The database is unavailable.', { cause: error });
    }
  }
}
