import { expect, test } from 'vitest';
import { openLive, watchLive } from '../../testing/live-client';
import { serverForTests } from '../../testing/server';

const server = serverForTests();

test('members hear the new balance, with revisions that only grow, and strangers hear nothing', async () => {
  const [owner, member, stranger] = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  const [memberLive, strangerLive] = await Promise.all([
    watchLive(server.origin, member),
    watchLive(server.origin, stranger),
  ]);
  const fund = await owner.createFund();
  await owner.admit(fund, member, 'viewer');
  await Promise.all(Array.from({ length: 20 }, () => owner.addEntry(fund)));

  await memberLive.heard({ type: 'fund', fundId: fund.id, balance: '-200.00' });
  const revisions = memberLive.messages.flatMap(({ revision }) => revision ?? []);
  expect(revisions).toEqual([...new Set(revisions)].sort((a, b) => a - b));
  expect(strangerLive.messages).toEqual([{ type: 'ready' }]);
});

test('someone removed is told, and hears nothing more of that fund', async () => {
  const [owner, member] = await Promise.all([server.signUp(), server.signUp()]);
  const fund = await owner.createFund();
  await owner.admit(fund, member);
  const live = await watchLive(server.origin, member);
  await owner.ok('DELETE', `/funds/${fund.id}/members/${member.id}`);
  await owner.addEntry(fund);

  const own = await member.createFund();
  await live.heard({ fundId: own.id });
  expect(live.messages.filter(({ fundId }) => fundId === fund.id).at(-1)).toEqual({
    type: 'removed',
    fundId: fund.id,
  });
  expect(live.messages.map(({ balance }) => balance)).not.toContain('-10.00');

  await member.ok('DELETE', `/funds/${own.id}`);
  expect(await live.heard({ type: 'removed', fundId: own.id })).toBeTruthy();
});

test('a wrong token closes the connection', async () => {
  const live = await openLive(server.origin, 'not a token');
  expect([await live.closed, live.messages]).toEqual([4401, []]);
});
