import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../common/clock';
import { PASSWORD } from '../../testing/client';
import { serverForTests } from '../../testing/server';

const server = serverForTests({ SIGNUP: 'invite' });
const signUp = (inviteCode, identifier = randomUUID()) =>
  server.anonymous.post(
    '/auth/signup',
    { identifier, password: PASSWORD, inviteCode },
    { 'idempotency-key': identifier },
  );
const NOT_INVITED = {
  status: 403,
  body: { error: { code: 'forbidden', fields: { inviteCode: expect.any(String) } } },
};

test('the first account is free to make, and every other needs an open invite', async () => {
  expect(await server.anonymous.ok('GET', '/health')).toEqual({ status: 'ok', signup: 'invite' });
  const race = await Promise.all(Array.from({ length: 5 }, () => signUp()));
  expect(race.map(({ status }) => status).sort()).toEqual([201, 403, 403, 403, 403]);
  const { accessToken, user } = race.find(({ status }) => status === 201).body;
  expect((await signUp(undefined, user.identifier)).status).toBe(200);

  const owner = server.as(accessToken);
  const fund = await owner.ok('POST', '/funds', { name: 'Parish', type: 'shared', currency: 'USD' });
  const invite = async (fields) =>
    (await owner.ok('POST', `/funds/${fund.id}/invites`, { role: 'viewer', ...fields })).code;
  const person = await owner.ok('POST', `/funds/${fund.id}/people`, { name: 'Bilal' });
  const [open, revoked, personal] = [await invite(), await invite(), await invite({ personId: person.id })];
  await owner.ok('DELETE', `/invites/${revoked}`);

  for (const typed of [` ${open.toLowerCase().replace(/.{4}/, '$&-')}`, `${server.origin}/join/${open}`])
    expect((await signUp(typed)).status).toBe(201);
  await server.as((await signUp(personal)).body.accessToken).ok('POST', `/invites/${personal}/join`);
  for (const code of [undefined, null, '', revoked, personal])
    expect(await signUp(code)).toMatchObject(NOT_INVITED);

  server.advanceClock(8 * DAY_MS);
  for (let guess = 0; guess < 10; guess++) expect(await signUp(open)).toMatchObject(NOT_INVITED);
  expect((await signUp(open)).status).toBe(429);
});
