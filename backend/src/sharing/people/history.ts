import {
  LIMITS,
  Tally,
  msg,
  sharesUnder,
  sumOf,
  summedRates,
  toAmount,
  toHundredths,
  type Day,
} from '@fundbook/shared';
import { readByEach } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import { pastCursor } from '../../common/database/expressions';
import type { EntryRow, FundRow } from '../../common/database/tables';
import { invalidField } from '../../common/errors';
import { requireOpen } from '../../ledger/closing';
import { decodeRow, isSharedBy, openingRowsOf, readOtherSide, rewriteEntries } from '../../ledger/entry-rows';
import type { NamedPerson } from '../../ledger/people';
import { addToTotals } from '../../ledger/totals/kept-totals';
import { readDuesAccounts } from '../dues/accounts';
import { readCharges, replaceLines } from '../dues/charge-rows';
import { readPlans, replaceRates } from '../dues/plan-rows';

const ENTRIES_PER_STEP = 250;

const LEDGER_ORDER = ['deleted', 'date', 'position'] as const;

/** Their own entries, those in their pocket and those that they share. Deleted ones count too, since they can be restored. */
async function entriesNaming(
  tx: Reader,
  fundId: string,
  personId: string,
  most: number,
  { to = LIMITS.lastDay, sharedAfter }: Pick<Merge, 'sharedAfter'> & { to?: Day } = {},
) {
  const entries = tx
    .selectFrom('entries')
    .selectAll()
    .where('fundId', '=', fundId)
    .where('deleted', 'in', [0, 1])
    .where('date', '<=', to)
    .limit(most);
  const own = await entries.where('memberId', '=', personId).execute();
  // The index of places applies only to a query that leaves the fund's first place out.
  const inPocket = await entries
    .where('placeId', '=', personId)
    .whereRef('placeId', '!=', 'fundId')
    .execute();
  const inOrder = LEDGER_ORDER.reduce(
    (query, column) => query.orderBy(column),
    entries.where(isSharedBy(personId)),
  );
  const shared = await (
    sharedAfter ? inOrder.where(pastCursor([...LEDGER_ORDER], 'asc', sharedAfter)) : inOrder
  ).execute();
  return { rows: [...own, ...inPocket, ...shared], lastShared: shared.at(-1) };
}

export async function hasHistory(tx: Reader, { fundId, id, userId }: NamedPerson): Promise<boolean> {
  const own = { personIds: [id] };
  return (
    userId !== null ||
    (await entriesNaming(tx, fundId, id, 1)).rows.length > 0 ||
    (await readCharges(tx, fundId, own)).length > 0 ||
    (await readPlans(tx, fundId, own)).some(({ rates }) => rates.length > 0)
  );
}

export interface Merge {
  fundId: string;
  fromId: string;
  intoId: string;
  /** No index finds one person's shares, so the search for them goes on from here. */
  sharedAfter?: (string | number)[] | undefined;
}

/** A closed period keeps each person's figures, and a pocket has at most one starting balance. */
export async function requireMovable(
  tx: Reader,
  fund: FundRow,
  { fundId, fromId, intoId }: Merge,
): Promise<void> {
  const opened = (await openingRowsOf(tx, [fundId])).map(({ placeId }) => placeId);
  if (opened.includes(fromId) && opened.includes(intoId))
    throw invalidField(
      'into',
      msg('Both pockets have a starting balance. Put the two into one entry first.'),
    );

  const to = fund.closedThrough;
  if (!to) return;
  const { charges } = (await readDuesAccounts(tx, fundId, to, [fromId]))(fromId);
  if (charges.list({ to }).length > 0 || (await entriesNaming(tx, fundId, fromId, 1, { to })).rows.length > 0)
    requireOpen(fund, to, {
      because: msg('This person has entries or charges there, and so cannot be merged into another.'),
    });
}

/** Afterwards the one kept is charged, on every day, what the two were together. */
export async function handOverCharges(tx: Writer, { fundId, fromId, intoId }: Merge): Promise<void> {
  const both = { personIds: [fromId, intoId] };
  for (const plan of await readPlans(tx, fundId, both))
    await replaceRates(tx, plan, summedRates(plan.rates, intoId));
  for (const charge of await readCharges(tx, fundId, both)) {
    const sum = sumOf(charge.lines.map(({ amount }) => toHundredths(amount)));
    await replaceLines(tx, charge, sum ? [{ personId: intoId, amount: toAmount(sum) }] : []);
  }
}

/** Hands some entries over, and answers what may be left to do. They keep their versions, or queued edits would conflict. */
export async function handOverSomeEntries(tx: Writer, merge: Merge): Promise<Merge | null> {
  const { fundId, fromId, intoId } = merge;
  const { rows, lastShared } = await entriesNaming(tx, fundId, fromId, ENTRIES_PER_STEP, merge);
  const otherSides = await readByEach(
    rows.map((row) => readOtherSide(row)?.entryId),
    (ids) => tx.selectFrom('entries').selectAll().where('id', 'in', ids).execute(),
  );
  const kept = (id: string) => (id === fromId ? intoId : id);
  const tally = new Tally();
  const handed = new Map<string, EntryRow>();
  for (const row of [...rows, ...otherSides]) {
    // A side in another fund keeps the old id, which the writer resolves.
    if (row.fundId !== fundId || handed.has(row.id)) continue;
    const side = readOtherSide(row);
    const otherSide =
      side?.fundId === fundId ? JSON.stringify({ ...side, placeId: kept(side.placeId) }) : row.otherSide;
    const before = decodeRow(row);
    const shares = JSON.stringify(sharesUnder(kept, before));
    const after = { ...row, shares, memberId: kept(row.memberId), placeId: kept(row.placeId), otherSide };
    tally.follow([{ before, after: decodeRow(after) }]);
    handed.set(row.id, after);
  }
  await rewriteEntries(tx, [...handed.values()], ['memberId', 'placeId', 'otherSide', 'shares']);
  await addToTotals(tx, new Map([[fundId, tally]]));
  if (rows.length < ENTRIES_PER_STEP) return null;
  return lastShared ? { ...merge, sharedAfter: LEDGER_ORDER.map((column) => lastShared[column]) } : merge;
}
