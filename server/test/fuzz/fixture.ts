import { pick } from 'es-toolkit';
import { AUTHORIZATION_ROWS } from '../authorization/table.ts';
import { createTestDocument } from '../factories/archive.ts';
import { addTestMember, createTestCompany } from '../factories/company.ts';
import { createTestAccount, createTestEntry } from '../factories/finance.ts';
import { createTestItem } from '../factories/stock.ts';
import { createTestTask } from '../factories/tasks.ts';

/** Creates a company with records of several kinds, whose ids the generated requests use. */
export async function createFixture(server) {
  const admin = await createTestCompany(server);
  const account = await createTestAccount(admin);
  const [staff, ...records] = await Promise.all([
    addTestMember(server, admin, 'staff'),
    createTestEntry(admin, account),
    createTestItem(admin),
    createTestTask(admin),
    createTestDocument(admin),
  ]);
  return {
    server,
    admin,
    ids: [admin.userId, staff.userId, account.id, ...records.map(record => record.id)],
  };
}

/** Returns a request that succeeds, from the operation's row in the authorization table. */
export async function prepareRequest(server, admin, { operationId, schemas }) {
  const {
    params = {},
    query,
    body,
  } = (await AUTHORIZATION_ROWS[operationId].prepare?.({ server, admin, caller: admin })) ?? {};
  return {
    params: pick(params, Object.keys(schemas.params.properties)),
    query: { ...query },
    body: body instanceof FormData ? Object.fromEntries(body) : { ...body },
  };
}

function listDefinedEntries(values) {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

function convertToText(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

export function buildUrl({ path }, { params, query }) {
  const search = new URLSearchParams(
    listDefinedEntries(query).map(([name, value]) => [name, convertToText(value)]),
  );
  return `${path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(convertToText(params[name])))}?${search}`;
}

export function buildBody({ contentType }, { body }) {
  if (contentType !== 'multipart/form-data') {
    return contentType && body;
  }
  const form = new FormData();
  for (const [name, value] of listDefinedEntries(body)) {
    form.append(name, value instanceof Blob ? value : convertToText(value));
  }
  return form;
}
