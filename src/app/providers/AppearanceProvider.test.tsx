import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { press, renderApp } from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';

it('applies the chosen theme to the system’s dialogs and bars', async () => {
  const { services } = await renderApp(createTestCompany().staff, 'More');
  await press(/^Settings/);
  await press(/^Theme/);
  await press('Dark');
  expect(services.setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
});

it.each([
  [2, 1],
  [4, 2],
])('gives a row’s title %i lines at font scale %i', async (expectedLineCount, fontScale) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await renderApp(createTestCompany().staff, 'More');

  expect(screen.getByText('Settings')).toHaveProp('numberOfLines', expectedLineCount);
});
