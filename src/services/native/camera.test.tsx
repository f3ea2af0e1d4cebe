import { act, render, screen } from '@testing-library/react-native';
import { BarcodeFormat, QRCodeWriter } from '@zxing/library';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { cameraRef, useObjectOutput, VisionCamera } from 'react-native-vision-camera';
import { nativeCamera } from './camera';

jest.mock('react-native-blob-util', () => ({ fs: { stat: async () => ({ size: 9 }) } }));
jest.mock('react-native-vision-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const handle = {
    takeSnapshot: jest.fn(),
    controller: { device: { hasTorch: true }, setTorchMode: jest.fn(async () => {}) },
  };
  return {
    cameraRef: handle,
    VisionCamera: { requestCameraPermission: jest.fn() },
    isScannedCode: object => 'value' in object,
    useObjectOutput: jest.fn(),
    usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/a b.jpg' }) }),
    Camera: function Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => handle);
      return <View testID="preview" {...props} />;
    },
  };
});

afterEach(() => {
  jest.clearAllMocks();
});

function renderCamera(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  const ref = createRef();
  render(<nativeCamera.View ref={ref} isActive onReady={() => {}} {...props} />);
  return ref;
}

function buildQrSnapshot(text) {
  const size = 120;
  const matrix = new QRCodeWriter().encode(text, BarcodeFormat.QR_CODE, size, size, new Map());
  const { buffer } = Uint32Array.from({ length: size * size }, (_, index) =>
    matrix.get(index % size, Math.floor(index / size)) ? 0xff000000 : 0xffffffff,
  );
  const image = {
    width: size,
    height: size,
    cropAsync: async () => image,
    resizeAsync: async () => image,
    toRawPixelDataAsync: async () => ({ width: size, height: size, buffer }),
    dispose: () => {},
  };
  return image;
}

it.each([
  ['authorized', false, true],
  ['not-determined', true, true],
  ['denied', false, false],
])('resolves status %s and answer %s as granted %s', async (status, answer, expected) => {
  VisionCamera.cameraPermissionStatus = status;
  VisionCamera.requestCameraPermission.mockResolvedValue(answer);
  expect(await nativeCamera.requestPermission()).toBe(expected);
});

it('returns a captured photo with a file URI and its size', async () => {
  const ref = renderCamera('ios', { mode: 'photo' });
  expect(await ref.current.capturePhoto()).toMatchObject({
    uri: 'file:///tmp/a%20b.jpg',
    sizeBytes: 9,
  });
});

it('switches the torch only once the session is running', () => {
  renderCamera('android', { mode: 'photo', isTorchOn: true });
  expect(cameraRef.controller.setTorchMode).not.toHaveBeenCalled();
  act(() => screen.getByTestId('preview').props.onStarted());
  expect(cameraRef.controller.setTorchMode).toHaveBeenCalledWith('on');
});

it('returns a code that iOS recognised only once', async () => {
  const ref = renderCamera('ios', { mode: 'barcode' });
  useObjectOutput.mock.lastCall[0].onObjectsScanned([{ value: 'TP-48' }]);
  expect(await ref.current.readBarcode()).toBe('TP-48');
  expect(await ref.current.readBarcode()).toBeNull();
});

it('decodes a snapshot of the preview on Android', async () => {
  cameraRef.takeSnapshot.mockResolvedValue(buildQrSnapshot('TP-48'));
  expect(await renderCamera('android', { mode: 'barcode' }).current.readBarcode()).toBe('TP-48');
});

it('finds no code on Android before the first frame', async () => {
  cameraRef.takeSnapshot.mockRejectedValue(new Error('PreviewView is not ready'));
  expect(await renderCamera('android', { mode: 'barcode' }).current.readBarcode()).toBeNull();
});
