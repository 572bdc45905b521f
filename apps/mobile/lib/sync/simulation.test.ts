import { toAmount } from '@fundbook/shared';
import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addInBulk, serverForTests } from '../../../../backend/src/testing/server';
import { viewMembers } from './parts-view';
import { isStuck } from './pending-change';
import { viewPlaces } from './places-view';
import { simulatedDevice } from '@/testing/simulated-device';
import { scriptedNetwork } from '@/testing/simulation/network';
import { witness, wrongSightings } from '@/testing/simulation/oracle';

const server = serverForTests();
const ACTIONS = 120;
/** `SEEDS=7,8 npx vitest run simulation` replays or tries those. */
const SEEDS = (process.env.SEEDS ?? '1,2,3,4').split(',').map(Number);

function seededDice(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20_011 });
  let next = 0;
  return (sides) => rolls[next++ % rolls.length] % sides;
}

/**
 * The Dashboard's balance, the ledger's top running balance, the sum of the places, and what Members says that
 * each paid less what the reserve holds. Half a move would put the last one out.
 */
function balancesOn(device, reserve) {
  const [top] = device.lines();
  const cents = (amount) => BigInt(amount.replace('.', ''));
  const paid = viewMembers(device.fundView()).reduce(
    (sum, { paidIn, paidOut }) => sum + cents(paidIn) - cents(paidOut),
    0n,
  );
  const inPlaces = viewPlaces(device.fundView()).reduce((sum, { balance }) => sum + cents(balance), 0n);
  const reserved = cents(device.sync.views.of(reserve.id).fund.balance);
  return [device.balance(), ...[top?.runningBalance ?? 0n, inPlaces, paid - reserved].map(toAmount)];
}

async function act({ device, person }, fund, reserve, roll) {
  const amount = `${1 + roll(900)}.${10 + roll(90)}`;
  const blocked = new Set(
    device
      .changes()
      .filter(isStuck)
      .map(({ payload }) => payload.entry.moveId ?? payload.entry.id),
  );
  const changeable = device
    .fundView()
    .entries.filter(
      (entry) =>
        !entry.deleted &&
        !entry.invoiceNo &&
        !blocked.has(entry.moveId ?? entry.id) &&
        [entry.authorId, fund.ownerId].includes(person.id),
    );
  // The few newest, so that devices often collide.
  const target = changeable[roll(Math.min(changeable.length, 3) || 1)];
  const choice = roll(20);
  const { outbox, views } = device.sync;
  if (choice < 3) {
    const ends = [{ fundId: fund.id }, { fundId: reserve.id }, { fundId: fund.id, placeId: person.id }];
    const move = { amount, date: `2026-12-1${5 + roll(4)}`, from: ends[choice], to: ends[(choice + 1) % 3] };
    return outbox.addMove(choice === 1 ? reserve : fund, { id: person.id, name: '' }, move);
  }
  const farSide = views.of(reserve.id).entries.find(({ id }) => id === target?.otherSide?.entryId);
  if (farSide && choice < 8) return outbox.editEntry(reserve, farSide, { ...farSide, amount });
  if (choice < 6 || !target)
    return device.add({ amount, kind: roll(2) ? 'income' : 'expense', date: `2026-12-1${roll(9)}` });
  if (choice < 11) return device.edit(target.id, { amount });
  if (choice < 13)
    return device.edit(target.id, { note: amount, kind: target.moveId ? target.kind : 'income' });
  if (choice < 15) {
    const deleted = await device.remove(target.id);
    return roll(2) && device.sync.outbox.restoreEntry(fund, deleted);
  }
  return choice < 17 ? device.restart() : settleOne(device, roll);
}

/** Not awaited, since settling may ask the server, and the network moves only when it is told to. */
function settleOne({ changes, sync: { outbox } }, roll) {
  const change = changes().find(isStuck);
  if (change?.status.state === 'failed') void outbox.retry(change);
  else if (change) void (roll(3) ? outbox.reapply(change.payload.entry.id) : outbox.discard(change));
}

async function simulate(seed, actions = ACTIONS) {
  const roll = seededDice(seed);
  const [owner, editor] = [await server.signUp(), await server.signUp('Bilal')];
  const [fund, reserve] = [await owner.createFund(), await owner.createFund()];
  for (const shared of [fund, reserve]) await owner.admit(shared, editor);
  const network = scriptedNetwork(server, roll);
  const [idPrefix, ids] = [randomUUID().slice(0, 24), { made: 0 }];
  const newId = () => idPrefix + String(++ids.made).padStart(12, '0');
  async function runUntil(isDone) {
    for (let ticks = 0; !isDone(); ticks++) {
      if (ticks > 5000) throw new Error(`Seed ${seed} never came to rest`);
      await network.tick();
    }
  }

  const users = [];
  for (const person of [owner, owner, editor]) {
    const seen = witness();
    const onChange = (device) =>
      device.fundView() &&
      seen.note(device.changes(), device.fundView().fund.revision, balancesOn(device, reserve));
    const device = await simulatedDevice(server.origin, person, fund, {
      onChange,
      scripted: { adapter: network.adapter, newId },
    });
    users.push({ person, device, ...seen });
  }
  await runUntil(() => users.every(({ device }) => device.isFundStored()));

  network.isFaulty = true;
  for (let done = 0; done < actions; done++) {
    // More than the feed tells one by one, and all newer, so every device starts afresh without its own entries.
    if (done === actions / 2)
      await addInBulk(server, owner, fund, Array(210).fill({ date: '2026-12-31', invoiceNo: 'Bulk' }));
    await act(users[roll(users.length)], fund, reserve, roll);
    for (let ticks = 1 + roll(12); ticks > 0; ticks--) await network.tick();
  }
  network.isFaulty = false;
  await runUntil(() => {
    for (const { device } of users) settleOne(device, roll);
    return users.every(({ device }) => device.changes().length === 0);
  });
  const rows = await server.services.db.direct
    .selectFrom('events')
    .selectAll()
    .where('fundId', 'in', [fund.id, reserve.id])
    .where('entryId', 'is not', null)
    .orderBy('revision')
    .execute();
  const keys = rows.flatMap(({ idempotencyKey }) => idempotencyKey ?? []);
  const events = rows
    .filter(({ fundId }) => fundId === fund.id)
    .map((row) => ({ ...row, ...JSON.parse(row.detail) }));
  await runUntil(() =>
    users.every(({ device }) => device.fundView().fund.revision === events.at(-1).revision),
  );

  const ledgers = users.map(({ device }) => device.lines().map(({ entry }) => entry));
  for (const { device } of users) device.kill();
  await network.close();
  return {
    users,
    events,
    keys,
    ledgers,
    onServer: await owner.listAll(`/funds/${fund.id}/entries?limit=200`),
  };
}

test.each(SEEDS)(
  'three devices on a bad network lose nothing, double nothing, and show only true balances (seed %i)',
  async (seed) => {
    const { users, events, keys, ledgers, onServer } = await simulate(seed);
    const made = users.flatMap((user) => [...user.made.values()]);
    expect(events.some(({ snapshot }) => snapshot.moveId && snapshot.version > 1)).toBe(true);
    expect(made.some(({ status }) => status.state === 'conflict')).toBe(true);
    expect(keys.sort()).toEqual(made.flatMap(({ id, status }) => (status.revision > 0 ? id : [])).sort());
    expect(made.filter(({ id, op }) => op === 'insert' && !keys.includes(id))).toEqual([]);

    const sightings = users.flatMap((user) => user.sightings);
    expect(sightings.length).toBeGreaterThan(ACTIONS);
    expect(wrongSightings(events, sightings)).toEqual([]);
    for (const ledger of ledgers) expect(ledger).toEqual(onServer.slice(0, Math.max(ledger.length, 50)));
  },
);

test('a seed replays its run exactly', async () => {
  const traceOf = ({ users }) =>
    users.map(({ sightings }) => sightings.map(({ revision, balances }) => [revision, ...balances]));
  expect(traceOf(await simulate(9, 40))).toEqual(traceOf(await simulate(9, 40)));
});
