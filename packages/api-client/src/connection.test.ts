import { accountRoutes } from '@fundbook/shared';
import axios from 'axios';
import { expect, test, vi } from 'vitest';
import { serverForTests } from '../../../backend/src/testing/server';
import { Connection } from './connection';

const server = serverForTests();
const realAdapter = axios.getAdapter('http');

function connect(person, overrides = {}) {
  const events = { onRenewed: vi.fn(async () => {}), onEnded: vi.fn() };
  const connection = new Connection({
    origin: server.origin,
    userId: person.id,
    tokens: person,
    ...events,
    ...overrides,
  });
  return { connection, ...events };
}

test('five requests that meet a 401 together share one refresh and all succeed', async () => {
  const person = await server.signUp();
  const { connection, onRenewed } = connect(person);
  server.advanceClock(16 * 60_000);
  const accounts = await Promise.all(
    Array.from({ length: 5 }, () => connection.api.call(accountRoutes.read, {})),
  );
  expect(accounts.map(({ id }) => id)).toEqual(Array(5).fill(person.id));
  expect(onRenewed).toHaveBeenCalledOnce();
});

test('a refused refresh ends the sign-in', async () => {
  const person = await server.signUp();
  const { connection, onEnded } = connect(person);
  await person.ok('POST', '/auth/signout', { refreshToken: person.refreshToken });
  await expect(connection.api.call(accountRoutes.read, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(onEnded).toHaveBeenCalledOnce();
});

test("so does a refresh that answers with someone else's account", async () => {
  const [person, other] = [await server.signUp(), await server.signUp()];
  const { connection, onEnded } = connect(person, {
    tokens: { accessToken: null, refreshToken: other.refreshToken },
  });
  await expect(connection.api.call(accountRoutes.read, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(onEnded).toHaveBeenCalledOnce();
});

test.each([
  ['no network', () => Promise.reject(new Error('Network Error'))],
  [
    'a Wi-Fi sign-in page',
    async (config) => ({ config, status: 200, data: '<html>', headers: { 'content-type': 'text/html' } }),
  ],
  [
    "a proxy's 401",
    async (config) => ({ config, status: 401, data: 'No', headers: { 'content-type': 'text/plain' } }),
  ],
])('%s during a refresh means offline, and signs nobody out', async (_name, obstacle) => {
  const adapter = (config) => (config.url === '/auth/refresh' ? obstacle(config) : realAdapter(config));
  const { connection, onEnded } = connect(await server.signUp(), { adapter });
  server.advanceClock(16 * 60_000);
  await expect(connection.api.call(accountRoutes.read, {})).rejects.toMatchObject({ code: 'unreachable' });
  expect(onEnded).not.toHaveBeenCalled();
});
