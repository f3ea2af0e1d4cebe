/* global jest */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import { dismissToast } from '../../src/components/feedback/toasts';
import { NOTIFICATION_INTERVAL_MS } from '../../src/state/throttleNotifications';
import { copyAsJson } from '../fakeApi/fakeBackend';
import { storeSignIn } from '../storeSignIn';
import { createTestDevice } from './testServices';

/** Long enough for a sheet to close and for a search to be sent. */
const SETTLE_DURATION_MS = 300;

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects that the elapsed time triggered may have scheduled a frame or a store notification.
  await act(() => jest.advanceTimersByTimeAsync(NOTIFICATION_INTERVAL_MS));
}

/** Runs `change`, such as a colleague's write or a network change, and lets the app react. */
export async function applyChange(change) {
  await act(async () => change());
  await advanceTime();
}

/** Starts the whole app on `device`, signed in or not. */
export async function startApp(device) {
  dismissToast();
  render(<App services={device.services} />);
  await advanceTime(0);
  await advanceTime();
  return device;
}

export async function restartApp(device) {
  screen.unmount();
  await advanceTime();
  return startApp(device);
}

export async function createSignedInDevice(member) {
  const device = createTestDevice(member.backend);
  const signIn = storeSignIn(device.services, copyAsJson(member.signIn()));
  await jest.advanceTimersByTimeAsync(0);
  await signIn;
  return device;
}

export async function press(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await applyChange(() => fireEvent.press(element));
}

export async function fillField(label, text) {
  const input = await screen.findByLabelText(label);
  await applyChange(() => fireEvent.changeText(input, text));
}

export async function pickDate(label, date) {
  await press(new RegExp(`^${label}:`));
  await fillField('Date picker', date);
}

/** Starts the app signed in as `member` of `createTestCompany`, and opens `tab`. */
export async function renderApp(member, tab?) {
  const device = await startApp(await createSignedInDevice(member));
  if (tab) {
    await press(tab, 'tab');
  }
  return device;
}
