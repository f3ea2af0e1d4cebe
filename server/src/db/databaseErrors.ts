import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';

/** SQLSTATE classes and socket errors after which the same request can succeed unchanged. */
const TRANSIENT_ERROR_CODE =
  /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/;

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

export function isTransientDatabaseError(error: Error & { code?: unknown }): boolean {
  return (
    TRANSIENT_ERROR_CODE.test(String(error.code)) || CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
