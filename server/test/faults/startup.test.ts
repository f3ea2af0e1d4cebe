import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, inject, it, onTestFinished } from 'vitest';
import {
  buildDatabaseUrl,
  cloneDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  runQuery,
} from '../../scripts/databases.ts';
import { parseConfig } from '../../src/config.ts';
import { createLogger } from '../../src/logger.ts';
import { requireMigratedDatabase, requireWritableStorage } from '../../src/startupChecks.ts';
import { SOURCE_SERVER_ARGUMENTS } from './cluster.ts';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.example/firmhand',
  PUBLIC_URL: 'https://firmhand.example',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'mail@firmhand.example',
  STORAGE_DIRECTORY: 'storage',
};

function checkDatabase(databaseUrl) {
  return requireMigratedDatabase({ DATABASE_URL: databaseUrl }, createLogger('silent'));
}

function generateDatabaseUrl() {
  return buildDatabaseUrl(`firmhand_startup_${randomBytes(6).toString('hex')}`);
}

it('exits with one line that names each invalid variable', async () => {
  const env = { ...VALID_ENVIRONMENT, MAIL_FROM: undefined, SMTP_URL: 'user:secret@mail.example' };

  const exit = promisify(execFile)(process.execPath, SOURCE_SERVER_ARGUMENTS, { env });

  await expect(exit).rejects.toMatchObject({
    code: 1,
    stderr: 'cannot start: invalid configuration: SMTP_URL: Invalid URL; MAIL_FROM: required\n',
  });
});

it('reads an empty variable as unset', () => {
  expect(parseConfig({ ...VALID_ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});

it.each(['proxy.example', '10.0.0.0/33', '1'])('rejects TRUSTED_PROXIES %s', TRUSTED_PROXIES => {
  expect(() => parseConfig({ ...VALID_ENVIRONMENT, TRUSTED_PROXIES })).toThrow(
    'TRUSTED_PROXIES: expected an IP address or a CIDR range',
  );
});

it('rejects a storage directory that cannot be written', async () => {
  const STORAGE_DIRECTORY = path.join(import.meta.filename, 'storage');

  await expect(requireWritableStorage({ STORAGE_DIRECTORY })).rejects.toThrow(
    `STORAGE_DIRECTORY ${STORAGE_DIRECTORY} is not writable`,
  );
});

it('rejects a database that does not exist', async () => {
  await expect(checkDatabase(generateDatabaseUrl())).rejects.toThrow(
    /^cannot use the database at DATABASE_URL: .*firmhand_startup_/,
  );
});

it('rejects an empty database', async () => {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));

  await expect(checkDatabase(databaseUrl)).rejects.toThrow('run "npm run migrate"');
});

it('names the migration that a database lacks', async () => {
  const databaseUrl = await cloneDatabase(inject('templateDatabaseUrl'));
  onTestFinished(() => dropDatabase(databaseUrl));
  const { rows } = await runQuery(
    databaseUrl,
    'delete from pgmigrations where id = (select max(id) from pgmigrations) returning name',
  );

  await expect(checkDatabase(databaseUrl)).rejects.toThrow(`lacks migration ${rows[0].name}`);
});
