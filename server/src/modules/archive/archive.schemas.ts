import { z } from '@hono/zod-openapi';
import { createPageSchema, PageQuerySchema } from '../../http/pagination.ts';
import {
  createTextSchema,
  DateSchema,
  IdSchema,
  SearchSchema,
  TimestampSchema,
} from '../../http/schemas.ts';

export const DocumentSchema = z
  .object({
    id: IdSchema,
    companyId: IdSchema,
    title: z.string(),
    folder: z.string(),
    tags: z.array(z.string()),
    restricted: z.boolean().describe('Visible to the admin and finance roles only.'),
    expiryDate: DateSchema.nullable(),
    fileRef: IdSchema,
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
    uploadedBy: IdSchema,
    uploadStatus: z.literal('done').describe('The earlier statuses exist only on the phone.'),
    at: TimestampSchema,
  })
  .openapi('ArchiveDocument');
export type ArchiveDocument = z.infer<typeof DocumentSchema>;

export const DocumentDetailSchema = z
  .object({
    ...DocumentSchema.shape,
    shareUrl: z.string().describe('Opens the document in the app, for members only.'),
  })
  .openapi('ArchiveDocumentDetail');
export type DocumentDetail = z.infer<typeof DocumentDetailSchema>;

export const DocumentPageSchema = createPageSchema(DocumentSchema, 'ArchiveDocumentPage');

const FolderNameSchema = createTextSchema(60);

export const DocumentQuerySchema = PageQuerySchema.extend({
  search: SearchSchema,
  folder: FolderNameSchema.optional(),
});
export type DocumentQuery = z.infer<typeof DocumentQuerySchema>;

const attachmentTargetFields = {
  recordType: z.enum(['task', 'entry', 'item']).openapi('AttachmentRecordType'),
  recordId: IdSchema,
};

export const AttachmentTargetParamsSchema = z.object(attachmentTargetFields);
export type AttachmentTarget = z.infer<typeof AttachmentTargetParamsSchema>;

export const AttachmentParamsSchema = z.object({ ...attachmentTargetFields, documentId: IdSchema });
export type Attachment = z.infer<typeof AttachmentParamsSchema>;

const documentFields = {
  title: createTextSchema(120),
  folder: FolderNameSchema,
  tags: z.array(createTextSchema(40)).max(20).optional(),
  restricted: z.boolean().optional(),
  expiryDate: DateSchema.nullish(),
};

export const CreateDocumentInputSchema = z
  .object({
    id: IdSchema,
    fileRef: IdSchema,
    fileName: createTextSchema(255),
    ...documentFields,
    attachTo: z.object(attachmentTargetFields).openapi('AttachmentTarget').optional(),
    at: TimestampSchema.optional(),
  })
  .openapi('CreateDocumentInput');
export type CreateDocumentInput = z.infer<typeof CreateDocumentInputSchema>;

export const UpdateDocumentInputSchema = z
  .object(documentFields)
  .partial()
  .openapi('UpdateDocumentInput');
export type UpdateDocumentInput = z.infer<typeof UpdateDocumentInputSchema>;

const DocumentGroupSchema = z
  .object({ name: z.string(), documentCount: z.int() })
  .describe('A folder or a tag.')
  .openapi('DocumentGroup');
export type DocumentGroup = z.infer<typeof DocumentGroupSchema>;

export const FolderPageSchema = createPageSchema(DocumentGroupSchema, 'FolderPage');
export const TagListSchema = z.object({ items: z.array(DocumentGroupSchema) }).openapi('TagList');

const DocumentUsageSchema = z
  .object({
    ...attachmentTargetFields,
    sequence: z.int().describe('Increases with each attachment.'),
    title: z.string().describe("The task's title, the item's name or the entry's account."),
    date: DateSchema.nullable().describe('The date of an entry.'),
  })
  .openapi('DocumentUsage');
export type DocumentUsage = z.infer<typeof DocumentUsageSchema>;

export const DocumentUsagePageSchema = createPageSchema(DocumentUsageSchema, 'DocumentUsagePage');
