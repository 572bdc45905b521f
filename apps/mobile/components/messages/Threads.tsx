import { localDayOf } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Empty, IconTile, PagedList, Row, Screen, Text } from '@/components/ui';
import { useConversations, useOtherName } from '@/hooks/data/messages';
import { useToday } from '@/hooks/screen/today';
import { relativeDayText } from '@/lib/i18n/format';

export function Threads() {
  const conversations = useConversations();
  const otherName = useOtherName();
  const today = useToday();
  return (
    <Screen list kind="tab" title="Messages">
      <PagedList
        read={conversations}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row
            testID="thread"
            title={otherName(item)}
            titleLines={1}
            start={<IconTile icon="comment" />}
            detail={
              <>
                <Text variant="meta" numberOfLines={1}>
                  {item.listingTitle}
                </Text>
                <Text tone="secondary" numberOfLines={1}>
                  {item.lastMessageBody ?? 'No messages yet'}
                </Text>
              </>
            }
            end={
              <Text variant="meta">{relativeDayText(localDayOf(new Date(item.lastMessageAt)), today)}</Text>
            }
            onPress={() => router.push(`/thread/${item.id}`)}
          />
        )}
        empty={
          <Empty icon="comments" message="No messages yet. Find a service and message its provider.">
            <Button label="Browse services" onPress={() => router.navigate('/services')} />
          </Empty>
        }
      />
    </Screen>
  );
}
