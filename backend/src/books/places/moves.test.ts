import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { booksOf, moveOf, recordMove } from '../../testing/places';
import { serverForTests } from '../../testing/server';
import { outcome, sharedFund } from '../../testing/sharing';

const server = serverForTests();

let owner, editor, fund, reserve, here, there;
beforeEach(async () => {
  const shared = await sharedFund(server, 'editor');
  ({ owner, fund } = shared);
  [editor] = shared.members;
  reserve = await editor.createFund({ name: 'Hidden savings' });
  [here, there] = [booksOf(owner, fund), booksOf(editor, reserve)];
});
const move = (fields) => recordMove(editor, '50', here.end(), there.end(), fields);
const balances = async () => [await here.balance(), await there.balance()];

test('editing, deleting or restoring either side does both', async () => {
  const [out, into] = await move({ note: 'Roof' });
  expect(out).toMatchObject({ kind: 'expense', nature: 'move', fundId: fund.id, placeId: fund.id });
  expect(into).toMatchObject({ kind: 'income', nature: 'move', moveId: out.moveId, note: 'Roof' });
  await editor.ok('PATCH', `/entries/${into.id}`, { ...into, amount: '70', date: '2027-01-02' });
  expect(await editor.ok('GET', `/entries/${out.id}`)).toMatchObject({ date: '2027-01-02', version: 2 });
  expect(await balances()).toEqual(['-70.00', '70.00']);
  expect(outcome(await editor.delete(`/entries/${out.id}?version=1`))).toBe('409 version_conflict');
  await editor.ok('DELETE', `/entries/${out.id}?version=2`);
  expect(await balances()).toEqual(['0.00', '0.00']);
  await editor.ok('POST', `/entries/${into.id}/restore`, { version: 3 });
  expect(await balances()).toEqual(['-70.00', '70.00']);

  const tin = await there.addPlace('Tin');
  await editor.ok('PATCH', `/entries/${out.id}`, { version: 4, otherSide: { placeId: tin.id } });
  expect(await there.balances()).toEqual({ Main: '0.00', Tin: '70.00' });
  for (const edit of [{ kind: 'income' }, { nature: 'ordinary' }])
    expect(outcome(await editor.patch(`/entries/${out.id}`, { version: 5, ...edit }))).toBe('400 invalid');
});

test('a move is made once, whole or not at all', async () => {
  const key = { 'idempotency-key': randomUUID() };
  const send = (amount) => editor.post('/moves', moveOf(amount, here.end(), there.end()), key);
  expect([await send('5'), await send('5'), await send('6')].map(outcome)).toEqual([
    '201',
    '200',
    '409 taken',
  ]);

  await there.close('2027-01-04');
  const refusals = [
    await editor.post('/moves', moveOf('1', here.end(), there.end(), { date: '2027-01-04' })),
    await owner.post('/moves', moveOf('1', here.end(), there.end())),
    await editor.post('/moves', moveOf('1', here.end(), there.end(fund))),
    await editor.post('/moves', moveOf('1', here.end(), here.end(fund))),
    await editor.post('/moves', moveOf('1', here.end(), there.end(), { toAmount: '2' })),
  ];
  expect(refusals.map(outcome)).toEqual([
    '403 period_closed',
    '404 not_found',
    ...Array(3).fill('400 invalid'),
  ]);
  expect(await balances()).toEqual(['-5.00', '5.00']);
});

test('between currencies the user gives both amounts, and neither is ever converted', async () => {
  await editor.ok('PATCH', there.at, { currency: 'EUR' });
  const { body } = await editor.post('/moves', moveOf('50', here.end(), there.end()));
  expect(body.error.fields.toAmount).toContain('EUR');
  const [out, into] = await move({ toAmount: '46.10' });
  await editor.ok('PATCH', `/entries/${out.id}`, { version: 1, amount: '51' });
  expect(await balances()).toEqual(['-51.00', '46.10']);
  await editor.ok('PATCH', `/entries/${into.id}`, { version: 2, amount: '47', otherSide: { amount: '52' } });
  expect(await balances()).toEqual(['-52.00', '47.00']);
});

test.each([
  ['is in a fund of which they are no member', async () => owner],
  ['is archived', async () => (await editor.ok('PATCH', there.at, { status: 'archived' }), editor)],
  ['is closed', async () => (await there.close('2027-01-31'), editor)],
])('where the other side %s, this side changes only alone, which unlinks them', async (_, putOutOfReach) => {
  const [out, into] = await move();
  const person = await putOutOfReach();
  expect(outcome(await person.patch(`/entries/${out.id}`, { version: 1, amount: '9' }))).toBe(
    '409 move_linked',
  );
  expect(outcome(await person.delete(`/entries/${out.id}?version=1`))).toBe('409 move_linked');
  const { entry } = await person.ok('PATCH', `/entries/${out.id}`, { version: 1, amount: '9', alone: true });
  expect(entry).toMatchObject({ nature: 'move', moveId: null });
  expect(await editor.ok('GET', `/entries/${into.id}`)).toMatchObject({ moveId: null, version: 1 });
  await person.ok('DELETE', `/entries/${out.id}?version=2`);
  expect(await balances()).toEqual(['0.00', '50.00']);
  expect(JSON.stringify(await editor.ok('GET', `${there.at}/activity`))).not.toContain('Amina');
});

test('once the other fund is deleted, this side stands alone', async () => {
  const [out] = await move();
  await editor.ok('DELETE', there.at);
  const { entry, balance } = await owner.ok('PATCH', `/entries/${out.id}`, { version: 1, amount: '8' });
  expect([entry.moveId, balance]).toEqual([null, '-8.00']);
});

test("only a fund's members learn its name", async () => {
  const [out] = await move();
  expect(JSON.stringify(await owner.ok('POST', '/feeds', { today: '2027-01-06' }))).not.toContain('Hidden');
  const paths = ['entries', 'activity', 'entry-changes?since=0', 'export'].map(
    (path) => `${here.at}/${path}`,
  );
  for (const path of [...paths, `/entries/${out.id}/history`, '/dashboard']) {
    const body = await owner.ok('GET', path);
    expect(Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)).not.toContain('Hidden');
  }
  expect(String(await owner.ok('GET', `${here.at}/export`))).toContain('Another fund');
  expect(String(await editor.ok('GET', `${here.at}/export`))).toContain('Hidden savings');
});

test('opposite moves, and edits from opposite sides, do not deadlock', async () => {
  await Promise.all(
    Array.from({ length: 8 }, async (_, index) => {
      const ends = index % 2 ? [here.end(), there.end()] : [there.end(), here.end()];
      for (let round = 0; round < 8; round++) {
        const sides = await recordMove(editor, '1', ...ends);
        await editor.ok('PATCH', `/entries/${sides[round % 2].id}`, { version: 1, amount: 2 + (index % 2) });
      }
    }),
  );
  expect(await balances()).toEqual(['-32.00', '32.00']);
});
