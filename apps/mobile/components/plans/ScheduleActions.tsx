import {
  nextOccurrence,
  scheduleRoutes,
  shiftDay,
  t,
  type FundSchedule,
  type SchedulePatch,
} from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Inline, OfflineNote } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { ask } from '@/context/questions';
import { useFundChange } from '@/hooks/data/funds';
import { useAction } from '@/hooks/screen/actions';
import { goBack } from '@/hooks/screen/navigation';
import { useToday } from '@/hooks/screen/today';

export function ScheduleActions({ schedule }: { schedule: FundSchedule }) {
  const { id, fundId, paused } = schedule;
  const changeFund = useFundChange();
  const today = useToday();
  const params = { id };
  const change = (body: SchedulePatch) =>
    changeFund(fundId, ({ call }) => call(scheduleRoutes.edit, { params, body }));
  const isDue = (nextOccurrence(schedule)?.date ?? shiftDay(today, 1)) <= today;
  const goesOn =
    schedule.every !== 'once' && (paused || nextOccurrence(schedule, shiftDay(today, 1)) !== undefined);

  const pause = useAction(() => change({ paused: !paused }));
  const end = useAction(async () => {
    const question = goesOn
      ? {
          title: t('End this schedule?'),
          message: t('Nothing more will fall due. Its entries stay, and so does whatever is due already.'),
          action: t('End schedule'),
        }
      : {
          title: t('Delete this bill?'),
          message: t('It will be gone for good, with any invoice.'),
          action: t('Delete'),
        };
    if (!(await ask({ ...question, isDestructive: true }))) return;
    if (goesOn && isDue) await change({ endsOn: today, paused: false });
    else await changeFund(fundId, ({ call }) => call(scheduleRoutes.remove, { params }));
    goBack(`/fund/${fundId}/plans`);
  });

  return (
    <>
      <OfflineNote />
      <Inline wrap style={{ rowGap: SPACE.tiles }}>
        <Button
          kind="secondary"
          icon="pencil"
          label={t('Edit')}
          needsServer
          onPress={() => router.push(`/fund/${fundId}/scheduled-entry/${id}/edit`)}
        />
        {(goesOn || paused) && (
          <Button
            kind="secondary"
            icon={paused ? 'play' : 'pause'}
            label={paused ? t('Resume') : t('Pause')}
            busy={pause.isBusy}
            needsServer
            onPress={pause.run}
          />
        )}
        <Button
          kind="dangerLink"
          label={goesOn ? t('End schedule') : t('Delete')}
          busy={end.isBusy}
          needsServer
          onPress={end.run}
          style={{ marginStart: 'auto' }}
        />
      </Inline>
    </>
  );
}
