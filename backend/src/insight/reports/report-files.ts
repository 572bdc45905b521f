import {
  FILE_NAMES,
  LIMITS,
  REPORT_GROUP_NAMES,
  compareRows,
  inLanguage,
  labels,
  msg,
  periodBefore,
  rangeText,
  t,
  toHundredths,
  tradeOf,
  type Balances,
  type ComparedRow,
  type DayRange,
  type Report,
  type ReportAmounts,
  type ReportChoices,
  type ReportGroup,
  type ReportQuery,
  type SheetStyle,
} from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import { Refusal } from '../../common/errors';
import type { Caller } from '../../common/services';
import { loadMemberFund } from '../../ledger/fund-access';
import { dayCell, piecesOf, titled, type Cell, type Download, type Sheet } from './files/sheet';
import { sheetFile } from './files/sheet-file';
import { getFundsReport, readReport, readRows } from './service';

const SHEET_NAMES = labels<ReportGroup>({
  category: msg('By category'),
  beneficiary: msg('By beneficiary'),
  member: msg('By member'),
  product: msg('By product'),
  month: msg('By month'),
});

const amountCells = (amounts: ReportAmounts | undefined): Cell[] =>
  amounts ? [amounts.income, amounts.expense, amounts.net].map(toHundredths) : [null, null, null];

const rangeFacts = ({ from, to }: DayRange): [string, Cell][] => [
  [t('From'), dayCell(from)],
  [t('To'), dayCell(to)],
];

/** A page at a time, so that no one step holds up other requests. */
async function readWhole(tx: Reader, fundId: string, query: ReportQuery, language: Caller['language']) {
  const report = await readReport(tx, fundId, query, language);
  const from = (offset: number, limit: number) => readRows(tx, fundId, query, language, { offset, limit });
  const { rows } = report;
  if (rows.length === LIMITS.reportRows && (await from(LIMITS.reportFileRows, 1)).length > 0) {
    throw new Refusal(
      'too_large',
      msg('An exported report holds at most {most, number} rows. Choose fewer dates.', {
        most: LIMITS.reportFileRows,
      }),
    );
  }
  for (let asked: number = LIMITS.reportRows; rows.length === asked; asked += LIMITS.reportRows)
    rows.push(...(await from(asked, LIMITS.reportRows)));
  return report;
}

/** Each period's figures stand under its net. */
function openingToClosing(periods: Report[]): Cell[][] {
  const line = (label: string, figure: (report: Report) => string): Cell[] => [
    label,
    ...periods.flatMap((report) => [null, null, toHundredths(figure(report))]),
  ];
  return [
    line(t('Opening balance'), ({ balances }) => balances.opening),
    line(t('Income less expense'), ({ totals }) => totals.net),
    line(t('Moved'), ({ balances }) => balances.moved),
    line(t('Closing balance'), ({ balances }) => balances.closing),
  ];
}

const tradeCells = (row: ComparedRow): Cell[] =>
  [tradeOf(row, 'expense'), tradeOf(row, 'income')].flatMap((trade): Cell[] =>
    trade ? [{ decimal: trade.qty }, { decimal: trade.price }] : [null, null],
  );

/** The first four columns are released ones, and keep their places. */
export async function reportSheet(
  tx: Reader,
  fund: FundRow,
  query: ReportChoices,
  language: Caller['language'],
): Promise<Sheet> {
  const report = await readWhole(tx, fund.id, query, language);
  const earlier = query.compare ? periodBefore(query) : undefined;
  const before = earlier && (await readWhole(tx, fund.id, { ...query, ...earlier }, language));
  const rows: ComparedRow[] = before ? compareRows(report.rows, before.rows, query) : report.rows;
  const hasTrade = query.group === 'product';
  const cellsOf = (row: ComparedRow): Cell[] => [
    row.label,
    ...amountCells(row),
    ...(before ? amountCells(row.before) : []),
    ...(hasTrade ? tradeCells(row) : []),
  ];
  return inLanguage(language, () => ({
    ...titled(
      fund.name,
      SHEET_NAMES[query.group],
      rangeText(query),
      fund.currency,
      ...(earlier ? [t('Before: {range}', { range: rangeText(earlier) })] : []),
    ),
    headings: [
      REPORT_GROUP_NAMES[query.group],
      t('Income'),
      t('Expense'),
      t('Net'),
      ...(before ? [t('Income before'), t('Expense before'), t('Net before')] : []),
      ...(hasTrade
        ? [t('Quantity bought'), t('Average price paid'), t('Quantity sold'), t('Average price received')]
        : []),
    ],
    pieces: piecesOf(rows, cellsOf),
    totals: [cellsOf({ key: null, label: t('Total'), ...report.totals, before: before?.totals })],
    notes: openingToClosing(before ? [report, before] : [report]),
    facts: [[t('Currency'), fund.currency], ...rangeFacts(query), [t('Fund'), fund.name]],
  }));
}

export function exportReport(
  { db, userId, language }: Caller,
  fundId: string,
  query: ReportChoices & SheetStyle,
): Promise<Download> {
  return sheetFile(query, (take) =>
    db.scan(async (tx) => {
      const fund = await loadMemberFund(tx, userId, fundId);
      return take(FILE_NAMES.report(fund.name, query), await reportSheet(tx, fund, query, language));
    }),
  );
}

export async function exportFundsReport(caller: Caller, query: DayRange & SheetStyle): Promise<Download> {
  const currencies = await getFundsReport(caller, query);
  const cellsOf = (row: ReportAmounts & { label: string; currency: string; balances: Balances }): Cell[] => [
    row.label,
    ...amountCells(row),
    row.currency,
    ...[row.balances.opening, row.balances.moved, row.balances.closing].map(toHundredths),
  ];
  const sheet = inLanguage(caller.language, (): Sheet => ({
    ...titled(t('All funds'), t('By fund'), rangeText(query)),
    headings: [
      t('Fund'),
      t('Income'),
      t('Expense'),
      t('Net'),
      t('Currency'),
      t('Opening balance'),
      t('Moved'),
      t('Closing balance'),
    ],
    pieces: currencies.map(({ currency, rows }) => rows.map((row) => cellsOf({ ...row, currency }))),
    totals: currencies.map(({ totals, ...rest }) => cellsOf({ ...rest, ...totals, label: t('Total') })),
    facts: rangeFacts(query),
  }));
  return sheetFile(query, (take) => take(FILE_NAMES.funds(query), sheet));
}
