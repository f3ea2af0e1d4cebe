/* eslint-disable @typescript-eslint/no-explicit-any -- callers inspect arbitrary response bodies */

interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  body: any;
}

interface Credentials {
  accessToken?: string;
  companyId?: string;
}

export interface ApiClient {
  request(method: string, path: string, body?: unknown): Promise<ApiResponse>;
  get(path: string): Promise<ApiResponse>;
  post(path: string, body?: unknown): Promise<ApiResponse>;
  put(path: string, body?: unknown): Promise<ApiResponse>;
  patch(path: string, body?: unknown): Promise<ApiResponse>;
  delete(path: string, body?: unknown): Promise<ApiResponse>;
}

/** The HTTP client of the tests, the benchmark and the seed data. */
export function createApiClient(baseUrl: string, credentials: Credentials = {}): ApiClient {
  async function request(method: string, path: string, body?: unknown): Promise<ApiResponse> {
    const isJsonBody = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(credentials.accessToken && { Authorization: `Bearer ${credentials.accessToken}` }),
        ...(credentials.companyId && { 'X-Company-Id': credentials.companyId }),
        ...(isJsonBody && { 'Content-Type': 'application/json' }),
      },
      body: isJsonBody ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const isJson = headers.get('Content-Type')?.startsWith('application/json');
    return {
      status,
      headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    request,
    get: path => request('GET', path),
    post: (path, body) => request('POST', path, body),
    put: (path, body) => request('PUT', path, body),
    patch: (path, body) => request('PATCH', path, body),
    delete: (path, body) => request('DELETE', path, body),
  };
}

/** Returns the body of a 2xx response, and throws for any other. */
export async function requireSuccess<Body = any>(pending: Promise<ApiResponse>): Promise<Body> {
  const response = await pending;
  if (response.status >= 300) {
    throw new Error(`request failed with ${response.status}: ${JSON.stringify(response.body)}`);
  }
  return response.body as Body;
}
