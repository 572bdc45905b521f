import { afterAll, beforeAll, beforeEach } from 'vitest';
import { openServices } from '../config/open-services';
import { readSettings } from '../config/settings';
import { writeEntries } from '../ledger/writer/shared-commits';
import { buildServer } from '../server/server';
import { httpClient, signUpPerson } from './client';
import { emptyStorage } from './storage';

/** The real server on a real database, for the tests of one file. Its clock is put right before each test. */
export function serverForTests(env = {}) {
  let skewMs = 0;
  let storage;
  const server = {
    advanceClock: (ms) => void (skewMs += ms),
    signUp: (displayName) => signUpPerson(server.origin, displayName),
    as: (token) => httpClient(server.origin, token),
    grantPremium: (person) =>
      server.services.db.write((tx) =>
        tx
          .updateTable('users')
          .set({ premiumUntil: '2099-01-01T00:00:00.000Z' })
          .where('id', '=', person.id)
          .execute(),
      ),
  };

  beforeAll(async () => {
    storage = await emptyStorage();
    server.settings = readSettings({
      ...storage.env,
      LOG_LEVEL: 'error',
      RATE_LIMIT_PER_MINUTE: '0',
      ...env,
    });
    server.services = {
      ...(await openServices(server.settings)),
      clock: () => new Date(Date.now() + skewMs),
    };
    server.app = await buildServer(server.services, server.settings);
    server.origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
    server.anonymous = httpClient(server.origin);
  });
  beforeEach(() => void (skewMs = 0));
  afterAll(async () => {
    await server.app.close();
    await server.services.db.close();
    await storage.remove();
  });
  return server;
}

export const callerFor = ({ services }, person) => ({ ...services, userId: person.id });

/** Adds many entries through the writer, much faster than a request each. */
export function addInBulk(server, person, fund, entries) {
  const changes = entries.map((fields) => ({
    type: 'entry_added',
    fundId: fund.id,
    input: { kind: 'expense', amount: '10.00', date: '2027-01-05', ...fields },
  }));
  return writeEntries(callerFor(server, person), changes);
}
