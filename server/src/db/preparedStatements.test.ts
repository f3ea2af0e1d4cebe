import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer.ts';
import { PREPARED, prepareStatement } from './preparedStatements.ts';

const server = setUpTestServer();

/** Calls `run` twice on one connection, and returns how often a prepared `text` served it. */
function countPreparedRuns(text, run) {
  return server.context.db.connection().execute(async db => {
    await run(db);
    await run(db);
    const { rows } = await sql`
      select generic_plans + custom_plans as run_count from pg_prepared_statements
      where starts_with(statement, ${text})`.execute(db);
    return rows.map(row => row.runCount);
  });
}

it('reuses one prepared statement on a connection', async () => {
  const selectValue = prepareStatement((db, { value }) =>
    sql`select ${value}::integer`.compile(db),
  );
  const run = db => selectValue(db, { value: 1 });

  expect(await countPreparedRuns('select $1::integer', run)).toEqual([2]);
});

it('prepares a marked query that is extended afterwards', async () => {
  const run = db =>
    db.selectFrom('users').select('email').modifyEnd(PREPARED).where('email', '=', '').execute();

  expect(await countPreparedRuns('select "email"', run)).toEqual([2]);
});

it('prepares no statement for an ordinary query', async () => {
  const run = db => sql`select ${1}::smallint`.execute(db);

  expect(await countPreparedRuns('select $1::smallint', run)).toEqual([]);
});

it("binds each call's values by name, beside the statement's constants", async () => {
  const joinValues = prepareStatement((db, { first, second }) =>
    sql`select ${first} || ${'-'} || ${second} || ${first} as joined_text`.compile(db),
  );
  await joinValues(server.context.db, { first: 'a', second: 'b' });

  const rows = await joinValues(server.context.db, { second: 'd', first: 'c' });

  expect(rows).toEqual([{ joinedText: 'c-dc' }]);
});
