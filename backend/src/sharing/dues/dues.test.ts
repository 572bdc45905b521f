import fc from 'fast-check';
import { expect, test } from 'vitest';
import { duesFund } from '../../testing/dues';
import { serverForTests } from '../../testing/server';
import { outcome } from '../../testing/sharing';

const server = serverForTests();
const fieldsOf = ({ status, body }) => [status, ...Object.keys(body.error?.fields ?? {})];

test('dues of 50 and then 60, a levy of 200 and payments of 170 leave 240 owing since the levy', async () => {
  const {
    owner,
    at,
    ids: [flat],
    setUp,
    charge,
    pay,
    read,
  } = await duesFund(server, ['Flat 1']);
  await setUp([
    { personId: flat, amount: '50' },
    { personId: flat, amount: 60, from: '2027-04-01' },
  ]);
  await charge(flat, '200', '2027-02-10');
  await pay(flat, '50', '2027-01-05');
  await pay(flat, '120', '2027-03-01');

  const people = await owner.listAll(`${at}/people?today=2027-04-15`);
  expect(people).toMatchObject([
    { id: owner.id, userId: owner.id, name: 'Amina', arrears: '0.00', owingSince: null },
    {
      id: flat,
      name: 'Flat 1',
      userId: null,
      charged: '410.00',
      paid: '170.00',
      arrears: '240.00',
      owingSince: '2027-02-10',
      pocket: '0.00',
    },
  ]);
  expect(await read(flat, '2027-01-31')).toMatchObject({ charged: '50.00', paid: '50.00', owingSince: null });
  expect((await owner.ok('GET', at)).balance).toBe('170.00');
  expect(String(await owner.ok('GET', `${at}/arrears?today=2027-04-15`))).toContain(
    'Flat 1,410.00,170.00,240.00,0.00,2027-02-10',
  );

  await charge(flat, '-130', '2027-04-02');
  expect(await read(flat)).toMatchObject({ charged: '280.00', arrears: '110.00', owingSince: '2027-03-01' });
});

test('only ordinary income in a marked category is a payment, and history counts once it is marked', async () => {
  const {
    owner,
    fund,
    ids: [flat],
    charge,
    pay,
    read,
    duesCategory,
  } = await duesFund(server, ['Flat 1']);
  const donations = await owner.categoryId(fund, 'Donations');
  await charge(flat, '100', '2027-01-01');
  const dues = await duesCategory();
  expect(dues).toMatchObject({ name: 'Dues', kind: 'income' });

  await pay(flat, '1', '2027-01-02', { kind: 'expense' });
  await pay(flat, '2', '2027-01-02', { categoryId: donations });
  await pay(flat, '4', '2027-05-01');
  await owner.ok('DELETE', `/entries/${(await pay(flat, '8', '2027-01-02')).id}?version=1`);
  await pay(flat, '16', '2027-01-02', { placeId: owner.id });
  await pay(flat, '32', '2027-01-01', { nature: 'opening' });
  expect((await read(flat)).paid).toBe('16.00');
  expect((await read(owner.id)).pocket).toBe('16.00');

  await owner.ok('PATCH', `/categories/${donations}`, { paysDues: true });
  expect((await read(flat)).paid).toBe('18.00');
  expect((await owner.ok('PATCH', `/categories/${dues.id}`, { name: 'Fees' })).paysDues).toBe(true);
  expect(outcome(await owner.delete(`/categories/${dues.id}`))).toBe('400 invalid');
});

test('the first charge marks a category that is already called Dues, and only the owner marks one', async () => {
  const {
    owner,
    fund,
    at,
    members: [editor],
    ids: [flat],
    setUp,
    read,
  } = await duesFund(server, ['Flat 1'], 'editor');
  expect(outcome(await editor.post(`${at}/categories`, { name: 'Fees', paysDues: true }))).toBe(
    '403 forbidden',
  );
  const { id: categoryId } = await editor.ok('POST', `${at}/categories`, { name: 'dues' });
  await owner.addEntry(fund, { kind: 'income', memberId: flat, categoryId });
  await setUp([{ personId: flat, amount: '50' }]);
  expect((await read(flat)).paid).toBe('10.00');
});

test('a levy counts what was already paid into a category of its own', async () => {
  const {
    owner,
    fund,
    at,
    ids: [flat],
    setUp,
    read,
  } = await duesFund(server, ['Flat 1']);
  await setUp([{ personId: flat, amount: '50' }]);
  const { id: categoryId } = await owner.ok('POST', `${at}/categories`, { name: 'Roof levy' });
  await owner.addEntry(fund, {
    kind: 'income',
    amount: '300',
    date: '2027-01-05',
    memberId: flat,
    categoryId,
  });
  const lines = [{ personId: flat, amount: '300' }];
  await owner.ok('POST', `${at}/charges`, { label: 'Roof', date: '2027-01-02', categoryId, lines });
  expect((await read(flat, '2027-01-31')).arrears).toBe('50.00');
});

test('rates are replaced whole or changed one by one, and a sale leaves the debt with the seller', async () => {
  const {
    owner,
    at,
    ids: [seller, buyer],
    setUp,
    pay,
    read,
    eventTypes,
  } = await duesFund(server, ['Seller', 'Buyer']);
  const { id } = await setUp([{ personId: buyer, amount: '1' }]);
  await owner.ok('PATCH', `/dues/${id}`, { rates: [{ personId: seller, amount: '50' }] });
  await owner.ok('PATCH', `/dues/${id}`, {
    rateChanges: [{ personId: seller, amount: '60', from: '2027-04-01' }],
  });
  for (let time = 0; time < 2; time++)
    await owner.ok('PATCH', `${at}/people/${seller}`, {
      retired: true,
      duesStopOn: '2027-02-15',
      successorId: buyer,
    });
  expect(await read(buyer)).toMatchObject({ arrears: '110.00', owingSince: '2027-03-01' });
  await pay(seller, '70', '2027-04-10');
  expect(await read(seller)).toMatchObject({ retired: true, arrears: '30.00' });

  await owner.ok('PATCH', `/dues/${id}`, { endsOn: '2027-03-01' });
  expect((await read(buyer)).charged).toBe('50.00');
  await owner.ok('DELETE', `/dues/${id}`);
  expect((await read(seller)).arrears).toBe('-70.00');
  expect((await eventTypes()).filter((type) => type.startsWith('dues_'))).toEqual([
    'dues_deleted',
    ...Array(4).fill('dues_changed'),
    'dues_added',
  ]);
});

test('a one-off charge is listed, edited and deleted', async () => {
  const {
    owner,
    at,
    ids: [one, two],
    charge,
    read,
  } = await duesFund(server, ['Flat 1', 'Flat 2']);
  const [older, newer] = [await charge(one, '5', '2027-01-01'), await charge(one, '200', '2027-02-10')];
  expect(await owner.listAll(`${at}/charges?limit=1`)).toEqual([newer, older]);
  await owner.ok('PATCH', `/charges/${newer.id}`, {
    date: '2027-03-01',
    lines: [{ personId: two, amount: '20' }],
  });
  await owner.ok('DELETE', `/charges/${older.id}`);
  expect([await read(one), await read(two)]).toMatchObject([
    { arrears: '0.00' },
    { arrears: '20.00', owingSince: '2027-03-01' },
  ]);
});

test('bad input is refused by its field, and changes nothing', async () => {
  const {
    owner,
    at,
    ids: [personId],
  } = await duesFund(server, ['Flat 1']);
  const {
    ids: [foreign],
  } = await duesFund(server, ['Flat 1']);
  const { revision } = await owner.ok('GET', at);
  const line = { personId, amount: '5' };
  const plan = (fields) =>
    owner.post(`${at}/dues`, {
      name: 'Dues',
      every: 'month',
      startsOn: '2027-01-01',
      rates: [line],
      ...fields,
    });
  const charge = (...lines) => owner.post(`${at}/charges`, { label: 'Roof', date: '2027-01-01', lines });
  for (const [answer, field] of [
    [plan({ every: 'day' }), 'every'],
    [plan({ endsOn: '2026-12-31' }), 'endsOn'],
    [plan({ rates: [{ personId, amount: '-1' }] }), 'rates.0.amount'],
    [plan({ rates: [line, { ...line, personId: foreign }] }), 'rates.1.personId'],
    [plan({ rates: [line, line] }), 'rates.1.personId'],
    [plan({ categoryId: 'unknown' }), 'categoryId'],
    [charge(), 'lines'],
    [charge({ personId, amount: '0' }), 'lines.0.amount'],
    [charge({ personId: 'none', amount: '1' }), 'lines.0.personId'],
  ])
    expect(fieldsOf(await answer)).toEqual([400, field]);
  expect((await owner.ok('GET', at)).revision).toBe(revision);
});

test('nothing changes the arrears of a closed period', async () => {
  const {
    owner,
    at,
    ids: [flat, twin, fresh],
    setUp,
    charge,
    pay,
    read,
    duesCategory,
  } = await duesFund(server, ['Flat 1', 'Flat one', 'New']);
  const rates = [{ personId: flat, amount: '50' }];
  const plan = await setUp(rates);
  const [levy, later] = [await charge(flat, '200', '2027-02-10'), await charge(flat, '1', '2027-03-10')];
  await pay(twin, '50', '2027-01-05');
  await owner.ok('PATCH', at, { closedThrough: '2027-02-15' });
  const closed = await read(flat, '2027-02-15');

  const rise = (from) =>
    owner.patch(`/dues/${plan.id}`, { rates: [...rates, { personId: flat, amount: '60', from }] });
  for (const answer of [
    await rise('2027-02-01'),
    await owner.patch(`/dues/${plan.id}`, { every: 'quarter' }),
    await owner.patch(`/dues/${plan.id}`, { endsOn: '2027-01-31' }),
    await owner.delete(`/dues/${plan.id}`),
    await owner.post(`${at}/dues`, plan),
    await owner.post(`${at}/charges`, levy),
    await owner.patch(`/charges/${levy.id}`, { date: '2027-03-01' }),
    await owner.patch(`/charges/${later.id}`, { date: '2027-02-15' }),
    await owner.delete(`/charges/${levy.id}`),
    await owner.patch(`${at}/people/${flat}`, { duesStopOn: '2027-02-01' }),
    await owner.post(`${at}/people/${twin}/merge`, { into: flat }),
    await owner.post(`${at}/people/${flat}/merge`, { into: fresh }),
    await owner.patch(`/categories/${(await duesCategory()).id}`, { paysDues: false }),
  ])
    expect(outcome(answer)).toBe('403 period_closed');

  expect(outcome(await rise('2027-03-01'))).toBe('200');
  await owner.ok('POST', `${at}/people/${fresh}/merge`, { into: flat });
  expect(await read(flat, '2027-02-15')).toEqual({ ...closed, aliases: [fresh] });
});

test('arrears do not depend on the order of recording', async () => {
  const anyFact = fc.record({
    what: fc.constantFrom('pay', 'pay', 'charge', 'waive', 'rate'),
    who: fc.nat(1),
    amount: fc.integer({ min: 1, max: 200 }),
    date: fc
      .tuple(fc.integer({ min: 1, max: 6 }), fc.constantFrom('01', '15', '28'))
      .map(([month, day]) => `2027-0${month}-${day}`),
  });
  const anyOrders = fc
    .uniqueArray(anyFact, {
      minLength: 5,
      maxLength: 10,
      selector: ({ what, who, date }) => what + who + date,
    })
    .chain((facts) => fc.tuple(fc.constant(facts), fc.shuffledSubarray(facts, { minLength: facts.length })));

  async function arrearsAfter(facts) {
    const { owner, ids, setUp, charge, pay, read } = await duesFund(server, ['Flat 1', 'Flat 2']);
    const plan = await setUp(ids.map((personId) => ({ personId, amount: '50' })));
    const record = {
      pay,
      charge,
      waive: (id, amount, date) => charge(id, -amount, date),
      rate: (personId, amount, from) =>
        owner.ok('PATCH', `/dues/${plan.id}`, { rateChanges: [{ personId, amount, from }] }),
    };
    for (const { what, who, amount, date } of facts) await record[what](ids[who], amount, date);
    const people = await Promise.all(ids.map((id) => read(id)));
    return people.map(({ charged, paid, arrears, owingSince }) => [charged, paid, arrears, owingSince]);
  }
  const property = fc.asyncProperty(anyOrders, async ([facts, shuffled]) => {
    expect(await arrearsAfter(shuffled)).toEqual(await arrearsAfter(facts));
  });
  await fc.assert(property, { seed: 20270109, numRuns: 8, endOnFailure: true });
});
