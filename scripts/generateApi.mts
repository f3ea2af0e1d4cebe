// Generates the app's endpoints, types and input limits from server/openapi.json.
import { mkdir, writeFile } from 'node:fs/promises';
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import upperFirst from 'lodash/upperFirst.js';
import { format, resolveConfig } from 'prettier';
import { OPERATIONS, SCHEMAS, type JsonSchema, type Operation } from './openApiDocument.ts';

const OUTPUT_DIRECTORY = 'src/state/api/generated';
const HEADER = '// Generated from server/openapi.json by `npm run generate`. Do not edit.\n';

async function writeSource(fileName: string, source: string): Promise<void> {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  await writeFile(
    filepath,
    await format(HEADER + source, { ...(await resolveConfig(filepath)), filepath }),
  );
}

function buildPagedEndpoint({ operationId, path, tags, parameters }: Operation): string {
  const typePrefix = `Types.${upperFirst(operationId)}Api`;
  const pathNames = parameters.filter(parameter => parameter.in === 'path').map(({ name }) => name);
  const args = pathNames.length > 0 ? `{ ${pathNames.join()}, ...params }` : 'params';
  return `${operationId}Pages: definePagedQuery<${typePrefix}Response, ${typePrefix}Arg>(
    build, ${JSON.stringify(tags)}, (${args}) => ({ url: \`${path.replaceAll('{', '${')}\`, params }))`;
}

/** The RTK Query generator makes no infinite queries; this adds one per list that has a cursor. */
function buildPagedEndpointsSource(): string {
  const lists = OPERATIONS.filter(({ parameters }) =>
    parameters.some(({ name }) => name === 'cursor'),
  );
  const hooks = lists.map(({ operationId }) => `use${upperFirst(operationId)}PagesInfiniteQuery`);
  return `
    import { definePagedQuery } from '../definePagedQuery';
    import type * as Types from './endpoints';
    import { generatedApi } from './endpoints';

    export const pagedApi = generatedApi.injectEndpoints({
      endpoints: build => ({ ${lists.map(buildPagedEndpoint).join()} }),
    });

    export const { ${hooks.join()} } = pagedApi;`;
}

function collectLimits(schema: JsonSchema): object | undefined {
  const { minLength, maxLength, minimum, maximum, maxItems, items, properties } = schema;
  const children = Object.entries({ ...properties, ...(items && { items }) });
  const entries = [
    ...Object.entries({ minLength, maxLength, minimum, maximum, maxItems }),
    ...children.map(([name, child]) => [name, collectLimits(child)] as const),
  ].filter(([, limit]) => limit !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function buildLimitsSource(): string {
  return `export const LIMITS = ${JSON.stringify(collectLimits({ properties: SCHEMAS }))} as const;`;
}

const endpointsSource = await generateEndpoints({
  schemaFile: 'server/openapi.json',
  apiFile: '../baseApi',
  apiImport: 'baseApi',
  exportName: 'generatedApi',
  hooks: true,
  tag: true,
  useUnknown: true,
});

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeSource('endpoints.ts', String(endpointsSource));
await writeSource('pagedEndpoints.ts', buildPagedEndpointsSource());
await writeSource('limits.ts', buildLimitsSource());
