import { ReadableStream } from 'node:stream/web';

export interface FileDownload {
  fileName: string;
  mimeType: string;
  /** A buffer, or chunks such as a `Readable`. */
  content: Uint8Array | AsyncIterable<Uint8Array>;
  /** The total size of chunked content, if it is known. */
  sizeBytes?: number;
}

interface BinaryResponse {
  description: string;
  content: Record<string, { schema: { type: 'string'; format: 'binary' } }>;
}

export function defineFileResponse(mimeTypes: readonly string[]): BinaryResponse {
  const schema = { type: 'string', format: 'binary' } as const;
  return {
    description: 'The file',
    content: Object.fromEntries(mimeTypes.map(mimeType => [mimeType, { schema }])),
  };
}

/** Gives the name in UTF-8 (RFC 8187), after an ASCII form for clients that read only that. */
function formatContentDisposition(fileName: string): string {
  const asciiName = fileName.replace(/[^ -~]|["%/\\]/gu, '_');
  const encodedName = encodeURIComponent(fileName).replace(
    /['()*]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return `attachment; filename="${asciiName}"; filename*=UTF-8''${encodedName}`;
}

/** Sends a file as an attachment that a browser neither renders nor runs on the API's origin. */
export function createFileResponse({
  fileName,
  mimeType,
  content,
  sizeBytes,
}: FileDownload): Response {
  const isBuffer = content instanceof Uint8Array;
  const contentLength = isBuffer ? content.length : sizeBytes;
  return new Response(isBuffer ? content : ReadableStream.from(content), {
    headers: {
      'Content-Type': mimeType,
      'Content-Disposition': formatContentDisposition(fileName),
      'Content-Security-Policy': "default-src 'none'; sandbox",
      ...(contentLength !== undefined && { 'Content-Length': String(contentLength) }),
    },
  });
}
