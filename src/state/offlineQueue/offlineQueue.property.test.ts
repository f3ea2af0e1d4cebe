import fc from 'fast-check';
import { v4 as generateUuid } from 'uuid';
import { matchOperation } from '../../../dev/fakeApi/matchOperation';
import { createTestItem } from '../../../dev/testing/factories/stock';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { createTestDevice } from '../../../dev/testing/testServices';
import { openTestWorkspace } from '../../../dev/testing/testWorkspace';
import { createHttpApi } from '../../services/http/httpApi';
import { selectQueuedWrites, selectStoppedWrites } from './queueSlice';

const LATENCY_MS = 50;
const MAX_BACKOFF_MS = 120_000;

/** Serves `fetch` from the fake backend, with tokens, latency and one queued fault per request. */
function createUnreliableNetwork(member) {
  const network = { accessToken: 'initial', faults: [] };
  const buildResponse = (status, body) => ({
    status,
    headers: { get: () => '1' },
    text: async () => JSON.stringify(body),
  });
  const buildErrorResponse = (status, code) => buildResponse(status, { code, requestId: '1' });

  function handleRequest(url, { method, headers, body }) {
    if (url === '/auth/refresh') {
      return buildResponse(200, { accessToken: network.accessToken, refreshToken: 'refresh' });
    }
    if (headers.Authorization !== `Bearer ${network.accessToken}`) {
      return buildErrorResponse(401, 'unauthenticated');
    }
    const { operationId, args } = matchOperation({
      method,
      url: url.split('?')[0],
      body: body && JSON.parse(body),
    });
    try {
      return buildResponse(200, member.call(operationId, args));
    } catch (error) {
      return buildErrorResponse(error.status, error.code);
    }
  }

  jest.spyOn(global, 'fetch').mockImplementation(async (url, init) => {
    const fault = network.faults.shift();
    if (fault === 'lostRequest') {
      throw new TypeError('Network request failed');
    }
    const response =
      fault === 'serverError'
        ? buildErrorResponse(500, 'internal_error')
        : handleRequest(url, init);
    await new Promise(resolve => setTimeout(resolve, LATENCY_MS));
    if (fault === 'lostResponse') {
      throw new TypeError('Network request failed');
    }
    return response;
  });
  return network;
}

async function createSimulation() {
  const { backend, admin } = createTestCompany();
  const items = [1, 2].map(() => createTestItem(admin, { quantity: '3' }));
  const task = admin.call('createTask', {
    createTaskInput: { id: generateUuid(), title: 'Count aisle B' },
  });
  const network = createUnreliableNetwork(admin);
  const device = createTestDevice(backend);
  const { tokenStorage } = device.services;
  await tokenStorage.save({
    userId: admin.userId,
    accessToken: 'initial',
    refreshToken: 'refresh',
  });
  device.services.createApi = options => ({
    ...createHttpApi({ baseUrl: '', tokenStorage }, options),
    subscribe: () => () => {},
  });
  // The network status is offline, so no form waits for an attempt; the queue sends regardless.
  device.setOnline(false);
  let workspace = await openTestWorkspace(device, admin);
  const submittedLabels = [];

  function submitWrite(kind, recordId, buildPayload) {
    const label = submittedLabels.push(submittedLabels.length + 1);
    return workspace.queue.submit({
      kind,
      recordId,
      payload: buildPayload(String(label)),
      summary: { title: label },
    });
  }

  const commands = {
    submitMovement: (itemIndex, type, quantity) =>
      submitWrite('createStockMovement', items[itemIndex].id, note => ({
        input: { id: generateUuid(), type, quantity, note },
      })),
    submitComment: () =>
      submitWrite('createTaskComment', task.id, text => ({ id: generateUuid(), text })),
    injectFault: fault => network.faults.push(fault),
    expireToken: () => (network.accessToken = generateUuid()),
    advanceTime: durationMs => jest.advanceTimersByTimeAsync(durationMs),
    async restartApp() {
      await workspace.close();
      workspace = await openTestWorkspace(device, admin);
    },
  };

  /** Runs the queue until it is empty, discarding each rejected write, and returns their labels. */
  async function drainQueue() {
    network.faults = [];
    await commands.advanceTime(MAX_BACKOFF_MS);
    const rejectedWrites = selectStoppedWrites(workspace.store.getState());
    if (rejectedWrites.length === 0) {
      expect(selectQueuedWrites(workspace.store.getState())).toEqual([]);
      await workspace.close();
      return [];
    }
    await Promise.all(rejectedWrites.map(workspace.queue.discard));
    return [...rejectedWrites.map(write => write.summary.title), ...(await drainQueue())];
  }

  /** Returns each record's applied labels, oldest first. */
  function listAppliedLabels() {
    const pages = [
      ...items.map(({ id }) => admin.call('listStockMovements', { id })),
      admin.call('listTaskComments', { id: task.id }),
    ];
    return pages.map(page =>
      page.items
        .map(record => Number(record.note ?? record.text))
        .filter(Boolean)
        .reverse(),
    );
  }

  return { commands, submittedLabels, drainQueue, listAppliedLabels };
}

const buildCommand = (name, ...args) => fc.tuple(fc.constant(name), ...args);
const commandArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: buildCommand(
      'submitMovement',
      fc.nat(1),
      fc.constantFrom('receive', 'issue'),
      fc.constantFrom('1', '2.5', '4'),
    ),
  },
  {
    weight: 3,
    arbitrary: buildCommand(
      'injectFault',
      fc.constantFrom('lostRequest', 'lostResponse', 'serverError'),
    ),
  },
  { weight: 2, arbitrary: buildCommand('advanceTime', fc.constantFrom(1, LATENCY_MS, 3000)) },
  buildCommand('submitComment'),
  buildCommand('expireToken'),
  buildCommand('restartApp'),
);

const sortLabels = labels => [...labels].sort((left, right) => left - right);

it('applies every write exactly once and in order, or lists it as rejected', async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 10, maxLength: 45 }),
    async steps => {
      const { commands, submittedLabels, drainQueue, listAppliedLabels } = await createSimulation();
      for (const [name, ...args] of steps) {
        await commands[name](...args);
      }

      const rejectedLabels = await drainQueue();

      const appliedLabels = listAppliedLabels();
      expect(sortLabels([...appliedLabels.flat(), ...rejectedLabels])).toEqual(submittedLabels);
      expect(appliedLabels).toEqual(appliedLabels.map(sortLabels));
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 100 });
});
