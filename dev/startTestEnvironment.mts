// Playwright's web server: the preview and the real server, on a temporary database.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { createTemporaryDatabase, dropDatabase } from '../server/scripts/databases.ts';
import { seedCompanyOnce } from './seed/seedCompany.mts';
import { MAIL_FROM, waitUntilHealthy } from './servers/apiServer.mts';
import { createStaticBundler, startPreviewServer } from './servers/previewServer.mts';
import { startSmtpServer } from './servers/smtpServer.mts';

const { values: options } = parseArgs({
  options: {
    seed: { type: 'boolean' },
    large: { type: 'boolean' },
    release: { type: 'boolean', default: false },
  },
});

const serveBundle = await createStaticBundler(options.release);
const databaseUrl = await createTemporaryDatabase('e2e');
const directory = mkdtempSync(path.join(tmpdir(), 'firmhand-e2e-'));
const mailFile = path.join(directory, 'mails.jsonl');
writeFileSync(mailFile, '');

const apiPort = await getPort();
const apiUrl = `http://127.0.0.1:${apiPort}`;
const previewUrl = await startPreviewServer(0, apiUrl, serveBundle);
const server = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
  cwd: 'server',
  stdio: ['ignore', process.stderr, 'inherit'],
  env: {
    ...process.env,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: String(apiPort),
    PUBLIC_URL: previewUrl,
    SMTP_URL: await startSmtpServer(mail => appendFileSync(mailFile, `${JSON.stringify(mail)}\n`)),
    MAIL_FROM,
    STORAGE_DIRECTORY: path.join(directory, 'storage'),
    LOG_LEVEL: 'error',
    CLIENT_ADDRESS_LIMIT_FACTOR: '1000',
  },
});

try {
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await waitUntilHealthy(apiUrl);
  if (options.seed) {
    await seedCompanyOnce(apiUrl, databaseUrl);
  }
  if (options.large) {
    const { generateDataSet } = await import('../server/bench/dataSet.ts');
    await generateDataSet(databaseUrl, 'large');
  }
  console.log(`ready ${JSON.stringify({ previewUrl, apiUrl, databaseUrl, mailFile })}`);
  await stopSignal;
} finally {
  server.kill('SIGKILL');
  await dropDatabase(databaseUrl);
  rmSync(directory, { recursive: true });
}
process.exit();
