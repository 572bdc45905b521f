import {
  t,
  type BudgetEvent,
  type ScheduleEvent,
  type ScheduleTerms,
  type SkipEvent,
} from '@fundbook/shared';
import { fromTo } from '@/components/entry-facts/wording';
import { plannedTitle, subjectText, timingText } from '@/components/plans/wording';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import type { Setting, Tellers, Telling, TypesOf } from './telling';

const recordingText = ({ automatic }: ScheduleTerms) => (automatic ? t('Automatic') : t('Ask me'));

function scheduleSentence({ type, schedule, previous }: ScheduleEvent, actor: string): string {
  const isBill = schedule.every === 'once';
  switch (type) {
    case 'schedule_added':
      return isBill ? t('{actor} added an unpaid bill', { actor }) : t('{actor} added a schedule', { actor });
    case 'schedule_changed':
      if (previous?.paused !== schedule.paused)
        return schedule.paused
          ? t('{actor} paused a schedule', { actor })
          : t('{actor} resumed a schedule', { actor });
      return isBill
        ? t('{actor} changed an unpaid bill', { actor })
        : t('{actor} changed a schedule', { actor });
    case 'schedule_deleted':
      return isBill
        ? t('{actor} deleted an unpaid bill', { actor })
        : t('{actor} ended a schedule', { actor });
    case 'schedule_receipt_added':
      return t('{actor} attached a receipt', { actor });
    case 'schedule_receipt_removed':
      return t('{actor} removed a receipt', { actor });
  }
}

function tellSchedule(event: ScheduleEvent, { actor, fundId }: Setting): Telling {
  const { schedule } = event;
  const previous = event.previous ?? schedule;
  const change = (label: string, text: (terms: ScheduleTerms) => string) =>
    fromTo(label, text(previous), text(schedule));
  return {
    icon: 'calendar',
    sentence: scheduleSentence(event, actor),
    details: [
      dotted(plannedTitle(schedule.entry), moneyText(schedule.entry.amount), timingText(schedule)),
      ...change(t('Name'), ({ entry }) => plannedTitle(entry)),
      ...change(t('Amount'), ({ entry }) => moneyText(entry.amount)),
      ...change(t('Due'), timingText),
      ...change(t('When it falls due'), recordingText),
    ],
    opens: `/fund/${fundId}/plans`,
  };
}

function tellSkip({ type, schedule, date }: SkipEvent, { actor }: Setting): Telling {
  const isSkip = type === 'occurrence_skipped';
  return {
    icon: isSkip ? 'calendar-times-o' : 'undo',
    sentence: isSkip
      ? t('{actor} skipped a scheduled entry', { actor })
      : t('{actor} undid a skip', { actor }),
    details: [dotted(plannedTitle(schedule.entry), dayText(date))],
  };
}

function budgetSentence({ type, budget }: BudgetEvent, actor: string): string {
  const isTarget = budget.kind === 'income';
  switch (type) {
    case 'budget_added':
      return isTarget ? t('{actor} set a target', { actor }) : t('{actor} set a budget', { actor });
    case 'budget_changed':
      return isTarget ? t('{actor} changed a target', { actor }) : t('{actor} changed a budget', { actor });
    case 'budget_deleted':
      return isTarget ? t('{actor} deleted a target', { actor }) : t('{actor} deleted a budget', { actor });
  }
}

function tellBudget(event: BudgetEvent, { actor, fundId }: Setting): Telling {
  const { budget } = event;
  const previous = event.previous ?? budget;
  const nameOf = (terms: typeof budget) => terms.name ?? subjectText(terms, terms.categoryName);
  return {
    icon: 'bullseye',
    sentence: budgetSentence(event, actor),
    details: [
      dotted(nameOf(budget), moneyText(budget.amount), timingText(budget)),
      ...fromTo(t('Name'), nameOf(previous), nameOf(budget)),
      ...fromTo(t('Amount'), moneyText(previous.amount), moneyText(budget.amount)),
    ],
    opens: `/fund/${fundId}/plans`,
  };
}

export const PLAN_TELLERS: Tellers<TypesOf<'schedule' | 'occurrence' | 'budget'>> = {
  schedule_added: tellSchedule,
  schedule_changed: tellSchedule,
  schedule_deleted: tellSchedule,
  schedule_receipt_added: tellSchedule,
  schedule_receipt_removed: tellSchedule,
  occurrence_skipped: tellSkip,
  occurrence_restored: tellSkip,
  budget_added: tellBudget,
  budget_changed: tellBudget,
  budget_deleted: tellBudget,
};
