import { toAmount, toHundredths } from '@fundbook/shared';
import * as fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { plainTotals } from '../../../../backend/src/testing/arbitraries';
import { serverForTests } from '../../../../backend/src/testing/server';
import { isStuck, standing } from './pending-change';
import { cannedError, eventually, simulatedDevice } from '@/testing/simulated-device';

const server = serverForTests();
const STEPS = 120;

function seededDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_000 });
  let next = 0;
  return (sides) => rolls[next++ % rolls.length] % sides;
}

function unreliableNetwork(roll) {
  return async (config, send) => {
    const fate = roll(20);
    await sleep(roll(8));
    if (fate < 2) throw new Error('The request was dropped');
    if (fate === 2) return cannedError(config, 503, 'unavailable');
    const reply = await send();
    await sleep(roll(25));
    if (fate < 6) throw new Error('The reply was lost');
    return fate === 6 ? cannedError(config, 500, 'internal') : reply;
  };
}

const netOf = (entry) => toHundredths(plainTotals(entry && !entry.deleted ? [entry] : []).net);

/** Notes what a device shows at every moment, with every change that the user still means to count. */
function witness(fund) {
  const made = new Map();
  const sightings = [];
  function onChange(device) {
    const changes = device.changes();
    for (const change of changes) made.set(change.id, change);
    // Applied changes still count after the device has forgotten them. Revision 0 is a deletion that was not needed.
    const applied = [...made.values()].filter(({ status }) => status.revision > 0);
    const meant = [...applied, ...standing(changes).filter(({ status }) => status.state === 'waiting')];
    const read = device.dashboard()?.funds.find(({ id }) => id === fund.id);
    if (read) sightings.push({ read, meant, shown: device.balance() });
    const [top] = device.ledger() ? device.lines() : [];
    if (top) sightings.push({ read: device.ledger(), meant, shown: toAmount(top.runningBalance) });
  }
  return { made, sightings, onChange };
}

async function act(device, person, fund, roll) {
  const amount = `${1 + roll(900)}.${10 + roll(90)}`;
  const blocked = new Set(
    device
      .changes()
      .filter(isStuck)
      .map(({ payload }) => payload.entry.id),
  );
  const changeable = device
    .lines()
    .map(({ entry }) => entry)
    .filter((entry) => !blocked.has(entry.id) && [entry.authorId, fund.ownerId].includes(person.id));
  // The few newest, so that devices often collide.
  const target = changeable[roll(Math.min(changeable.length, 3) || 1)];
  const choice = roll(20);
  if (choice < 6 || !target)
    return device.add({ amount, kind: roll(2) ? 'income' : 'expense', date: `2026-12-1${roll(9)}` });
  if (choice < 11) return device.edit(target.id, { amount });
  if (choice < 13) return device.edit(target.id, { note: amount, kind: 'income' });
  if (choice < 15) {
    const deleted = await device.remove(target.id);
    return roll(2) && device.sync.outbox.restoreEntry(fund, deleted);
  }
  if (choice < 17) return device.restart();
  return settleOne(device, roll);
}

async function settleOne(device, roll) {
  const change = device.changes().find(isStuck);
  if (change?.status.state === 'failed') return device.sync.outbox.retry(change);
  if (change)
    await (roll(3)
      ? device.sync.outbox.reapply(change.payload.entry.id)
      : device.sync.outbox.discard(change));
}

test.each([1, 2, 3, 4])('three devices on a bad network lose and double nothing (seed %i)', async (seed) => {
  const roll = seededDice(seed);
  const [owner, editor] = [await server.signUp(), await server.signUp('Bilal')];
  const fund = await owner.createFund();
  await owner.admit(fund, editor);
  const users = [];
  for (const person of [owner, owner, editor]) {
    const seen = witness(fund);
    const device = await simulatedDevice(server.origin, person, fund, seen);
    await eventually(() => expect(device.stored.size).toBe(1));
    await eventually(() => expect([...device.stored.values()][0]).toContain('"ledger"'));
    device.network = unreliableNetwork(roll);
    users.push({ person, device, ...seen });
  }

  for (let step = 0; step < STEPS; step++) {
    const { device, person } = users[roll(users.length)];
    await act(device, person, fund, roll);
    await sleep(roll(20));
  }
  for (const { device } of users) device.goOnline();
  await eventually(async () => {
    for (const { device } of users) await settleOne(device, roll);
    expect(users.flatMap(({ device }) => device.changes())).toEqual([]);
  });

  const events = await server.services.db.direct
    .selectFrom('events')
    .selectAll()
    .where('fundId', '=', fund.id)
    .where('entryId', 'is not', null)
    .execute();
  const appliedAt = new Map(events.map((event) => [event.idempotencyKey, event.revision]));
  const made = users.flatMap((user) => [...user.made.values()]);
  expect(made.some(({ status }) => status.state === 'conflict')).toBe(true);
  expect(events.map((event) => event.idempotencyKey).sort()).toEqual(
    made
      .filter(({ status }) => status.revision > 0)
      .map(({ id }) => id)
      .sort(),
  );
  expect(made.filter(({ id, op }) => op === 'insert' && !appliedAt.has(id))).toEqual([]);

  for (const { read, meant, shown } of users.flatMap(({ sightings }) => sightings)) {
    const unread = meant.filter(({ id }) => (appliedAt.get(id) ?? Infinity) > read.revision);
    const expected = unread.reduce(
      (sum, { payload }) => sum + netOf(payload.entry) - netOf(payload.before),
      toHundredths(read.balance),
    );
    expect(shown).toBe(toAmount(expected));
  }

  const entries = await owner.listAll(`/funds/${fund.id}/entries`);
  for (const { device } of users) {
    await eventually(() => {
      expect(device.balance()).toBe(plainTotals(entries).net);
      expect(device.lines().map(({ entry }) => entry)).toEqual(entries.slice(0, device.lines().length));
    });
  }
});
