import { ERROR_STATUS, errorBodySchema } from '@fundbook/shared';
import { expect, test } from 'vitest';
import { PASSWORD } from '../../src/testing/client';
import { attachPhoto } from '../../src/testing/installation';
import { publishListing } from '../../src/testing/market';
import { oddRequests, operationsIn } from '../../src/testing/odd-requests';
import { requestHead, sendRaw } from '../../src/testing/raw-http';
import { serverForTests } from '../../src/testing/server';

const server = serverForTests();

const forgetAttempts = () => server.services.db.direct.deleteFrom('attempts').execute();

/** One of everything, so that odd input gets past the 404s and reaches the rules and the database. */
async function newWorld(other) {
  await forgetAttempts();
  const person = await server.signUp();
  await server.grantPremium(person);
  const fund = await person.createFund();
  const { code } = await person.ok('POST', `/funds/${fund.id}/invites`, { role: 'editor' });
  await other.ok('POST', `/invites/${code}/join`);
  const entry = await person.addEntry(fund);
  const categoryId = await person.categoryId(fund, 'Food');
  const listing = await publishListing(person);
  const conversation = await other.ok('POST', '/conversations', { listingId: listing.id });
  const { identifier, recoveryCode, refreshToken } = person;
  return {
    token: person.accessToken,
    ids: {
      funds: fund.id,
      entries: entry.id,
      categories: categoryId,
      members: other.id,
      invites: code,
      receipts: (await attachPhoto(person, entry)).id,
      listings: listing.id,
      conversations: conversation.id,
    },
    known: {
      ...{ identifier, recoveryCode, refreshToken, password: PASSWORD, currentPassword: PASSWORD },
      ...{ categoryId, memberId: other.id, userId: other.id, listingId: listing.id },
      ...{ currency: 'USD', defaultCurrency: 'USD', version: 1 },
    },
  };
}

async function send(method, { url, body, headers }, token) {
  const response = await fetch(`${server.origin}/api${url}`, {
    method,
    body,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', ...headers },
  });
  return { status: response.status, text: await response.text() };
}

function isFitAnswer({ status, text }, mustFail) {
  if (status < 300) return !mustFail;
  const { data } = errorBodySchema.safeParse(JSON.parse(text));
  return status < 500 && ERROR_STATUS[data?.error.code] === status;
}

test(
  'odd input in any part of any route is served or refused, and is never a 500',
  { timeout: 900_000 },
  async () => {
    const operations = operationsIn(await server.anonymous.ok('GET', '/openapi.json'));
    const other = await server.signUp();
    const unfit = [];
    let world = await newWorld(other);
    for (const operation of operations) {
      const { method, path } = operation;
      let requests = oddRequests(operation, world);
      let hasChanged = false;
      for (const index of requests.keys()) {
        const request = requests[index];
        const answer = await send(method, request, world.token);
        if (!isFitAnswer(answer, request.mustFail)) {
          unfit.push(
            `${method} ${path} with ${request.what.slice(0, 80)}: ${answer.status} ${answer.text.slice(0, 80)}`,
          );
        }
        if (answer.status === 429) await forgetAttempts();
        if (method === 'GET' || answer.status >= 300) continue;
        hasChanged = true;
        // The next request must find something to act on, at its current version.
        if (method === 'DELETE') world = await newWorld(other);
        else if (path.startsWith('/entries')) world.known.version = JSON.parse(answer.text).entry.version;
        requests = oddRequests(operation, world);
      }
      if (hasChanged && method !== 'DELETE') world = await newWorld(other);
    }
    expect(unfit).toEqual([]);
    expect(operations.length).toBeGreaterThan(50);
  },
);

test.each([
  ['a very long address', requestHead(`GET /api/funds?q=${'x'.repeat(20_000)}`), 431, 'too_large'],
  ['bytes that are not HTTP', '\x16\x03\x01 hello\r\n\r\n', 400, 'invalid'],
  [
    'a length that is no number',
    requestHead('POST /api/auth/signin', { 'content-length': 'many' }),
    400,
    'invalid',
  ],
  ['a broken escape', requestHead('GET /api/%E0%A4%A'), 400, 'invalid'],
  ['an unknown method', requestHead('PURGE /api/funds'), 404, 'not_found'],
  ['an unknown route', requestHead('GET /api/nothing'), 404, 'not_found'],
  ['a plain request for the live socket', requestHead('GET /api/live'), 400, 'invalid'],
  [
    'a token that is none',
    requestHead('GET /api/funds', { authorization: 'Bearer a.b.c' }),
    401,
    'unauthenticated',
  ],
])('%s is refused in the usual shape', async (_, text, status, code) => {
  expect(await sendRaw(server.origin, text)).toMatchObject({ status, body: { error: { code } } });
});

test('a client that offers HTTP/2 by upgrade is served over HTTP/1.1', async () => {
  const body = JSON.stringify({ identifier: 'upgrader', password: PASSWORD });
  const head = requestHead('POST /api/auth/signup', {
    connection: 'Upgrade, HTTP2-Settings',
    upgrade: 'h2c',
    'content-type': 'application/json',
    'content-length': body.length,
  });
  expect((await sendRaw(server.origin, head + body)).status).toBe(201);
});
