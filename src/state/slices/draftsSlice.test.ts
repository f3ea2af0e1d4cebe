import { v4 as generateUuid } from 'uuid';
import { createTestTemplate } from '../../../dev/testing/factories/forms';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createTestDevice } from '../../../dev/testing/testServices';
import { openTestWorkspace } from '../../../dev/testing/testWorkspace';
import { buildSubmissionWrite } from '../../screens/forms/queuedSubmissions';
import { formDraftSaved, selectHasFormDraft } from './draftsSlice';

afterEach(() => jest.clearAllTimers());

/** Submits a draft under `faults`, restarts, and returns whether the draft is offered again. */
async function hasDraftAfterSubmission(faults) {
  const { backend, admin } = createTestCompany();
  const template = createTestTemplate(admin);
  const device = createTestDevice(backend);
  const workspace = await openTestWorkspace(device, admin);
  const draft = { version: template, inputs: ['Van 2'] };
  workspace.store.dispatch(formDraftSaved({ templateId: template.id, draft }));
  Object.assign(device.faults, faults);

  workspace.queue.submit(buildSubmissionWrite(generateUuid(), template.id, draft)).catch(() => {});
  await jest.advanceTimersByTimeAsync(100);
  await workspace.close();

  const { store } = await openTestWorkspace(device, admin);
  return selectHasFormDraft(store.getState(), template.id);
}

it("offers no draft after a restart during its submission's first attempt", async () => {
  expect(await hasDraftAfterSubmission({ delayMs: 5000 })).toBe(false);
});

it('keeps the draft of a submission that was rejected in its form', async () => {
  expect(await hasDraftAfterSubmission({ status: 422 })).toBe(true);
});
