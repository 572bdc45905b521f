import { expect, test } from 'vitest';
import { booksOf } from '../../../../backend/src/testing/places';
import { BUDGET, occurrenceAt, plansOf } from '../../../../backend/src/testing/plans';
import { serverForTests } from '../../../../backend/src/testing/server';
import { sharedFund } from '../../../../backend/src/testing/sharing';
import { viewAttention } from './attention-view';
import { viewBudgets, viewComingUp } from './plans-view';
import { eventually, simulatedDevice } from '@/testing/simulated-device';

const server = serverForTests();
const TODAY = '2091-02-01';

async function deviceOf(person, fund, options) {
  const device = await simulatedDevice(server.origin, person, fund, options);
  const author = { id: person.id, name: '' };
  return Object.assign(device, {
    waiting: () => viewComingUp(device.fundView(), device.sync.views.all(), TODAY).occurrences,
    record: (one) =>
      device.sync.outbox.recordOccurrence(fund, author, one, {
        ...one.entry,
        categoryName: null,
        memberName: '',
      }),
    setSkipped: (one, isSkipped) => device.sync.outbox.setSkipped(fund, author, one, isSkipped),
    concerns: () => viewAttention(device.sync.views.all(), TODAY).map(({ type }) => type),
  });
}

test('of two who tap, one offline, the second is told, never sees it twice, and may keep theirs apart', async () => {
  const { owner, members, fund } = await sharedFund(server, 'editor');
  const schedule = await plansOf(owner, fund).add();
  const shown = new Set();
  const device = await deviceOf(members[0], fund, {
    onChange: (self) => shown.add(self.fundView()?.fund.balance ?? '0.00'),
  });
  device.goOffline();
  await device.record(device.waiting()[0]);
  await device.restart();
  await owner.ok('POST', occurrenceAt(schedule, '2091-01-31'));

  device.goOnline();
  await eventually(() =>
    expect(device.unsent()).toMatchObject([
      { status: { needs: 'unscheduling', reason: expect.stringMatching(/Amina.* already/) } },
    ]),
  );
  expect([device.balance(), [...shown].sort()]).toEqual(['-450.00', ['-450.00', '0.00']]);
  await device.sync.outbox.supply(device.unsent()[0], { occurrence: undefined });
  await eventually(async () => expect(await booksOf(owner, fund).balance()).toBe('-900.00'));
});

test('offline, a move is recorded and days are skipped and unskipped as the server then has it, despite lost replies', async () => {
  const { owner, fund } = await sharedFund(server);
  const [reserve, plans] = [await owner.createFund(), plansOf(owner, fund)];
  await plans.add({ every: 'week', entry: { otherSide: { fundId: reserve.id } } });
  const device = await deviceOf(owner, fund);
  device.goOffline();
  const [first, second, third] = device.waiting();
  for (const one of [first, second, third]) await device.setSkipped(one, true);
  for (const one of [first, third]) await device.setSkipped(one, false);
  await device.record(first);
  const days = device.waiting().map(({ date }) => date);
  const there = () => viewComingUp(device.sync.views.of(reserve.id), device.sync.views.all(), TODAY).balance;
  expect([days, device.balance(), there()]).toEqual([
    ['2091-02-14', '2091-02-21', '2091-02-28'],
    '-450.00',
    180000n,
  ]);

  device.goOnline();
  let sent = 0;
  device.network = async ({ url }, send) => {
    const reply = await send();
    return url.includes('occurrences') && sent++ % 2 === 0
      ? Promise.reject(new Error('Network Error'))
      : reply;
  };
  await eventually(() => expect(device.changes()).toEqual([]));
  expect([await plans.waitingDays('2091-03-03'), device.balance(), there()]).toEqual([
    days,
    '-450.00',
    180000n,
  ]);
});

test('budgets and what needs attention follow the queue, and a viewer is asked for nothing', async () => {
  const { owner, members, fund, at } = await sharedFund(server, 'viewer');
  const device = await deviceOf(owner, fund);
  await owner.addEntry(fund, { kind: 'income', amount: '900', date: '2024-03-01' });
  await owner.addEntry(fund, { amount: '390', date: '2024-03-20', placeId: owner.id });
  await owner.ok('POST', `${at}/budgets`, { ...BUDGET, every: 'once', startsOn: '2024-03-15' });
  await owner.ok('POST', `${at}/charges`, {
    label: 'Roof',
    date: '2027-01-05',
    lines: [{ personId: members[0].id, amount: '5' }],
  });
  await plansOf(owner, fund).add();
  await eventually(() => expect(device.concerns()).toEqual(['due', 'shortfall', 'arrears', 'repay']));

  device.goOffline();
  await device.record(device.waiting()[0]);
  expect(viewBudgets(device.fundView(), TODAY)).toMatchObject([{ actual: '840.00' }]);
  expect(device.concerns()).toEqual(['shortfall', 'arrears', 'repay', 'overspent']);
  expect((await deviceOf(members[0], fund)).concerns()).toEqual([]);
});

test('rent that a flatmate will pay and split is no shortfall', async () => {
  const { owner, members, fund } = await sharedFund(server, 'editor');
  const shares = [owner, ...members].map(({ id }) => ({ personId: id, weight: '1' }));
  await plansOf(owner, fund).add({ entry: { placeId: owner.id, shares } });
  expect((await deviceOf(owner, fund)).concerns()).toEqual(['due']);
});
