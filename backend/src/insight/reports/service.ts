import {
  NO_FLOW,
  REPORT_GROUP_NAMES,
  UNCATEGORISED,
  addFlows,
  csvFileName,
  flowToAmounts,
  netOf,
  type Flow,
  type Report,
  type ReportGroup,
  type ReportQuery,
} from '@fundbook/shared';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import type { Reader } from '../../common/database/database';
import type { Caller } from '../../common/services';
import { loadMemberFund } from '../../ledger/fund-access';
import { FLOW_SUMS, totalsWithin } from '../../ledger/totals/kept-totals';
import { csvHeading, csvLines, type CsvFile } from './csv';
import { categoryNames, memberNames } from './names';

type Group = Flow & { key: string; label: string };

const WITHOUT: Partial<Record<ReportGroup, string>> = {
  category: UNCATEGORISED,
  beneficiary: 'None',
  product: 'No product',
};

const NAMES: Partial<Record<ReportGroup, typeof memberNames>> = {
  category: categoryNames,
  member: memberNames,
};

async function groupsOf(tx: Reader, fundId: string, { group, ...range }: ReportQuery): Promise<Group[]> {
  if (group === 'month') {
    const month = sql<string>`substr(period, 1, 7)`;
    return totalsWithin(tx, fundId, 'fund', range, 'month')
      .select([month.as('key'), month.as('label'), ...FLOW_SUMS])
      .groupBy(month)
      .orderBy(month)
      .execute();
  }
  const groups = await totalsWithin(tx, fundId, group, range)
    .select((total) => ['key', total.fn.min('label').as('label'), ...FLOW_SUMS])
    .groupBy('key')
    .orderBy(sql`sum(income) / 2 + sum(expense) / 2`, 'desc')
    .orderBy('key')
    .execute();
  const names = await NAMES[group]?.(tx, fundId);
  for (const row of groups) row.label = names?.get(row.key) ?? (row.label || (WITHOUT[group] ?? ''));
  return groups;
}

/** Read from kept totals, so its cost follows the number of groups and not of entries. */
function addUp({ db, userId }: Caller, fundId: string, query: ReportQuery) {
  const mayHaveManyGroups = query.group === 'beneficiary' || query.group === 'product';
  return (mayHaveManyGroups ? db.scan : db.read)(async (tx) => {
    const fund = await loadMemberFund(tx, userId, fundId);
    const groups = await groupsOf(tx, fundId, query);
    return { fund, groups, totals: groups.reduce<Flow>(addFlows, NO_FLOW) };
  });
}

export async function getReport(caller: Caller, fundId: string, query: ReportQuery): Promise<Report> {
  const { groups, totals } = await addUp(caller, fundId, query);
  return {
    rows: groups.map((group) => ({ key: group.key || null, label: group.label, ...flowToAmounts(group) })),
    totals: flowToAmounts(totals),
  };
}

export async function getReportCsv(caller: Caller, fundId: string, query: ReportQuery): Promise<CsvFile> {
  const { fund, groups, totals } = await addUp(caller, fundId, query);
  const rows = [...groups, { label: 'Total', ...totals }];
  const bytes = Buffer.from(
    csvHeading([REPORT_GROUP_NAMES[query.group], 'Income', 'Expense', 'Net']) +
      csvLines(rows.map((row) => [row.label, row.income, row.expense, netOf(row)])),
  );
  return { name: csvFileName(fund.name, query), body: Readable.from(bytes), size: bytes.length };
}
