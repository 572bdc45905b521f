import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../common/clock';
import { PASSWORD } from '../../testing/client';
import { watchLive } from '../../testing/live-client';
import { buyPremium } from '../../testing/market';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
const FREE = { plan: 'free', premiumUntil: null };
const FUND = { name: 'One more', type: 'personal', currency: 'USD' };
const daysLeft = ({ premiumUntil }) =>
  Math.round((Date.parse(premiumUntil) - server.services.clock().getTime()) / DAY_MS);

test("a purchase grants the offer's days, tells the user's devices and can be restored", async () => {
  const person = await server.signUp();
  const live = await watchLive(server.origin, person);
  const offers = await person.ok('GET', '/billing/offers');
  expect(offers).toMatchObject(FREE);

  const bought = await buyPremium(person, offers.items[0].id);
  expect([bought.plan, daysLeft(bought)]).toEqual(['premium', offers.items[0].days]);
  await live.heard({ type: 'account' });
  expect(await person.ok('POST', '/billing/restore')).toEqual(bought);
  expect(await person.ok('GET', '/account')).toMatchObject(bought);
  live.socket.close();
});

test('an unknown offer, a restore and a profile edit leave the plan alone', async () => {
  const person = await server.signUp();
  expect((await person.post('/billing/purchase', { offerId: 'forever' })).status).toBe(400);
  await person.patch('/account', { plan: 'premium', premiumUntil: '2099-01-01T00:00:00.000Z' });
  expect(await person.ok('POST', '/billing/restore')).toEqual(FREE);
});

test('purchases sent together add up, to ten years at most', async () => {
  const person = await server.signUp();
  const answers = await Promise.all(
    Array.from({ length: 13 }, () => person.post('/billing/purchase', { offerId: 'premium-year' })),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 400, 400, 400]);
  expect(daysLeft(await person.ok('GET', '/account'))).toBe(3650);
});

test('Premium ends at premiumUntil, and a later purchase counts from its own day', async () => {
  const person = await server.signUp();
  for (let made = 0; made < 3; made++) await person.createFund();
  expect((await person.post('/funds', FUND)).status).toBe(402);
  const { premiumUntil } = await buyPremium(person);

  server.advanceClock(30 * DAY_MS - 5 * MINUTE_MS);
  const credentials = { identifier: person.identifier, password: PASSWORD };
  const later = server.as((await server.anonymous.ok('POST', '/auth/signin', credentials)).accessToken);
  expect((await later.post('/funds', FUND)).status).toBe(201);

  server.advanceClock(5 * MINUTE_MS);
  expect(await later.ok('POST', '/billing/restore')).toEqual({ plan: 'free', premiumUntil });
  expect((await later.post('/funds', FUND)).status).toBe(402);
  expect((await later.ok('GET', '/funds')).items).toHaveLength(4);

  server.advanceClock(10 * DAY_MS);
  const back = server.as((await server.anonymous.ok('POST', '/auth/signin', credentials)).accessToken);
  expect(daysLeft(await buyPremium(back))).toBe(30);
});
