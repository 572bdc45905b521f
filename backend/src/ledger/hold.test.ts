import { expect, test } from 'vitest';
import * as z from 'zod';
import { watchLive } from '../testing/live-client';
import { serverForTests } from '../testing/server';
import { defineHoldingJob } from './hold';
import { writeWithin } from './writer/writer';

const server = serverForTests();

// The server does not know this type, so the job moves only when a test moves it.
const addThree = defineHoldingJob({
  type: 'add-three',
  state: z.object({ fundId: z.string(), userId: z.string(), left: z.int() }),
  async step(tx, { fundId, userId, left }, { clock }) {
    const input = { kind: 'income', amount: '1.00', date: '2027-01-05' };
    await writeWithin(tx, { caller: { userId, clock }, changes: [{ type: 'entry_added', fundId, input }] });
    return left > 1 ? { fundId, userId, left: left - 1 } : null;
  },
});

test('nobody sees or changes a held fund half done, and other funds go on', async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const [fund, other] = [await owner.createFund(), await owner.createFund()];
  const feeds = (markers) => owner.post('/feeds', { today: '2027-01-06', markers });
  const markers = (await feeds([])).body.started.map(({ marker }) => marker);
  const live = await watchLive(server.origin, owner);
  const { services } = server;
  const jobId = await services.db.write((tx) =>
    addThree.add(tx, { fundId: fund.id, userId: owner.id, left: 3 }),
  );
  await addThree.advance(services, jobId, 1);

  const entry = { kind: 'expense', amount: '10', date: '2027-01-05' };
  const refused = await Promise.all([
    ...['', '/entries', '/totals', '/activity', '/reports', '/export'].map((path) =>
      owner.get(`/funds/${fund.id}${path}`),
    ),
    owner.get('/funds'),
    owner.get('/dashboard'),
    owner.post(`/funds/${fund.id}/entries`, entry),
    owner.patch(`/funds/${fund.id}`, { name: 'Renamed' }),
    feeds([]),
  ]);
  expect(refused.map(({ status, headers }) => [status, headers.get('retry-after')])).toEqual(
    refused.map(() => [503, '2']),
  );
  for (const reply of [
    stranger.get(`/funds/${fund.id}`),
    stranger.patch(`/funds/${fund.id}`, { name: 'Mine' }),
    stranger.post(`/funds/${fund.id}/entries`, entry),
  ])
    expect((await reply).status).toBe(404);
  await owner.addEntry(other);
  await live.heard({ fundId: other.id, balance: '-10.00' });
  expect((await feeds(markers)).body).toMatchObject({ changed: [{ fund: { id: other.id } }], gone: [] });

  const waiting = owner.get(`/funds/${fund.id}`);
  await addThree.advance(services, jobId);
  expect((await waiting).body.balance).toBe('3.00');
  await live.heard({ fundId: fund.id, balance: '3.00' });
  expect(live.messages.filter(({ fundId }) => fundId === fund.id)).toHaveLength(1);
});
