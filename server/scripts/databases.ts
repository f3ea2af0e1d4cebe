import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/firmhand_dev';

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of the database `name` on the development PostgreSQL server. */
export function buildDatabaseUrl(name: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = name;
  return url.href;
}

export async function runQuery(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

function runAdminQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
  return runQuery(buildDatabaseUrl('postgres'), text, values);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    const identifier = pg.escapeIdentifier(name);
    await runAdminQuery(
      `create database ${identifier} template template0 encoding 'UTF8' locale 'C'`,
    );
  }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await promisify(execFile)('npm', ['run', 'migrate'], {
    cwd: path.dirname(import.meta.dirname),
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

function generateDatabaseName(purpose: string): string {
  return `firmhand_${purpose}_${randomBytes(6).toString('hex')}`;
}

/** Creates a migrated database with a random name, and returns its address. */
export async function createTemporaryDatabase(purpose: string): Promise<string> {
  const databaseUrl = buildDatabaseUrl(generateDatabaseName(purpose));
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

/** Copies the database at `templateUrl`, and returns the address of the copy. */
export async function cloneDatabase(templateUrl: string): Promise<string> {
  const name = generateDatabaseName('clone');
  const templateIdentifier = pg.escapeIdentifier(getDatabaseName(templateUrl));
  await runAdminQuery(`create database ${name} template ${templateIdentifier}`);
  return buildDatabaseUrl(name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminQuery(`drop database if exists ${identifier} with (force)`);
}
