import type { WriteHandlers } from '../queuedWrite';

export interface FormWritePayloads {}

export const formWriteHandlers: WriteHandlers<FormWritePayloads> = {};
