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
import { selectRecordWrites } from '../queueSlice';

export interface ArchiveWritePayloads {
  createDocument: FilesPayload & { input: Omit<CreateDocumentInput, 'fileRef'> };
}

/** A document can be attached to a task or an item whose own creation is still in the queue. */
function waitForRecordCreation(store: AppStore, recordId: string): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkQueue);
    function checkQueue() {
      const isPending = selectRecordWrites(store.getState(), recordId).some(
        ({ kind, status }) =>
          status === 'pending' && (kind === 'createTask' || kind === 'createStockItem'),
      );
      if (!isPending) {
        unsubscribe();
        resolve();
      }
    }
    checkQueue();
  });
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
      const { store } = context;
      const { input } = payload;
      if (input.attachTo) {
        await waitForRecordCreation(store, input.attachTo.recordId);
      }
      const document = await sendWithFiles(payload, context, ([fileRef = '']) => {
        // The result stays in the store under the document's id, which marks its row as done.
        const request = generatedApi.endpoints.createDocument.initiate(
          { createDocumentInput: { ...input, fileRef } },
          { fixedCacheKey: input.id },
        );
        return store.dispatch(request).unwrap();
      });
      addToCachedLists(store, document, input.attachTo?.recordId);
    },
  },
};
