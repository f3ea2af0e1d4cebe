/* global jest */
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

let fileCount = 0;

/** Returns a file as a picker would, by default a PDF. Its bytes are unique to it. */
export async function createLocalFile(fileStorage, values = {}) {
  const path = `picked/${++fileCount}`;
  const bytes = Uint8Array.from(path, character => character.charCodeAt(0));
  await fileStorage.writeBytes(path, bytes);
  const uri = await fileStorage.getUri(path);
  return {
    uri,
    name: 'Invoice.pdf',
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
    ...values,
  };
}

function createLocalPhoto(fileStorage, values = {}) {
  return createLocalFile(fileStorage, { name: 'Photo.jpg', mimeType: 'image/jpeg', ...values });
}

/** A test controls the view through `capturePhoto`, `readBarcode` and `start`. */
function createTestCamera(fileStorage) {
  const handle = {
    capturePhoto: jest.fn(() => createLocalPhoto(fileStorage)),
    readBarcode: jest.fn(async () => null),
  };
  const start = jest.fn(async () => ({ hasTorch: true }));

  function CameraView({ ref, onReady, onError, ...props }) {
    useImperativeHandle(ref, () => handle);
    useEffect(() => void start().then(onReady, onError), [onReady, onError]);
    return <View testID="camera" {...props} />;
  }

  return {
    ...handle,
    start,
    requestPermission: jest.fn(async () => true),
    openSystemSettings: jest.fn(async () => {}),
    View: CameraView,
  };
}

function PdfView(props) {
  return <View testID="pdf" {...props} />;
}

export function createTestFileServices(fileStorage) {
  return {
    camera: createTestCamera(fileStorage),
    filePickers: { pickPhoto: jest.fn(async () => null), pickFile: jest.fn(async () => null) },
    imageResizer: { compressImage: jest.fn(async image => ({ ...image, mimeType: 'image/jpeg' })) },
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    PdfView,
  };
}
