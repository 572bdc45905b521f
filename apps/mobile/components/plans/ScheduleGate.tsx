import { t, type FundSchedule } from '@fundbook/shared';
import { useLocalSearchParams } from 'expo-router';
import { Button, Empty, Screen } from '@/components/ui';
import { useFundView } from '@/hooks/data/fund-view';
import { goBack } from '@/hooks/screen/navigation';

/** The schedule that this screen's address names, while it has something waiting or is paused. */
export function useRouteSchedule(fundId: string): FundSchedule | undefined {
  const { scheduleId } = useLocalSearchParams<{ scheduleId: string }>();
  return useFundView(fundId)?.schedules.find(({ id }) => id === scheduleId);
}

export function NothingWaits({ fundId }: { fundId: string }) {
  return (
    <Screen title={t('Schedule')} parent={`/fund/${fundId}`}>
      <Empty icon="check" message={t('This no longer waits. It has been recorded, skipped or ended.')}>
        <Button label={t('Back to the fund')} onPress={() => goBack(`/fund/${fundId}`)} />
      </Empty>
    </Screen>
  );
}
