import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer.ts';

const server = setUpTestServer();

it.each([
  ['2027-01-09T10:20:30Z', '2027-01-09T10:20:30.000Z'],
  ['2027-01-09T10:20:30.05Z', '2027-01-09T10:20:30.050Z'],
  ['2027-01-09T10:20:30.123456Z', '2027-01-09T10:20:30.123Z'],
  ['2027-01-09T01:20:30.123+05:30', '2027-01-08T19:50:30.123Z'],
])('reads the timestamp %s as %s', async (timestamp, expectedText) => {
  const { rows } = await sql`select ${timestamp}::timestamptz as at`.execute(server.context.db);

  expect(rows).toEqual([{ at: expectedText }]);
});

it('reads a timestamp from a connection whose time zone is not UTC', async () => {
  const { rows } = await server.context.db.transaction().execute(async db => {
    await sql`set local time zone 'Asia/Tokyo'`.execute(db);
    return sql`select '2027-01-09T10:20:30Z'::timestamptz as at`.execute(db);
  });

  expect(rows).toEqual([{ at: '2027-01-09T10:20:30.000Z' }]);
});
