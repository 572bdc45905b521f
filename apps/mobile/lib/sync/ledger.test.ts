import { expect, test } from 'vitest';
import { booksOf, recordMove } from '../../../../backend/src/testing/places';
import { serverForTests } from '../../../../backend/src/testing/server';
import { viewLedger } from './ledger';
import { simulatedDevice } from '@/testing/simulated-device';

const server = serverForTests();

test('the running balance stays level across a move within the fund, and follows one that leaves it', async () => {
  const owner = await server.signUp();
  const fund = await owner.createFund({ opening: { amount: '100', date: '2026-06-01' } });
  const [here, there] = [booksOf(owner, fund), booksOf(owner, await owner.createFund())];
  await recordMove(owner, '40', here.end(), { fundId: fund.id, placeId: owner.id }, { date: '2026-07-01' });
  await recordMove(owner, '10', here.end(), there.end(), { date: '2026-07-02' });
  const device = await simulatedDevice(server.origin, owner, fund);
  const balances = viewLedger(device.fundView(), {}).map(({ runningBalance }) => runningBalance);
  expect(balances).toEqual([90_00n, 100_00n, 100_00n, 100_00n]);
});
