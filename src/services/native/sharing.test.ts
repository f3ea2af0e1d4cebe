import Share from 'react-native-share';
import { files, resetFakeBlobUtil } from '../../../dev/testing/fakeBlobUtil';
import { nativeSharing } from './sharing';

jest.mock('react-native-blob-util', () => require('../../../dev/testing/fakeBlobUtil'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

beforeEach(resetFakeBlobUtil);

async function shareFileAs(name) {
  files.set('/stored', 'bytes');
  await nativeSharing.shareFile({ uri: 'file:///stored', name, mimeType: 'application/pdf' });
  return Share.open.mock.lastCall[0].url;
}

it('offers a copy in the cache directory, under a name without separators', async () => {
  expect(await shareFileAs('../Lease 1/2 #3.pdf')).toBe(
    'file:///App%20Data/Caches/shared/_._Lease%201_2%20%233.pdf',
  );
  expect(files.get('/App Data/Caches/shared/_._Lease 1_2 #3.pdf')).toBe('bytes');
});

it('shortens a name to 255 bytes and keeps its extension', async () => {
  const name = decodeURIComponent((await shareFileAs(`${'📄'.repeat(120)}.pdf`)).split('/').pop());
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  expect(name).toMatch(/📄\.pdf$/);
});

it('removes the previous copy', async () => {
  await shareFileAs('a.pdf');
  await shareFileAs('b.pdf');
  expect([...files.keys()]).toEqual(['/stored', '/App Data/Caches/shared/b.pdf']);
});
