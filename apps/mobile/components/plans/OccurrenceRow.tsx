import {
  PROBLEM_TEXTS,
  may,
  netIn,
  problemOf,
  stopsAutomatic,
  t,
  type Fund,
  type Occurrence,
} from '@fundbook/shared';
import { Button, Inline, Money, Text } from '@/components/ui';
import { useAllViews } from '@/hooks/data/plans';
import { useToday } from '@/hooks/screen/today';
import { dotted } from '@/lib/i18n/format';
import { mayRecord } from '@/lib/sync/attention-view';
import { ActionRow, RowButton } from './ActionRow';
import { openOccurrence, openSchedule } from './links';
import { useOccurrenceActions } from './occurrence-actions';
import { useScheduleTitle } from './titles';
import { dueText } from './wording';

/** An occurrence as `fund` sees it, which may be the fund that a move arrives in. */
export function OccurrenceRow({ fund, occurrence }: { fund: Fund; occurrence: Occurrence }) {
  const { schedule, date, entry } = occurrence;
  const [views, today] = [useAllViews(), useToday()];
  const title = useScheduleTitle(schedule);
  const { record, skip } = useOccurrenceActions();
  const home = views.find((view) => view.fund.id === schedule.fundId);
  if (!home) return null;

  const problem = problemOf(schedule, date, { ...home.replica.parts, fund: home.fund });
  const isAutomatic = schedule.automatic && !schedule.paused && !stopsAutomatic(problem);
  const isRecordable = mayRecord(occurrence, views);
  const net = netIn(fund.id, occurrence);
  const when = dueText(date, today);
  const detail = (
    <>
      <Inline wrap>
        <Money variant="label" signed={net !== 0n} value={net || entry.amount} currency={fund.currency} />
        <Text variant="meta" tone={date < today && !isAutomatic ? 'expense' : 'muted'}>
          {dotted(
            when,
            isAutomatic && t('Automatic'),
            home.fund.id !== fund.id && t('From {fund}', { fund: home.fund.name }),
          )}
        </Text>
      </Inline>
      {problem && problem !== 'fund_archived' && (
        <Text variant="meta" tone="warning">
          {PROBLEM_TEXTS[problem]}
        </Text>
      )}
    </>
  );
  return (
    <ActionRow
      {...{ title, detail }}
      onPress={() => (isRecordable ? openOccurrence(occurrence) : openSchedule(schedule))}
    >
      {may('addEntry', home.fund) && (
        <Button kind="link" label={t('Skip')} onPress={() => skip(occurrence)} />
      )}
      {isRecordable && <RowButton label={t('Record')} onPress={() => record(occurrence)} />}
    </ActionRow>
  );
}
