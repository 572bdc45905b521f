import { LIMITS, Tally, msg, sumOf, summedRates, toAmount, toHundredths, type Day } from '@fundbook/shared';
import { readByEach } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import type { EntryRow, FundRow } from '../../common/database/tables';
import { invalidField } from '../../common/errors';
import { requireOpen } from '../../ledger/closing';
import { decodeRow, openingRowsOf, readOtherSide, rewriteEntries } from '../../ledger/entry-rows';
import type { NamedPerson } from '../../ledger/people';
import { addToTotals } from '../../ledger/totals/kept-totals';
import { readDuesAccounts } from '../dues/accounts';
import { readCharges, replaceLines } from '../dues/charge-rows';
import { readPlans, replaceRates } from '../dues/plan-rows';

const ENTRIES_PER_STEP = 250;

/** Their own entries and those in their pocket. Deleted ones count too, since they can be restored. */
async function entriesNaming(
  tx: Reader,
  fundId: string,
  personId: string,
  most: number,
  to: Day = LIMITS.lastDay,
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
  return [...own, ...inPocket];
}

export async function hasHistory(tx: Reader, { fundId, id, userId }: NamedPerson): Promise<boolean> {
  const own = { personIds: [id] };
  return (
    userId !== null ||
    (await entriesNaming(tx, fundId, id, 1)).length > 0 ||
    (await readCharges(tx, fundId, own)).length > 0 ||
    (await readPlans(tx, fundId, own)).some(({ rates }) => rates.length > 0)
  );
}

export interface Merge {
  fundId: string;
  fromId: string;
  intoId: string;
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
  if (charges.list({ to }).length > 0 || (await entriesNaming(tx, fundId, fromId, 1, to)).length > 0)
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

/** Hands some entries over, and answers whether any may be left. They keep their versions, or queued edits would conflict. */
export async function handOverSomeEntries(tx: Writer, { fundId, fromId, intoId }: Merge): Promise<boolean> {
  const rows = await entriesNaming(tx, fundId, fromId, ENTRIES_PER_STEP);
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
    const after = { ...row, memberId: kept(row.memberId), placeId: kept(row.placeId), otherSide };
    tally.follow([{ before: decodeRow(row), after: decodeRow(after) }]);
    handed.set(row.id, after);
  }
  await rewriteEntries(tx, [...handed.values()], ['memberId', 'placeId', 'otherSide']);
  await addToTotals(tx, new Map([[fundId, tally]]));
  return rows.length >= ENTRIES_PER_STEP;
}
