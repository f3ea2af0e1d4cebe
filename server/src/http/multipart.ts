import type { IncomingMessage } from 'node:http';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { Busboy, type BusboyFileStream, type BusboyHeaders } from '@fastify/busboy';
import type { RouteConfig } from '@hono/zod-openapi';
import { ApiError, createFieldError } from './apiError.ts';
import type { ErrorCode } from './errorCatalogue.ts';

const FILE_PART_NAME = 'file';
const MAX_FIELD_COUNT = 16;
const MAX_FIELD_BYTES = 64 * 1024;

type RequestBody = NonNullable<NonNullable<RouteConfig['request']>['body']>;

interface MultipartOptions<Result> {
  maxFileBytes: number;
  tooLargeCode: ErrorCode;
  /** Reads the file part to its end. It has settled by the time `readMultipart` does. */
  consumeFile: (content: Readable) => Promise<Result>;
}

/**
 * Declares a body of the part `file`. It is plain JSON Schema, because the router would buffer the
 * whole body to validate it against a zod schema.
 */
export function defineMultipartBody(): RequestBody {
  const properties = { [FILE_PART_NAME]: { type: 'string', format: 'binary' } as const };
  return {
    required: true,
    content: {
      'multipart/form-data': { schema: { type: 'object', properties, required: [FILE_PART_NAME] } },
    },
  };
}

function createMalformedError(cause: unknown): ApiError {
  return new ApiError(
    'malformed_request',
    `body is not complete multipart/form-data: ${String(cause)}`,
  );
}

function createParser(request: IncomingMessage, maxFileBytes: number) {
  try {
    return new Busboy({
      headers: request.headers as BusboyHeaders,
      isPartAFile: name => name === FILE_PART_NAME,
      limits: {
        files: 1,
        fileSize: maxFileBytes,
        fields: MAX_FIELD_COUNT,
        fieldSize: MAX_FIELD_BYTES,
      },
    });
  } catch (error) {
    throw createMalformedError(error);
  }
}

/** Streams the part `file` into `consumeFile`, and returns its result. Text parts are ignored. */
export async function readMultipart<Result>(
  request: IncomingMessage,
  { maxFileBytes, tooLargeCode, consumeFile }: MultipartOptions<Result>,
): Promise<Result> {
  const parser = createParser(request, maxFileBytes);
  const tooLargeError = new ApiError(tooLargeCode, `file exceeds ${maxFileBytes} bytes`);
  // A client that is cut off while it sends sees a connection reset instead of the 413, so a body
  // that is only somewhat too large is read to its end.
  let remainingBytes = 2 * maxFileBytes;
  let part: { content: BusboyFileStream; result: Promise<Result> } | undefined;

  try {
    await new Promise<void>((resolve, reject) => {
      const rejectAsMalformed = (cause: unknown) => reject(createMalformedError(cause));
      parser.on('file', (_name, content) => {
        part = { content: content.on('error', rejectAsMalformed), result: consumeFile(content) };
        part.result.catch(reject);
      });
      parser.on('field', (_name, _value, _isNameTruncated, isValueTruncated) => {
        if (isValueTruncated) {
          rejectAsMalformed(`a part other than ${FILE_PART_NAME} exceeds ${MAX_FIELD_BYTES} bytes`);
        }
      });
      parser.on('filesLimit', () => rejectAsMalformed(`part ${FILE_PART_NAME} is repeated`));
      parser.on('fieldsLimit', () => rejectAsMalformed(`more than ${MAX_FIELD_COUNT} text parts`));
      parser.on('error', rejectAsMalformed).on('finish', resolve);
      finished(request).catch(rejectAsMalformed);
      request.pipe(parser);
      request.on('data', (chunk: Buffer) => {
        remainingBytes -= chunk.length;
        if (remainingBytes < 0) {
          reject(tooLargeError);
        }
      });
    });
  } catch (error) {
    request.unpipe(parser);
    // Without the error, a consumer would wait forever for a part that had already arrived whole.
    part?.content.destroy(error as Error);
    await Promise.allSettled([part?.result]);
    throw error;
  }

  if (!part) {
    throw createFieldError('invalid_value', FILE_PART_NAME, `part ${FILE_PART_NAME} is missing`);
  }
  const file = await part.result;
  if (part.content.truncated) {
    throw tooLargeError;
  }
  return file;
}
