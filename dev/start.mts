// `npm run dev`: the database, the server, a mail printer, Metro for the phone and the preview.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import concurrently from 'concurrently';
import { MAIL_FROM, waitUntilHealthy } from './servers/apiServer.mts';
import { createWatchingBundler, startPreviewServer } from './servers/previewServer.mts';
import { startSmtpServer } from './servers/smtpServer.mts';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.ts';

const API_PORT = 3000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8090;

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function requireFreePort(port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(error =>
    exitWithMessage(
      `Cannot listen on port ${port} (${error.code}). Stop the process that uses it.`,
    ),
  );
  await once(server.close(), 'close');
}

await Promise.all([API_PORT, METRO_PORT, PREVIEW_PORT].map(requireFreePort));
if (!existsSync('server/node_modules')) {
  exitWithMessage("The server's packages are missing. Run: npm ci --prefix server");
}
const databases = await import('../server/scripts/databases.ts');
const { seedCompanyOnce } = await import('./seed/seedCompany.mts');

const databaseUrl = databases.getDevelopmentDatabaseUrl();
await databases
  .createDatabaseIfMissing(databaseUrl)
  .catch(error =>
    exitWithMessage(
      `Cannot use PostgreSQL (${error.message || error.code}). Set DATABASE_URL to postgres://user:password@host:5432/firmhand_dev`,
    ),
  );
await databases.migrateDatabase(databaseUrl);

const apiUrl = `http://localhost:${API_PORT}`;
const previewUrl = await startPreviewServer(PREVIEW_PORT, apiUrl, await createWatchingBundler());
const smtpUrl = await startSmtpServer(({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n\n${text}`),
);

const serverEnvironment = {
  DATABASE_URL: databaseUrl,
  PORT: API_PORT,
  PUBLIC_URL: previewUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM,
  STORAGE_DIRECTORY: path.resolve('dev/storage'),
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
};
const processes = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false src/main.ts',
      cwd: 'server',
      env: serverEnvironment,
    },
    { name: 'metro', command: 'react-native start --no-interactive' },
  ],
  { killOthersOn: ['failure', 'success'] },
);
processes.result.then(
  () => process.exit(),
  () => process.exit(1),
);
// `kill` is asynchronous, so it would not finish in an `exit` listener.
process.on('uncaughtException', error => {
  console.error(error);
  process.exitCode = 1;
  processes.commands.forEach(command => command.kill());
});

await waitUntilHealthy(apiUrl);
await seedCompanyOnce(apiUrl, databaseUrl);

const logins = Object.values(TEST_LOGINS).map(({ role, email }) => `  ${role.padEnd(9)}${email}`);
console.log(`
Firmhand is running. Ctrl-C stops it.
  Preview  ${previewUrl} (the first load takes about a minute)
  API      ${apiUrl}
  Metro    http://localhost:${METRO_PORT}

Test logins, all with the password ${TEST_PASSWORD}
${logins.join('\n')}
`);
