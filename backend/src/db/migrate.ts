import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import type pg from 'pg';
import { cannotRun } from '../errors';
import { MIGRATIONS_DIR } from '../paths';

export const MIGRATIONS = readdirSync(MIGRATIONS_DIR)
  .map((file) => basename(file, '.sql'))
  .sort();

export function requireKnownMigrations(applied: string[], what: string): void {
  if (applied.some((name) => !MIGRATIONS.includes(name)))
    throw cannotRun(`This ${what} was written by a newer release. Upgrade Corporate Car to open it.`);
}

async function appliedMigrations(client: pg.ClientBase, schema: string): Promise<string[]> {
  const table = await client.query('SELECT 1 WHERE to_regclass($1) IS NOT NULL', [`${schema}.migrations`]);
  if (table.rowCount === 0) return [];
  return (await client.query<{ name: string }>(`SELECT name FROM ${schema}.migrations`)).rows.map((row) => row.name);
}

export async function migrate(client: pg.ClientBase, schema: string, count?: number): Promise<void> {
  const applied = await appliedMigrations(client, schema);
  requireKnownMigrations(applied, 'database');
  if (applied.length === MIGRATIONS.length) return;

  const { rows } = await client.query<{ server_encoding: string }>('SHOW server_encoding');
  if (rows[0]?.server_encoding !== 'UTF8') throw cannotRun('Create the database with the encoding UTF8.');
  const { runner } = await import('node-pg-migrate');
  await runner({
    dbClient: client,
    dir: MIGRATIONS_DIR,
    direction: 'up',
    count,
    schema,
    createSchema: true,
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
