import type { FilePickers, ImageResizer, LocalFile, Sharing } from '../../../src/services/files';
import { browserCamera } from './camera';
import { drawImage, encodeJpeg } from './canvas';
import { browserFileStorage, convertToLocalFile, readBlob } from './fileStorage';
import { browserFileTransfer } from './fileTransfer';
import { PdfView } from './PdfView';

const ACCEPTED_EXTENSIONS = {
  document: '.pdf,.jpg,.jpeg,.png,.heic',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
};

function openFileChooser(accept: string): Promise<LocalFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? convertToLocalFile(file, file.name) : null);
    };
    document.body.append(input);
    input.click();
  });
}

const filePickers: FilePickers = {
  pickPhoto: () => openFileChooser('image/*'),
  pickFile: kind => openFileChooser(ACCEPTED_EXTENSIONS[kind]),
};

const imageResizer: ImageResizer = {
  async compressImage(image, maxDimension) {
    const bitmap = await createImageBitmap(await readBlob(image.uri));
    const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
    return encodeJpeg(
      drawImage(bitmap, Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)),
      image.name,
    );
  },
};

/** In place of the share sheet, text is copied and a file is downloaded. */
const sharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),
  shareFile: async ({ uri, name }) =>
    Object.assign(document.createElement('a'), { href: uri, download: name }).click(),
};

export const browserFileServices = {
  camera: browserCamera,
  filePickers,
  fileStorage: browserFileStorage,
  fileTransfer: browserFileTransfer,
  imageResizer,
  sharing,
  PdfView,
};
