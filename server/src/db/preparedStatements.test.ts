import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer.ts';
import { PREPARED } from './preparedStatements.ts';

const server = setUpTestServer();

/** Runs `query` twice on one connection, and returns how often a prepared statement served it. */
function countPreparedRuns(query) {
  return server.context.db.connection().execute(async db => {
    await query.execute(db);
    await query.execute(db);
    const { rows } = await sql`
      select generic_plans + custom_plans as run_count from pg_prepared_statements
      where statement = ${query.compile(db).sql}`.execute(db);
    return rows.map(row => row.runCount);
  });
}

it('reuses one prepared statement for a marked query', async () => {
  expect(await countPreparedRuns(sql`select ${1}::integer ${PREPARED}`)).toEqual([2]);
});

it('prepares no statement for an unmarked query', async () => {
  expect(await countPreparedRuns(sql`select ${1}::integer`)).toEqual([]);
});
