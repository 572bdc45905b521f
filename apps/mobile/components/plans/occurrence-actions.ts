import {
  isClosed,
  problemOf,
  signedHundredths,
  t,
  type Day,
  type Fund,
  type Occurrence,
} from '@fundbook/shared';
import { router } from 'expo-router';
import { useAccount } from '@/context/account';
import { absorbSecondTap } from '@/context/tap-shield';
import { toast } from '@/context/toasts';
import { sayRefused } from '@/hooks/data/pending';
import { useAction } from '@/hooks/screen/actions';
import { useToday } from '@/hooks/screen/today';
import { moneyText, shortDayText } from '@/lib/i18n/format';
import { openOccurrence } from './links';

/** What repeats is dated its own day. A bill, and whatever is early or in a closed period, is paid today. */
export function dayToRecord({ date, schedule }: Occurrence, fund: Fund, today: Day): Day {
  return schedule.every === 'once' || date > today || isClosed(fund, date) ? today : date;
}

/** Record and Skip in one tap. Both go through the queue, so they work offline. */
export function useOccurrenceActions() {
  const { user, sync } = useAccount();
  const today = useToday();
  const author = { id: user.id, name: user.displayName ?? '' };

  /** Nothing was typed, so a tap that came second is dropped once the user has been told. */
  async function tellIfRefused(entryId: string) {
    if ((await sync.outbox.outcomeFor(entryId)) !== 'stuck') return;
    const change = sync.changes.getState().find(({ payload }) => payload.entry.id === entryId);
    if (change?.status.state !== 'failed' || change.status.needs !== 'unscheduling')
      return sayRefused(t('Your change was not saved.'));
    toast(change.status.reason);
    await sync.outbox.discard(change);
  }

  const record = useAction(async (occurrence: Occurrence) => {
    const { schedule, entry } = occurrence;
    const view = sync.views.of(schedule.fundId);
    if (!view) return;
    const { fund } = view;
    const date = dayToRecord(occurrence, fund, today);
    const problem = problemOf(schedule, date, { ...view.replica.parts, fund });
    if (problem && problem !== 'category_gone' && problem !== 'author_gone')
      return openOccurrence(occurrence);

    absorbSecondTap();
    const content = { ...entry, date, categoryName: null, memberName: '' };
    const { id } = await sync.outbox.recordOccurrence(fund, author, occurrence, content);
    const amount = entry.otherSide
      ? moneyText(entry.amount, fund.currency)
      : moneyText(signedHundredths(entry), fund.currency, { signed: true });
    toast(t('Recorded {amount} on {day}', { amount, day: shortDayText(date) }), {
      label: t('Edit'),
      run: () => router.push(`/fund/${fund.id}/entry/${id}/edit`),
    });
    void tellIfRefused(id);
  });

  const skip = useAction(async (occurrence: Occurrence) => {
    const fund = sync.views.of(occurrence.schedule.fundId)?.fund;
    if (!fund) return;
    absorbSecondTap();
    await sync.outbox.setSkipped(fund, author, occurrence, true);
    toast(t('Skipped {day}', { day: shortDayText(occurrence.date) }), {
      label: t('Undo'),
      run: () => sync.outbox.setSkipped(fund, author, occurrence, false),
    });
  });

  return { record: record.run, skip: skip.run };
}
