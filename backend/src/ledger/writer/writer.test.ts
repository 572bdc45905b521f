import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { asWriter } from '../../common/database/database';
import { callerFor, serverForTests } from '../../testing/server';
import { writeEntries } from './shared-commits';
import { writeBatch } from './writer';

const server = serverForTests();
const EXPENSE = { kind: 'expense', amount: '10.00', date: '2027-01-05' };

let owner, caller, home, shop;
beforeEach(async () => {
  owner = await server.signUp();
  caller = callerFor(server, owner);
  [home, shop] = [await owner.createFund(), await owner.createFund()];
});

const adding = (fund, fields = {}) => ({
  type: 'entry_added',
  fundId: fund.id,
  key: randomUUID(),
  input: { ...EXPENSE, id: randomUUID(), ...fields },
});
const balances = async () =>
  Promise.all([home, shop].map(async ({ id }) => (await owner.ok('GET', `/funds/${id}`)).balance));

test('a batch across funds takes no more statements than one change', async () => {
  async function statementsFor(changes) {
    let count = 0;
    const counter = {
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => (count++, result),
    };
    const requests = changes.map((change) => ({ caller, changes: [change] }));
    await caller.db.write((tx) => writeBatch(asWriter(tx.withPlugin(counter), tx.engine, []), requests));
    return count;
  }
  const many = Array.from({ length: 200 }, (_, index) => adding(index % 2 ? home : shop));
  expect(await statementsFor(many)).toBe(await statementsFor([adding(home)]));
  expect(await balances()).toEqual(['-1010.00', '-1000.00']);
});

test("a request's changes take effect together or not at all, and its neighbours stand", async () => {
  const first = adding(home);
  const edit = {
    type: 'entry_changed',
    fundId: home.id,
    entryId: first.input.id,
    version: 1,
    edits: { amount: '3.00' },
  };
  const outcomes = await Promise.allSettled([
    writeEntries(caller, [first, edit]),
    writeEntries(caller, [
      adding(shop),
      { ...edit, version: 2, edits: { amount: '9.00' } },
      adding(home, { memberId: 'nobody' }),
    ]),
    // The database itself refuses this one.
    writeEntries(caller, [adding(home, { amount: '0.00' })]),
    writeEntries(caller, [adding(shop, { amount: '7.00' })]),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
  expect(await balances()).toEqual(['-3.00', '-7.00']);
});

test('requests that cross two funds in opposite orders do not deadlock', async () => {
  const crossing = (index) => (index % 2 ? [home, shop] : [shop, home]).map((fund) => adding(fund));
  await Promise.all(
    Array.from({ length: 8 }, async (_, index) => {
      for (let round = 0; round < 10; round++) await writeEntries(caller, crossing(index));
    }),
  );
  expect(await balances()).toEqual(['-800.00', '-800.00']);
});

test('a key that comes again with another body is refused, and with another spelling is a repeat', async () => {
  const [path, headers] = [`/funds/${home.id}/entries`, { 'idempotency-key': 'add' }];
  const { entry } = (await owner.post(path, EXPENSE, headers)).body;
  expect((await owner.post(path, { ...EXPENSE, amount: '11' }, headers)).body.error.code).toBe('taken');
  expect((await owner.post(`/funds/${shop.id}/entries`, EXPENSE, headers)).body.error.code).toBe('taken');
  expect((await owner.post(path, { ...EXPENSE, amount: 10, note: null }, headers)).status).toBe(200);

  const edit = (amount) =>
    owner.patch(`/entries/${entry.id}`, { version: 1, amount }, { 'idempotency-key': 'edit' });
  expect([(await edit('5')).status, (await edit('6')).body.error.code]).toEqual([200, 'taken']);
  expect(await balances()).toEqual(['-5.00', '0.00']);
});
