import { z } from 'zod';
import { type DatabaseConfig, loadDatabaseConfig } from '../database/database-config.js';
import { type Environment, parseEnvironment } from './parse-environment.js';

const serverEnvironmentSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PIPELINE_ENABLED: z.stringbool().default(true),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

/** Settings of the process itself. Each adapter validates its own variables. Also the injection token. */
export abstract class ServerConfig {
  abstract readonly database: DatabaseConfig;
  abstract readonly host: string;
  abstract readonly port: number;
  abstract readonly isPipelineEnabled: boolean;
  abstract readonly rateLimitPerMinute: number;
  abstract readonly trustedProxyCount: number;
}

export function loadServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    database: loadDatabaseConfig(environment),
    host: variables.HOST,
    port: variables.PORT,
    isPipelineEnabled: variables.PIPELINE_ENABLED,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
  };
}
