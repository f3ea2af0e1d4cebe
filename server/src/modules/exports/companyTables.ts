import type { DB } from '../../db/generated/schema.ts';
import { FinanceEntrySchema } from '../finance/finance.schemas.ts';
import { LeaveRequestSchema } from '../leave/leaveRequests.schemas.ts';
import { SUBMISSION_PAGE_SIZE } from './exportPages.ts';

export interface TableSelection<Column extends string = string> {
  /** Unique within a company, and in the order of an index. */
  sortKey: Column[];
  columns: Column[];
  pageSize?: number;
}

/** What the company's ZIP holds of each table. Columns are named, so no secret can join them. */
export const COMPANY_TABLES = {
  invites: {
    sortKey: ['sequence'],
    columns: ['email', 'role', 'status', 'invitedBy', 'expiresAt'],
  },
  stockItems: {
    sortKey: ['id'],
    columns: ['id', 'name', 'sku', 'barcode', 'unit', 'minQuantity', 'quantity', 'archived'],
  },
  tasks: {
    sortKey: ['sequence'],
    columns: [
      'id',
      'title',
      'description',
      'status',
      'priority',
      'assigneeId',
      'dueDate',
      'createdBy',
      'createdAt',
      'updatedAt',
    ],
  },
  taskComments: { sortKey: ['taskId', 'position'], columns: ['taskId', 'userId', 'at', 'text'] },
  financeAccounts: {
    sortKey: ['id'],
    columns: ['id', 'name', 'kind', 'taxId', 'phone', 'balanceMinor', 'archived'],
  },
  financeEntries: {
    sortKey: ['accountId', 'date', 'sequence'],
    columns: FinanceEntrySchema.keyof().options,
  },
  formTemplates: {
    sortKey: ['id'],
    columns: ['id', 'publishedVersion', 'retired', 'everyoneSeesSubmissions'],
  },
  formVersions: {
    sortKey: ['templateId', 'version'],
    columns: ['templateId', 'version', 'name', 'fields'],
    pageSize: SUBMISSION_PAGE_SIZE,
  },
  formSubmissions: {
    sortKey: ['id'],
    columns: ['id', 'templateId', 'templateVersion', 'submittedBy', 'at', 'values'],
    pageSize: SUBMISSION_PAGE_SIZE,
  },
  formSubmissionPhotos: { sortKey: ['fileRef'], columns: ['submissionId', 'fileRef', 'fileName'] },
  leaveRequests: {
    sortKey: ['start', 'id'],
    columns: LeaveRequestSchema.omit({ companyId: true }).keyof().options,
  },
  leaveDays: { sortKey: ['date', 'requestId'], columns: ['requestId', 'date', 'days'] },
  leaveEntitlements: { sortKey: ['userId', 'year'], columns: ['userId', 'year', 'days'] },
  leavePastDefaults: { sortKey: ['lastYear'], columns: ['lastYear', 'days'] },
  leaveHolidays: { sortKey: ['date'], columns: ['date', 'name'] },
  leaveWorkingWeeks: { sortKey: ['companyId'], columns: ['weekdays'] },
  archiveDocuments: {
    sortKey: ['at', 'id'],
    columns: [
      'id',
      'title',
      'folder',
      'tags',
      'restricted',
      'expiryDate',
      'fileRef',
      'fileName',
      'mimeType',
      'uploadedBy',
      'at',
    ],
  },
  attachments: {
    sortKey: ['documentId', 'sequence'],
    columns: ['documentId', 'recordType', 'recordId'],
  },
} satisfies { [Name in keyof DB]?: TableSelection<keyof DB[Name] & string> };
