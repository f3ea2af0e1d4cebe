import { PDF_MIME_TYPE } from '../../documents/pdf.ts';
import { SPREADSHEET_MIME_TYPES } from '../../documents/spreadsheet.ts';
import { ZIP_MIME_TYPE } from '../../documents/zip.ts';
import { defineFileResponse } from '../../http/fileResponse.ts';

export const PDF_RESPONSES = { 200: defineFileResponse([PDF_MIME_TYPE]) };
export const SPREADSHEET_RESPONSES = {
  200: defineFileResponse(Object.values(SPREADSHEET_MIME_TYPES)),
};
export const STATEMENT_RESPONSES = {
  200: defineFileResponse([PDF_MIME_TYPE, ...Object.values(SPREADSHEET_MIME_TYPES)]),
};
export const ZIP_RESPONSES = { 200: defineFileResponse([ZIP_MIME_TYPE]) };
