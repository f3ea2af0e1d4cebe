import { expect, test } from './fixtures';

/** Monday to Friday of a week that has passed. */
const PAST_WEEK = { type: 'annual', start: '2024-01-08', end: '2024-01-12' };

test('counts weekdays and fills in the defaults', async ({ admin }) => {
  expect(await admin.create('/leave/requests', { ...PAST_WEEK, end: '2024-01-15' })).toMatchObject({
    userId: admin.userId,
    days: 6,
    status: 'pending',
    startsAtMidday: false,
    note: null,
    decidedBy: null,
  });
});

test('moves approved days from pending to used', async ({ admin }) => {
  const { id } = await admin.create('/leave/requests', PAST_WEEK);

  await admin.post(`/leave/requests/${id}/approve`);

  expect(await admin.get('/leave/balance', { year: 2024 })).toMatchObject({
    entitledDays: 14,
    usedDays: 5,
    pendingDays: 0,
    remainingDays: 9,
  });
});

test('frees the days of a rejected request', async ({ admin }) => {
  const { id } = await admin.create('/leave/requests', PAST_WEEK);

  await admin.post(`/leave/requests/${id}/reject`, { decisionReason: 'Stocktake' });

  expect(await admin.get('/leave/balance', { year: 2024 })).toMatchObject({ remainingDays: 14 });
});

test('rejects more days than remain', async ({ admin }) => {
  const failure = await admin.create('/leave/requests', { ...PAST_WEEK, end: '2024-01-26' });

  expect(failure).toMatchObject({ status: 422, code: 'not_enough_leave', remainingDays: 14 });
});

test('rejects overlapping dates', async ({ admin }) => {
  await admin.create('/leave/requests', PAST_WEEK);

  const failure = await admin.create('/leave/requests', PAST_WEEK);

  expect(failure).toMatchObject({ status: 409, code: 'leave_overlap' });
});

test('rejects cancelling approved leave that has started', async ({ admin }) => {
  const { id } = await admin.create('/leave/requests', PAST_WEEK);
  await admin.post(`/leave/requests/${id}/approve`);

  const failure = await admin.post(`/leave/requests/${id}/cancel`);

  expect(failure).toMatchObject({ status: 409, code: 'leave_not_cancellable' });
});

test('lists approvals from the earliest start, with their count', async ({ admin }) => {
  await admin.create('/leave/requests', { type: 'sick', start: '2024-02-05', end: '2024-02-05' });
  await admin.create('/leave/requests', PAST_WEEK);

  expect(await admin.get('/leave/approvals', { limit: 1 })).toMatchObject({
    totalCount: 2,
    items: [{ ...PAST_WEEK, balances: [{ year: 2024, remainingDays: 9 }] }],
  });
});
