import { randomBytes, randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { requireSuccess } from '../../scripts/apiClient.ts';
import { createTestDocument } from '../factories/archive.ts';
import { buildJpegBytes } from '../factories/files.ts';
import { createTestAccount, createTestEntry } from '../factories/finance.ts';
import { createPublishedTemplate, postSubmission } from '../factories/forms.ts';
import { createTestItem, postMovement } from '../factories/stock.ts';
import { createTestTask, postComment } from '../factories/tasks.ts';

const JPEG_BYTES = await buildJpegBytes();
const READ_PATHS = ['/home', '/stock/items', '/finance/insights', '/tasks', '/archive/documents'];

/**
 * Creates the records on which a company's clients contend. The model then follows the writes that
 * the server acknowledges: their ids by table, and the totals that they imply.
 */
export async function createCompanyModel(admin) {
  const task = await createTestTask(admin);
  return {
    companyId: admin.companyId,
    item: await createTestItem(admin),
    account: await createTestAccount(admin),
    template: await createPublishedTemplate(admin),
    task,
    totals: { quantity: 0, balanceMinor: 0, taskRevision: task.revision },
    fileContents: new Map(),
    ids: {
      stock_movements: [],
      finance_entries: [],
      tasks: [task.id],
      task_comments: [],
      form_submissions: [],
      archive_documents: [],
    },
  };
}

async function moveStock(client, model, change) {
  const values = { type: change > 0 ? 'receive' : 'issue', quantity: String(Math.abs(change)) };
  const response = await postMovement(client, model.item, values);
  if (response.body.code !== 'not_enough_stock') {
    model.ids.stock_movements.push((await requireSuccess(response)).id);
    model.totals.quantity += change;
  }
}

async function recordCollection(client, model, amountMinor) {
  const { id } = await createTestEntry(client, model.account, { amountMinor });
  model.ids.finance_entries.push(id);
  model.totals.balanceMinor -= amountMinor;
  return id;
}

const OPERATIONS = {
  receiveStock: moveStock,
  issueStock: (client, model, amount) => moveStock(client, model, -amount),
  recordCollection,
  async voidCollection(client, model, amount) {
    const id = await recordCollection(client, model, amount);
    await requireSuccess(client.post(`/finance/entries/${id}/void`));
    model.totals.balanceMinor += amount;
  },
  async createTask(client, model) {
    model.ids.tasks.push((await createTestTask(client)).id);
  },
  async updateTask(client, model) {
    const mutationId = randomUUID();
    await requireSuccess(
      client.patch(`/tasks/${model.task.id}`, { mutationId, title: mutationId }),
    );
    model.totals.taskRevision += 1;
  },
  async createComment(client, model) {
    model.ids.task_comments.push((await requireSuccess(postComment(client, model.task))).id);
    model.totals.taskRevision += 1;
  },
  async submitForm(client, model) {
    const { id } = await requireSuccess(postSubmission(client, model.template, { answer: 'Yes' }));
    model.ids.form_submissions.push(id);
  },
  async createDocument(client, model, amount) {
    const bytes = Buffer.concat([JPEG_BYTES, randomBytes(amount * 1024)]);
    const { id, fileRef } = await createTestDocument(client, { bytes });
    model.ids.archive_documents.push(id);
    model.fileContents.set(fileRef, bytes);
  },
  async deleteDocument(client) {
    const { fileRef } = await createTestDocument(client, { bytes: JPEG_BYTES });
    // A repeated delete returns 404. The verification finds a document that has survived.
    await client.delete(`/archive/files/${fileRef}`);
  },
  readList: (client, _model, amount) =>
    requireSuccess(client.get(READ_PATHS[amount % READ_PATHS.length])),
};

/** Returns `stepCount` steps for one client. A step takes the client and its company's model. */
export function generateSteps(seed, stepCount) {
  const step = fc.tuple(
    fc.constantFrom(...Object.values(OPERATIONS)),
    fc.integer({ min: 1, max: 100 }),
  );
  return fc.sample(step, { seed, numRuns: stepCount, unbiased: true }).map(
    ([runOperation, amount]) =>
      (client, model) =>
        runOperation(client, model, amount),
  );
}
