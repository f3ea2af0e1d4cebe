import lowerFirst from 'lodash/lowerFirst';
import { OPERATIONS } from '../../scripts/openApiDocument';
import { requireFound } from '../../server/src/http/apiError.ts';
import type { ApiRequest } from '../../src/services/api';
import type { OperationId } from './fakeTypes';

/** Finds the operation of `request` in openapi.json, and rebuilds its generated argument object. */
export function matchOperation({ method = 'GET', url, params, body }: ApiRequest): {
  operationId: OperationId;
  args: object;
} {
  const matches = OPERATIONS.filter(operation => operation.method === method).flatMap(operation => {
    const match = new RegExp(`^${operation.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
    return match ? [{ operation, pathParams: match.groups }] : [];
  });
  const { operation, pathParams } = requireFound(
    matches.find(match => !match.pathParams) ?? matches[0],
    `${method} ${url}`,
  );
  const bodyName = lowerFirst(
    operation.requestBody?.content['application/json']?.schema.$ref?.split('/').pop() ?? 'body',
  );
  return {
    operationId: operation.operationId as OperationId,
    args: { ...params, ...pathParams, [bodyName]: body },
  };
}
