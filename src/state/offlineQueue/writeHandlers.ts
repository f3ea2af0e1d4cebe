import { archiveWriteHandlers, type ArchiveWritePayloads } from './handlers/archive';
import { formWriteHandlers, type FormWritePayloads } from './handlers/forms';
import { stockWriteHandlers, type StockWritePayloads } from './handlers/stock';
import { taskWriteHandlers, type TaskWritePayloads } from './handlers/tasks';
import type { NewWrite, WriteHandler, WriteHandlers } from './queuedWrite';

/** The payload of each kind of queueable write. Payloads are stored on the phone as JSON. */
export type WritePayloads = ArchiveWritePayloads &
  FormWritePayloads &
  StockWritePayloads &
  TaskWritePayloads;

const WRITE_HANDLERS: WriteHandlers<WritePayloads> = {
  ...archiveWriteHandlers,
  ...formWriteHandlers,
  ...stockWriteHandlers,
  ...taskWriteHandlers,
};

export function getWriteHandler(write: NewWrite): WriteHandler<NewWrite['payload']> {
  return WRITE_HANDLERS[write.kind];
}

export function getFilePaths(write: NewWrite): string[] {
  return getWriteHandler(write).getFilePaths?.(write.payload) ?? [];
}

export function isUpload(write: NewWrite): boolean {
  return getFilePaths(write).length > 0;
}
