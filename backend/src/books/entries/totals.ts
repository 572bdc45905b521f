import {
  NO_SUMS,
  countOf,
  flowToAmounts,
  keysOfFilter,
  naturesOfFilter,
  netOf,
  subtractSums,
  toAmount,
  type Dimension,
  type EntryFilter,
  type EntryTotals,
  type Nature,
  type Sums,
} from '@fundbook/shared';
import { sql } from 'kysely';
import type { Reader } from '../../common/database/database';
import type { Caller } from '../../common/services';
import { categoriesBeingCleared, matching, withOwnIds } from '../../ledger/entry-filter';
import { loadMemberFund } from '../../ledger/fund-access';
import { SUMS, sumsOf, totalsWithin } from '../../ledger/totals/kept-totals';

type SumsByNature = Partial<Record<Nature, Sums>>;

async function sumKeptTotals(tx: Reader, fundId: string, filter: EntryFilter): Promise<SumsByNature> {
  const [total] = keysOfFilter(await withOwnIds(tx, fundId, filter));
  const alike = total?.dimension === 'category' && !total.key ? await categoriesBeingCleared(tx, fundId) : [];
  async function sum(dimension: Dimension): Promise<Sums> {
    const all = totalsWithin(tx, fundId, dimension, filter).select(SUMS);
    return sumsOf(
      await (total ? all.where('key', 'in', [total.key, ...alike]) : all).executeTakeFirstOrThrow(),
    );
  }
  if (total && total.dimension !== 'place') return { ordinary: await sum(total.dimension) };
  const [opening, move] = [await sum('opening'), await sum('move')];
  const ordinary = total ? [opening, move].reduce(subtractSums, await sum('place')) : await sum('fund');
  return { ordinary, opening, move };
}

/** One pass with a sum for each nature, since grouping would make SQLite sort the entries. */
async function sumEntries(tx: Reader, fundId: string, filter: EntryFilter): Promise<SumsByNature> {
  const natures = naturesOfFilter(filter);
  const figures = natures.flatMap((nature) =>
    ['income', 'expense'].flatMap((kind) => {
      const only = sql`filter (where kind = ${kind} and nature = ${nature})`;
      return [
        sql<bigint>`coalesce(sum(amount) ${only}, 0)`.as(`${nature} ${kind}`),
        sql<bigint>`count(*) ${only}`.as(`${nature} ${kind}Count`),
      ];
    }),
  );
  if (figures.length === 0) return {};
  const row: Record<string, bigint> = await tx
    .selectFrom('entries')
    .select(figures)
    .where(await matching(tx, fundId, filter))
    .executeTakeFirstOrThrow();
  return Object.fromEntries(
    natures.map((nature) => {
      const read = (figure: keyof Sums) => row[`${nature} ${figure}`] ?? 0n;
      const counts = { incomeCount: read('incomeCount'), expenseCount: read('expenseCount') };
      return [nature, sumsOf({ income: read('income'), expense: read('expense'), ...counts })];
    }),
  );
}

export function totalEntries(
  { db, userId }: Caller,
  fundId: string,
  filter: EntryFilter,
): Promise<EntryTotals> {
  const { kind, q, deleted, product, sharedBy, unreconciled } = filter;
  // The kept total of a product or a sharer is their part of each entry, and these sums are of whole entries.
  const isKept = !q && !deleted && !product && !sharedBy && !unreconciled && keysOfFilter(filter).length <= 1;
  return (isKept ? db.read : db.scan)(async (tx) => {
    const { revision } = await loadMemberFund(tx, userId, fundId);
    const byNature = await (isKept ? sumKeptTotals : sumEntries)(tx, fundId, filter);
    function matched(nature: Nature): Sums {
      const sums = (naturesOfFilter(filter).includes(nature) && byNature[nature]) || NO_SUMS;
      return kind ? { ...NO_SUMS, [kind]: sums[kind], [`${kind}Count`]: sums[`${kind}Count`] } : sums;
    }
    const [ordinary, opening, move] = [matched('ordinary'), matched('opening'), matched('move')];
    return {
      ...flowToAmounts(ordinary),
      opening: toAmount(netOf(opening)),
      moved: toAmount(netOf(move)),
      count: countOf(ordinary) + countOf(opening) + countOf(move),
      revision,
    };
  });
}
