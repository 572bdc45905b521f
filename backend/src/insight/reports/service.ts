import {
  LIMITS,
  NO_FLOW,
  REPORT_NONE_LABELS,
  composeReport,
  flowToAmounts,
  inLanguage,
  reportByFund,
  type CurrencyReport,
  type DayRange,
  type PageQuery,
  type Report,
  type ReportAsOf,
  type ReportGroup,
  type ReportQuery,
  type ReportedFund,
} from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import { preparedQuery } from '../../common/database/prepared';
import { cursorNumber, readCursor, toPage } from '../../common/paging';
import type { Caller } from '../../common/services';
import { fundsOf, loadMemberFund } from '../../ledger/fund-access';
import { requireReleased } from '../../ledger/hold';
import { SUMS, totalsWithin } from '../../ledger/totals/kept-totals';
import { readBalances } from './balances';
import { sumsOfGroups, type Slice } from './group-sums';
import { categoryNames, memberNames } from './names';

const NAMES: Partial<Record<ReportGroup, typeof memberNames>> = {
  category: categoryNames,
  member: memberNames,
};

/** The others have a few thousand rows at most. */
const isByName = ({ group }: ReportQuery) => group === 'beneficiary' || group === 'product';

/** Read from kept totals, so its cost follows the number of groups and not of entries. */
export async function readRows(
  tx: Reader,
  fundId: string,
  query: ReportQuery,
  language: Caller['language'],
  slice: Slice = { offset: 0, limit: LIMITS.reportRows },
): Promise<Report['rows']> {
  const names = {
    byId: await NAMES[query.group]?.(tx, fundId, language),
    none: inLanguage(language, () => REPORT_NONE_LABELS[query.group] ?? ''),
  };
  if (isByName(query)) return composeReport(await sumsOfGroups(tx, fundId, query, slice), query, names).rows;
  const { rows } = composeReport(await sumsOfGroups(tx, fundId, query), query, names);
  return rows.slice(slice.offset, slice.offset + slice.limit);
}

const flowWithin = preparedQuery((tx, [[fundId = ''] = []], range: DayRange) =>
  totalsWithin(tx, fundId, 'fund', range).select(SUMS),
);

/** What every grouping of a range adds up to. */
async function readFigures(
  tx: Reader,
  fundId: string,
  { from, to }: DayRange,
): Promise<Omit<Report, 'rows'>> {
  const [flow = NO_FLOW] = await flowWithin(tx, [[fundId]], { from, to });
  return { totals: flowToAmounts(flow), balances: await readBalances(tx, fundId, { from, to }) };
}

export async function readReport(
  tx: Reader,
  fundId: string,
  query: ReportQuery,
  language: Caller['language'],
  slice?: Slice,
): Promise<Report> {
  return {
    rows: await readRows(tx, fundId, query, language, slice),
    ...(await readFigures(tx, fundId, query)),
  };
}

export function getReport(
  { db, userId, language }: Caller,
  fundId: string,
  { cursor, limit = LIMITS.reportRows, ...query }: ReportQuery & Partial<PageQuery>,
): Promise<ReportAsOf> {
  const offset = readCursor(cursor, cursorNumber.nonnegative()) ?? 0;
  return (isByName(query) ? db.scan : db.read)(async (tx) => {
    const { revision } = await loadMemberFund(tx, userId, fundId);
    const report = await readReport(tx, fundId, query, language, { offset, limit: limit + 1 });
    const { items, nextCursor } = toPage(report.rows, limit, () => offset + limit);
    return { ...report, rows: items, nextCursor, revision };
  });
}

export function getFundsReport({ db, userId, language }: Caller, range: DayRange): Promise<CurrencyReport[]> {
  return db.scan(async (tx) => {
    const funds: ReportedFund[] = [];
    for (const fund of requireReleased(await fundsOf(tx, userId).orderBy('funds.createdAt').execute()))
      funds.push({ fund, ...(await readFigures(tx, fund.id, range)) });
    return inLanguage(language, () => reportByFund(funds));
  });
}
