import { press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

it('applies the chosen theme to the system’s dialogs and bars', async () => {
  const { services } = await renderApp(createTestCompany().staff, 'More');
  await press(/^Settings/);
  await press(/^Theme/);
  await press('Dark');
  expect(services.setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});
