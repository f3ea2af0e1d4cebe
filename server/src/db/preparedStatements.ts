import { hash } from 'node:crypto';
import { memoize } from 'es-toolkit';
import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MARKER = '/* prepared */';

/**
 * Ends a statement that each connection should parse and plan once: `query.modifyEnd(PREPARED)`.
 * It suits a frequent statement with a fixed text that inserts a row or finds one by its key. Lists
 * stay unprepared, because their best plan depends on the company's size and on the search text.
 */
export const PREPARED = sql.raw(MARKER);

const getStatementName = memoize((text: string) => hash('sha256', text, 'base64'));

/** Gives the marked statements a name, which makes node-postgres prepare them. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values?: unknown[]): unknown => {
        const name = text.endsWith(MARKER) ? getStatementName(text) : undefined;
        return client.query({ name, text, values });
      };
      // The cast leaves out the overload for cursors, which the dialect is not configured to use.
      return {
        query: query as PostgresPoolClient['query'],
        release: destroy => client.release(destroy),
      };
    },
    end: () => pool.end(),
  };
}
