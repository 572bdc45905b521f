import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { imageForm } from '../../testing/client';
import { attachPhoto, noisyPhoto } from '../../testing/installation';
import { booksOf } from '../../testing/places';
import { occurrenceAt, plansOf, scheduleFor } from '../../testing/plans';
import { callerFor, serverForTests } from '../../testing/server';
import { outcome, race, sharedFund } from '../../testing/sharing';
import { editSchedule } from './writes';

const server = serverForTests();

async function newFund(...roles) {
  const shared = await sharedFund(server, ...roles);
  return { ...shared, plans: plansOf(shared.owner, shared.fund), books: booksOf(shared.owner, shared.fund) };
}

test('days are counted from the first, wait outside the balance, and page oldest first', async () => {
  const { plans, books } = await newFund();
  await plans.add({ startsOn: '2027-12-31', endsOn: '2028-04-30' });
  await plans.add({ startsOn: '2028-02-29', every: 'year' });
  await plans.add({ startsOn: '2028-11-30', every: 'quarter', endsOn: '2029-05-30' });
  await plans.add({ startsOn: '2028-11-30', every: 'once' });
  expect((await plans.waitingDays('2032-03-01')).join(' ')).toBe(
    '2027-12-31 2028-01-31 2028-02-29 2028-02-29 2028-03-31 2028-04-30 2028-11-30 2028-11-30 ' +
      '2029-02-28 2029-02-28 2029-05-30 2030-02-28 2031-02-28 2032-02-29',
  );
  expect(await books.balance()).toBe('0.00');
});

test('an occurrence is recorded once, however many tap and whatever becomes of its entry', async () => {
  const { owner, members, plans, books } = await newFund('editor');
  const path = occurrenceAt(await plans.add(), '2091-02-28');
  expect(await race([owner, ...members, owner, ...members].map((person) => person.post(path)))).toEqual([
    '201',
    ...Array(3).fill('409 taken'),
  ]);
  const { error, occurrence } = (await owner.post(path, { amount: '1' })).body;
  expect(error.message).toMatch(/has already recorded this/);
  expect(await books.balance()).toBe('-450.00');

  await owner.ok('PATCH', `/entries/${occurrence.entryId}`, { version: 1, date: '2091-03-31' });
  await owner.ok('DELETE', `/entries/${occurrence.entryId}?version=2`);
  expect(await race([owner.post(path), owner.delete(path)])).toEqual(['409 taken', '409 taken']);
  expect(await plans.waitingDays('2091-04-01')).toEqual(['2091-01-31', '2091-03-31']);
});

test('it takes changed fields, and a repeat is answered even after the schedule has changed', async () => {
  const { owner, plans } = await newFund();
  const schedule = await plans.add({
    entry: { lineItems: [{ product: 'Visit', qty: '2', unitPrice: '30' }] },
  });
  const key = { 'idempotency-key': randomUUID() };
  const send = (date) => owner.post(occurrenceAt(schedule, date), { amount: '75', date: '2091-01-20' }, key);
  const first = await send('2091-01-31');
  expect(first.body).toMatchObject({
    balance: '-75.00',
    entry: { date: '2091-01-20', beneficiary: 'Lift service', lineItems: [] },
  });
  await plans.change(schedule, { entry: { beneficiary: 'Otis' } });
  expect(await send('2091-01-31')).toMatchObject({ status: 200, body: first.body });
  expect(outcome(await send('2091-02-28'))).toBe('409 taken');
  expect(outcome(await owner.post(occurrenceAt(schedule, '2091-02-27')))).toBe('404 not_found');
  expect(await plans.upcoming('2091-03-01')).toMatchObject([{ amount: '60.00', beneficiary: 'Otis' }]);
});

test('a skip can be sent twice and undone, and a refused tap leaves the day waiting', async () => {
  const { owner, plans, books, at } = await newFund();
  const path = occurrenceAt(await plans.add({ every: 'once' }), '2091-01-31');
  expect(await race([owner.delete(path), owner.delete(path)])).toEqual(['204', '204']);
  expect((await owner.post(path)).body.occurrence.status).toBe('skipped');
  expect(await plans.list()).toEqual([]);

  await owner.ok('POST', `${path}/restore`);
  await books.close('2091-01-31');
  expect(outcome(await owner.post(path))).toBe('403 period_closed');
  expect(await plans.list()).toMatchObject([{ nextOn: '2091-01-31', problem: 'period_closed' }]);
  await owner.ok('POST', path, { date: '2091-02-01' });
  expect((await owner.listAll(`${at}/activity`)).map(({ event }) => event.type).join(' ')).toBe(
    'entry_added books_closed occurrence_restored occurrence_skipped schedule_added fund_created',
  );
});

test('a change holds from its day on, and a pause leaves its days out', async () => {
  const { owner, plans, books } = await newFund();
  const schedule = await plans.add();
  const changeOn = (day, patch) =>
    editSchedule({ ...callerFor(server, owner), clock: () => new Date(day) }, schedule.id, patch);
  for (const day of ['2091-01-31', '2091-04-30']) await owner.ok('POST', occurrenceAt(schedule, day));
  await changeOn('2091-03-10', { entry: { amount: '500.00' } });
  await changeOn('2091-05-01', { paused: true });
  await changeOn('2091-07-01', { paused: false });
  await changeOn('2091-08-01', { startsOn: '2091-01-15', endsOn: '2091-09-15' });
  expect((await plans.upcoming('2099-01-01')).map(({ date, amount }) => `${date} ${amount}`)).toEqual([
    '2091-02-28 450.00',
    '2091-03-31 500.00',
    '2091-07-31 500.00',
    '2091-08-15 500.00',
    '2091-09-15 500.00',
  ]);
  await owner.ok('DELETE', `/schedules/${schedule.id}`);
  expect([await plans.upcoming('2099-01-01'), await books.balance()]).toEqual([[], '-900.00']);
});

test('a scheduled move makes both entries, for someone who may record in both funds', async () => {
  const { owner, members, plans, books } = await newFund('editor');
  const reserve = await owner.createFund({ currency: 'EUR' });
  const schedule = await plans.add({ entry: { otherSide: { fundId: reserve.id, amount: '400' } } });
  expect(outcome(await members[0].post(occurrenceAt(schedule, '2091-01-31')))).toBe('404 not_found');
  for (const day of ['2091-01-31', '2091-02-28']) await owner.ok('POST', occurrenceAt(schedule, day));
  expect([await books.balance(), await booksOf(owner, reserve).balance()]).toEqual(['-900.00', '800.00']);
});

test('an entry that was not paid becomes a bill, whose invoices pass to the entry that pays it', async () => {
  const { owner, fund, plans, books } = await newFund();
  const entry = await owner.addEntry(fund);
  const first = await attachPhoto(owner, entry);
  const bill = await plans.add({ every: 'once', insteadOf: entry });
  const attach = async () =>
    owner.ok('POST', `/schedules/${bill.id}/receipts`, imageForm(await noisyPhoto()));
  const [wrong, second] = [await attach(), await attach()];
  await owner.ok('DELETE', `/receipts/${wrong.id}`);
  expect(await books.balance()).toBe('0.00');

  const { entry: paid } = await owner.ok('POST', occurrenceAt(bill, bill.nextOn));
  expect(paid.receipts).toMatchObject([first, second].map(({ id }) => ({ id, entryId: paid.id })));
  expect((await owner.ok('GET', `/entries/${paid.id}`)).receipts).toEqual(paid.receipts);
  expect(outcome(await owner.get(`/receipts/${first.id}`))).toBe('200');
});

test.each([
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['endsOn', { endsOn: '2091-01-30' }],
  ['every', { every: 'day' }],
  ['startsOn', { every: 'week', startsOn: '1990-01-01', automatic: true }],
  ['entry.amount', { entry: { amount: undefined } }],
  ['entry.categoryId', { entry: { categoryId: 'theirs' } }],
  ['entry.placeId', { entry: { placeId: 'theirs' } }],
  ['entry.memberId', { entry: { memberId: 'theirs' } }],
])('a bad %s is refused by name', async (field, fields) => {
  const { owner, at, plans } = await newFund();
  const { body } = await owner.post(`${at}/schedules`, scheduleFor(fields));
  expect([Object.keys(body.error.fields), await plans.list()]).toEqual([[field], []]);
});
