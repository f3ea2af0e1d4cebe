import type { ExecFileException } from 'node:child_process';
import { DAY_MS, getTimestamp, getToday } from '../../clock.ts';
import type { Job } from '../../jobs/job.ts';
import { ADMIN_ROLES, FINANCE_ROLES } from '../members/roles.ts';
import { notifyMembers } from '../notifications/notifications.service.ts';
import { findExpiringDocuments } from './documents.queries.ts';
import { insertDocumentText } from './documentTexts.queries.ts';
import { extractPdfText } from './pdfText.ts';

const EXTRACTION_TIMEOUT_MS = 30_000;
const EXPIRY_NOTICE_DAYS = 30;

export const extractDocumentTextJob: Job<{ documentId: string; storageKey: string }> = {
  name: 'extract_document_text',
  priority: 1,
  async run({ db, fileStorage, logger }, { documentId, storageKey }) {
    // Another attempt would fail alike. The document stays, and is found by its title and tags.
    const text = await extractPdfText(fileStorage.getPath(storageKey), EXTRACTION_TIMEOUT_MS).catch(
      ({ code, signal }: ExecFileException) =>
        logger.warn({ documentId, code, signal }, 'PDF text extraction failed'),
    );
    if (text) {
      await insertDocumentText(db, documentId, text);
    }
  },
};

/** Runs hourly, because each company's day starts in its own time zone. */
export const notifyExpiringDocumentsJob: Job = {
  name: 'notify_expiring_documents',
  schedule: '2 * * * *',
  async run(context) {
    const { db, clock } = context;
    const getUtcDate = (dayOffset: number) => getTimestamp(clock, dayOffset * DAY_MS).slice(0, 10);
    const documents = await findExpiringDocuments(
      db,
      getUtcDate(-1),
      getUtcDate(EXPIRY_NOTICE_DAYS + 1),
    );
    const dueDocuments = documents.filter(({ expiryDate, timeZone }) => {
      const remainingDays =
        (Date.parse(expiryDate) - Date.parse(getToday(clock, timeZone))) / DAY_MS;
      return remainingDays >= 0 && remainingDays <= EXPIRY_NOTICE_DAYS;
    });
    for (const document of dueDocuments) {
      const companyContext = { ...context, companyId: document.companyId };
      await notifyMembers(companyContext, {
        type: 'document_expiring',
        records: [document],
        actorId: null,
        recipients: document.restricted
          ? { roles: FINANCE_ROLES }
          : { roles: ADMIN_ROLES, userIds: [document.uploadedBy] },
        occurrenceKey: document.expiryDate,
      });
    }
  },
};
