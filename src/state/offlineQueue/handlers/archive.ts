import {
  generatedApi,
  type ArchiveDocument,
  type CreateDocumentInput,
} from '../../api/generated/endpoints';
import { pagedApi } from '../../api/generated/pagedEndpoints';
import { prependToPages } from '../../api/prependToPages';
import { getPayloadFilePaths, sendWithFiles, type FilesPayload } from '../../files/sendWithFiles';
import type { AppStore } from '../../store';
import type { WriteHandlers } from '../queuedWrite';

export interface ArchiveWritePayloads {
  createDocument: FilesPayload & { input: Omit<CreateDocumentInput, 'fileRef' | 'at'> };
}

function addToCachedLists(store: AppStore, document: ArchiveDocument, recordId?: string): void {
  const { selectCachedArgsForQuery, updateQueryData } = pagedApi.util;
  for (const args of [{}, { folder: document.folder }]) {
    store.dispatch(
      updateQueryData('listDocumentsPages', args, data => prependToPages(data, document)),
    );
  }
  for (const args of selectCachedArgsForQuery(store.getState(), 'listAttachmentsPages')) {
    if (args.recordId === recordId) {
      store.dispatch(
        updateQueryData('listAttachmentsPages', args, data => prependToPages(data, document)),
      );
    }
  }
}

export const archiveWriteHandlers: WriteHandlers<ArchiveWritePayloads> = {
  createDocument: {
    getFilePaths: getPayloadFilePaths,
    async send(payload, context) {
      const { store, at } = context;
      const { input } = payload;
      const document = await sendWithFiles(payload, context, ([fileRef = '']) => {
        // The result stays in the store under the document's id, which marks its row as done.
        const request = generatedApi.endpoints.createDocument.initiate(
          { createDocumentInput: { ...input, fileRef, at } },
          { fixedCacheKey: input.id },
        );
        return store.dispatch(request).unwrap();
      });
      addToCachedLists(store, document, input.attachTo?.recordId);
    },
  },
};
