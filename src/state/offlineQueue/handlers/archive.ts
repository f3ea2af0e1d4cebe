import type { WriteHandlers } from '../queuedWrite';

export interface ArchiveWritePayloads {}

export const archiveWriteHandlers: WriteHandlers<ArchiveWritePayloads> = {};
