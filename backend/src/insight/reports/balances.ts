import {
  LIMITS,
  netOf,
  shiftDay,
  toAmount,
  type Balances,
  type DayRange,
  type Dimension,
} from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import { SUMS, totalsWithin } from '../../ledger/totals/kept-totals';

/** How a range's income and expense meet the balance: opening + income − expense + moved = closing. */
export async function readBalances(tx: Reader, fundId: string, { from, to }: DayRange): Promise<Balances> {
  const net = async (dimension: Dimension, range: DayRange) =>
    netOf(await totalsWithin(tx, fundId, dimension, range).select(SUMS).executeTakeFirstOrThrow());
  const before = from && from > LIMITS.firstDay ? await net('place', { to: shiftDay(from, -1) }) : 0n;
  return {
    opening: toAmount(before + (await net('opening', { from, to }))),
    moved: toAmount(await net('move', { from, to })),
    closing: toAmount(await net('place', { to })),
  };
}
