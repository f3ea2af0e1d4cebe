import fc from 'fast-check';
import { createTestCompany, createTestUser } from '../factories/company.ts';
import { buildBody, buildUrl, prepareRequest } from './fixture.ts';
import {
  buildCorruptedArbitrary,
  buildDamagedFileArbitrary,
  forgedCursor,
} from './invalidValues.ts';
import { buildValueArbitrary } from './validValues.ts';

export const SEED = Number(process.env.FUZZ_SEED ?? 1);
export const REQUESTS_PER_FIELD = Number(process.env.FUZZ_REQUESTS_PER_FIELD ?? 3);
/** Writes that can use up the caller's session, role, leave days or a rate limit. */
const SINGLE_USE_PATH = /^\/(auth|me|company|companies|members|invites|leave)\b/;

function listFields(schemas) {
  return Object.entries(schemas).flatMap(([part, partSchema]) =>
    (partSchema.anyOf ?? partSchema.oneOf ?? [partSchema]).flatMap(({ properties }) =>
      Object.entries(properties).map(([name, schema]) => ({ part, name, schema })),
    ),
  );
}

/** Gives any number of fields a value that their schema allows. Path ids stay the real ones. */
export function buildValidChanges(fields, formats) {
  const changes = fields
    .filter(({ part, schema }) => part !== 'params' || schema.format !== 'uuid')
    .map(field =>
      fc.option(
        buildValueArbitrary(field.schema, formats).map(value => ({ ...field, value })),
        { freq: 2 },
      ),
    );
  return fc.tuple(...changes).map(optionalChanges => optionalChanges.filter(Boolean));
}

/** Corrupts one field, so that no other error keeps the request from reaching it. */
export function buildInvalidChanges(fields, formats) {
  const changes = fields.map(field => {
    const corruptedValue = buildValueArbitrary(field.schema, formats).chain(
      buildCorruptedArbitrary,
    );
    const wrongReference = field.name === 'cursor' ? forgedCursor : formats[field.schema.format];
    return fc
      .oneof(corruptedValue, wrongReference ?? corruptedValue)
      .map(value => [{ ...field, value }]);
  });
  return fc.oneof(...changes);
}

async function buildFormats(ids, { body }) {
  return {
    uuid: fc.oneof(
      fc.constantFrom(...ids),
      fc.constant(null).map(() => crypto.randomUUID()),
    ),
    binary: body.file && buildDamagedFileArbitrary(Buffer.from(await body.file.arrayBuffer())),
  };
}

async function prepareBaseRequest({ server, admin }, operation) {
  const needsNewCaller = operation.method !== 'GET' && SINGLE_USE_PATH.test(operation.path);
  // A company's only admin cannot delete their account.
  const createCaller =
    operation.operationId === 'deleteAccount' ? createTestUser : createTestCompany;
  const caller = needsNewCaller ? await createCaller(server) : admin;
  return { caller, baseRequest: await prepareRequest(server, caller, operation) };
}

/** Sends seeded variations of a successful request. Returns the statuses, and each 5xx in full. */
export async function fuzzOperation(fixture, operation, buildChanges) {
  const { server, ids } = fixture;
  let { caller, baseRequest } = await prepareBaseRequest(fixture, operation);
  const fields = listFields(operation.schemas);
  const changeSets = fc.sample(buildChanges(fields, await buildFormats(ids, baseRequest)), {
    // Operations with the same fields get different values.
    seed: SEED + Buffer.from(operation.operationId).reduce((sum, byte) => sum + byte, 0) * 1000,
    numRuns: fields.length * REQUESTS_PER_FIELD,
    unbiased: true,
  });
  const statuses = [];
  const failures = [];

  for (const changes of [[], ...changeSets]) {
    const request = { ...baseRequest };
    for (const { part, name, value } of changes) {
      request[part] = { ...request[part], [name]: value };
    }
    const { status, body } = await caller.request(
      operation.method,
      buildUrl(operation, request),
      buildBody(operation, request),
    );
    statuses.push(status);
    if (status >= 500) {
      failures.push({
        request,
        logLine: server.logLines.find(line => line.includes(body.requestId)),
      });
    } else if (status < 300 && operation.method !== 'GET') {
      ({ caller, baseRequest } = await prepareBaseRequest(fixture, operation));
    }
  }
  return { statuses, failures };
}
