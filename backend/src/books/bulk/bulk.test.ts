import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { booksOf, recordMove } from '../../testing/places';
import { addInBulk, serverForTests } from '../../testing/server';
import { outcome, sharedFund } from '../../testing/sharing';

const server = serverForTests();

async function untidyBooks() {
  const {
    owner,
    members: [editor],
    fund,
    at,
  } = await sharedFund(server, 'editor');
  const bodyOf = (entries, what, more) => ({
    ...(typeof what === 'string' ? { action: what } : { action: 'edit', set: what }),
    entries: entries.map(({ id, version }) => ({ id, version })),
    ...more,
  });
  return {
    ...booksOf(owner, fund),
    ...{ owner, editor, fund, bodyOf },
    change: (entries, what, { by = owner, ...more } = {}) =>
      by.post(`${at}/bulk-changes`, bodyOf(entries, what, more)),
    undo: ({ body: { revision } }, by = owner) => by.post(`${at}/undo`, { revision }),
    list: (query = '') => owner.listAll(`${at}/entries?limit=200&${query}`),
  };
}

test('a thousand entries change together as one line of Activity, once, and are undone', async () => {
  const { owner, fund, at, bodyOf, change, undo, list } = await untidyBooks();
  await addInBulk(
    server,
    owner,
    fund,
    Array(1001).fill({ kind: 'expense', amount: '1.00', date: '2027-01-05' }),
  );
  const [entries, categoryId] = [await list(), await owner.categoryId(fund, 'Food')];
  expect((await change(entries, 'delete')).body.error.fields.entries).toMatch(/At most 1,000/);

  const key = { 'idempotency-key': randomUUID() };
  const send = () => owner.post(`${at}/bulk-changes`, bodyOf(entries.slice(1), { categoryId }), key);
  const done = await send();
  expect([done.body.count, (await send()).body]).toEqual([1000, done.body]);
  const inFood = async () => (await owner.ok('GET', `${at}/totals?categoryId=${categoryId}`)).count;
  expect(await inFood()).toBe(1000);
  expect((await owner.ok('GET', `${at}/activity?limit=2`)).items).toMatchObject([
    { event: { type: 'bulk_edit', count: 1000, set: { categoryName: 'Food' } } },
    { event: { type: 'entry_added' } },
  ]);
  expect(await owner.listAll(`${at}/activity?limit=200&within=${done.body.revision}`)).toHaveLength(1001);
  expect(await owner.listAll(`/entries/${entries[1].id}/history`)).toHaveLength(2);

  expect((await undo(done)).body.count).toBe(1000);
  expect([await inFood(), (await undo(done)).body.count]).toEqual([0, 0]);
});

test('merging beneficiaries is undone to each spelling, and what was edited since stays', async () => {
  const { owner, fund, change, undo, list, report } = await untidyBooks();
  const entries = [];
  for (const beneficiary of ['TESCO 123', 'TESCO 456', null, 'Tesco'])
    entries.push(await owner.addEntry(fund, { beneficiary }));
  const done = await change(entries, { beneficiary: 'Tesco' });
  expect(done.body.count).toBe(3);
  expect((await report({ group: 'beneficiary' })).rows).toMatchObject([{ label: 'Tesco', expense: '40.00' }]);
  await owner.ok('PATCH', `/entries/${entries[0].id}`, { version: 2, note: 'Kept' });
  await owner.ok('PATCH', `/entries/${entries[1].id}`, { version: 2, beneficiary: 'Aldi' });
  await undo(done);
  expect((await list()).reverse()).toMatchObject([
    { beneficiary: 'TESCO 123', note: 'Kept' },
    { beneficiary: 'Aldi' },
    { beneficiary: null },
    { beneficiary: 'Tesco', version: 1 },
  ]);
});

test('one entry that cannot change stops them all, and is named with its cause', async () => {
  const { owner, editor, fund, at, addPlace, close, change, undo, opening } = await untidyBooks();
  const bank = await addPlace('Bank', { amount: '5', date: '2026-06-01' });
  const [free, closed, ticked] = await Promise.all(
    [{}, { date: '2026-01-31' }, { amount: '7' }].map((fields) => editor.addEntry(fund, fields)),
  );
  const [owners, foreign] = [await owner.addEntry(fund), await editor.addEntry(await editor.createFund())];
  const byOwner = await change([owners], { beneficiary: 'Lift' });
  await owner.ok('POST', `${at}/reconciliations`, {
    placeId: fund.id,
    date: '2027-01-05',
    balance: '-7',
    entryIds: [ticked.id],
  });
  const { revision } = await close('2026-01-31');

  for (const [entry, what, answer, words] of [
    [{ ...owners, version: 2 }, 'delete', '403 forbidden', /someone else recorded/],
    [closed, { memberId: owner.id }, '403 period_closed', /Jan 31, 2026.*closed/],
    [ticked, { placeId: bank.id }, '403 entry_reconciled', /7\.00.*reconciled/],
    [{ ...ticked, version: 0 }, { memberId: owner.id }, '409 version_conflict', /has changed/],
    [await opening(), { memberId: owner.id }, '400 invalid', /one at a time/],
    [foreign, 'delete', '404 not_found', /not found/],
  ]) {
    const refused = await change([free, entry], what, { by: editor });
    expect([outcome(refused), refused.body.error.message]).toEqual([answer, expect.stringMatching(words)]);
    expect(refused.body.entryId).toBe(entry === foreign ? undefined : entry.id);
  }
  expect(outcome(await undo(byOwner, editor))).toBe('403 forbidden');
  expect(outcome(await undo({ body: { revision } }))).toBe('400 invalid');
  expect((await owner.ok('GET', at)).revision).toBe(revision);
  expect((await change([free, ticked], { memberId: owner.id }, { by: editor })).body.count).toBe(2);
});

test('moves are deleted and brought back whole, whichever sides are chosen', async () => {
  const { owner, addPlace, end, change, undo, balances, list } = await untidyBooks();
  const reserve = booksOf(owner, await owner.createFund());
  await recordMove(owner, '30', end(), end(await addPlace('Cash')));
  await recordMove(owner, '500', end(), reserve.end());
  const done = await change(await list(), 'delete');
  expect([done.body.count, await balances(), await reserve.balance()]).toEqual([
    3,
    { Main: '0.00', Cash: '0.00' },
    '0.00',
  ]);
  await undo(await undo(done));
  await change(await list('deleted=true'), 'restore');
  expect([await balances(), await reserve.balance()]).toEqual([{ Main: '-530.00', Cash: '30.00' }, '500.00']);
});

test.each(['100', '-20'])(
  'a starting balance of %s that a change of place corrected is put back by its undo',
  async (amount) => {
    const { owner, fund, addPlace, change, undo, balances, opening } = await untidyBooks();
    const { id: placeId } = await addPlace('Bank', { amount, date: '2027-02-01' });
    const entries = [await owner.addEntry(fund), await owner.addEntry(fund)];
    expect((await change(entries, { placeId })).body.error.fields).toHaveProperty('beforeOpening');
    const done = await change(entries, { placeId }, { beforeOpening: 'inside' });
    expect(await balances()).toEqual({ Main: '0.00', Bank: `${amount}.00` });
    await undo(done);
    expect([await balances(), (await opening()).date]).toEqual([
      { Main: '-20.00', Bank: `${amount}.00` },
      '2027-02-01',
    ]);
  },
);
