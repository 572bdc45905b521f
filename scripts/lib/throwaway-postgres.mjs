import { execFile } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port.mjs';
import { ensurePostgres } from './programs.mjs';

const NOBODY = 65534;

/** A PostgreSQL on loopback in a temporary folder. @param {{ durable?: boolean }} [options] */
export async function startThrowawayPostgres({ durable = false } = {}) {
  const bin = ensurePostgres();
  const dir = await mkdtemp(join(tmpdir(), 'fundbook-postgres-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (user) await chown(dir, user.uid, user.gid);
  /** @param {string} program @param {string[]} args */
  const call = (program, ...args) =>
    promisify(execFile)(join(bin, program), ['-D', dir, ...args], { ...user, cwd: dir });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${dir} -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  const start = () => call('pg_ctl', 'start', '-w', '-l', join(dir, 'log'), '-o', options);
  const stop = () => call('pg_ctl', 'stop', '-w', '-m', 'immediate');
  await call('initdb', '-U', 'fundbook', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  return {
    url: `postgres://fundbook@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop();
      await rm(dir, { recursive: true });
    },
  };
}
