import { entryInput } from '@fundbook/shared';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { anyEntry } from '../../testing/arbitraries';
import { fileForm, importFile, longStatement, previewOf, whenEnded } from '../../testing/imports';
import { addInBulk, serverForTests } from '../../testing/server';
import { laterAs, outcome } from '../../testing/sharing';
import { sweepImports } from './storage/sweep';

const server = serverForTests({ LOG_LEVEL: 'silent' });

let owner, fund, at;
beforeEach(async () => {
  owner = await server.signUp();
  fund = await owner.createFund();
  at = `/funds/${fund.id}`;
});

const HEADINGS = 'Date,Payee,Amount';
const balance = async () => (await owner.ok('GET', at)).balance;
const entries = () => owner.listAll(`${at}/entries`);
const statuses = async ({ id }) =>
  (await owner.listAll(`/imports/${id}/rows?limit=2`)).map(({ status }) => status).join();
const commit = ({ id }) => owner.post(`/imports/${id}/commit`);
const undo = ({ id }) => owner.post(`/imports/${id}/undo`);
const asked = ({ questions }) => questions.map(({ about }) => about);
const stored = (table) =>
  server.services.db.direct.selectFrom(table).selectAll().where('fundId', '=', fund.id).execute();

test('a preview writes nothing, the result equals it, and Activity has one line for it and one for its undo', async () => {
  await owner.ok('POST', `${at}/people`, { name: 'Zoë' });
  const before = await owner.ok('GET', at);
  const preview = await previewOf(owner, fund, [
    'Date,Details,Category,Member,In,Out,Balance',
    ',Brought forward,,,,,100.00',
    '14/03/2026,March,Dues,ZOE,50,,150.00',
    '14/03/2026,March,dues,Flat 2,50,,200.00',
    '15/03/2026,Bread,FOOD,,,7.50,192.50',
    'Total,,,,100,7.50',
  ]);
  expect(preview).toMatchObject({
    status: 'preview',
    questions: [],
    balanceAfter: '192.50',
    reading: { columns: { date: 0, amount: null, income: 4, expense: 5, balance: 6 }, dateOrder: 'dmy' },
    makes: { categories: ['Dues'], people: ['Flat 2'] },
    runningBalance: { agrees: true, breaksAt: null },
  });
  expect(await statuses(preview)).toBe('new,new,new,new,skipped');
  expect(await owner.ok('GET', at)).toEqual(before);

  const twice = await Promise.all([commit(preview), commit(preview)]);
  expect(twice.map(outcome)).toEqual(['200', '200']);
  const [bread, ...others] = await entries();
  expect([bread, ...others]).toMatchObject([
    { beneficiary: 'Bread', categoryName: 'Food', memberId: owner.id, kind: 'expense' },
    { memberName: 'Flat 2', categoryName: 'Dues' },
    { memberName: 'Zoë', categoryName: 'Dues' },
    { nature: 'opening', amount: '100.00', date: '2026-03-14' },
  ]);
  expect(await balance()).toBe('192.50');

  await owner.ok('PATCH', `/entries/${bread.id}`, { version: 1, amount: '8' });
  await owner.addEntry(fund);
  expect((await owner.ok('GET', `/imports/${preview.id}`)).editedCount).toBe(1);
  for (const _ of [1, 2])
    expect((await undo(preview)).body, `undo ${_}`).toMatchObject({
      status: 'undone',
      balanceAfter: '-10.00',
    });
  for (const limit of [1, 2, 50]) {
    expect((await owner.listAll(`${at}/activity?limit=${limit}`)).map(({ event }) => event.type).join()).toBe(
      'import_undone,entry_added,entry_changed,import_done,people_added,fund_created',
    );
  }
});

test.each([
  ['en', ''],
  ['ar', ''],
  ['en', 'decimalMark=,'],
  ['en', 'format=xlsx'],
  ['ar', 'format=xlsx'],
])('an export in %s comes back as the same books %s', async (language, style) => {
  const [cash, flat, elsewhere] = [
    await owner.ok('POST', `${at}/places`, { name: 'Cash', opening: { amount: '-20', date: '2025-06-01' } }),
    await owner.ok('POST', `${at}/people`, { name: 'شقة ١٢' }),
    await owner.createFund(),
  ];
  const categoryId = (await owner.ok('POST', `${at}/categories`, { name: '=Lift' })).id;
  const guest = await owner.ok('POST', `${at}/people`, { name: '=Guest: 1 | 2' });
  const odd = [
    { beneficiary: 'Total', note: "'=1+1;-2\r\n@x  y", invoiceNo: '00123', categoryId, memberId: flat.id },
    { amount: '0.05', shares: [flat, owner].map(({ id }) => ({ personId: id, weight: '1' })) },
    {
      shares: [
        { personId: guest.id, weight: '2' },
        { personId: owner.id, weight: '1' },
      ],
    },
    { beneficiary: 'Opening balance', memberId: 'none', placeId: cash.id },
    { placeId: flat.id, lineItems: [{ product: '-a: 1 × 2 | b', qty: '2', unitPrice: '3.00' }] },
  ];
  await owner.addEntry(fund, { nature: 'opening', kind: 'income', amount: '8400', date: '2025-01-01' });
  await addInBulk(server, owner, fund, [
    ...fc.sample(anyEntry, { seed: 1, numRuns: 40 }).map((entry) => entryInput.parse(entry)),
    ...odd,
  ]);
  for (const to of [
    { fundId: fund.id, placeId: cash.id },
    { fundId: fund.id, placeId: flat.id },
    { fundId: elsewhere.id },
  ])
    await owner.ok('POST', '/moves', {
      amount: '5',
      date: '2026-05-05',
      from: { fundId: fund.id },
      to,
      note: 'Float',
    });

  const file = (await owner.get(`${at}/export?${style}`, { 'accept-language': language })).body;
  const copy = await owner.createFund();
  expect(await importFile(owner, copy, file)).toMatchObject({
    status: 'done',
    balanceAfter: await balance(),
  });
  async function booksOf({ id }) {
    const places = await owner.listAll(`/funds/${id}/places`);
    const people = await owner.listAll(`/funds/${id}/people`);
    const fields = 'date kind amount nature categoryName memberName beneficiary invoiceNo note'.split(' ');
    return (await owner.listAll(`/funds/${id}/entries`)).map((entry) => [
      ...fields.map((field) => entry[field]),
      entry.shares.map(({ personId, amount }) => [
        people.find((person) => person.id === personId).name,
        amount,
      ]),
      entry.lineItems.map(({ product, qty, unitPrice }) => [product, qty, unitPrice]),
      ...[entry.placeId, entry.otherSide?.placeId].map(
        (placeId) => places.find((place) => place.id === placeId)?.name,
      ),
    ]);
  }
  expect(await booksOf(copy)).toEqual(await booksOf(fund));
  expect(
    (await owner.listAll(`/funds/${copy.id}/categories`)).filter(({ paysDues }) => paysDues),
  ).toHaveLength(1);
  expect((await previewOf(owner, fund, file)).counts).toMatchObject({
    new: 0,
    similar: 0,
    unreadable: 0,
    // A workbook's two lines of title.
    skipped: style === 'format=xlsx' ? 2 : 0,
  });
  const [{ id }] = await owner.listAll(`/funds/${copy.id}/imports`);
  expect([(await undo({ id })).body.balanceAfter, await booksOf(copy)]).toEqual(['0.00', []]);
});

describe('rows that the books have', () => {
  const [coffee, rent] = ['2026-03-14,Coffee,-3.00', '2026-03-20,Rent,-500.00'];

  test('the same file twice adds nothing, even after edits, and an overlapping one adds the rest', async () => {
    await importFile(owner, fund, [HEADINGS, coffee, coffee, rent]);
    const [edited] = await entries();
    await owner.ok('PATCH', `/entries/${edited.id}`, {
      version: 1,
      amount: '450',
      date: '2026-09-09',
      beneficiary: 'Landlord',
    });
    expect((await importFile(owner, fund, [HEADINGS, coffee, coffee, rent])).adding.count).toBe(0);
    const overlapping = await importFile(owner, fund, [
      HEADINGS,
      '2026-04-20,Rent,-500.00',
      rent,
      coffee,
      coffee,
      coffee,
    ]);
    expect([overlapping.counts.duplicate, await balance()]).toEqual([3, '-959.00']);
  });

  test('any overlapping statements give each payment once', async () => {
    await server.grantPremium(owner);
    const anyPayments = fc.array(
      fc.tuple(fc.integer({ min: 10, max: 19 }), fc.constantFrom('Shop,-3', 'Shop,-4', 'Café,-3')),
      { minLength: 4 },
    );
    const anyWindows = fc.array(fc.tuple(fc.integer({ min: 10, max: 19 }), fc.nat(6)), { maxLength: 3 });
    const property = fc.asyncProperty(anyPayments, anyWindows, async (payments, windows) => {
      const books = await owner.createFund();
      for (const [first, days] of [...windows, [10, 9]]) {
        const rows = payments
          .filter(([day]) => day >= first && day <= first + days)
          .map((row) => `2026-03-${row}`);
        if (rows.length > 0) await importFile(owner, books, [HEADINGS, ...rows], { similar: 'add' });
      }
      const added = await owner.listAll(`/funds/${books.id}/entries`);
      expect(
        added.map(({ date, beneficiary, amount }) => `${date.slice(8)},${beneficiary},${-amount}`).sort(),
      ).toEqual(payments.map(String).sort());
    });
    await fc.assert(property, { seed: 1, numRuns: 8 });
  });

  test('a similar row waits for the user, and another person’s payment is no duplicate', async () => {
    await owner.addEntry(fund, { date: '2026-03-17', amount: '3' });
    await owner.addEntry(fund, { date: '2026-03-24', amount: '500' });
    const preview = await previewOf(owner, fund, [HEADINGS, coffee, coffee, rent]);
    expect([await statuses(preview), asked(preview), outcome(await commit(preview))]).toEqual([
      'similar,new,new',
      ['similar'],
      '400 invalid',
    ]);
    expect((await owner.ok('PATCH', `/imports/${preview.id}`, { similar: 'skip' })).balanceAfter).toBe(
      '-1006.00',
    );

    await importFile(owner, fund, ['Date,Flat,Income', '2026-05-01,Flat 1,50']);
    expect(
      await statuses(
        await previewOf(owner, fund, ['Date,Flat,Income', '2026-05-01,Flat 2,50', '2026-05-01,Flat 1,50']),
      ),
    ).toBe('new,duplicate');
  });

  test('a preview that the fund has overtaken is never added twice', async () => {
    const [same, wider] = [
      await previewOf(owner, fund, [HEADINGS, coffee]),
      await previewOf(owner, fund, [HEADINGS, coffee, rent]),
    ];
    await importFile(owner, fund, [HEADINGS, coffee]);
    expect([outcome(await commit(same)), outcome(await commit(wider)), await statuses(wider)]).toEqual([
      '200',
      '409 version_conflict',
      'duplicate,new',
    ]);
    await owner.addEntry(fund);
    expect((await commit(wider)).body.balanceAfter).toBe('-513.00');
  });
});

test('questions and unreadable rows hold the import back, in the reader’s language, and the fund remembers the answers', async () => {
  const preview = await previewOf(owner, fund, [HEADINGS, '03/04/2026,Grocer,5', '05/04/2026,Grocer,five']);
  expect(preview.questions).toMatchObject([
    { about: 'dateOrder', message: 'Does 03/04/2026 mean April 3, 2026 or March 4, 2026?' },
    { about: 'positiveIs' },
  ]);
  const path = `/imports/${preview.id}`;
  expect(
    (await owner.get(`${path}/rows?status=unreadable`, { 'accept-language': 'ar' })).body.items,
  ).toMatchObject([{ line: 3, reason: expect.stringMatching(/five.*مبلغ/) }]);
  for (const wrong of [
    { columns: { date: 9 } },
    { encoding: 'morse' },
    { placeId: 'nowhere' },
    { dateOrder: 'ydm' },
  ])
    expect(outcome(await owner.patch(path, wrong))).toBe('400 invalid');
  await owner.ok('PATCH', path, { dateOrder: 'dmy', positiveIs: 'expense' });
  expect((await commit(preview)).body.error.message).toMatch(/^Line 3 .*“five”/);
  await owner.ok('PATCH', path, { skipLines: [3] });
  expect((await commit(preview)).body.balanceAfter).toBe('-5.00');

  const [{ id }] = await entries();
  const usual = {
    categoryId: await owner.categoryId(fund, 'Food'),
    memberId: (await owner.ok('POST', `${at}/people`, { name: 'Cook' })).id,
  };
  await owner.ok('PATCH', `/entries/${id}`, { version: 1, ...usual });
  await importFile(owner, fund, [HEADINGS, '01/05/2026,GROCER,7']);
  await importFile(owner, fund, [HEADINGS, '06/20/2026,Gift,9', '06/21/2026,Fee,-1']);
  expect(await entries()).toMatchObject([
    { kind: 'expense' },
    { kind: 'income', categoryId: null },
    { date: '2026-05-01', kind: 'expense', ...usual },
    {},
  ]);
});

test('rows inside the starting balance leave the balance as it is, and an undo puts it back', async () => {
  const opening = await owner.addEntry(fund, {
    nature: 'opening',
    kind: 'income',
    amount: '100',
    date: '2026-03-01',
  });
  const january = [HEADINGS, '2026-01-01,Opening balance,10', '2026-01-05,Dues,130', '2026-01-09,Lamp,-30'];
  expect(asked(await previewOf(owner, fund, january))).toEqual(['beforeOpening']);
  const first = await importFile(owner, fund, january, { beforeOpening: 'inside' });
  expect([first.balanceAfter, await statuses(first)]).toEqual(['100.00', 'skipped,new,new']);
  await undo(first);
  expect(await entries()).toMatchObject([{ id: opening.id, amount: '100.00', date: '2026-03-01' }]);

  const again = await importFile(owner, fund, january, { beforeOpening: 'inside' });
  await importFile(owner, fund, [HEADINGS, '2026-02-05,Lamp,-40', '2026-03-05,Lamp,-1'], {
    beforeOpening: 'inside',
  });
  expect([await balance(), (await undo(again)).body.balanceAfter]).toEqual(['99.00', '99.00']);
});

test('a closed period and a reconciliation stop an import and an undo', async () => {
  const done = await importFile(owner, fund, [HEADINGS, '2026-03-14,Lamp,-5']);
  const preview = await previewOf(owner, fund, [HEADINGS, '2026-03-20,Bulb,-6', '2026-04-20,Bulb,-7']);
  await owner.ok('PATCH', at, { closedThrough: '2026-03-31' });
  expect([outcome(await commit(preview)), outcome(await undo(done)), await statuses(preview)]).toEqual([
    '403 period_closed',
    '403 period_closed',
    'unreadable,new',
  ]);
  await owner.ok('PATCH', at, { closedThrough: null });
  await owner.ok('POST', `${at}/reconciliations`, {
    placeId: fund.id,
    date: '2026-03-31',
    balance: '-5',
    entryIds: (await entries()).map(({ id }) => id),
  });
  expect([outcome(await undo(done)), await balance()]).toEqual(['403 entry_reconciled', '-5.00']);
});

test('an import that cannot finish takes back all that it wrote', async () => {
  // Room for 1,500 of its rows below the limit on a fund's turnover.
  const nearlyFull = {
    income: 9_000_000_000_000_000_000n,
    expense: 9_000_000_000_000_000_000n - 125n * 1500n,
  };
  await server.services.db.write((tx) =>
    tx
      .updateTable('funds')
      .set({ ...nearlyFull, balance: 125n * 1500n })
      .where('id', '=', fund.id)
      .execute(),
  );
  const state = () =>
    Promise.all([
      owner.ok('GET', at),
      owner.ok('GET', `${at}/reports`),
      ...['entries', 'events', 'categories'].map(stored),
    ]);
  const before = await state();
  expect(await importFile(owner, fund, longStatement(2000))).toMatchObject({
    status: 'failed',
    failure: expect.stringContaining('at most'),
  });
  expect(await state()).toEqual(before);
});

test('while a long import runs, its fund shows all of it or none, and other funds go on', async () => {
  const other = await owner.createFund();
  const { body: running } = await commit(await previewOf(owner, fund, longStatement(9000)));
  expect(running).toMatchObject({ status: 'running', progress: { total: 9000 } });
  const seen = owner.get(at);
  await owner.addEntry(other);
  expect([undefined, '-11250.00']).toContain((await seen).body.balance);
  expect(await whenEnded(owner, running)).toMatchObject({ status: 'done', balanceAfter: '-11250.00' });
});

test('a file past a limit is refused by name, and leaves nothing', async () => {
  const bomb = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(250_000) }));
  bomb.writeUInt32LE(201 * 2 ** 20, bomb.indexOf('PK\x01\x02') + 24);
  for (const [file, limit] of [
    [bomb, '200 MB'],
    [Buffer.alloc(20 * 2 ** 20 + 1, 'a'), '20 MB'],
    [longStatement(100_200), '100,000 rows'],
  ]) {
    const { status, body } = await owner.post(`${at}/imports`, fileForm(file));
    expect([status, body.error.message]).toEqual([413, expect.stringContaining(limit)]);
  }
  expect(await stored('importParts')).toEqual([]);
});

test('a file goes when it is imported, left for a day, or its fund is deleted', async () => {
  const secret = [HEADINGS, '2026-03-14,Lamp,-5'];
  const files = async () => (await stored('importParts')).filter(({ statuses }) => !statuses).length;
  await importFile(owner, fund, secret);
  const left = await previewOf(owner, fund, secret);
  await sweepImports(server.services);
  expect(await files()).toBe(1);

  const [later] = await laterAs(server, 25 * 3_600_000, owner);
  expect(outcome(await later.get(`/imports/${left.id}`))).toBe('404 not_found');
  await sweepImports(server.services);
  expect([await stored('importParts'), (await stored('imports')).length]).toEqual([[], 1]);
  await previewOf(later, fund, secret);
  await later.ok('DELETE', at);
  await expect.poll(async () => [...(await stored('importParts')), ...(await stored('imports'))]).toEqual([]);
});
