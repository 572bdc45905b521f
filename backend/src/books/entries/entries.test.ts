import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { serverForTests } from '../../testing/server';

const server = serverForTests();
let owner, fund, entries;
beforeEach(async () => {
  owner = await server.signUp();
  fund = await owner.createFund();
  entries = `/funds/${fund.id}/entries`;
});
const balance = async () => (await owner.ok('GET', `/funds/${fund.id}`)).balance;
const EXPENSE = { kind: 'expense', amount: '120.50', date: '2027-01-05' };

describe('recording', () => {
  test('500 in and 120.50 out leave 379.50', async () => {
    await owner.addEntry(fund, { kind: 'income', amount: 500 });
    const { status, body } = await owner.post(entries, EXPENSE);
    expect(status).toBe(201);
    expect(body).toMatchObject({
      balance: '379.50',
      entry: { version: 1, note: null, authorName: 'Amina', memberId: owner.id },
    });
  });

  test('sums stay exact past 2^53 hundredths', async () => {
    for (let count = 0; count < 101; count++)
      await owner.addEntry(fund, { kind: 'income', amount: '999999999999.99' });
    expect(await balance()).toBe('100999999999998.99');
    expect((await owner.ok('GET', `/funds/${fund.id}/totals?q=`)).income).toBe('100999999999998.99');
  });

  test('line items decide the amount, until they are cleared', async () => {
    const lineItems = [{ product: 'Cable', qty: '8.33', unitPrice: '49.50' }];
    const { id, amount } = await owner.addEntry(fund, { amount: '0', lineItems });
    expect(amount).toBe('412.34');
    expect((await owner.ok('PATCH', `/entries/${id}`, { version: 1, amount: '5' })).balance).toBe('-412.34');
    expect((await owner.ok('PATCH', `/entries/${id}`, { version: 2, lineItems: [] })).entry.amount).toBe(
      '412.34',
    );
    expect((await owner.ok('PATCH', `/entries/${id}`, { version: 3, amount: '5' })).balance).toBe('-5.00');
  });

  test('in an edit an absent field stays and null clears', async () => {
    const { id } = await owner.addEntry(fund, { note: 'Roof', beneficiary: 'Ali' });
    const { entry } = await owner.ok('PATCH', `/entries/${id}`, { version: 1, note: null });
    expect(entry).toMatchObject({ note: null, beneficiary: 'Ali', amount: '10.00', version: 2 });
  });

  test.each([
    [{ amount: '0' }, 'amount'],
    [{ amount: '1.005' }, 'amount'],
    [{ amount: '1,50' }, 'amount'],
    [{ amount: '1000000000000' }, 'amount'],
    [{ amount: undefined }, 'amount'],
    [{ date: '2027-02-30' }, 'date'],
    [{ kind: 'gift' }, 'kind'],
    [{ note: 'a\0b' }, 'note'],
    [{ beneficiary: 'x'.repeat(121) }, 'beneficiary'],
    [{ categoryId: randomUUID() }, 'categoryId'],
    [{ memberId: randomUUID() }, 'memberId'],
    [{ lineItems: [{ product: 'A', qty: 'x', unitPrice: '1' }] }, 'lineItems.0.qty'],
    [{ lineItems: [{ product: 'A', qty: '1', unitPrice: '-1' }] }, 'lineItems'],
    [{ lineItems: Array(201).fill({ product: 'A', qty: '1', unitPrice: '1' }) }, 'lineItems'],
  ])('bad input %# is a 400 naming its field', async (fields, field) => {
    const { status, body } = await owner.post(entries, { ...EXPENSE, ...fields });
    expect([status, Object.keys(body.error.fields), await balance()]).toEqual([400, [field], '0.00']);
  });

  test('the currency is fixed once there has been an entry', async () => {
    await owner.ok('PATCH', `/funds/${fund.id}`, { currency: 'eur' });
    await owner.ok('DELETE', `/entries/${(await owner.addEntry(fund)).id}?version=1`);
    expect((await owner.patch(`/funds/${fund.id}`, { currency: 'USD' })).body.error.fields).toHaveProperty(
      'currency',
    );
  });
});

describe('versions', () => {
  test("a stale write, or an edit of a deleted entry, gets the server's copy", async () => {
    const { id } = await owner.addEntry(fund);
    await owner.ok('PATCH', `/entries/${id}`, { version: 1, amount: '12' });
    const stale = await owner.patch(`/entries/${id}`, { version: 1, amount: '13' });
    expect(stale).toMatchObject({
      status: 409,
      body: { error: { code: 'version_conflict' }, entry: { amount: '12.00' } },
    });
    await owner.ok('DELETE', `/entries/${id}?version=2`);
    expect((await owner.patch(`/entries/${id}`, { version: 3, note: 'x' })).body.entry.deleted).toBe(true);
  });

  test('history has one item for each version, newest first', async () => {
    const { id } = await owner.addEntry(fund, { amount: '120.50' });
    await owner.ok('PATCH', `/entries/${id}`, { version: 1, amount: '125' });
    await owner.ok('DELETE', `/entries/${id}?version=2`);
    expect((await owner.listAll(`${entries}?deleted=true`)).map((entry) => entry.id)).toEqual([id]);
    expect((await owner.ok('POST', `/entries/${id}/restore`, { version: 3 })).balance).toBe('-125.00');
    const history = await owner.listAll(`/entries/${id}/history?limit=3`);
    expect(history.map(({ version, snapshot }) => [version, snapshot.amount, snapshot.deleted])).toEqual([
      [4, '125.00', false],
      [3, '125.00', true],
      [2, '125.00', false],
      [1, '120.50', false],
    ]);
  });
});

describe('sending twice', () => {
  test('an id is used once: again by its author is a repeat, anything else is taken', async () => {
    const input = { ...EXPENSE, id: randomUUID() };
    const answers = await Promise.all([owner.post(entries, input), owner.post(entries, input)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 201]);
    const editor = await owner.admit(fund, await server.signUp('Bilal'));
    const elsewhere = await owner.post(`/funds/${(await owner.createFund()).id}/entries`, input);
    expect([(await editor.post(entries, input)).body.error.code, elsewhere.body.error.code]).toEqual([
      'taken',
      'taken',
    ]);
    expect(await balance()).toBe('-120.50');
  });

  test('each keyed write takes effect once and tells the revision at which it did', async () => {
    const twice = async (method, path, body) => {
      const headers = { 'idempotency-key': randomUUID() };
      const [first, second] = [
        await owner.send(method, path, body, headers),
        await owner.send(method, path, body, headers),
      ];
      expect(second).toMatchObject({ status: 200, body: first.body });
      const { applied } = await owner.ok('POST', '/feeds', {
        today: '2027-01-06',
        keys: [headers['idempotency-key'], 'unsent'],
      });
      expect(applied).toEqual([{ key: headers['idempotency-key'], revision: first.body.revision }]);
      return second.body;
    };
    const { entry } = await twice('POST', entries, EXPENSE);
    expect((await twice('PATCH', `/entries/${entry.id}`, { version: 1, amount: '7' })).balance).toBe('-7.00');
    expect((await twice('DELETE', `/entries/${entry.id}?version=2`)).balance).toBe('0.00');
    expect((await twice('POST', `/entries/${entry.id}/restore`, { version: 3 })).entry.version).toBe(4);
  });

  test('a refusal is not remembered, and a key cannot serve two changes', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    const { id } = await owner.addEntry(fund);
    expect((await owner.patch(`/entries/${id}`, { version: 9, note: 'a' }, headers)).status).toBe(409);
    expect((await owner.patch(`/entries/${id}`, { version: 1, note: 'a' }, headers)).status).toBe(200);
    expect((await owner.post(entries, EXPENSE, headers)).body.error.code).toBe('taken');
  });
});

describe('listing', () => {
  test('120 entries of one date each appear once while others are added', async () => {
    const ids = [];
    for (let count = 0; count < 120; count++) ids.unshift((await owner.addEntry(fund)).id);
    const seen = [];
    for (
      let page = await owner.ok('GET', entries);
      ;
      page = await owner.ok('GET', `${entries}?cursor=${page.nextCursor}`)
    ) {
      seen.push(...page.items.map(({ id }) => id));
      await owner.addEntry(fund);
      if (!page.nextCursor) break;
    }
    expect(seen).toEqual(ids);
  });

  test('an empty parameter is an absent one', async () => {
    await owner.addEntry(fund);
    expect((await owner.ok('GET', `${entries}?cursor=&limit=&kind=&from=&to=`)).items).toHaveLength(1);
    expect((await owner.ok('GET', `/funds/${fund.id}/reports?group=&from=&to=`)).totals.net).toBe('-10.00');
  });

  test('search is literal and ignores case and accents', async () => {
    await owner.addEntry(fund, { beneficiary: 'Ремонт', amount: '1' });
    await owner.addEntry(fund, { note: 'Café', amount: '2' });
    await owner.addEntry(fund, { invoiceNo: '100% a_b', amount: '3' });
    await owner.addEntry(fund, { lineItems: [{ product: '1000 axb!', qty: '1', unitPrice: '4' }] });
    const found = async (q) =>
      (await owner.listAll(`${entries}?q=${encodeURIComponent(q)}`)).map(({ amount }) => amount);
    const results = await Promise.all(['ремонт', 'cafe', '100%', 'A_B', 'b!'].map(found));
    expect(results).toEqual([['1.00'], ['2.00'], ['3.00'], ['3.00'], ['4.00']]);
  });

  test('past beneficiaries come most used first, once each, and go with their last entry', async () => {
    for (const beneficiary of ['Café Nero', 'cafeteria', 'Cafeteria'])
      await owner.addEntry(fund, { beneficiary });
    await owner.ok(
      'DELETE',
      `/entries/${(await owner.addEntry(fund, { beneficiary: 'Cafe typo' })).id}?version=1`,
    );
    expect(await owner.listAll(`/funds/${fund.id}/beneficiaries?q=cafe&limit=1`)).toEqual([
      { name: 'Cafeteria' },
      { name: 'Café Nero' },
    ]);
  });

  test('past products are found by any of their words, most used first', async () => {
    for (const product of ['Bulb holder', 'LED bulb', 'LED bulb', 'Switch'])
      await owner.addEntry(fund, { lineItems: [{ product, qty: '1', unitPrice: '2' }] });
    expect(await owner.listAll(`/funds/${fund.id}/products?q=bulb&limit=1`)).toEqual([
      { name: 'LED bulb' },
      { name: 'Bulb holder' },
    ]);
  });

  test('a deleted category leaves its entries, and late ones, uncategorised at the same version', async () => {
    const categoryId = await owner.categoryId(fund, 'Food');
    const { id } = await owner.addEntry(fund, { categoryId });
    await owner.ok('DELETE', `/categories/${categoryId}`);
    expect(await owner.ok('GET', `/entries/${id}`)).toMatchObject({ categoryId: null, version: 1 });
    expect((await owner.addEntry(fund, { categoryId })).categoryId).toBeNull();
    expect((await owner.ok('GET', `/funds/${fund.id}/totals?categoryId=none`)).count).toBe(2);
  });
});
