import {
  buildDocumentInput,
  createAttachmentTarget,
  createTestDocument,
} from '../factories/archive.ts';
import { EVERY_ROLE } from './roles.ts';

async function prepareOwnDocument({ caller }, body?) {
  return { params: await createTestDocument(caller), body };
}

async function prepareAttachment({ admin }) {
  const attachTo = await createAttachmentTarget(admin, 'task');
  const { id } = await createTestDocument(admin, { attachTo });
  return { params: { ...attachTo, id, documentId: id } };
}

export default {
  listDocuments: { allowed: EVERY_ROLE },
  createDocument: {
    allowed: EVERY_ROLE,
    prepare: async ({ caller }) => ({ body: await buildDocumentInput(caller) }),
  },
  getDocument: { allowed: EVERY_ROLE, prepare: prepareAttachment },
  updateDocument: {
    allowed: EVERY_ROLE,
    prepare: fixture => prepareOwnDocument(fixture, { title: 'Renamed' }),
  },
  deleteDocumentFile: { allowed: EVERY_ROLE, prepare: prepareOwnDocument },
  listFolders: { allowed: EVERY_ROLE },
  listTags: { allowed: EVERY_ROLE },
  listDocumentUsages: { allowed: EVERY_ROLE, prepare: prepareAttachment },
  listAttachments: { allowed: EVERY_ROLE, prepare: prepareAttachment },
  attachDocument: { allowed: EVERY_ROLE, prepare: prepareAttachment },
  detachDocument: { allowed: EVERY_ROLE, prepare: prepareAttachment },
};
