import {
  equalShares,
  lacksShareDays,
  localDayOf,
  monthOf,
  proposePayments,
  shiftDay,
} from '@fundbook/shared';
import { expect, test } from 'vitest';
import { addInBulk, serverForTests } from '../../../../backend/src/testing/server';
import { flatShare } from '../../../../backend/src/testing/shares';
import { viewAccounts } from './dues-view';
import { viewPositions } from './positions-view';
import { reapplied } from './writes';
import { eventually, simulatedDevice } from '@/testing/simulated-device';

const server = serverForTests();

test("a device proposes the server's settlement, with shares that it never read, that are unsent, and that were merged", async () => {
  const {
    owner,
    mates,
    fund,
    at,
    ids: [twin],
    spend,
    propose,
  } = await flatShare(server, ['Ben again']);
  const today = localDayOf(new Date());
  const shares = equalShares([...mates.map(({ id }) => id), twin]);
  await addInBulk(
    server,
    owner,
    fund,
    Array.from({ length: 700 }, (_, age) => ({
      amount: '10.01',
      date: shiftDay(today, 3 - age),
      placeId: owner.id,
      shares,
    })),
  );
  const device = await simulatedDevice(server.origin, owner, fund);
  function onDevice() {
    const view = device.fundView();
    return proposePayments(view.replica.parts.people.map(({ id }) => id).map(viewPositions(view, today)));
  }
  expect(onDevice()).toEqual((await propose(today)).payments);
  const { charges, owingSince } = viewAccounts(device.fundView(), today)(twin);
  expect([monthOf(owingSince), lacksShareDays(charges, monthOf(owingSince))]).toEqual([
    monthOf(shiftDay(today, -696)),
    true,
  ]);

  device.goOffline();
  await device.add({ kind: 'expense', amount: '400.00', date: today, placeId: owner.id, shares });
  expect(onDevice().map(({ amount }) => amount)).toEqual(Array(3).fill('1842.50'));
  await spend(mates[2], '5', { date: shiftDay(today, -400) });
  await owner.ok('POST', `${at}/people/${twin}/merge`, { into: mates[1].id });
  device.goOnline();
  await eventually(() => expect(device.unsent()).toEqual([]));
  const { payments } = await propose(today);
  await eventually(() => expect(onDevice()).toEqual(payments));
});

test("re-applying a new amount keeps someone else's new split", async () => {
  const { owner, spend } = await flatShare(server);
  const seen = await spend(owner, '90');
  const { entry } = await owner.ok('PATCH', `/entries/${seen.id}`, {
    version: 1,
    shares: equalShares([owner.id]),
  });
  expect(reapplied(entry, seen, { ...seen, amount: '120.00' })).toMatchObject({
    amount: '120.00',
    shares: equalShares([owner.id]),
  });
});
