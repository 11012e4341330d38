const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** SQLSTATE classes: connection exception, insufficient resources, and server shutdown or startup. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57P)/;

/** pg and TypeORM report a lost connection with these messages and no code. */
const LOST_CONNECTION_MESSAGE =
  /connection terminated|timeout exceeded when trying to connect|is not queryable|already released/i;

/** True when `error` means that PostgreSQL is unreachable, rather than that a query is wrong. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return (
    SOCKET_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE.test(code) ||
    LOST_CONNECTION_MESSAGE.test(message)
  );
}
