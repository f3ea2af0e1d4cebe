import { mapKeys } from 'es-toolkit';
import { CamelCasePlugin, Kysely, PostgresDialect, type UnknownRow } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { DB } from './generated/schema.ts';
import { enablePreparedStatements } from './preparedStatements.ts';

export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 5_000;
/** Frees the row locks of a process that vanished without closing its connections. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

const UTC_TIMESTAMP_PATTERN = /^(\S+) ([\d:]+)\.?(\d{0,3})\d*\+00$/;

/** Gives PostgreSQL's text the format of `toISOString`, at a fraction of the cost of a `Date`. */
function formatTimestamp(text: string): string {
  const [, date, time, fraction = ''] = UTC_TIMESTAMP_PATTERN.exec(text) ?? [];
  // `options` in DATABASE_URL replaces the pool's, and with it the time zone.
  return date ? `${date}T${time}.${fraction.padEnd(3, '0')}Z` : new Date(text).toISOString();
}

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, String);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(TIMESTAMPTZ, formatTimestamp);
  return types;
}

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation costs more than it saves on queries of this size. The default
    // random_page_cost assumes rotating disks, and makes joins scan every company's rows.
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off -c random_page_cost=1.1',
    types: createTypeParsers(),
  });
  // An 'error' event without a listener ends the process; idle and checked-out clients emit one.
  const logConnectionError = (error: Error) => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

/** Renames a row's columns only. The base class also walks and copies each array and JSON value. */
class ShallowCamelCasePlugin extends CamelCasePlugin {
  protected override mapRow(row: UnknownRow): UnknownRow {
    return mapKeys(row, (_, column) => this.camelCase(column));
  }
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new ShallowCamelCasePlugin()],
  });
}
