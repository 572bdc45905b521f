import { fundRoutes, listingRoutes, reportRoutes } from '@fundbook/shared';
import axios from 'axios';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { LISTING } from '../../../backend/src/testing/market';
import { serverForTests } from '../../../backend/src/testing/server';
import { createCarefulApi } from './careful-api';
import { Connection } from './connection';

const server = serverForTests();
const realAdapter = axios.getAdapter('http');
const dropped = () => Promise.reject(new Error('Network Error'));
const MISHAPS = {
  lostRequest: dropped,
  lostReply: (config) => realAdapter(config).then(dropped),
  proxyGaveUp: async (config) => ({ ...(await realAdapter(config)), status: 504, data: '', headers: {} }),
  timedOut: (config) => Promise.reject(new axios.AxiosError('timeout', 'ETIMEDOUT', config)),
};

/** This person's API, whose next requests meet these mishaps. */
function onBadNetwork(person, mishaps, onReachable = undefined) {
  const coming = [...mishaps];
  const adapter = (config) => (MISHAPS[coming.shift()] ?? realAdapter)(config);
  const options = { origin: server.origin, userId: person.id, tokens: person, adapter, onReachable };
  return createCarefulApi(new Connection(options).api, { newKey: randomUUID, pausesMs: [0, 0] });
}

async function untilConfirmed(attempt) {
  return attempt().catch((error) =>
    error.code === 'unconfirmed' ? untilConfirmed(attempt) : Promise.reject(error),
  );
}

test('whatever is lost, each create makes one thing and each deletion reads as done', async () => {
  const person = await server.signUp();
  const mine = async () => (await person.listAll('/listings?mine=true')).map(({ id }) => id).sort();
  const anyMishaps = fc.array(fc.constantFrom('none', ...Object.keys(MISHAPS)), {
    minLength: 20,
    maxLength: 20,
  });
  const property = fc.asyncProperty(anyMishaps, async (mishaps) => {
    const { call } = onBadNetwork(person, mishaps);
    const create = async () => (await untilConfirmed(() => call(listingRoutes.create, { body: LISTING }))).id;
    const ids = [await create(), await create()];
    expect(await mine()).toEqual(ids.sort());
    for (const id of ids) await untilConfirmed(() => call(listingRoutes.remove, { params: { id } }));
    expect(await mine()).toEqual([]);
  });
  await fc.assert(property, { seed: 12, numRuns: 15 });
});

test.each([
  ['lostReply', 'done_before', 'Hoem'],
  ['lostRequest', undefined, 'Home'],
])('a form corrected after %s makes no second fund', async (mishap, code, name) => {
  const person = await server.signUp();
  const { call } = onBadNetwork(person, Array(3).fill(mishap));
  const save = (name) =>
    call(fundRoutes.create, { body: { name, type: 'personal', currency: 'USD' } }).catch((error) => error);
  expect([(await save('Hoem')).code, (await save('Home')).code]).toEqual(['unconfirmed', code]);
  expect(await person.listAll('/funds')).toMatchObject([{ name }]);
});

test.each(['timedOut', 'proxyGaveUp'])('an export that %s is slow, and not offline', async (mishap) => {
  const [person, onReachable] = [await server.signUp(), vi.fn()];
  const params = { id: (await person.createFund()).id };
  const { download } = onBadNetwork(person, [mishap], onReachable);
  await expect(download(reportRoutes.exportEntries, { params })).rejects.toThrow('took too long');
  expect(onReachable).not.toHaveBeenCalled();
});
