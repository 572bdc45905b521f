import { LIMITS, shiftDay, toAmount, type Balances, type DayRange, type Dimension } from '@fundbook/shared';
import { sql } from 'kysely';
import type { Reader } from '../../common/database/database';
import { preparedQuery } from '../../common/database/prepared';
import { totalsWithin } from '../../ledger/totals/kept-totals';

const netsOf = preparedQuery((tx, [[fundId = ''] = []], { from, to }: DayRange) => {
  const net = (dimension: Dimension, range: DayRange) =>
    sql<bigint>`${totalsWithin(tx, fundId, dimension, range).select(sql`coalesce(sum(income) - sum(expense), 0)`.as('net'))}`;
  return tx.selectNoFrom([
    net('place', { to: shiftDay(from ?? LIMITS.firstDay, -1) }).as('before'),
    net('opening', { from, to }).as('opened'),
    net('move', { from, to }).as('moved'),
    net('place', { to }).as('closing'),
  ]);
});

/** How a range's income and expense meet the balance: opening + income − expense + moved = closing. */
export async function readBalances(tx: Reader, fundId: string, { from, to }: DayRange): Promise<Balances> {
  const [{ before = 0n, opened = 0n, moved = 0n, closing = 0n } = {}] = await netsOf(tx, [[fundId]], {
    from,
    to,
  });
  return { opening: toAmount(before + opened), moved: toAmount(moved), closing: toAmount(closing) };
}
