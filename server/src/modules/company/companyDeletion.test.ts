import { once } from 'node:events';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import openApiDocument from '../../../openapi.json' with { type: 'json' };
import { requireSuccess } from '../../../scripts/apiClient.ts';
import { AUTHORIZATION_ROWS } from '../../../test/authorization/table.ts';
import {
  addTestMember,
  createTestCompany,
  TEST_PASSWORD,
} from '../../../test/factories/company.ts';
import { listStoredFiles, uploadTestFile } from '../../../test/factories/files.ts';
import { createTestInvite } from '../../../test/factories/invites.ts';
import { connectSocket } from '../../../test/sockets.ts';
import { setUpTestServer } from '../../../test/testServer.ts';

const server = setUpTestServer();

/** Sends every member's POST of the authorization table, so that new modules are covered too. */
async function createPopulatedCompany() {
  const admin = await createTestCompany(server);
  for (const [path, { post }] of Object.entries(openApiDocument.paths)) {
    const { allowed, prepare } = AUTHORIZATION_ROWS[post?.operationId] ?? {};
    if (Array.isArray(allowed) && prepare) {
      const caller = await addTestMember(server, admin, 'admin');
      const { params, query, body } = await prepare({ server, admin, caller });
      const filledPath = path.replace(/\{(\w+)\}/g, (_, name) => params[name]);
      await requireSuccess(caller.post(`${filledPath}?${new URLSearchParams(query)}`, body));
    }
  }
  return admin;
}

/** Returns the tables that have a row with `companyId` in any column. */
async function findReferencingTables({ companyId }) {
  const { db } = server.context;
  const { rows: tables } =
    await sql`select table_name from information_schema.tables where table_schema = 'public' order by 1`.execute(
      db,
    );
  const tableNames = [];
  for (const { tableName } of tables) {
    const query = sql`select from ${sql.table(tableName)} record where strpos(record::text, ${companyId}) > 0`;
    if ((await query.execute(db)).rows.length > 0) {
      tableNames.push(tableName);
    }
  }
  return tableNames;
}

function deleteCompany(admin) {
  return requireSuccess(admin.delete('/company', { password: TEST_PASSWORD }));
}

it('removes every row of the company', async () => {
  const admin = await createPopulatedCompany();
  expect(await findReferencingTables(admin)).toEqual(
    expect.arrayContaining(['finance_entries', 'invites', 'stock_movements', 'task_comments']),
  );

  await deleteCompany(admin);
  await server.runJobs();

  expect(await findReferencingTables(admin)).toEqual([]);
});

it('rejects members before the rows are erased', async () => {
  const admin = await createTestCompany(server);
  const staff = await addTestMember(server, admin, 'staff');

  await deleteCompany(admin);

  expect((await staff.get('/stock/items')).body.code).toBe('not_a_member');
});

it('rejects a pending invitation before the rows are erased', async () => {
  const admin = await createTestCompany(server);
  const invitee = await createTestCompany(server);
  const { code } = await createTestInvite(admin, { email: invitee.email });

  await deleteCompany(admin);

  expect((await invitee.post('/invites/accept', { code })).body.code).toBe('invalid_code');
});

it('has a chain of cascading foreign keys to every table with a company_id', async () => {
  const { rows } = await sql`
    with recursive cascading (table_id) as (
      select 'companies'::regclass::oid
      union
      select conrelid from pg_constraint join cascading on confrelid = table_id where confdeltype = 'c'
    )
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'company_id'
    except select table_id::regclass::text from cascading`.execute(server.context.db);

  expect(rows).toEqual([]);
});

it("removes the company's files and keeps another company's", async () => {
  const admin = await createTestCompany(server);
  const otherAdmin = await createTestCompany(server);
  await uploadTestFile(admin);
  const { fileRef } = await uploadTestFile(otherAdmin);

  await deleteCompany(admin);
  await server.runJobs();

  expect(await listStoredFiles(server, admin)).toEqual([]);
  expect(await listStoredFiles(server, otherAdmin)).toEqual([fileRef]);
});

it("keeps the members' accounts", async () => {
  const admin = await createTestCompany(server);

  await deleteCompany(admin);

  expect((await admin.get('/me')).body).toMatchObject({ id: admin.userId, memberships: [] });
});

it("closes the members' sockets", async () => {
  const admin = await createTestCompany(server);
  const { socket } = await connectSocket(server, await addTestMember(server, admin, 'staff'));

  const [[reason]] = await Promise.all([once(socket, 'disconnect'), deleteCompany(admin)]);

  expect(reason).toBe('io server disconnect');
});

it('keeps the company when the password is wrong', async () => {
  const admin = await createTestCompany(server);

  const response = await admin.delete('/company', { password: 'wrong password' });

  expect(response.body.code).toBe('reauthentication_failed');
  expect((await admin.get('/company')).status).toBe(200);
});
