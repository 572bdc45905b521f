import { beforeEach, expect, test } from 'vitest';
import { addInBulk, serverForTests } from '../../testing/server';

const server = serverForTests();

let owner, editor, fund;
beforeEach(async () => {
  [owner, editor] = [await server.signUp(), await server.signUp('Bilal')];
  fund = await owner.createFund();
  await owner.admit(fund, editor);
});

const feeds = (person, body) => person.ok('POST', '/feeds', { today: '2027-01-06', ...body });
const markerNow = async () => (await feeds(editor)).started[0].marker;

test("a fund's feed tells the touched entries, each step, the parts that changed and the reader's own keys", async () => {
  const { revision } = await owner.ok('GET', `/funds/${fund.id}`);
  const read = () => editor.ok('GET', `/funds/${fund.id}/entry-changes?since=${revision}`);
  const input = { kind: 'income', amount: '5', date: '2027-01-05' };
  const { entry } = (await editor.post(`/funds/${fund.id}/entries`, input, { 'idempotency-key': 'mine' }))
    .body;
  await owner.patch(`/entries/${entry.id}`, { version: 1, amount: '8' }, { 'idempotency-key': 'theirs' });
  expect(await read()).toMatchObject({
    balance: '8.00',
    revision: revision + 2,
    items: [{ id: entry.id, version: 2 }],
    steps: [
      { before: null, after: { amount: '5.00' } },
      { before: { amount: '5.00' }, after: { amount: '8.00' } },
    ],
    applied: [{ key: 'mine', revision: revision + 1 }],
  });
  expect((await read()).parts).toEqual({});

  await owner.ok('PATCH', '/account', { displayName: 'Amal' });
  expect((await read()).parts.members).toMatchObject([{ displayName: 'Amal' }, { displayName: 'Bilal' }]);
  await owner.ok('PATCH', `/categories/${await owner.categoryId(fund, 'Food')}`, { name: 'Meals' });
  expect((await read()).items).toBeNull();
});

test('a reader who is level gets nothing, and one who lost the fund only its id', async () => {
  const markers = [await markerNow()];
  expect(await feeds(editor, { markers })).toEqual({
    changed: [],
    started: [],
    gone: [],
    applied: [],
    hasMore: false,
  });
  const secret = await owner.addEntry(fund);
  await editor.createFund();
  await owner.ok('DELETE', `/funds/${fund.id}/members/${editor.id}`);
  expect(await feeds(editor, { markers, entryIds: [secret.id] })).toMatchObject({
    changed: [],
    gone: [fund.id],
    started: [{ others: [] }],
  });
});

test('a reader who is far behind, or read another history, starts afresh', async () => {
  const marker = await markerNow();
  const old = await owner.addEntry(fund, { date: '2001-01-01' });
  expect(
    (await feeds(editor, { markers: [marker.replace(/\S+$/, '2001-01-01T00:00:00.000Z')] })).started,
  ).toHaveLength(1);
  await addInBulk(server, owner, fund, Array(201).fill({}));
  const [start] = (await feeds(editor, { markers: [marker], entryIds: [old.id] })).started;
  expect([start.fund.balance, start.newest.items.length, start.others]).toEqual(['-2020.00', 50, [old]]);
});
