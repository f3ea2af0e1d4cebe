import { z } from '@hono/zod-openapi';
import { IdSchema } from '../../http/schemas.ts';
import { MAX_FILE_BYTES, MAX_PAGE_COUNT } from './files.rules.ts';

export const FileRefParamsSchema = z.object({ fileRef: IdSchema });

export const UploadedFileSchema = z
  .object({
    fileRef: IdSchema,
    mimeType: z.string(),
    sizeBytes: z.int().min(1).max(MAX_FILE_BYTES),
  })
  .openapi('UploadedFile');

export const CombinePagesInputSchema = z
  .object({ fileRefs: z.array(IdSchema).min(1).max(MAX_PAGE_COUNT) })
  .openapi('CombinePagesInput');

export type UploadedFile = z.infer<typeof UploadedFileSchema>;
