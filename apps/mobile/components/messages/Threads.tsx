import { t } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Empty, OfflineNote, PagedList, Screen } from '@/components/ui';
import { useConversations } from '@/hooks/data/messages';
import { useIsOnline } from '@/hooks/screen/online';
import { ThreadRow } from './ThreadRow';

export function Threads() {
  const conversations = useConversations();
  const isOnline = useIsOnline();
  return (
    <Screen list kind="tab" title={t('Messages')}>
      <PagedList
        read={conversations}
        header={!isOnline && <OfflineNote />}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ThreadRow conversation={item} />}
        empty={
          <Empty icon="comments" message={t('No messages yet. Find a service and message its provider.')}>
            <Button label={t('Browse services')} onPress={() => router.navigate('/services')} />
          </Empty>
        }
      />
    </Screen>
  );
}
