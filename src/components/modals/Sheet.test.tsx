import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { ServicesContext } from '../../services/services';
import { SessionContext } from '../../state/session/sessionContext';
import { DateField } from '../forms/DateField';
import { SearchSelectField } from '../forms/SearchSelectField';
import { SelectField } from '../forms/SelectField';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

function FormSheet({ Field, ...fieldProps }) {
  const form = useForm({ defaultValues: { answer: '' } });
  return (
    <ServicesContext value={{ views: {} }}>
      <SessionContext value={{ today: '2027-01-11' }}>
        <Sheet
          controller={useSheet(() => {})}
          title="Form"
          hasChanges
          footer={<Button label="Save" onPress={form.handleSubmit(() => {})} />}
        >
          <Field
            control={form.control}
            name="answer"
            label="Answer"
            rules={{ required: 'Give an answer' }}
            {...fieldProps}
          />
        </Sheet>
      </SessionContext>
    </ServicesContext>
  );
}

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(300));

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) => onSuccess(0, 536));
});

it.each([
  ['date', { Field: DateField }],
  ['select', { Field: SelectField, options: [], placeholder: 'Choose' }],
  ['searchable select', { Field: SearchSelectField, options: [] }],
])('scrolls to a %s field that blocks saving', async (_, props) => {
  render(<FormSheet {...props} />);
  await pressButton('Save');
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500 });
});

it('announces a field’s error to VoiceOver', async () => {
  render(<FormSheet Field={TextField} />);
  await pressButton('Save');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Give an answer',
    { queue: true },
  );
});

it('scrolls to the focused input once the keyboard has shrunk the sheet', () => {
  render(<FormSheet Field={TextField} />);
  fireEvent(screen.getByLabelText('Answer'), 'focus');
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 500 });
});

it('defers autoFocus on Android until the sheet is shown', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<FormSheet Field={TextField} autoFocus />);
  await advanceTime();
  expect(screen.getByLabelText('Answer')).toHaveProp('autoFocus', false);
  expect(TextInput.prototype.focus).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  await advanceTime();
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

it('gives the discard dialog no native transition that could outlast the sheet', async () => {
  render(<FormSheet Field={TextField} />);
  await pressButton('Dismiss');
  expect(screen.getByLabelText('Discard changes?')).toHaveProp('animationType', 'none');
});
