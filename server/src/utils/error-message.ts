import { z } from 'zod';

/** Returns one line for a log. A refused connection can be an AggregateError, with a code but no message. */
export function getErrorMessage(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  const description = message || code || String(error);
  return cause ? `${description}: ${getErrorMessage(cause)}` : description;
}

/** Returns one "<path>: <problem>" message per issue. */
export function listIssueMessages(error: z.ZodError): string[] {
  return error.issues.map(({ path, message }) => `${z.core.toDotPath(path)}: ${message}`);
}

export function formatIssues(error: z.ZodError): string {
  return listIssueMessages(error).join('; ');
}
