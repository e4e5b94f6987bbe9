import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectClient } from '../src/db/database.ts';
import { readDevEnvironment } from './environment.ts';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function runOnServer(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  return client.query(statement, values).finally(() => client.end());
}

async function createDatabaseFrom(databaseUrl: string, templateName: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const template = pg.escapeIdentifier(templateName);
  await runOnServer(databaseUrl, `create database ${name} template ${template} encoding 'UTF8'`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { rowCount } = await runOnServer(
    databaseUrl,
    'select from pg_database where datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  if (rowCount === 0) await createDatabaseFrom(databaseUrl, 'template0');
}

/** Creates a database on DATABASE_URL's server, empty or as a copy, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `spotlit_tmp_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(readDevEnvironment().DATABASE_URL, name);
  await createDatabaseFrom(databaseUrl, templateUrl ? getDatabaseName(templateUrl) : 'template0');
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runOnServer(databaseUrl, `drop database if exists ${name} with (force)`);
}
