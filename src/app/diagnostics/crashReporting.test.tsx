import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import {
  advanceTime,
  createSignedInDevice,
  press,
  restartApp,
  startApp,
} from '../../../dev/testing/renderApp';
import { createTestCompany } from '../../../dev/testing/testCompany';
import { buildCrashReport } from './crashReport';
import { reportCrash, reportUncaughtErrors } from './crashReporting';

async function createReportingDevice() {
  const { backend, staff } = createTestCompany();
  const reports = [];
  backend.handlers.createCrashReport = ({ crashReport }, { userId }) =>
    reports.push({ ...crashReport, userId });
  return { device: await createSignedInDevice(staff), reports };
}

async function startCrashingApp() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device, reports } = await createReportingDevice();
  device.services.views.Gradient = () => {
    throw new RangeError('typed text');
  };
  await startApp(device);
  jest.mocked(console.error).mockRestore();
  return { device, reports };
}

async function raiseFatalError(error) {
  const { device, reports } = await createReportingDevice();
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  reportUncaughtErrors(device.services);
  ErrorUtils.getGlobalHandler()(error, true);
  await advanceTime();
  return { device, reports, defaultHandler };
}

it('reads the frames of a Hermes stack', () => {
  const error = new TypeError('x is undefined');
  error.stack = [
    'TypeError: x is undefined',
    '    at saveItem (address at /var/Bundle/4F2A/main.jsbundle:1:48213)',
    '    at map (native)',
    '    at anonymous (address at index.android.bundle:1:907)',
  ].join('\n');

  expect(buildCrashReport('fatal', error)).toMatchObject({
    errorName: 'TypeError',
    frames: ['saveItem@1:48213', 'anonymous@1:907'],
  });
});

it.each([
  ['a message that looks like a frame', new Error('note\n    at Confidential (today:10:30)')],
  ['an error name', Object.assign(new Error(), { name: 'Confidential Ltd' })],
  ['a thrown string', 'Confidential'],
])('leaves out the text of %s', (_, thrown) => {
  expect(JSON.stringify(buildCrashReport('fatal', thrown))).not.toContain('Confidential');
});

it('reports a rendering error without the signed-in user', async () => {
  const { reports } = await startCrashingApp();

  expect(reports).toMatchObject([{ kind: 'render', errorName: 'RangeError', userId: null }]);
});

it('leads back to Home after a rendering error', async () => {
  const { device } = await startCrashingApp();
  device.services.views.Gradient = View;

  await press('Back to start');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

it("passes a fatal error to React Native's handler", async () => {
  const error = new TypeError('x is undefined');

  const { defaultHandler } = await raiseFatalError(error);

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

it('reports a fatal error once, at the next start', async () => {
  const { device, reports } = await raiseFatalError(new TypeError('x is undefined'));

  await restartApp(await startApp(device));

  expect(reports).toMatchObject([{ kind: 'fatal' }]);
});

it('keeps a report made offline for the next start', async () => {
  const { device, reports } = await createReportingDevice();
  device.setOnline(false);
  await reportCrash(device.services, 'uncaught', new Error());
  await advanceTime();
  device.setOnline(true);

  await startApp(device);

  expect(reports).toMatchObject([{ kind: 'uncaught' }]);
});
