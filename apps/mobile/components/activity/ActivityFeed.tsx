import { entryEventSchema, localDayOf, t, type Activity, type Day } from '@fundbook/shared';
import { useMemo } from 'react';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Empty, PagedList, Screen, ListHeading } from '@/components/ui';
import { useActivity } from '@/hooks/data/activity';
import { useNameOf } from '@/hooks/data/people';
import { useToday } from '@/hooks/screen/today';
import { relativeDayText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { ActivityRow } from './ActivityRow';

/** A move within a fund is logged for each side, and told once. */
export function isSecondSide({ event }: Activity, fundId: string): boolean {
  const entry = entryEventSchema.safeParse(event).data?.snapshot;
  return entry?.otherSide?.fundId === fundId && entry.kind === 'income';
}

function withDayHeaders(events: Activity[]): (Day | Activity)[] {
  const days = new Set<Day>();
  return events.flatMap((activity) => {
    const day = localDayOf(new Date(activity.at));
    if (days.has(day)) return activity;
    days.add(day);
    return [day, activity];
  });
}

export function ActivityFeed({ fund }: { fund: ShownFund }) {
  const activity = useActivity(fund.id);
  const nameOf = useNameOf(fund.id);
  const today = useToday();
  const data = useMemo(
    () => activity.data && withDayHeaders(activity.data.filter((item) => !isSecondSide(item, fund.id))),
    [activity.data, fund.id],
  );
  return (
    <Screen list title={t('Activity')} parent={`/fund/${fund.id}`} strip={<SyncStrip />}>
      <PagedList
        testID="activity"
        read={{ ...activity, data }}
        empty={<Empty icon="history" message={t('Nothing has happened in this fund yet.')} />}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <ListHeading>{relativeDayText(item, today)}</ListHeading>
          ) : (
            <ActivityRow activity={item} fundId={fund.id} currency={fund.currency} nameOf={nameOf} />
          )
        }
      />
    </Screen>
  );
}
