import * as shared from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { imageForm } from '../../src/testing/client';
import { LISTING, draftListing, plainPhoto } from '../../src/testing/market';
import { serverForTests } from '../../src/testing/server';
import { laterAs, outcome } from '../../src/testing/sharing';
import { newCast, newScene, pathOf, valueIn } from './testing/scene';
import { CALLERS, TABLE } from './testing/table';

const server = serverForTests();
const newKey = () => ({ 'idempotency-key': randomUUID() });
const CREATES = Object.entries(shared)
  .flatMap(([name, routes]) => (name.endsWith('Routes') ? Object.values(routes) : []))
  .filter(({ creates }) => creates)
  .map(({ method, path }) => `${method} ${path}`);

let cast;
beforeAll(async () => void (cast = await newCast(server)));

test.each(CREATES)('%s, sent three times with one key, makes one thing', async (route) => {
  const [, cells, , request = {}] = TABLE.find((row) => row[0] === route && row[1].includes('201'));
  const scene = await newScene(cast, 'active');
  const caller = scene[CALLERS[cells.split(' ').indexOf('201')]];
  const path = await pathOf(scene, route.split(' ')[1], request);
  const [body, key] = [await valueIn(scene, request.body), newKey()];
  const send = () => caller.post(path, body, key);

  const answers = [...(await Promise.all([send(), send()])), await send()];
  expect(answers.map(outcome).sort(), 'wrap its transaction in createOnce').toEqual(['200', '200', '201']);
  // Each sign-up is a sign-in of its own.
  const things = answers.map(({ body }) => ({ ...body, accessToken: null, refreshToken: null }));
  expect(things).toEqual(Array(3).fill(things[0]));
});

test('a repeat answers the thing as it is now, and a key fits one request of one user', async () => {
  const [{ owner, editor }, key] = [cast, newKey()];
  const { id } = (await owner.post('/listings', LISTING, key)).body;
  await owner.ok('PATCH', `/listings/${id}`, { area: 'Leeds' });
  expect((await owner.post('/listings', LISTING, key)).body).toMatchObject({ id, area: 'Leeds' });
  expect(outcome(await owner.post('/listings', { ...LISTING, area: 'York' }, key))).toBe('409 taken');
  expect(outcome(await owner.post('/billing/purchase', { offerId: 'premium-month' }, key))).toBe('409 taken');
  expect(outcome(await editor.post('/listings', LISTING, key))).toBe('201');
});

test('a key fits one upload', async () => {
  const [{ id }, key] = [await draftListing(cast.owner), newKey()];
  const upload = async (width) =>
    cast.owner.post(`/listings/${id}/image`, imageForm(await plainPhoto(width)), key);
  expect(outcome(await upload(64))).toBe('201');
  expect(outcome(await upload(65))).toBe('409 taken');
  expect(outcome(await upload(64))).toBe('200');
  expect(outcome(await cast.owner.get(`/listings/${id}/image`))).toBe('200');
});

test('a refusal is not remembered, a purchase counts once, and keys go after a week', async () => {
  const [person, key, purchaseKey] = [await server.signUp(), newKey(), newKey()];
  const published = { ...LISTING, status: 'published' };
  await person.ok('POST', '/listings', published);
  expect(outcome(await person.post('/listings', published, key))).toBe('402 plan_limit');
  const buy = async () =>
    (await person.post('/billing/purchase', { offerId: 'premium-month' }, purchaseKey)).body;
  expect(await buy()).toEqual(await buy());
  expect(outcome(await person.post('/listings', published, key))).toBe('201');

  const [later] = await laterAs(server, 8 * 86_400_000, person);
  expect(outcome(await later.post('/listings', published, key))).toBe('201');
  expect(await server.services.db.direct.selectFrom('requestKeys').selectAll().execute()).toHaveLength(1);
});
