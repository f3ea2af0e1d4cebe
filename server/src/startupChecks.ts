import { mkdir, mkdtemp, readdir, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { difference } from 'es-toolkit';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import { createPool } from './db/database.ts';
import { isUndefinedTable } from './db/databaseErrors.ts';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../migrations');

function createCheckError(summary: string, cause: unknown): Error {
  // A failure to connect to several addresses of one host has a code but no message.
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(`${summary}: ${message || code}`, { cause });
}

export async function requireWritableStorage({ STORAGE_DIRECTORY }: Config): Promise<void> {
  try {
    await mkdir(STORAGE_DIRECTORY, { recursive: true });
    await rmdir(await mkdtemp(path.join(STORAGE_DIRECTORY, '.write-check-')));
  } catch (error) {
    throw createCheckError(`STORAGE_DIRECTORY ${STORAGE_DIRECTORY} is not writable`, error);
  }
}

async function listAppliedMigrations(config: Config, logger: Logger): Promise<string[]> {
  const pool = createPool(config.DATABASE_URL, 1, logger);
  try {
    const { rows } = await pool.query<{ name: string }>('select name from pgmigrations');
    return rows.map(row => row.name);
  } catch (error) {
    if (isUndefinedTable(error)) {
      return [];
    }
    throw createCheckError('cannot use the database at DATABASE_URL', error);
  } finally {
    await pool.end();
  }
}

export async function requireMigratedDatabase(config: Config, logger: Logger): Promise<void> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const [pendingMigration] = difference(
    fileNames.filter(name => name.endsWith('.sql')).map(name => path.basename(name, '.sql')),
    await listAppliedMigrations(config, logger),
  );
  if (pendingMigration) {
    throw new Error(`the database lacks migration ${pendingMigration}; run "npm run migrate"`);
  }
}
