import {
  PROBLEM_TEXTS,
  may,
  nextOccurrence,
  problemOf,
  signedHundredths,
  t,
  type Day,
  type FundSchedule,
} from '@fundbook/shared';
import { router } from 'expo-router';
import {
  Badge,
  Button,
  Card,
  Column,
  Empty,
  Money,
  Row,
  SectionLabel,
  Text,
  figuresAtEnd,
} from '@/components/ui';
import { useToday } from '@/hooks/screen/today';
import { dotted } from '@/lib/i18n/format';
import type { FundView } from '@/lib/sync/overlay';
import { openSchedule } from './links';
import { useScheduleTitle } from './titles';
import { EVERY_LABELS, dueText } from './wording';

/** A move within the fund leaves its balance alone, and so has no sign. */
export function amountOf({ entry, fundId }: FundSchedule) {
  return entry.otherSide?.fundId === fundId
    ? { value: entry.amount }
    : { value: signedHundredths(entry), signed: true };
}

export function ScheduleBadge({ schedule: { paused, automatic } }: { schedule: FundSchedule }) {
  return paused ? (
    <Badge tone="warning" label={t('Paused')} />
  ) : (
    automatic && <Badge label={t('Automatic')} />
  );
}

function ScheduleRow({
  view: { fund, replica },
  schedule,
  nextOn,
}: {
  view: FundView;
  schedule: FundSchedule;
  nextOn: Day | undefined;
}) {
  const today = useToday();
  const problem = problemOf(schedule, nextOn, { ...replica.parts, fund });
  return (
    <Row
      title={useScheduleTitle(schedule)}
      detail={
        <>
          <Text variant="meta" tone={nextOn && nextOn < today ? 'expense' : 'muted'}>
            {dotted(
              schedule.every !== 'once' && EVERY_LABELS[schedule.every],
              nextOn && dueText(nextOn, today),
            )}
          </Text>
          {problem && (
            <Text variant="meta" tone="warning">
              {PROBLEM_TEXTS[problem]}
            </Text>
          )}
        </>
      }
      end={
        <Column gap="hair" style={figuresAtEnd}>
          <Money atEnd {...amountOf(schedule)} currency={fund.currency} />
          <ScheduleBadge schedule={schedule} />
        </Column>
      }
      onPress={() => openSchedule(schedule)}
    />
  );
}

/** Unpaid bills, then what repeats, each by its next day. */
export function Schedules({ view }: { view: FundView }) {
  const { fund } = view;
  const rows = view.schedules
    .map((schedule) => ({ schedule, nextOn: nextOccurrence(schedule)?.date }))
    .filter(({ schedule, nextOn }) => nextOn ?? schedule.paused)
    .sort((a, b) => (a.nextOn && (!b.nextOn || a.nextOn < b.nextOn) ? -1 : 1));
  const bills = rows.filter(({ schedule }) => schedule.every === 'once');
  const repeating = rows.filter(({ schedule }) => schedule.every !== 'once');

  const list = (label: string, some: typeof rows) => (
    <Card flush role="group" aria-label={label}>
      {some.map((row) => (
        <ScheduleRow key={row.schedule.id} view={view} {...row} />
      ))}
    </Card>
  );
  const add = (kind: 'link' | 'secondary', label: string, every: FundSchedule['every']) =>
    may('addSchedule', fund) && (
      <Button
        {...{ kind, label }}
        icon={kind === 'link' ? 'plus' : undefined}
        onPress={() => router.push({ pathname: '/entry/new', params: { fund: fund.id, every } })}
      />
    );

  return (
    <>
      <SectionLabel end={add('link', t('New bill'), 'once')}>{t('Not paid yet')}</SectionLabel>
      {bills.length > 0 ? list(t('Not paid yet'), bills) : <Text tone="muted">{t('No unpaid bills.')}</Text>}
      <SectionLabel end={repeating.length > 0 && add('link', t('New schedule'), 'month')}>
        {t('Schedules')}
      </SectionLabel>
      {repeating.length > 0 ? (
        list(t('Schedules'), repeating)
      ) : (
        <Empty
          icon="repeat"
          message={t('Nothing repeats yet. Rent, salaries and contracts need typing only once.')}
        >
          {add('secondary', t('New schedule'), 'month')}
        </Empty>
      )}
    </>
  );
}
