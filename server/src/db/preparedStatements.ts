import { hash } from 'node:crypto';
import { mapValues, memoize } from 'es-toolkit';
import {
  sql,
  type CompiledQuery,
  type Expression,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import type pg from 'pg';
import type { Database } from './database.ts';

const MARKER = '/* prepared */';

/**
 * A query that ends with this is prepared once on each connection, and PostgreSQL may reuse its
 * plan. It must have few variants, and one good plan for all values, which a search does not have.
 */
export const PREPARED = sql.raw(MARKER);

/** The SQL expressions that stand for a statement's `Input` while it is compiled. */
export type Placeholders<Input> = { [Name in keyof Input]: Expression<Input[Name]> };

class Placeholder {
  readonly name: PropertyKey;

  constructor(name: PropertyKey) {
    this.name = name;
  }
}

/**
 * Returns a function that runs a statement with the values of `input`, which has the same keys in
 * every call. The statement is `PREPARED`, and the process also compiles it only once. It suits a
 * frequent statement that writes a row or finds one by its key.
 */
export function prepareStatement<Input extends object, Row>(
  compile: (db: Database, placeholders: Placeholders<Input>) => CompiledQuery<Row>,
): (db: Database, input: Required<Input>) => Promise<Row[]> {
  function compileStatement(db: Database, input: Input): CompiledQuery<Row> {
    const placeholders = mapValues(input, (_, name) => sql.val(new Placeholder(name)));
    const query = compile(db, placeholders as Placeholders<Input>);
    return { ...query, sql: query.sql + MARKER };
  }

  let statement: CompiledQuery<Row> | undefined;
  return async (db, input) => {
    statement ??= compileStatement(db, input);
    const parameters = statement.parameters.map(value =>
      value instanceof Placeholder ? input[value.name as keyof Input] : value,
    );
    const { rows } = await db.executeQuery<Row>({ ...statement, parameters });
    return rows;
  };
}

const getStatementName = memoize((text: string) => hash('sha256', text, 'base64'));

/** Gives each `PREPARED` statement a name, which makes node-postgres prepare it. */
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
