import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createMemoryFileStorage } from '../../../dev/fakeServices/memoryStorage';
import { createTestFileServices } from '../../../dev/testing/testFileServices';
import { ServicesContext } from '../../services/services';
import { CameraCapture } from './CameraCapture';

async function renderCapture(mode, setUpCamera = _camera => {}) {
  const services = createTestFileServices(createMemoryFileStorage());
  const props = { mode, onDone: jest.fn(), onClose: jest.fn() };
  setUpCamera(services.camera);
  render(
    <ServicesContext value={services}>
      <CameraCapture {...props} />
    </ServicesContext>,
  );
  await act(async () => {});
  return { ...props, camera: services.camera };
}

async function pressButtons(...names) {
  for (const name of names) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  }
}

function getCapturedPhotos(camera) {
  return Promise.all(camera.capturePhoto.mock.results.map(result => result.value));
}

it('returns the pages in order, without the one that was retaken', async () => {
  const { camera, onDone } = await renderCapture('pages');
  await pressButtons('Take picture', 'Add page', 'Take picture', 'Retake', 'Take picture', 'Done');
  const [first, , third] = await getCapturedPhotos(camera);
  expect(onDone).toHaveBeenCalledWith([first, third]);
});

it('offers no second page for a photo', async () => {
  await renderCapture('photo');

  await pressButtons('Take picture');

  expect(screen.queryByRole('button', { name: 'Add page' })).toBeNull();
});

it('returns the photo on Use photo', async () => {
  const { camera, onDone } = await renderCapture('photo');

  await pressButtons('Take picture', 'Use photo');

  expect(onDone).toHaveBeenCalledWith(await getCapturedPhotos(camera));
});

it('asks before discarding scanned pages', async () => {
  const { onClose } = await renderCapture('pages');
  await pressButtons('Take picture', 'Close');
  expect(onClose).not.toHaveBeenCalled();
  await pressButtons('Discard');
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(onClose).toHaveBeenCalled();
});

it('turns the torch on', async () => {
  await renderCapture('pages');
  await pressButtons('Turn the torch on');
  expect(screen.getByTestId('camera').props.isTorchOn).toBe(true);
});

it('starts the camera after access was allowed in the system settings', async () => {
  const { camera } = await renderCapture('pages', ({ requestPermission }) =>
    requestPermission.mockResolvedValueOnce(false),
  );
  await pressButtons('Open settings');
  expect(camera.openSystemSettings).toHaveBeenCalled();
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(screen.getByRole('button', { name: 'Take picture' })).toBeEnabled();
});

it('does not ask again when the permission dialog closes', async () => {
  const { camera } = await renderCapture('pages', ({ requestPermission }) =>
    requestPermission.mockResolvedValue(false),
  );
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
});

it('offers Retry when the camera does not start', async () => {
  await renderCapture('photo', ({ start }) =>
    start.mockRejectedValueOnce(new Error('camera in use')),
  );
  await pressButtons('Retry');
  expect(screen.getByRole('button', { name: 'Take picture' })).toBeEnabled();
});
