import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { openServices } from '../config/open-services';
import { readSettings } from '../config/settings';
import { httpClient, imageForm } from './client';
import { runCommand, spawnServer } from './process';
import { emptyStorage } from './storage';

/** Empty storage for one test, with the built command to run on it. Both are cleared away when the test ends. */
export async function newInstallation(settings = {}) {
  const storage = await emptyStorage();
  const env = { ...storage.env, ...settings };
  const servers = [];
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await storage.remove();
  });
  return {
    env,
    async start(more = {}, launcher = []) {
      const server = await spawnServer({ ...env, ...more }, 'serve', launcher);
      servers.push(server);
      return { ...server, as: (person) => httpClient(server.origin, person?.accessToken) };
    },
    run: (...args) => runCommand(env, args),
    /** Works on the database behind the server's back. */
    async withDatabase(work) {
      const { db } = await openServices(readSettings({ ...env, LOG_LEVEL: 'silent' }));
      return work(db.direct).finally(() => db.close());
    },
  };
}

/** Noise, so that no two are alike and a large one stays large as a JPEG. */
export function noisyPhoto(side = 16) {
  const raw = { width: side, height: side, channels: 3 };
  return sharp(randomBytes(side * side * 3), { raw })
    .jpeg()
    .toBuffer();
}

export async function attachPhoto(client, entry) {
  return client.ok('POST', `/entries/${entry.id}/receipts`, imageForm(await noisyPhoto()));
}

/** Adds and removes entries and receipts for as long as `work` runs, and answers what `work` did. */
export async function whileWriting(person, fund, work) {
  let isDone = false;
  async function write() {
    const kept = [];
    for (let round = 0; !isDone && round < 5000; round++) {
      const entry = await person.addEntry(fund, { beneficiary: `Shop ${round}` });
      kept.push(await attachPhoto(person, entry));
      if (kept.length > 3) await person.ok('DELETE', `/receipts/${kept.shift().id}`);
      if (round % 3 === 0) await person.ok('PATCH', `/entries/${entry.id}`, { version: 1, amount: '7.77' });
    }
  }
  const [result] = await Promise.all([work().finally(() => (isDone = true)), write(), write()]);
  return result;
}
