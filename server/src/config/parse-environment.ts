import type { z } from 'zod';
import { formatIssues } from '../utils/error-message.js';

export type Environment = Record<string, string | undefined>;

/** An error that the operator fixes by changing an environment variable. Printed without a stack trace. */
export class ConfigurationError extends Error {}

/** Validates `environment` against `schema`. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  throw new ConfigurationError(`Invalid configuration. ${formatIssues(result.error)}`);
}
