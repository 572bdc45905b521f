import {
  calendarText,
  labels,
  lastDayOf,
  monthOf,
  msg,
  shiftDay,
  t,
  type BudgetPeriod,
  type BudgetTerms,
  type Day,
  type PlannedEntry,
  type ScheduleTerms,
} from '@fundbook/shared';
import { entryTitle } from '@/components/entry-facts/wording';
import { dayText, dotted, monthText, rangeText, shortDayText } from '@/lib/i18n/format';

export const EVERY_LABELS = labels<ScheduleTerms['every']>({
  once: msg('Once'),
  week: msg('Weekly'),
  month: msg('Monthly'),
  quarter: msg('Quarterly'),
  year: msg('Yearly'),
});

export function plannedTitle(entry: PlannedEntry, categories: { id: string; name: string }[] = []): string {
  const categoryName = categories.find(({ id }) => id === entry.categoryId)?.name ?? null;
  return entryTitle({ ...entry, categoryName });
}

export function dueText(date: Day, today: Day): string {
  if (date === today) return t('Due today');
  if (date === shiftDay(today, -1)) return t('Due yesterday');
  if (date === shiftDay(today, 1)) return t('Due tomorrow');
  const day = shortDayText(date, today);
  return date < today ? t('Overdue since {day}', { day }) : t('Due {day}', { day });
}

export function timingText({
  every,
  startsOn,
  endsOn,
}: Pick<ScheduleTerms, 'every' | 'startsOn' | 'endsOn'>): string {
  if (every === 'once' && !endsOn) return dayText(startsOn);
  return dotted(EVERY_LABELS[every], rangeText({ from: startsOn, to: endsOn ?? undefined }));
}

export function subjectText(
  { kind, categoryId }: Pick<BudgetTerms, 'kind' | 'categoryId'>,
  categoryName?: string | null,
): string {
  if (categoryId) return categoryName ?? t('A deleted category');
  return kind === 'income' ? t('All income') : t('All spending');
}

export function budgetPeriodText({ from, to }: BudgetPeriod): string {
  const year = from.slice(0, 4);
  if (from === `${year}-01-01` && to === `${year}-12-31`) return calendarText(from, { year: 'numeric' });
  const isWholeMonth = from.endsWith('-01') && to === lastDayOf(monthOf(from));
  return isWholeMonth ? monthText(monthOf(from)) : rangeText({ from, to: to ?? undefined });
}
