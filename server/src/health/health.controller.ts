import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import {
  HealthCheck,
  type HealthCheckResult,
  HealthCheckService,
  TypeOrmHealthIndicator,
} from '@nestjs/terminus';
import { SkipThrottle } from '@nestjs/throttler';
import { DataSource } from 'typeorm';

const PING_TIMEOUT_MS = 3000;

@Controller('health')
@SkipThrottle()
export class HealthController {
  constructor(
    private readonly healthCheckService: HealthCheckService,
    private readonly databaseIndicator: TypeOrmHealthIndicator,
    private readonly dataSource: DataSource,
  ) {}

  @Get()
  @HealthCheck()
  @ApiOperation({ summary: 'Check that the server can reach its database' })
  checkHealth(): Promise<HealthCheckResult> {
    const options = { connection: this.dataSource, timeout: PING_TIMEOUT_MS };
    return this.healthCheckService.check([() => this.databaseIndicator.pingCheck('database', options)]);
  }
}
