import { pick } from '@react-native-documents/picker';
import { launchImageLibrary } from 'react-native-image-picker';
import { nativeFilePickers } from './filePickers';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

it('describes a picked photo', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.png', fileName: 'a.png', type: 'image/png', fileSize: 9 }],
  });
  expect(await nativeFilePickers.pickPhoto()).toEqual({
    uri: 'file:///a.png',
    name: 'a.png',
    mimeType: 'image/png',
    sizeBytes: 9,
  });
});

it('resolves with null when the photo picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await nativeFilePickers.pickPhoto()).toBeNull();
});

it('rejects when the photo picker resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'no activity' });
  await expect(nativeFilePickers.pickPhoto()).rejects.toThrow('no activity');
});

it('accepts a file whose provider withholds its details', async () => {
  pick.mockResolvedValue([{ uri: 'content://a', name: null, type: null, size: null }]);
  expect(await nativeFilePickers.pickFile('document')).toEqual({
    uri: 'content://a',
    name: 'File',
    mimeType: 'application/octet-stream',
    sizeBytes: 0,
  });
});

it('resolves with null when the file picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await nativeFilePickers.pickFile('document')).toBeNull();
});

it('passes on any other failure of the file picker', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(nativeFilePickers.pickFile('document')).rejects.toEqual({ code: 'NULL_PRESENTER' });
});
