import { mapValues } from 'es-toolkit';
import openApiDocument from '../../openapi.json' with { type: 'json' };

function resolveReferences(node) {
  if (typeof node !== 'object' || node === null) {
    return node;
  }
  if (node.$ref) {
    return resolveReferences(openApiDocument.components.schemas[node.$ref.split('/').at(-1)]);
  }
  if (node.allOf) {
    return Object.assign({}, ...node.allOf.map(resolveReferences));
  }
  return Array.isArray(node) ? node.map(resolveReferences) : mapValues(node, resolveReferences);
}

function buildParameterSchema(parameters, location) {
  const entries = parameters
    .filter(parameter => parameter.in === location)
    .map(({ name, schema }) => [name, schema]);
  return { type: 'object', properties: Object.fromEntries(entries) };
}

/** The operations of openapi.json that take input, with the JSON Schema of each request part. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods)
    .filter(([, { parameters, requestBody }]) => parameters?.length || requestBody)
    .map(([method, { operationId, parameters = [], requestBody }]) => {
      const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
      return {
        operationId,
        method: method.toUpperCase(),
        path,
        contentType,
        schemas: resolveReferences({
          params: buildParameterSchema(parameters, 'path'),
          query: buildParameterSchema(parameters, 'query'),
          body: content?.schema ?? { type: 'object', properties: {} },
        }),
      };
    }),
);
