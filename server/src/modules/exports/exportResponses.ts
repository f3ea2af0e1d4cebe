import { PDF_MIME_TYPE } from '../../documents/pdf.ts';
import { SPREADSHEET_MIME_TYPES } from '../../documents/spreadsheet.ts';
import { defineFileResponse } from '../../http/fileResponse.ts';

export const PDF_RESPONSES = { 200: defineFileResponse([PDF_MIME_TYPE]) };
export const SPREADSHEET_RESPONSES = {
  200: defineFileResponse(Object.values(SPREADSHEET_MIME_TYPES)),
};
