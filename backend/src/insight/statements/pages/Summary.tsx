import {
  alphabetical,
  closedThroughPhrase,
  isClosed,
  rangeText,
  sumOf,
  t,
  toHundredths,
  type EntryKind,
  type Hundredths,
} from '@fundbook/shared';
import type { ComponentChildren } from 'preact';
import type { FundSummary, PeriodFigures } from '../fund-figures';
import { Page } from './Page';
import { FigureTable, Row } from './Table';

type Period = PeriodFigures & { title: string };

function Balances({ periods }: { periods: Period[] }) {
  const balance = (name: keyof Period['balances']) =>
    periods.map(({ balances }) => toHundredths(balances[name]));
  return (
    <FigureTable title={t('Summary')} figures={periods.map(({ title }) => title)}>
      <Row label={t('Opening balance')} figures={balance('opening')} />
      <Row label={t('Income|all of a period')} figures={periods.map(({ totals }) => totals.income)} />
      <Row label={t('Expense|all of a period')} figures={periods.map(({ totals }) => -totals.expense)} />
      {balance('moved').some(Boolean) && (
        <Row label={t('Moved to or from other funds')} figures={balance('moved')} />
      )}
      <Row isTotal label={t('Closing balance')} figures={balance('closing')} />
    </FigureTable>
  );
}

interface CategoryColumn {
  title: string;
  amountOf(categoryId: string): Hundredths | undefined;
  total: Hundredths | undefined;
}

/** Each category that has a figure in any column. */
function Categories({
  title,
  names,
  columns,
}: {
  title: string;
  names: Map<string, string>;
  columns: CategoryColumn[];
}) {
  const all = [...alphabetical([...names], ([, name]) => name), ['', t('Uncategorised')] as const];
  return (
    <FigureTable title={title} figures={columns.map((column) => column.title)}>
      {all.map(([id, label]) => {
        const figures = columns.map(({ amountOf }) => amountOf(id));
        return figures.some(Boolean) && <Row {...{ label, figures }} />;
      })}
      <Row isTotal label={t('Total')} figures={columns.map(({ total }) => total)} />
    </FigureTable>
  );
}

/** None where no budget of this kind falls in the period. */
function budgetColumn({ budgets }: FundSummary, kind: EntryKind): CategoryColumn[] {
  const amounts = new Map(
    budgets.flatMap((line) => (line.kind === kind ? [[line.categoryId, line.budgeted] as const] : [])),
  );
  if (amounts.size === 0) return [];
  const total = amounts.get(null) ?? sumOf([...amounts.values()]);
  return [{ title: kind === 'income' ? t('Target') : t('Budget'), amountOf: (id) => amounts.get(id), total }];
}

function standingOf({ fund, today, period: { range } }: FundSummary): string {
  if (range.to && isClosed(fund, range.to)) return t('The books of this period are closed.');
  const isPartClosed = fund.closedThrough && isClosed(fund, range.from ?? fund.closedThrough);
  if (isPartClosed) return `${closedThroughPhrase(fund)()} ${t('Later figures can still change.')}`;
  return range.to && range.to > today
    ? t('This period has not ended, so its figures can still change.')
    : t('The books of this period are open, so its figures can still change.');
}

/** A fund's period from opening to closing, and by category. A link shows this and no more. */
export function Summary({ summary, children }: { summary: FundSummary; children?: ComponentChildren }) {
  const { fund, today, categories, period, before } = summary;
  const periods = [
    { ...period, title: t('This period') },
    ...(before ? [{ ...before, title: t('Period before') }] : []),
  ];
  const columnsOf = (kind: EntryKind): CategoryColumn[] => [
    ...budgetColumn(summary, kind),
    ...periods.map(({ title, flows, totals }) => ({
      title,
      amountOf: (id: string) => flows.get(id)?.[kind] ?? 0n,
      total: totals[kind],
    })),
  ];
  const headline = {
    label: t('Closing balance'),
    amount: toHundredths(period.balances.closing),
    currency: fund.currency,
    today,
  };
  return (
    <Page
      kind={t('Statement|the title of a printed page')}
      heading={fund.name}
      about={rangeText(period.range)}
      headline={headline}
    >
      <p class="note">{standingOf(summary)}</p>
      {before && (
        <p class="note muted">{t('The period before is {range}.', { range: rangeText(before.range) })}</p>
      )}
      <Balances periods={periods} />
      <Categories title={t('Income|all of a period')} names={categories} columns={columnsOf('income')} />
      <Categories title={t('Expense|all of a period')} names={categories} columns={columnsOf('expense')} />
      {children}
    </Page>
  );
}
