import { localDayOf, shiftDay, toAmount } from '@fundbook/shared';
import { expect, test } from 'vitest';
import { duesFund } from '../../../../backend/src/testing/dues';
import { serverForTests } from '../../../../backend/src/testing/server';
import { viewAccounts } from './dues-view';
import { readReplica, writeReplica } from './replica-format';
import { eventually, simulatedDevice } from '@/testing/simulated-device';

const server = serverForTests();

test("a device's arrears are the server's, and move at once offline", async () => {
  const {
    owner,
    fund,
    at,
    ids: [flat, twin],
    setUp,
    charge,
    pay,
    read,
    duesCategory,
  } = await duesFund(server, ['Flat 1', 'Flat one']);
  const today = localDayOf(new Date());
  const device = await simulatedDevice(server.origin, owner, fund);
  function onDevice() {
    const { arrears, owingSince } = viewAccounts(device.fundView(), today)(flat);
    return { arrears: toAmount(arrears), owingSince };
  }
  async function expectBoth(arrears) {
    const person = await read(flat, today);
    expect(person.arrears).toBe(arrears);
    await eventually(() => expect(person).toMatchObject(onDevice()));
  }

  await setUp([{ personId: flat, amount: '50' }], { every: 'week', startsOn: shiftDay(today, -700) });
  await charge(twin, '200', shiftDay(today, -9));
  await pay(flat, '4000', shiftDay(today, -400));
  await pay(flat, '7', shiftDay(today, 1));
  const donations = await owner.categoryId(fund, 'Donations');
  await pay(flat, '30', today, { categoryId: donations });
  await expectBoth('1050.00');
  await eventually(() => {
    const proposed = { ...device.fundView().replica.parts, categoryId: donations };
    expect(toAmount(viewAccounts(device.fundView(), today, proposed)(flat).arrears)).toBe('1020.00');
  });
  await owner.ok('PATCH', `/categories/${donations}`, { paysDues: true });
  await expectBoth('1020.00');

  device.goOffline();
  const payment = { kind: 'income', date: today, categoryId: (await duesCategory()).id };
  await device.add({ ...payment, memberId: flat, amount: '20.00' });
  await device.add({ ...payment, memberId: twin, amount: '150.00' });
  expect(onDevice().arrears).toBe('1000.00');
  await owner.ok('POST', `${at}/people/${twin}/merge`, { into: flat });
  device.goOnline();
  await eventually(() => expect(device.unsent()).toEqual([]));
  await expectBoth('1050.00');
});

test('a stored replica comes back whole, whatever its texts hold', async () => {
  const {
    owner,
    fund,
    ids: [flat],
    setUp,
    pay,
  } = await duesFund(server, ['~0~ ~~ ~']);
  await setUp([{ personId: flat, amount: '50' }]);
  await pay(flat, '50', '2027-01-05', { note: `~${flat}~1~${flat}${flat}7~` });
  const { replica } = (await simulatedDevice(server.origin, owner, fund)).fundView();
  const { marker, parts, totals, totalsDay, entries } = replica;
  const stored = { fund: replica.fund, marker, parts, totals, totalsDay, entries, end: null };
  expect(readReplica(writeReplica(stored))).toEqual(stored);
  expect(writeReplica(stored).split(flat)).toHaveLength(2);
});
