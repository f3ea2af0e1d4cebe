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

it('lists a write as rejected when its form was left before the response', async () => {
  const { staff } = createTestCompany();
  createTestTask(staff);
  const device = await renderApp(staff, 'Tasks');
  await press(/^Count aisle B/);
  Object.assign(device.faults, { delayMs: 5000, status: 422, appliesTo: ({ body }) => !!body });
  await fillField('Comment', 'Halfway');
  await applyChange(() => void fireEvent.press(screen.getByLabelText('Send comment')));

  await press('Back');
  await advanceTime(5000);

  expect(screen.getByText('Needs your attention')).toBeOnTheScreen();
});
