// The Entry form, put to the uses that schedules have for it.
import {
  Recurrence,
  entryChangeBy,
  nextOccurrence,
  occurrenceOn,
  personFinder,
  scheduleChangeBy,
  sharesUnder,
  t,
  type Entry,
  type EntryContent,
  type FundAction,
  type FundSchedule,
} from '@fundbook/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FundGate } from '@/components/fund-gate/FundGate';
import { dayToRecord } from '@/components/plans/occurrence-actions';
import { NothingWaits, useRouteSchedule } from '@/components/plans/ScheduleGate';
import { useAccount } from '@/context/account';
import { useFundParts } from '@/hooks/data/places';
import { sourceOf } from '@/hooks/data/receipts';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { EntryForm } from './EntryForm';
import { formValuesOf } from './form-values';
import { NO_PLAN, nextRepeat, type PlanValues } from './plan-values';
import type { SavedEntry } from './saving';
import { useScheduling } from './scheduling';

/** It opens as an edit does: filled in, in its own fund, and with a move's direction fixed. */
const AS_AN_EDIT = 1;

interface FilledFormProps extends Pick<FundSchedule, 'fundId' | 'receipts'> {
  title: string;
  action: FundAction;
  content: EntryContent;
  plan?: PlanValues;
  save(saved: SavedEntry): Promise<string | void>;
}

function FilledForm({ fundId, receipts, title, action, content, plan = NO_PLAN, save }: FilledFormProps) {
  const { views } = useAccount().sync;
  const people = useFundParts(fundId)?.people ?? [];
  // A schedule keeps the ids of people who have been merged since.
  const now = (id: string) => personFinder(people)(id)?.id ?? id;
  const current = {
    ...content,
    memberId: now(content.memberId),
    placeId: now(content.placeId),
    shares: sharesUnder(now, content),
  };
  const otherCurrency = views.of(content.otherSide?.fundId ?? '')?.fund.currency ?? '';
  return (
    <FundGate keepsOpen {...{ fundId, title, action }}>
      {(fund, lostBecause) => (
        <EntryForm
          {...{ fund, lostBecause, title, save }}
          start={{ ...formValuesOf(current, fund, AS_AN_EDIT), plan, otherCurrency }}
          existingReceipts={receipts.map(sourceOf)}
        />
      )}
    </FundGate>
  );
}

/** The first value that was not undefined, so that an open form outlives what it was opened on. */
function useHeld<T>(value: T | undefined): T | undefined {
  const [held, setHeld] = useState(value);
  if (value && !held) setHeld(value);
  return held;
}

export function RecordOccurrence({ fund }: { fund: ShownFund }) {
  const { user, sync } = useAccount();
  const today = useToday();
  const { date } = useLocalSearchParams<{ date?: string }>();
  const schedule = useRouteSchedule(fund.id);
  const occurrence = useHeld(schedule && (date ? occurrenceOn(schedule, date) : nextOccurrence(schedule)));
  if (!occurrence) return <NothingWaits fundId={fund.id} />;
  const author = { id: user.id, name: user.displayName ?? '' };
  return (
    <FilledForm
      {...occurrence.schedule}
      title={t('Record')}
      action="addEntry"
      content={{ ...occurrence.entry, date: dayToRecord(occurrence, fund, today) }}
      save={async ({ content, receipts }) =>
        (await sync.outbox.recordOccurrence(fund, author, occurrence, content, receipts)).id
      }
    />
  );
}

export function EditSchedule({ fund }: { fund: ShownFund }) {
  const { user } = useAccount();
  const [today, scheduling] = [useToday(), useScheduling()];
  const schedule = useHeld(useRouteSchedule(fund.id));
  if (!schedule) return <NothingWaits fundId={fund.id} />;
  const { every, startsOn, endsOn, automatic } = schedule;
  const days = every !== 'once' && new Recurrence(startsOn, every);
  const date = days
    ? (nextOccurrence(schedule, today)?.date ?? days.dayAt(days.countBefore(today)))
    : startsOn;
  return (
    <FilledForm
      {...schedule}
      title={days ? t('Edit schedule') : t('Edit bill')}
      action={scheduleChangeBy(user.id, schedule)}
      content={{ ...schedule.entry, date }}
      plan={{ ...NO_PLAN, every, automatic, endsOn: endsOn ?? '', isUnpaid: true }}
      save={(saved) => scheduling.change(schedule, saved)}
    />
  );
}

export function RepeatEntry({ entry }: { entry: Entry }) {
  const [today, scheduling] = [useToday(), useScheduling()];
  return (
    <FilledForm
      fundId={entry.fundId}
      receipts={[]}
      title={t('Repeat')}
      action="addSchedule"
      content={{ ...entry, invoiceNo: null, date: nextRepeat(entry.date, 'month', today) }}
      plan={{ ...NO_PLAN, every: 'month', isUnpaid: true, origin: entry.date }}
      save={(saved) => scheduling.add(entry.fundId, saved)}
    />
  );
}

/** Takes an entry out of the books, and keeps it as a bill. */
export function UnpayEntry({ entry }: { entry: Entry }) {
  const { user } = useAccount();
  const scheduling = useScheduling();
  const [{ id, version }] = useState(entry);
  return (
    <FilledForm
      {...entry}
      title={t('Not paid yet')}
      action={entryChangeBy(user.id, entry)}
      content={entry}
      plan={{ ...NO_PLAN, isUnpaid: true }}
      save={(saved) => scheduling.add(entry.fundId, saved, { id, version })}
    />
  );
}
