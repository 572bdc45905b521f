import { t, toHundredths } from '@fundbook/shared';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { openPocketMove } from '@/components/ledger/place-links';
import { Button, Card, SectionLabel, Text } from '@/components/ui';
import { useQueue } from '@/hooks/data/pending';
import { useNameOf } from '@/hooks/data/people';
import { useAllViews } from '@/hooks/data/plans';
import { useToday } from '@/hooks/screen/today';
import { dotted, moneyText, shortDayText } from '@/lib/i18n/format';
import { viewAttention, type Concern } from '@/lib/sync/attention-view';
import { ActionRow, RowButton } from './ActionRow';
import { openBudgetEntries, openOccurrence } from './links';
import { useOccurrenceActions } from './occurrence-actions';
import { useBudgetCategory, useBudgetTitle, useScheduleTitle } from './titles';
import { budgetPeriodText, dueText } from './wording';

const FIRST_LINES = 4;

type Of<Type> = Concern & { type: Type };

interface LineProps {
  title: string;
  detail: string;
  action?: string;
  onAction(): unknown;
  onPress?(): void;
}

function Line({ title, detail, action = t('See'), onAction, onPress }: LineProps) {
  return (
    <ActionRow {...{ title, onPress }} detail={<Text variant="meta">{detail}</Text>}>
      <RowButton label={action} onPress={onAction} />
    </ActionRow>
  );
}

function Due({ fund, occurrence, count }: Of<'due'>) {
  const name = useScheduleTitle(occurrence.schedule);
  const { record } = useOccurrenceActions();
  return (
    <Line
      title={t('{name}, {amount}', { name, amount: moneyText(occurrence.entry.amount, fund.currency) })}
      detail={dotted(
        fund.name,
        dueText(occurrence.date, useToday()),
        count > 1 && t('{more, number} more', { more: count - 1 }),
      )}
      action={t('Record')}
      onAction={() => record(occurrence)}
      onPress={() => openOccurrence(occurrence)}
    />
  );
}

function Shortfall({ fund, date, balance }: Of<'shortfall'>) {
  return (
    <Line
      title={t('{amount} short on {day}', {
        amount: moneyText(-balance, fund.currency),
        day: shortDayText(date),
      })}
      detail={dotted(fund.name, t('If all that is coming up is paid'))}
      onAction={() => router.push(`/fund/${fund.id}/plans`)}
    />
  );
}

function Arrears({ fund, count, total, since }: Of<'arrears'>) {
  const amount = moneyText(total, fund.currency);
  return (
    <Line
      title={t('{count, plural, one {# person owes} other {# people owe}} {amount}', { count, amount })}
      detail={dotted(fund.name, since && t('Since {day}', { day: shortDayText(since) }))}
      onAction={() => router.push(`/fund/${fund.id}/members`)}
    />
  );
}

function Repay({ fund, pockets, total }: Of<'repay'>) {
  const nameOf = useNameOf(fund.id);
  const only = pockets.length === 1 ? pockets[0] : undefined;
  const who = only
    ? nameOf(only.id)
    : t('{count, plural, one {# person} other {# people}}', { count: pockets.length });
  return (
    <Line
      title={t('{amount} to repay', { amount: moneyText(total, fund.currency) })}
      detail={dotted(fund.name, who)}
      action={only && t('Reimburse')}
      onAction={() =>
        only
          ? openPocketMove(fund.id, only.id, toHundredths(only.balance))
          : router.push(`/fund/${fund.id}/places`)
      }
    />
  );
}

function Settle({ fund, total }: Of<'settle'>) {
  return (
    <Line
      title={t('{amount} to settle', { amount: moneyText(total, fund.currency) })}
      detail={fund.name}
      action={t('Settle up')}
      onAction={() => router.push(`/fund/${fund.id}/settle`)}
    />
  );
}

function Overspent({ fund, budget, by }: Of<'overspent'>) {
  const [name, category] = [useBudgetTitle(budget), useBudgetCategory(budget)];
  return (
    <Line
      title={t('{name} is {amount} over budget', { name, amount: moneyText(by, fund.currency) })}
      detail={dotted(fund.name, budgetPeriodText(budget))}
      onAction={() => openBudgetEntries(fund.id, budget, category)}
    />
  );
}

function lineOf(concern: Concern) {
  const key = concern.type + concern.fund.id;
  switch (concern.type) {
    case 'due':
      return <Due key={concern.occurrence.scheduleId} {...concern} />;
    case 'shortfall':
      return <Shortfall key={key} {...concern} />;
    case 'arrears':
      return <Arrears key={key} {...concern} />;
    case 'repay':
      return <Repay key={key} {...concern} />;
    case 'settle':
      return <Settle key={key} {...concern} />;
    case 'overspent':
      return <Overspent key={concern.budget.id} {...concern} />;
  }
}

/** Across funds, and only when there is something. */
export function NeedsAttention() {
  const [views, today] = [useAllViews(), useToday()];
  const concerns = useMemo(() => viewAttention(views, today), [views, today]);
  const { conflicts, failed } = useQueue();
  const [showsAll, setShowsAll] = useState(false);
  const stuck = conflicts.length + failed.length;
  if (stuck + concerns.length === 0) return null;

  const toggle = concerns.length > FIRST_LINES && (
    <Button
      kind="link"
      label={showsAll ? t('Show fewer') : t('Show all {count, number}', { count: concerns.length })}
      onPress={() => setShowsAll(!showsAll)}
    />
  );
  return (
    <>
      <SectionLabel end={toggle}>{t('Needs attention')}</SectionLabel>
      <Card flush role="list" aria-label={t('Needs attention')}>
        {stuck > 0 && (
          <Line
            title={t('{stuck, plural, one {# change was not saved} other {# changes were not saved}}', {
              stuck,
            })}
            detail={dotted(...new Set([...conflicts, ...failed].map(({ fund }) => fund.name)))}
            onAction={() => router.push('/pending')}
          />
        )}
        {(showsAll ? concerns : concerns.slice(0, FIRST_LINES)).map(lineOf)}
      </Card>
    </>
  );
}
