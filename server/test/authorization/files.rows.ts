import { createTestDocument } from '../factories/archive.ts';
import { buildPdfBytes, buildUploadBody, uploadTestPhoto } from '../factories/files.ts';
import { EVERY_ROLE } from './roles.ts';

async function prepareDownload({ admin }) {
  const { fileRef } = await createTestDocument(admin);
  return { params: { fileRef } };
}

export default {
  uploadFile: { allowed: EVERY_ROLE, prepare: () => ({ body: buildUploadBody(buildPdfBytes()) }) },
  combinePages: {
    allowed: EVERY_ROLE,
    prepare: async ({ caller }) => ({
      body: { fileRefs: [(await uploadTestPhoto(caller)).fileRef] },
    }),
  },
  downloadFile: { allowed: EVERY_ROLE, prepare: prepareDownload },
  downloadThumbnail: { allowed: EVERY_ROLE, prepare: prepareDownload },
};
