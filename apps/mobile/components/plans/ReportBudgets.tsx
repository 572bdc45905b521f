import {
  actualOf,
  budgetLines,
  flowFromAmounts,
  t,
  type BudgetLine,
  type DayRange,
  type Fund,
} from '@fundbook/shared';
import { Card, Loaded, SectionLabel } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useFundParts } from '@/hooks/data/places';
import { useReport } from '@/hooks/data/reports';
import { useToday } from '@/hooks/screen/today';
import { rangeText } from '@/lib/i18n/format';
import { BudgetProgress } from './BudgetBar';
import { openBudgetEntries } from './links';
import { subjectText } from './wording';

interface ReportBudgetsProps {
  fund: Fund;
  range: DayRange;
}

/** What was spent before a budget began, or after it ended, does not count against it. */
function Line({ fund, range, line }: ReportBudgetsProps & { line: BudgetLine }) {
  const { covers } = line;
  const categories = useFundParts(fund.id)?.categories ?? [];
  const category = categories.find(({ id }) => id === line.categoryId);
  return (
    <Loaded read={useReport(fund.id, { group: 'category', ...covers })} heights={[56]}>
      {({ rows }) => (
        <BudgetProgress
          {...line}
          title={subjectText(line, line.categoryName)}
          caption={covers.from === range.from && covers.to === range.to ? undefined : rangeText(covers)}
          actual={actualOf(
            line,
            new Map(rows.map((row) => [row.key ?? '', flowFromAmounts(row)])),
            categories,
          )}
          currency={fund.currency}
          onPress={() => openBudgetEntries(fund.id, { ...line, ...covers }, category)}
        />
      )}
    </Loaded>
  );
}

/** What budgets allow for a report's range, beside what happened in it. */
export function ReportBudgets({ fund, range }: ReportBudgetsProps) {
  const [parts, today] = [useFundParts(fund.id), useToday()];
  const lines = parts ? budgetLines(parts, range, today) : [];
  if (lines.length === 0) return null;
  return (
    <Card role="group" aria-label={t('Against the budget')} style={{ gap: SPACE.gutter }}>
      <SectionLabel>{t('Against the budget')}</SectionLabel>
      {lines.map((line) => (
        <Line key={line.kind + line.categoryId} {...{ fund, range, line }} />
      ))}
    </Card>
  );
}
