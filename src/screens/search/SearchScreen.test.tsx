import { screen } from '@testing-library/react-native';
import { createTestAccount } from '../../../dev/testing/factories/finance';
import { createTestItem } from '../../../dev/testing/factories/stock';
import { createTestTask, finishTestTask } from '../../../dev/testing/factories/tasks';
import { applyChange, fillField, press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

function setServerResults({ backend }, results) {
  backend.handlers.searchCompany = () => ({
    items: [],
    tasks: [],
    accounts: [],
    templates: [],
    documents: [],
    ...results,
  });
}

async function searchFor(query) {
  await press('Search');
  await fillField('Search everything', query);
}

it("adds the server's matches to the phone's without repeating one", async () => {
  const { staff } = createTestCompany();
  const openTask = createTestTask(staff, { title: 'Order tape' });
  const doneTask = finishTestTask(staff, createTestTask(staff, { title: 'Count tape' }));
  setServerResults(staff, { tasks: [doneTask, openTask] });
  await renderApp(staff);

  await searchFor('tape');

  expect(screen.getAllByText(/ tape$/).map(title => title.props.children)).toEqual([
    'Order tape',
    'Count tape',
  ]);
});

it('finds the working set and a cached account while offline', async () => {
  const { finance } = createTestCompany();
  createTestItem(finance, { name: 'Cedar plank' });
  createTestAccount(finance, { name: 'Cédar Workshop' });
  const device = await renderApp(finance, 'Finance');
  await press('Home', 'tab');
  await applyChange(() => device.setOnline(false));

  await searchFor('cedar');

  expect(screen.getByText('Cedar plank')).toBeOnTheScreen();
  expect(screen.getByText('Cédar Workshop')).toBeOnTheScreen();
});

it('says that the matches are partial until Retry reaches the server', async () => {
  const { staff } = createTestCompany();
  setServerResults(staff, {});
  const device = await renderApp(staff);
  device.faults.status = 500;
  await searchFor('tape');
  expect(screen.getByText(/^Showing only/)).toBeOnTheScreen();

  device.faults.status = undefined;
  await press('Retry');

  expect(screen.queryByText(/^Showing only/)).toBeNull();
});

it('shows five matches of a group until it is expanded', async () => {
  const { staff } = createTestCompany();
  [1, 2, 3, 4, 5, 6].forEach(size => createTestItem(staff, { name: `Bolt M${size}` }));
  setServerResults(staff, {});
  await renderApp(staff);
  await searchFor('bolt');
  expect(screen.getAllByText(/^Bolt/)).toHaveLength(5);

  await press('Show more');

  expect(screen.getAllByText(/^Bolt/)).toHaveLength(6);
});
