import { entryChangeBy, may, t } from '@fundbook/shared';
import { useLocalSearchParams } from 'expo-router';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Button, Empty, ListHeading, PagedList, Screen } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useActivity } from '@/hooks/data/activity';
import { useNameOf } from '@/hooks/data/people';
import { useUndo } from '@/hooks/data/undo';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { isSecondSide } from './ActivityFeed';
import { ActivityRow } from './ActivityRow';

/** One line of Activity that stands for many, those many, and the way to undo them. */
export function ChangeDetail({ fund }: { fund: ShownFund }) {
  const revision = Number(useLocalSearchParams<{ revision: string }>().revision);
  const { user } = useAccount();
  const activity = useActivity(fund.id, revision);
  const nameOf = useNameOf(fund.id);
  const undo = useUndo(fund.id);
  const [line] = activity.data ?? [];
  const footer = line && may(entryChangeBy(user.id, { authorId: line.actorId }), fund) && (
    <Button
      needsServer
      kind="secondary"
      icon="undo"
      label={t('Undo this')}
      busy={undo.isBusy}
      onPress={() => undo.run(revision)}
    />
  );
  return (
    <Screen
      list
      title={t('Activity')}
      parent={`/fund/${fund.id}/activity`}
      strip={<SyncStrip />}
      footer={footer}
    >
      <PagedList
        read={{ ...activity, data: activity.data?.filter((item) => !isSecondSide(item, fund.id)) }}
        empty={<Empty icon="history" message={t('This change was not found.')} />}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <>
            <ActivityRow
              activity={item}
              fundId={fund.id}
              currency={fund.currency}
              nameOf={nameOf}
              isOpened={item === line}
            />
            {item === line && <ListHeading>{t('Entries')}</ListHeading>}
          </>
        )}
      />
    </Screen>
  );
}
