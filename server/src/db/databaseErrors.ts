import pg from 'pg';

/** SQLSTATE classes and socket errors after which the same request can succeed unchanged. */
const TRANSIENT_ERROR_CODE =
  /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/;

/** node-postgres gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded|Client .* not queryable)/;

export function isConstraintViolation(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}

export function isTransientDatabaseError(error: Error & { code?: unknown }): boolean {
  return (
    TRANSIENT_ERROR_CODE.test(String(error.code)) || CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
