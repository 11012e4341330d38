import type { z } from 'zod';

/** Returns one line for a log. A refused connection can be an AggregateError, with a code but no message. */
export function getErrorMessage(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  const description = message || code || String(error);
  return cause ? `${description}: ${getErrorMessage(cause)}` : description;
}

/** Returns one line with a "<path>: <problem>" entry per issue. */
export function formatIssues(error: z.ZodError): string {
  return error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; ');
}
