import { readFileSync, readdirSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

export const RELEASED = fileURLToPath(new URL('../../../e2e/released', import.meta.url));

/** Oldest first. */
export const RELEASES = readdirSync(RELEASED)
  .filter((name) => /^\d/.test(name))
  .sort(new Intl.Collator('en', { numeric: true }).compare);

const textOf = (release, file) => readFileSync(join(RELEASED, release, file), 'utf8');
export const recorded = (release, name) => JSON.parse(textOf(release, `${name}.json`));

/** Puts what a release stored into the empty folder and database that these settings name. */
export async function putBack(release, { DATA_DIR, DATABASE_URL }) {
  const filter = (file) => !(DATABASE_URL && file.endsWith('.sqlite'));
  await cp(join(RELEASED, release, 'data'), DATA_DIR, { recursive: true, filter });
  if (DATABASE_URL) await onPostgres(DATABASE_URL, textOf(release, 'postgres.sql'));
}

export async function onPostgres(url, statements) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statements).finally(() => client.end());
}
