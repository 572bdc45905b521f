import { t, type Conversation, type Message } from '@fundbook/shared';
import { useEffect, useState, type Ref } from 'react';
import { FlatList, View } from 'react-native';
import { Empty, Loaded, Loading, ReadFailure, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useMessages, useOtherName, useReadMark } from '@/hooks/data/messages';
import { themedStyles } from '@/hooks/screen/theme';
import { dotted, instantText } from '@/lib/i18n/format';

function Bubble({ message, otherName }: { message: Message; otherName: string }) {
  const styles = useStyles();
  const isOwn = message.senderId === useAccount().user.id;
  return (
    <View testID="message" style={[styles.message, { alignItems: isOwn ? 'flex-end' : 'flex-start' }]}>
      <View style={[styles.bubble, isOwn && styles.own]}>
        <Text selectable variant="input" tone={isOwn ? 'onFill' : 'text'}>
          {message.body}
        </Text>
      </View>
      <Text variant="meta">{dotted(isOwn ? t('You') : otherName, instantText(message.sentAt))}</Text>
    </View>
  );
}

interface MessageListProps {
  conversation: Conversation;
  ref: Ref<FlatList<Message>>;
}

/** Upside down, so that the newest message stays beside the keyboard and older pages load at the top. */
export function MessageList({ conversation, ref }: MessageListProps) {
  const styles = useStyles();
  const read = useMessages(conversation.id);
  const otherName = useOtherName()(conversation);
  const { data, error, hasNextPage, isFetching, fetchNextPage } = read;
  useReadMark(conversation, data?.[0]?.id);
  // Asking for a page cancels a read under way, which may be bringing a new message. So it waits its turn.
  const [oldestSeen, setOldestSeen] = useState<string>();
  const oldest = data?.at(-1)?.id;
  const wantsOlder = hasNextPage && oldestSeen === oldest && !isFetching && !error;
  useEffect(() => {
    if (wantsOlder) void fetchNextPage();
  }, [wantsOlder, fetchNextPage]);

  if (!data?.length) {
    return (
      <View style={styles.gutter}>
        <Loaded read={read}>
          {() => <Empty icon="comment" message={t('No messages yet. Say what you need.')} />}
        </Loaded>
      </View>
    );
  }
  const older = error ? (
    <ReadFailure read={{ ...read, refetch: fetchNextPage }} />
  ) : (
    <Loading heights={[48]} />
  );
  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <Bubble message={item} otherName={otherName} />}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: 200 }}
      contentContainerStyle={styles.gutter}
      onEndReached={() => setOldestSeen(oldest)}
      ListFooterComponent={hasNextPage ? older : null}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  gutter: { padding: SPACE.gutter },
  message: { gap: SPACE.hair, paddingVertical: SPACE.tight },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: SPACE.cards,
    paddingVertical: SPACE.tiles,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.card,
  },
  own: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
