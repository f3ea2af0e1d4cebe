import { fireEvent, screen } from '@testing-library/react-native';
import { createTestTask } from '../../../dev/testing/factories/tasks';
import {
  advanceTime,
  applyChange,
  fillField,
  press,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

it('keeps the current screen when the save of a closed form ends', async () => {
  const { staff } = createTestCompany();
  createTestTask(staff);
  const device = await renderApp(staff, 'Tasks');
  await press(/^Count aisle B/);
  await press('Edit task');
  Object.assign(device.faults, { delayMs: 5000, appliesTo: ({ body }) => !!body });
  await fillField('Title', 'Count aisle C');
  await applyChange(() => void fireEvent.press(screen.getByRole('button', { name: /^Save/ })));

  await press(/^(Back|Close)$/);
  await advanceTime(5000);

  expect(screen.getByLabelText('Comment')).toBeOnTheScreen();
});
