import type { LocalFile } from '../../services/files';

export interface DocumentDestination {
  folder?: string;
  attachTo?: { recordType: 'task' | 'entry' | 'item'; recordId: string };
}

/** One prepared file, or the pages of a scan. */
export interface DocumentContent {
  source: 'scan' | 'photo' | 'file';
  files: LocalFile[];
}

export type ArchiveRoutes = {
  /** `source` starts adding a document at once; `folder` shows that folder only. */
  Archive: { source?: 'scan'; folder?: string } | undefined;
  Document: { documentId: string };
  NewDocument: DocumentContent & DocumentDestination;
  EditDocument: { documentId: string };
  EditUpload: { rejectedWriteId: string };
};
