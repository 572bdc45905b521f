import {
  REPORT_GROUP_NAMES,
  REPORT_NONE_LABELS,
  composeReport,
  csvFileName,
  inLanguage,
  t,
  toHundredths,
  type ReportAsOf,
  type ReportGroup,
  type ReportGroupSums,
  type ReportQuery,
} from '@fundbook/shared';
import { sql } from 'kysely';
import { Readable } from 'node:stream';
import type { Reader } from '../../common/database/database';
import { preparedQuery } from '../../common/database/prepared';
import type { Caller } from '../../common/services';
import { loadMemberFund } from '../../ledger/fund-access';
import { totalsWithin } from '../../ledger/totals/kept-totals';
import { readBalances } from './balances';
import { csvHeading, csvLines, type CsvFile } from './csv';
import { categoryNames, memberNames } from './names';

const NAMES: Partial<Record<ReportGroup, typeof memberNames>> = {
  category: categoryNames,
  member: memberNames,
};

const GROUP_SUMS = [
  sql<bigint>`sum(income)`.as('income'),
  sql<bigint>`sum(expense)`.as('expense'),
  sql<bigint>`sum("incomeCount" + "expenseCount")`.as('count'),
];

const groupRows = preparedQuery((tx, [[fundId = ''] = []], { group, ...range }: ReportQuery) => {
  const isByMonth = group === 'month';
  const key = isByMonth ? sql<string>`substr(period, 1, 7)` : sql<string>`key`;
  const label = isByMonth ? key : sql<string>`min(label)`;
  const totals = isByMonth
    ? totalsWithin(tx, fundId, 'fund', range, 'month')
    : totalsWithin(tx, fundId, group, range);
  return totals.select([key.as('key'), label.as('label'), ...GROUP_SUMS]).groupBy(key);
});

async function sumsOfGroups(
  tx: Reader,
  fundId: string,
  { group, from, to }: ReportQuery,
): Promise<ReportGroupSums[]> {
  const rows = await groupRows(tx, [[fundId]], { group, from, to });
  return rows.map((row) => ({ ...row, count: Number(row.count) }));
}

/** Read from kept totals, so its cost follows the number of groups and not of entries. */
function addUp({ db, userId, language }: Caller, fundId: string, query: ReportQuery) {
  const mayHaveManyGroups = query.group === 'beneficiary' || query.group === 'product';
  return (mayHaveManyGroups ? db.scan : db.read)(async (tx) => {
    const fund = await loadMemberFund(tx, userId, fundId);
    const names = {
      byId: await NAMES[query.group]?.(tx, fundId, language),
      none: inLanguage(language, () => REPORT_NONE_LABELS[query.group] ?? ''),
    };
    const report = composeReport(await sumsOfGroups(tx, fundId, query), query, names);
    return { fund, report: { ...report, balances: await readBalances(tx, fundId, query) } };
  });
}

export async function getReport(caller: Caller, fundId: string, query: ReportQuery): Promise<ReportAsOf> {
  const { fund, report } = await addUp(caller, fundId, query);
  return { ...report, revision: fund.revision };
}

export async function getReportCsv(caller: Caller, fundId: string, query: ReportQuery): Promise<CsvFile> {
  const { fund, report } = await addUp(caller, fundId, query);
  const text = inLanguage(caller.language, () => {
    const rows = [...report.rows, { label: t('Total'), ...report.totals }];
    return (
      csvHeading([REPORT_GROUP_NAMES[query.group], t('Income'), t('Expense'), t('Net')]) +
      csvLines(rows.map((row) => [row.label, ...[row.income, row.expense, row.net].map(toHundredths)]))
    );
  });
  const bytes = Buffer.from(text);
  return { name: csvFileName(fund.name, query), body: Readable.from(bytes), size: bytes.length };
}
