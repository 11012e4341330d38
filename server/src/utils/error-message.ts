/** Returns one line for a log. A refused connection can be an AggregateError, with a code but no message. */
export function getErrorMessage(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  const description = message || code || String(error);
  return cause ? `${description}: ${getErrorMessage(cause)}` : description;
}
