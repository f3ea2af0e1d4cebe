import { createMemoryFileStorage } from '../../../dev/fakeServices/memoryStorage';
import { FailureError } from '../../services/failure';
import { convertToFailure, isRejection } from '../api/failure';
import { sendWithFiles } from './sendWithFiles';

const TIMEOUT = new FailureError({ code: 'timeout', message: 'no response' });

async function setUpWrite(values = {}) {
  const files = [
    { path: 'a', sizeBytes: 100 },
    { path: 'b', sizeBytes: 300 },
  ];
  const fileStorage = createMemoryFileStorage();
  await Promise.all(files.map(({ path }) => fileStorage.writeBytes(path, new Uint8Array(1))));
  let payload = { files, ...values };
  let fileCount = 0;
  const api = {
    upload: jest.fn(async ({ onProgress }) => {
      onProgress(1);
      return { fileRef: `file-${++fileCount}` };
    }),
    request: jest.fn(async ({ body }) => ({ fileRef: `pdf of ${body.fileRefs}` })),
  };
  const context = {
    api,
    fileStorage,
    reportProgress: jest.fn(),
    savePayload: async saved => void (payload = saved),
  };
  const sendRecord = jest.fn(async fileRefs => fileRefs);
  return { ...context, sendRecord, sendWrite: () => sendWithFiles(payload, context, sendRecord) };
}

it('reports progress over the bytes of all files', async () => {
  const { sendWrite, reportProgress } = await setUpWrite();
  await sendWrite();
  expect(reportProgress.mock.calls).toEqual([[0.25], [1]]);
});

it('continues with the file at which an attempt failed', async () => {
  const { sendWrite, api } = await setUpWrite();
  api.upload.mockResolvedValueOnce({ fileRef: 'first' }).mockRejectedValueOnce(TIMEOUT);
  await expect(sendWrite()).rejects.toBe(TIMEOUT);
  expect(await sendWrite()).toEqual(['first', 'file-1']);
});

it.each([
  ['files', false, ['file-1', 'file-2']],
  ['combined PDF', true, ['pdf of file-1,file-2']],
])('repeats the same %s after a lost response', async (_, combinesPages, expectedFileRefs) => {
  const { sendWrite, api, sendRecord } = await setUpWrite({ combinesPages });
  sendRecord.mockRejectedValueOnce(TIMEOUT);
  await expect(sendWrite()).rejects.toBe(TIMEOUT);
  expect(await sendWrite()).toEqual(expectedFileRefs);
  expect(api.request).toHaveBeenCalledTimes(Number(combinesPages));
});

it('uploads again when the server has removed the saved uploads', async () => {
  const { sendWrite, sendRecord } = await setUpWrite();
  sendRecord
    .mockRejectedValueOnce(TIMEOUT)
    .mockRejectedValueOnce({ code: 'file_not_found', status: 404 });
  await expect(sendWrite()).rejects.toBe(TIMEOUT);
  expect(await sendWrite()).toEqual(['file-3', 'file-4']);
});

it('rejects the write instead of sending it without a missing file', async () => {
  const { sendWrite, fileStorage, sendRecord } = await setUpWrite();
  await fileStorage.remove('b');
  expect(isRejection(await sendWrite().catch(convertToFailure))).toBe(true);
  expect(sendRecord).not.toHaveBeenCalled();
});
