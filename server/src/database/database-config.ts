import { z } from 'zod';
import { type Environment, parseEnvironment } from '../config/parse-environment.js';

export const CONNECTION_TIMEOUT_MS = 10_000;

const databaseEnvironmentSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

export interface DatabaseConfig {
  url: string;
  /** Production uses `public`. Dev entry points and tests pass their own, so their rows never mix with it. */
  schema: string;
}

export function loadDatabaseConfig(environment: Environment): DatabaseConfig {
  return { url: parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL, schema: 'public' };
}
