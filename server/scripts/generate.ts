import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { RealtimeEventSchema } from '../src/realtime/realtime.schemas.ts';
import { createApiRouter } from '../src/routes.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';

async function generateDatabaseTypes(): Promise<void> {
  const databaseUrl = await createTemporaryDatabase('codegen');
  try {
    execFileSync('kysely-codegen', ['--url', databaseUrl], { stdio: 'inherit' });
  } finally {
    await dropDatabase(databaseUrl);
  }
}

async function generateOpenApiDocument(): Promise<void> {
  const router = createApiRouter();
  router.openAPIRegistry.register('RealtimeEvent', RealtimeEventSchema);
  router.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  const document = router.getOpenAPI31Document({
    openapi: '3.1.0',
    info: {
      title: 'Firmhand API',
      version: '0.1.0',
      description:
        'The X-Company-Id header selects the company; a caller with one membership may leave it ' +
        'out. x-access names who may call an operation.',
    },
  });
  await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
}

await generateDatabaseTypes();
await generateOpenApiDocument();
