import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateDialog } from './DateDialog';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: props => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
  };
});

function renderDialog(platform, values = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  DateTimePickerAndroid.open.mockClear();
  const props = { value: '2027-01-11', onSelect: jest.fn(), onCancel: jest.fn(), ...values };
  render(<DateDialog {...props} />);
  return props;
}

it.each([0, 23])('returns the local date of a selection at hour %i on Android', hour => {
  const { onSelect } = renderDialog('android');
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 5, hour, 30));
  expect(onSelect).toHaveBeenCalledWith('2027-03-05');
});

it('does not reopen the Android dialog when its parent renders', () => {
  const props = renderDialog('android');
  screen.rerender(<DateDialog {...props} onSelect={() => {}} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('selects on iOS only when Done is pressed', () => {
  const { onSelect } = renderDialog('ios');
  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, new Date(2027, 2, 5));
  expect(onSelect).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onSelect).toHaveBeenCalledWith('2027-03-05');
});

it('selects the first allowed date on iOS when the value lies before it', () => {
  const { onSelect } = renderDialog('ios', { minDate: '2027-02-01' });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onSelect).toHaveBeenCalledWith('2027-02-01');
});
