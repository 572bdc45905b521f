import { netOf, otherSideOf, sumOf, toAmount, toHundredths } from '@fundbook/shared';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { readPlaces } from '../../ledger/places';
import type { Reader } from '../../common/database/database';
import type { EntryRow, FundRow } from '../../common/database/tables';
import { decodeRow, entryRowsById, openingRowsOf } from '../../ledger/entry-rows';
import { sumsByKey } from '../../ledger/totals/kept-totals';

type Report = (problem: string) => void;

const MIRRORED = [
  'fundId',
  'placeId',
  'kind',
  'amount',
  'date',
  'deleted',
  'version',
  'moveId',
  'otherSide',
] as const;

async function isDeleted(tx: Reader, fundId: string): Promise<boolean> {
  const fund = await tx.selectFrom('funds').select('memberCount').where('id', '=', fundId).executeTakeFirst();
  return !fund?.memberCount;
}

/** Each linked move among these entries must have its other side, unless that side's fund was deleted. */
export async function auditMoves(tx: Reader, rows: EntryRow[], report: Report): Promise<void> {
  const expected = rows.flatMap((row) => (row.moveId && otherSideOf(decodeRow(row))) || []);
  const stored = await entryRowsById(
    tx,
    expected.map(({ id }) => id),
  );
  const found = new Map(stored.map((row) => [row.id, decodeRow(row)]));
  for (const side of expected) {
    const other = found.get(side.id);
    if (other && MIRRORED.every((field) => isDeepStrictEqual(other[field], side[field]))) continue;
    if (await isDeleted(tx, side.fundId)) continue;
    report(`the other side of move ${side.moveId} ${other ? 'does not match it' : 'is missing'}`);
  }
}

async function auditReconciliations(tx: Reader, fundId: string, report: Report): Promise<void> {
  const reconciliations = await tx
    .selectFrom('reconciliations')
    .select(['placeId', 'date', 'balance'])
    .select(
      sql<bigint>`(select coalesce(sum(case when kind = 'income' then amount else -amount end), 0) from entries
        where "reconciliationId" = reconciliations.id and deleted = 0)`.as('ticked'),
    )
    .where('fundId', '=', fundId)
    .orderBy('revision')
    .execute();
  const reached = new Map<string, bigint>();
  for (const { placeId, date, balance, ticked } of reconciliations) {
    const difference = balance - (reached.get(placeId) ?? 0n) - ticked;
    if (difference !== 0n) report(`the reconciliation of ${date} is off by ${toAmount(difference)}`);
    reached.set(placeId, balance);
  }
}

export async function auditPlaces(tx: Reader, fund: FundRow, report: Report): Promise<void> {
  const held = sumOf((await readPlaces(tx, fund.id)).map(({ balance }) => toHundredths(balance)));
  const posted = sumOf([...(await sumsByKey(tx, fund.id, 'place')).values()].map(netOf));
  if (held !== posted)
    report(`${toAmount(posted - held)} of its balance is in no place or pocket of its own`);

  const started = (await openingRowsOf(tx, [fund.id])).flatMap((row) => (row.deleted ? [] : row.placeId));
  if (new Set(started).size < started.length) report('a place has more than one starting balance');
  await auditReconciliations(tx, fund.id, report);
}
