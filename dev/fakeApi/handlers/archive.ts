import groupBy from 'lodash/groupBy';
import { requireFound } from '../../../server/src/http/apiError.ts';
import {
  buildNameKey,
  canSeeRestricted,
  removeDuplicateTags,
  requireEditAccess,
  requireRestrictionAccess,
} from '../../../server/src/modules/archive/archive.rules.ts';
import type {
  ArchiveDocument,
  AttachmentTarget,
  DocumentGroup,
} from '../../../src/state/api/generated/endpoints';
import { compareText } from '../../../src/utils/text';
import { callHandler } from '../callHandler';
import { getTimestamp, listRecords, searchRecords, slicePage } from '../fakeRecords';
import type { FakeCaller, FakeDatabase, FakeHandlers } from '../fakeTypes';
import { claimFakeFile } from './files';

const RECORD_OPERATIONS = {
  task: 'getTask',
  entry: 'getFinanceEntry',
  item: 'getStockItem',
} as const;

function countNames(names: string[]): DocumentGroup[] {
  return Object.entries(groupBy(names, buildNameKey))
    .sort(([leftKey], [rightKey]) => compareText(leftKey, rightKey))
    .map(([key, spellings]) => ({ name: spellings[0] ?? key, documentCount: spellings.length }));
}

function buildAttachmentKey(
  { recordType, recordId }: AttachmentTarget,
  documentId: string,
): string {
  return [recordType, recordId, documentId].join('/');
}

/** The fake reads no PDF text and lists no usages. */
export function createArchiveHandlers(
  database: FakeDatabase,
  handlers: FakeHandlers,
): FakeHandlers {
  const documents = new Map<string, ArchiveDocument>();
  const attachmentKeys = new Set<string>();

  function listVisible(caller: FakeCaller, folder?: string): ArchiveDocument[] {
    return listRecords(documents, caller)
      .filter(document => !document.restricted || canSeeRestricted(caller))
      .filter(document => !folder || buildNameKey(document.folder) === buildNameKey(folder))
      .sort((left, right) => compareText(left.at, right.at))
      .reverse();
  }

  function getDocument({ id }: { id: string }, caller: FakeCaller): ArchiveDocument {
    return requireFound(
      listVisible(caller).find(document => document.id === id),
      `documentId ${id}`,
    );
  }

  function requireTargetAccess({ recordType, recordId }: AttachmentTarget, caller: FakeCaller) {
    requireRestrictionAccess(caller, recordType === 'entry');
    callHandler(handlers, RECORD_OPERATIONS[recordType], { id: recordId }, caller);
  }

  function saveDocument(document: ArchiveDocument, caller: FakeCaller): void {
    const { folder } =
      listVisible(caller, document.folder).find(({ id }) => id !== document.id) ?? document;
    documents.set(document.id, { ...document, folder, tags: removeDuplicateTags(document.tags) });
    caller.emit('refetch', { tag: 'Archive' });
  }

  return {
    listDocuments: ({ search, folder, ...query }, caller) =>
      slicePage(
        searchRecords(listVisible(caller, folder), search, ({ title, tags }) => [title, ...tags]),
        query,
      ),
    getDocument: (args, caller) => ({
      ...getDocument(args, caller),
      shareUrl: `firmhand://links/document/${args.id}`,
    }),
    createDocument({ createDocumentInput: { attachTo, ...input } }, caller) {
      caller.applyOnce(input.id, () => {
        const restricted = input.restricted === true || attachTo?.recordType === 'entry';
        requireRestrictionAccess(caller, restricted);
        if (attachTo) {
          requireTargetAccess(attachTo, caller);
          attachmentKeys.add(buildAttachmentKey(attachTo, input.id));
        }
        const file = claimFakeFile(database, caller, input.fileRef);
        const origin = { companyId: caller.companyId, uploadedBy: caller.userId };
        const defaults = { tags: [], expiryDate: null, at: getTimestamp() };
        saveDocument(
          { ...defaults, ...input, ...file, ...origin, restricted, uploadStatus: 'done' },
          caller,
        );
      });
      return getDocument(input, caller);
    },
    updateDocument({ id, updateDocumentInput: changes }, caller) {
      const document = getDocument({ id }, caller);
      requireEditAccess(caller, document);
      requireRestrictionAccess(caller, changes.restricted);
      saveDocument({ ...document, ...changes }, caller);
      return getDocument({ id }, caller);
    },
    deleteDocumentFile({ fileRef }, caller) {
      const document = listVisible(caller).find(candidate => candidate.fileRef === fileRef);
      if (document) {
        requireEditAccess(caller, document);
        documents.delete(document.id);
        caller.emit('refetch', { tag: 'Archive' });
      } else {
        claimFakeFile(database, caller, fileRef);
      }
      database.files.delete(fileRef);
    },
    listFolders: (query, caller) =>
      slicePage(countNames(listVisible(caller).map(({ folder }) => folder)), query),
    listTags: (_args, caller) => ({
      items: countNames(listVisible(caller).flatMap(({ tags }) => tags)),
    }),
    listAttachments(args, caller) {
      requireTargetAccess(args, caller);
      return slicePage(
        listVisible(caller).filter(({ id }) => attachmentKeys.has(buildAttachmentKey(args, id))),
        args,
      );
    },
    attachDocument({ documentId: id, ...target }, caller) {
      requireTargetAccess(target, caller);
      attachmentKeys.add(buildAttachmentKey(target, getDocument({ id }, caller).id));
    },
    detachDocument({ documentId: id, ...target }, caller) {
      requireTargetAccess(target, caller);
      attachmentKeys.delete(buildAttachmentKey(target, getDocument({ id }, caller).id));
    },
    listDocumentUsages: () => ({ items: [], nextCursor: null }),
  };
}
