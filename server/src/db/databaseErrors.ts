import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const UNDEFINED_TABLE = '42P01';

/** Prefixes of the error codes after which the same request can succeed unchanged. */
const TRANSIENT_CODE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, on a standby during a failover
  '25P03', // idle transaction timed out
  '40', // deadlock or serialization failure
  '53', // insufficient resources
  '55000', // database does not accept connections
  '57', // shutdown, restart or cancellation
  'EAI_AGAIN',
  'ECONN',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** node-postgres gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded|Client .* not queryable)/;

export function isConstraintViolation(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}

export function isPrimaryKeyViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    /_pkey$/.test(String(error.constraint))
  );
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

export function isUndefinedTable(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE;
}

export function isTransientDatabaseError(error: NodeJS.ErrnoException): boolean {
  return (
    error.syscall === 'connect' ||
    TRANSIENT_CODE_PREFIXES.some(prefix => String(error.code).startsWith(prefix)) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
