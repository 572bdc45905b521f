import { expect, onTestFinished, test, vi } from 'vitest';
import { openServices } from '../../config/open-services';
import { booksOf } from '../../testing/places';
import { occurrenceAt, plansOf } from '../../testing/plans';
import { serverForTests } from '../../testing/server';
import { sharedFund } from '../../testing/sharing';
import { recordDueOccurrences } from './timer';

const server = serverForTests();
/** A round of the timer at this instant. Tests schedule far ahead, so that the server's own timer has nothing to do. */
const tickAt = (services, instant) =>
  recordDueOccurrences({
    ...services,
    clock: () => new Date(instant),
    log: { error: ({ err }) => Promise.reject(err) },
  });
const tick = (instant) => tickAt(server.services, instant);

async function newFund(...roles) {
  const shared = await sharedFund(server, ...roles);
  const plans = plansOf(shared.owner, shared.fund);
  onTestFinished(() => server.services.db.write((tx) => tx.deleteFrom('schedules').execute()));
  return { ...shared, plans, books: booksOf(shared.owner, shared.fund) };
}

test.each([
  ['a zone a day ahead', 'Pacific/Kiritimati', '2091-03-01', '2091-02-28T10:00Z'],
  ['a zone behind', 'Pacific/Pago_Pago', '2092-02-29', '2092-02-29T11:00Z'],
  ['a quarter-hour zone', 'Asia/Kathmandu', '2091-01-01', '2090-12-31T18:15Z'],
  ['the day the clocks go forward', 'Europe/London', '2091-03-25', '2091-03-25T00:00Z'],
  ['the day after', 'Europe/London', '2091-03-26', '2091-03-25T23:00Z'],
  ['the day they go back', 'Europe/London', '2091-10-28', '2091-10-27T23:00Z'],
  ['the day after that', 'Europe/London', '2091-10-29', '2091-10-29T00:00Z'],
  ['a day with no midnight', 'America/Havana', '2091-03-11', '2091-03-11T05:00Z'],
  ['a day with two', 'America/Havana', '2091-11-04', '2091-11-04T04:00Z'],
])('%s: recorded as the day begins there, and once', async (_, timeZone, startsOn, begins) => {
  const { plans } = await newFund();
  await plans.add({ automatic: true, every: 'week', startsOn, timeZone });
  await tick(Date.parse(begins) - 1);
  expect(await plans.recordedDays()).toEqual([]);
  for (const hours of [0, 1, 2, 25]) {
    await tick(Date.parse(begins) + hours * 3_600_000);
    expect(await plans.recordedDays()).toEqual([startsOn]);
  }
});

test('after five weeks down, timers and a tap at once record each missed day once', async () => {
  const { owner, plans, books, at } = await newFund();
  const weekly = await plans.add({
    automatic: true,
    every: 'week',
    startsOn: '2092-02-01',
    entry: { amount: '1' },
  });
  await plans.add({ automatic: true, startsOn: '2092-01-31', entry: { amount: '100' } });
  await owner.ok('POST', occurrenceAt(weekly, '2092-02-08'), { date: '2092-01-02' });
  await owner.ok('DELETE', occurrenceAt(weekly, '2092-02-15'));

  // On PostgreSQL, a second server's own connections.
  const other = server.services.db.engine === 'postgres' ? await openServices(server.settings) : undefined;
  const now = '2092-03-06T12:00Z';
  await Promise.all([
    tick(now),
    tickAt(other ?? server.services, now),
    owner.post(occurrenceAt(weekly, '2092-02-22')),
  ]);
  await other?.db.close();
  await tick(now);
  expect((await plans.recordedDays()).join(' ')).toBe(
    '2092-01-02 2092-01-31 2092-02-01 2092-02-22 2092-02-29 2092-02-29',
  );
  expect(await books.balance()).toBe('-204.00');
  expect(await plans.list()).toMatchObject([
    { nextOn: '2092-03-07', waiting: [{}] },
    { nextOn: '2092-03-31' },
  ]);
  expect((await owner.listAll(`${at}/activity`)).map(({ event }) => event.scheduled)).toContain('automatic');
});

test('the server records what is already due as soon as it is scheduled', async () => {
  const { plans } = await newFund();
  await plans.add({ automatic: true, startsOn: '2024-01-31', endsOn: '2024-03-31' });
  await vi.waitFor(
    async () => expect(await plans.recordedDays()).toEqual(['2024-01-31', '2024-02-29', '2024-03-31']),
    20_000,
  );
});

test('what it may not record waits and says why, and is recorded once it may', async () => {
  const { owner, members, fund, plans, books, at } = await newFund('editor');
  const [tin, flat] = [
    await books.addPlace('Tin'),
    await owner.ok('POST', `${at}/people`, { name: 'Flat 1' }),
  ];
  await plansOf(members[0], fund).add({
    automatic: true,
    startsOn: '2091-01-01',
    entry: { placeId: tin.id, memberId: flat.id },
  });
  const obstacles = [
    ['author_gone', `/members/${members[0].id}`, { role: 'viewer' }, { role: 'editor' }],
    ['fund_archived', '', { status: 'archived' }, { status: 'active' }],
    ['period_closed', '', { closedThrough: '2091-12-31' }, { closedThrough: null }],
    ['place_gone', `/places/${tin.id}`, { retired: true }, { retired: false }],
    ['person_gone', `/people/${flat.id}`, { retired: true }, { retired: false }],
  ];
  for (const [index, [problem, path, raised, lifted]] of obstacles.entries()) {
    const day = `2091-0${index + 1}-01`;
    await owner.ok('PATCH', at + path, raised);
    await tick(day);
    expect(await plans.upcoming(day)).toMatchObject([{ date: day, problem, reason: expect.any(String) }]);
    await owner.ok('PATCH', at + path, lifted);
    await tick(day);
    expect(await plans.recordedDays(), problem).toHaveLength(index + 1);
  }
});

test('a day that is closed or before the starting balance holds up no later one, nor does a deleted category', async () => {
  const { owner, fund, plans, books } = await newFund();
  const categoryId = await owner.categoryId(fund, 'Food');
  await owner.addEntry(fund, { nature: 'opening', kind: 'income', date: '2091-03-01' });
  await plans.add({ automatic: true, entry: { categoryId } });
  await owner.ok('DELETE', `/categories/${categoryId}`);
  await books.close('2091-01-31');
  await tick('2091-04-01');
  expect(await plans.recordedDays()).toEqual(['2091-03-01', '2091-03-31']);
  expect((await plans.upcoming('2091-04-30')).map(({ problem }) => problem)).toEqual([
    'period_closed',
    'before_opening',
    'category_gone',
  ]);
});

test('a fund that a job holds is left for the next round', async () => {
  const { fund, plans } = await newFund();
  await plans.add({ automatic: true });
  const setHolder = (heldBy) =>
    server.services.db.write((tx) =>
      tx.updateTable('funds').set({ heldBy }).where('id', '=', fund.id).execute(),
    );
  await setHolder('a job');
  await tick('2091-02-01');
  await setHolder(null);
  expect(await plans.recordedDays()).toEqual([]);
  await tick('2091-02-01');
  expect(await plans.recordedDays()).toEqual(['2091-01-31']);
});

test("the owner cannot put an editor's rights in another fund to a new use", async () => {
  const { owner, members, fund, plans } = await newFund('editor');
  const theirs = await members[0].createFund();
  const move = await plansOf(members[0], fund).add({
    automatic: true,
    entry: { otherSide: { fundId: theirs.id } },
  });
  expect((await owner.patch(`/schedules/${move.id}`, { entry: { amount: '9' } })).status).toBe(404);
  await members[0].ok('DELETE', `/funds/${theirs.id}`);
  await tick('2091-02-01');
  expect(await plans.list()).toMatchObject([{ problem: 'other_fund' }]);
  expect(await plans.change(move, { paused: true })).toMatchObject({ authorId: members[0].id, paused: true });
});
