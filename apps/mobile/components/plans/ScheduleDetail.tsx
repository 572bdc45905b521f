import {
  PROBLEM_TEXTS,
  may,
  occurrencesOf,
  problemOf,
  scheduleChangeBy,
  t,
  type FundSchedule,
} from '@fundbook/shared';
import { EntryFacts } from '@/components/entry-facts/EntryFacts';
import { sortOf } from '@/components/entry-facts/wording';
import { ReceiptGallery } from '@/components/receipts/ReceiptGallery';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Banner, Card, Fact, Inline, Money, Screen, SectionLabel, Text, Tile } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useNameOf } from '@/hooks/data/people';
import { useFundParts } from '@/hooks/data/places';
import { dayText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { OccurrenceRow } from './OccurrenceRow';
import { ScheduleActions } from './ScheduleActions';
import { NothingWaits, useRouteSchedule } from './ScheduleGate';
import { ScheduleBadge, amountOf } from './Schedules';
import { useScheduleTitle } from './titles';
import { EVERY_LABELS } from './wording';

const NEXT_SHOWN = 3;

function Details({ fund, schedule }: { fund: ShownFund; schedule: FundSchedule }) {
  const { entry, every, endsOn, automatic, timeZone } = schedule;
  const { user } = useAccount();
  const [parts, nameOf] = [useFundParts(fund.id), useNameOf(fund.id)];
  const next = occurrencesOf([schedule], { most: NEXT_SHOWN });
  // Each row says its own.
  const problem = parts && next.length === 0 && problemOf(schedule, undefined, { ...parts, fund });
  const categoryName = parts?.categories.find(({ id }) => id === entry.categoryId)?.name ?? null;
  return (
    <Screen title={useScheduleTitle(schedule)} parent={`/fund/${fund.id}/plans`} strip={<SyncStrip />}>
      <Tile hero label={sortOf(entry)}>
        <Money variant="hero" {...amountOf(schedule)} currency={fund.currency} />
        <Inline wrap>
          <Text variant="meta">{every === 'once' ? t('Not paid yet') : EVERY_LABELS[every]}</Text>
          <ScheduleBadge schedule={schedule} />
        </Inline>
      </Tile>
      {problem && <Banner tone="warning" message={PROBLEM_TEXTS[problem]} />}
      {may(scheduleChangeBy(user.id, schedule), fund) && <ScheduleActions schedule={schedule} />}
      {next.length > 0 && (
        <>
          <SectionLabel>{t('Coming up')}</SectionLabel>
          <Card flush role="list">
            {next.map((occurrence) => (
              <OccurrenceRow key={occurrence.date} {...{ fund, occurrence }} />
            ))}
          </Card>
        </>
      )}
      <Card role="group" aria-label={t('Details')}>
        <EntryFacts
          withLines
          entry={{ ...entry, fundId: fund.id, date: '', categoryName }}
          nameOf={nameOf}
          withMember={(parts?.people.length ?? 0) > 1}
        />
        <Fact label={t('Ends on')} value={endsOn && dayText(endsOn)} />
        <Fact label={t('Time zone')} value={automatic && timeZone} />
        <Fact label={t('Set up by')} value={schedule.authorId !== user.id && nameOf(schedule.authorId)} />
      </Card>
      <ReceiptGallery entry={schedule} queued={[]} />
    </Screen>
  );
}

export function ScheduleDetail({ fund }: { fund: ShownFund }) {
  const schedule = useRouteSchedule(fund.id);
  return schedule ? <Details {...{ fund, schedule }} /> : <NothingWaits fundId={fund.id} />;
}
