import { localDayOf, t, type Conversation } from '@fundbook/shared';
import { router } from 'expo-router';
import { Badge, Column, IconTile, Row, Text } from '@/components/ui';
import { useOtherName } from '@/hooks/data/messages';
import { useToday } from '@/hooks/screen/today';
import { relativeDayText } from '@/lib/i18n/format';

export function ThreadRow({ conversation }: { conversation: Conversation }) {
  const { id, listingTitle, lastMessageBody, lastMessageAt, unreadCount } = conversation;
  const otherName = useOtherName();
  const today = useToday();
  const isUnread = unreadCount > 0;
  return (
    <Row
      testID="thread"
      title={otherName(conversation)}
      titleLines={1}
      start={<IconTile icon="comment" />}
      detail={
        <>
          <Text variant="meta" numberOfLines={1}>
            {listingTitle}
          </Text>
          <Text
            tone={isUnread ? 'text' : 'secondary'}
            style={isUnread && { fontWeight: '600' }}
            numberOfLines={1}
          >
            {lastMessageBody ?? t('No messages yet')}
          </Text>
        </>
      }
      end={
        <Column gap="tight" style={{ alignItems: 'flex-end' }}>
          <Text variant="meta">{relativeDayText(localDayOf(new Date(lastMessageAt)), today)}</Text>
          {isUnread && <Badge label={t('{count} unread', { count: unreadCount })} />}
        </Column>
      }
      onPress={() => router.push(`/thread/${id}`)}
    />
  );
}
