import { expect, it } from 'vitest';
import { OPERATIONS } from './operations.ts';

/** A file's limit is enforced while it streams, and the uploads' own tests cover it. */
const LIMITED_FORMATS = ['uuid', 'date', 'binary'];

function isLimitedPattern(pattern = '') {
  return /^\^.*\$$/.test(pattern) && !/[*+]|,\}/.test(pattern);
}

function hasOwnLimit(schema) {
  const types = [schema.type].flat();
  if (schema.enum || 'const' in schema || schema.anyOf || schema.oneOf) {
    return true;
  }
  if (types.includes('string')) {
    return (
      'maxLength' in schema ||
      LIMITED_FORMATS.includes(schema.format) ||
      isLimitedPattern(schema.pattern)
    );
  }
  if (types.includes('array')) {
    return 'maxItems' in schema;
  }
  return schema.additionalProperties ? 'maxProperties' in schema : 'type' in schema;
}

function findUnlimitedPaths(schema, path) {
  const children = Object.entries({
    ...schema.properties,
    ...(schema.anyOf ?? schema.oneOf),
    ...(schema.items && { '[]': schema.items }),
    ...(schema.additionalProperties && { '*': schema.additionalProperties }),
  });
  return [
    ...(hasOwnLimit(schema) ? [] : [path]),
    ...children.flatMap(([name, child]) => findUnlimitedPaths(child, `${path}.${name}`)),
  ];
}

it('states a limit for every text, array and map that an operation takes', () => {
  const paths = OPERATIONS.flatMap(({ operationId, schemas }) =>
    findUnlimitedPaths({ type: 'object', properties: schemas }, operationId),
  );

  expect(paths).toEqual([]);
});

it.each([
  ['nullable text', { type: ['string', 'null'] }, 'input'],
  ['text with an open pattern', { type: 'string', pattern: '^\\w+$' }, 'input'],
  ['array', { type: 'array', items: { type: 'integer' } }, 'input'],
  ['array element', { type: 'array', maxItems: 1, items: { type: 'string' } }, 'input.[]'],
  ['map', { type: 'object', additionalProperties: { type: 'boolean' } }, 'input'],
  ['union member', { anyOf: [{ type: 'boolean' }, { type: 'string' }] }, 'input.1'],
])('detects an unlimited %s', (_, schema, expectedPath) => {
  expect(findUnlimitedPaths(schema, 'input')).toEqual([expectedPath]);
});
