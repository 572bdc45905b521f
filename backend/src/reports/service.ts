import {
  NO_FLOW,
  UNCATEGORISED,
  addFlows,
  distinctNames,
  flowToAmounts,
  type Flow,
  type Report,
  type ReportGroup,
  type ReportQuery,
} from '@fundbook/shared';
import { sql } from 'kysely';
import { nameOfUser } from '../accounts/users';
import type { Reader } from '../common/database/database';
import type { Caller } from '../common/services';
import { viewFund } from '../funds/access';
import { SUMS, totalsWithin } from '../totals/service';

type Group = Flow & { key: string; label: string };

const WITHOUT: Partial<Record<ReportGroup, string>> = {
  category: UNCATEGORISED,
  beneficiary: 'None',
  product: 'No product',
};

async function namesById(
  tx: Reader,
  fundId: string,
  group: ReportGroup,
): Promise<Map<string, string> | undefined> {
  if (group === 'category') {
    const categories = await tx
      .selectFrom('categories')
      .select(['id', 'name'])
      .where('fundId', '=', fundId)
      .execute();
    return new Map(categories.map(({ id, name }) => [id, name]));
  }
  if (group !== 'member') return undefined;
  const people = tx
    .selectFrom('memberships')
    .select(['userId', nameOfUser('memberships.userId').as('displayName')]);
  return distinctNames(await people.where('fundId', '=', fundId).execute());
}

async function groupsOf(tx: Reader, fundId: string, { group, ...range }: ReportQuery): Promise<Group[]> {
  if (group === 'month') {
    const month = sql<string>`substr(period, 1, 7)`;
    return totalsWithin(tx, fundId, 'fund', range, 'month')
      .select([month.as('key'), month.as('label'), ...SUMS])
      .groupBy(month)
      .orderBy(month)
      .execute();
  }
  const groups = await totalsWithin(tx, fundId, group, range)
    .select((total) => ['key', total.fn.min('label').as('label'), ...SUMS])
    .groupBy('key')
    .orderBy(sql`sum(income) / 2 + sum(expense) / 2`, 'desc')
    .orderBy('key')
    .execute();
  const names = await namesById(tx, fundId, group);
  return groups.map((row) => ({
    ...row,
    label: names?.get(row.key) ?? (row.label || (WITHOUT[group] ?? '')),
  }));
}

/** Read from kept totals, so its cost follows the number of groups and not of entries. */
export function getReport({ db, userId }: Caller, fundId: string, query: ReportQuery): Promise<Report> {
  const mayHaveManyGroups = query.group === 'beneficiary' || query.group === 'product';
  return (mayHaveManyGroups ? db.scan : db.read)(async (tx) => {
    await viewFund(tx, userId, fundId);
    const groups = await groupsOf(tx, fundId, query);
    return {
      rows: groups.map(({ key, label, ...flow }) => ({ key: key || null, label, ...flowToAmounts(flow) })),
      totals: flowToAmounts(groups.reduce<Flow>(addFlows, NO_FLOW)),
    };
  });
}
