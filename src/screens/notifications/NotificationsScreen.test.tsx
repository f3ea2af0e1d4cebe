import { screen } from '@testing-library/react-native';
import { createTestItem } from '../../../dev/testing/factories/stock';
import { createTestTask, finishTestTask } from '../../../dev/testing/factories/tasks';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

async function openNotifications(member, values) {
  const notification = {
    id: 'notification-1',
    sequence: 7,
    type: 'task_due',
    recordId: 'task-1',
    title: 'Count aisle B',
    actorId: null,
    isRead: false,
    at: '2027-01-11T08:00:00Z',
    ...values,
  };
  Object.assign(member.backend.handlers, {
    listNotifications: () => ({ items: [notification], nextCursor: null }),
    getUnreadCount: () => ({ unreadCount: notification.isRead ? 0 : 1 }),
    markNotificationsRead({ markNotificationsReadInput: { throughSequence } }) {
      notification.isRead = throughSequence >= notification.sequence;
    },
  });
  await renderApp(member);
  await press('Notifications, 1 unread');
}

it('lists a notification as new until the next visit', async () => {
  await openNotifications(createTestCompany().staff, {});
  expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();

  await press('Back');
  await press('Notifications');

  expect(screen.queryByRole('heading', { name: 'New' })).toBeNull();
});

it('gives the date of a task that was due on an earlier day', async () => {
  await openNotifications(createTestCompany().staff, { at: '2027-01-08T00:01:00Z' });

  expect(screen.getByText('Due Jan 8')).toBeOnTheScreen();
});

it('shows who requested leave and for which dates', async () => {
  const { admin, staff } = createTestCompany();

  await openNotifications(admin, {
    type: 'leave_requested',
    title: '2027-01-18/2027-01-22',
    actorId: staff.userId,
  });

  expect(screen.getByText('Jan 18 – Jan 22')).toBeOnTheScreen();
  expect(screen.getByText('Ben requested leave')).toBeOnTheScreen();
});

it('opens a task that is outside the working set', async () => {
  const { staff } = createTestCompany();
  await openNotifications(staff, { recordId: finishTestTask(staff, createTestTask(staff)).id });

  await press(/Count aisle B/);

  expect(screen.getByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
});

it('opens a low item', async () => {
  const { admin } = createTestCompany();
  await openNotifications(admin, {
    type: 'stock_low',
    title: 'Packing tape',
    recordId: createTestItem(admin).id,
  });

  await press(/Packing tape/);

  expect(screen.getByRole('button', { name: 'Receive' })).toBeOnTheScreen();
});
