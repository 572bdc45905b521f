import { expect, test } from 'vitest';
import { fileForm } from '../../testing/imports';
import { booksOf } from '../../testing/places';
import { occurrenceAt, plansOf } from '../../testing/plans';
import { serverForTests } from '../../testing/server';
import { outcome, sharedFund } from '../../testing/sharing';

const server = serverForTests();
const FILE = `Date,Description,Amount
2091-01-30,Caterer,-450.00
2091-02-08,DD LIFT SERVICE 0042,-450.00
2091-03-02,DIRECT DEBIT,-450.00
2091-03-20,Painter,-450.00`;

async function previewed() {
  const { owner, fund, at } = await sharedFund(server);
  const [plans, categoryId] = [plansOf(owner, fund), await owner.categoryId(fund, 'Maintenance')];
  const schedule = await plans.add({ entry: { categoryId } });
  const path = `/imports/${(await owner.ok('POST', `${at}/imports`, fileForm(FILE))).id}`;
  return {
    owner,
    path,
    schedule,
    books: booksOf(owner, fund),
    waiting: () => plans.waitingDays('2091-03-31'),
  };
}

test('rows that match waiting occurrences record them, and an undo lets them wait again', async () => {
  const { owner, path, schedule, books, waiting } = await previewed();
  expect(
    (await owner.listAll(`${path}/rows`)).map(({ reason, categoryName }) => [reason, categoryName]),
  ).toEqual([
    [null, null],
    [expect.stringMatching(/Lift service.*31/), 'Maintenance'],
    [expect.stringMatching(/Lift service.*28/), 'Maintenance'],
    [null, null],
  ]);
  await owner.ok('POST', `${path}/commit`);
  expect([await waiting(), await books.balance()]).toEqual([['2091-03-31'], '-1800.00']);
  expect(outcome(await owner.post(occurrenceAt(schedule, '2091-01-31')))).toBe('409 taken');
  await owner.ok('POST', `${path}/undo`);
  expect(await waiting()).toEqual(['2091-01-31', '2091-02-28', '2091-03-31']);
});

test('the offer can be turned down', async () => {
  const { owner, path, waiting } = await previewed();
  expect(await owner.ok('PATCH', path, { scheduled: 'add' })).toMatchObject({ scheduledCount: 2 });
  await owner.ok('POST', `${path}/commit`);
  expect(await waiting()).toHaveLength(3);
});

test('a tap after the preview stops the import, so that the payment does not count twice', async () => {
  const { owner, path, schedule, books } = await previewed();
  await owner.ok('POST', occurrenceAt(schedule, '2091-01-31'));
  expect((await owner.post(`${path}/commit`)).status).toBeGreaterThanOrEqual(400);
  expect(await books.balance()).toBe('-450.00');
});
