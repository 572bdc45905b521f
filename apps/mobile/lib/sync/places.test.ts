import { expect, test } from 'vitest';
import { booksOf, moveOf, recordMove } from '../../../../backend/src/testing/places';
import { addInBulk, serverForTests } from '../../../../backend/src/testing/server';
import { viewPlaces } from './places-view';
import { viewReport } from './report-view';
import { eventually, simulatedDevice } from '@/testing/simulated-device';

const server = serverForTests();

async function twoFunds(currency = 'USD') {
  const owner = await server.signUp();
  const fund = await owner.createFund({ opening: { amount: '100', date: '2026-06-01' } });
  const reserve = await owner.createFund({ currency });
  return { owner, fund, reserve, here: booksOf(owner, fund), there: booksOf(owner, reserve) };
}
const balancesOn = (device) => device.view().funds.map(({ balance }) => balance);

test('what a device shows offline of moves and corrections is what the server then makes of them', async () => {
  const { owner, fund, reserve, here, there } = await twoFunds('EUR');
  const device = await simulatedDevice(server.origin, owner, fund);
  const query = { group: 'month', from: '2026-05-15', to: '2026-12-31' };
  device.goOffline();
  await device.add({ amount: '30.00', date: '2026-05-01', beforeOpening: 'inside' });
  await device.add({ amount: '8.00', date: '2026-07-01', placeId: owner.id });
  const early = { toAmount: '18.00', date: '2026-05-20', beforeOpening: 'inside' };
  const author = { id: owner.id, name: '' };
  await device.sync.outbox.addMove(fund, author, moveOf('20.00', here.end(), there.end(), early));
  expect(device.unsent()).toHaveLength(3);
  const [into] = device.sync.views.of(reserve.id).entries;
  await device.sync.outbox.editEntry(reserve, into, { ...into, amount: '17.00' });
  const shown = { places: viewPlaces(device.fundView()), ...viewReport(device.fundView(), query) };
  expect([device.balance(), device.sync.views.of(reserve.id).fund.balance]).toEqual(['92.00', '17.00']);

  device.goOnline();
  await eventually(() => expect(device.changes()).toEqual([]));
  expect({ places: await here.places(), ...(await here.report(query)) }).toMatchObject(shown);
  expect([shown.balances, await there.balance()]).toEqual([
    { opening: '120.00', moved: '-20.00', closing: '92.00' },
    '17.00',
  ]);
});

test('an entry inside the starting balance is corrected and deleted offline, and the balance stays', async () => {
  const { owner, fund, here } = await twoFunds();
  const { id } = await owner.addEntry(fund, { amount: '7', date: '2026-04-01', beforeOpening: 'inside' });
  const device = await simulatedDevice(server.origin, owner, fund);
  device.goOffline();
  const typo = await device.add({ amount: '300.00', date: '2026-05-01', beforeOpening: 'inside' });
  await device.sync.outbox.editEntry(fund, typo, { ...typo, amount: '30.00' });
  await device.remove(id);
  const { amount, version } = device.fundView().entries.find(({ nature }) => nature === 'opening');
  expect([device.balance(), amount]).toEqual(['100.00', '130.00']);

  device.goOnline();
  await eventually(() => expect(device.changes()).toEqual([]));
  expect([await here.balance(), await here.opening()]).toMatchObject(['100.00', { amount, version }]);
});

test('a queued change moves both funds, also when one side and the starting balance are too old to be in its list', async () => {
  const { owner, fund, reserve, here, there } = await twoFunds();
  const [out, into] = await recordMove(owner, '40', here.end(), there.end(), { date: '2026-07-01' });
  await addInBulk(
    server,
    owner,
    fund,
    Array(700).fill({ kind: 'income', amount: '1.00', date: '2026-12-01' }),
  );
  const device = await simulatedDevice(server.origin, owner, fund);
  await eventually(() => expect(device.isFundStored()).toBe(true));
  device.goOffline();
  await device.restart();
  expect(device.entry(out.id)).toBeUndefined();

  await device.sync.outbox.deleteEntry(reserve, into);
  await device.add({ amount: '30.00', date: '2026-05-01', beforeOpening: 'inside' });
  expect(balancesOn(device).sort()).toEqual(['0.00', '800.00']);
});

test('a refused change says what it lacks, and is taken once that is supplied', async () => {
  const { owner, fund, here, there } = await twoFunds();
  const [out] = await recordMove(owner, '40', here.end(), there.end());
  const device = await simulatedDevice(server.origin, owner, fund);
  device.goOffline();
  await device.add({ amount: '1.00', date: '2026-01-15' });
  await device.add({ amount: '2.00', date: '2026-05-01' });
  await device.remove(out.id);
  await Promise.all([here.close('2026-01-31'), there.close('2027-01-31')]);
  device.goOnline();
  await eventually(() =>
    expect(device.unsent().map(({ status }) => status.needs)).toEqual(['date', 'beforeOpening', 'alone']),
  );

  const lacking = [{ date: '2026-08-01' }, { beforeOpening: 'inside' }, { alone: true }];
  for (const [index, change] of device.unsent().entries())
    await device.sync.outbox.supply(change, lacking[index]);
  await eventually(() => expect(device.changes()).toEqual([]));
  expect([await here.balance(), await there.balance()]).toEqual(['99.00', '40.00']);
});
