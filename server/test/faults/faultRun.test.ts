import { writeFile } from 'node:fs/promises';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { cloneDatabase, dropDatabase } from '../../scripts/databases.ts';
import { getFileKey } from '../../src/modules/files/files.service.ts';
import { createTestCompany } from '../factories/company.ts';
import { postMovement } from '../factories/stock.ts';
import { setUpTestServer } from '../testServer.ts';
import { runFaults } from './faultRun.ts';
import { findViolations } from './verification.ts';
import { createCompanyModel, generateSteps } from './workload.ts';

it(
  'keeps each acknowledged write exactly once through every kind of fault',
  { timeout: 240_000 },
  async ({ signal }) => {
    const databaseUrl = await cloneDatabase(inject('templateDatabaseUrl'));
    onTestFinished(() => dropDatabase(databaseUrl));

    const report = await runFaults({
      databaseUrl,
      seed: 1,
      roundCount: 1,
      stepsPerFault: 100,
      signal,
    });

    expect(report.violations).toEqual([]);
    expect(report.unavailableCount).toBeGreaterThan(0);
  },
);

describe('the verification', () => {
  const server = setUpTestServer();

  async function runWorkload() {
    const admin = await createTestCompany(server);
    const model = await createCompanyModel(admin);
    for (const runStep of generateSteps(1, 40)) {
      await runStep(admin, model);
    }
    return {
      admin,
      model,
      verifyModel: () => findViolations(server.context.config.DATABASE_URL, admin, model),
    };
  }

  it('reports a lost write', async () => {
    const { model, verifyModel } = await runWorkload();
    const [id] = model.ids.task_comments;

    await server.context.db.deleteFrom('taskComments').where('id', '=', id).execute();

    expect(await verifyModel()).toEqual([`task_comments lacks acknowledged id ${id}`]);
  });

  it('reports a quantity that the acknowledged movements do not explain', async () => {
    const { admin, model, verifyModel } = await runWorkload();
    const { quantity } = model.totals;

    await postMovement(admin, model.item, { type: 'receive', quantity: '1' });

    expect(await verifyModel()).toContain(`item_quantity is ${quantity + 1}, expected ${quantity}`);
  });

  it('reports a damaged file', async () => {
    const { model, verifyModel } = await runWorkload();
    const [[fileRef, bytes]] = model.fileContents;

    await writeFile(
      server.context.fileStorage.getPath(getFileKey(model.companyId, fileRef)),
      bytes.toReversed(),
    );

    expect(await verifyModel()).toEqual([`fileRef ${fileRef} does not return the uploaded bytes`]);
  });
});
