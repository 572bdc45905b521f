import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';

async function newPostgresDatabase() {
  const url = new URL(inject('postgresUrl'));
  const admin = new pg.Client(url.href);
  await admin.connect();
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return url.href;
}

/** Settings for an empty data folder and an empty database of the kind that this test project runs on. */
export async function emptyStorage() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'fundbook-test-'));
  const DATABASE_URL = inject('engine') === 'postgres' ? await newPostgresDatabase() : '';
  return { env: { DATA_DIR, DATABASE_URL }, remove: () => rm(DATA_DIR, { recursive: true, force: true }) };
}
