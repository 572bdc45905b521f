import { hasCode } from '@fundbook/api-client';
import { t, type Message } from '@fundbook/shared';
import { router } from 'expo-router';
import { useRef } from 'react';
import type { FlatList } from 'react-native';
import { Button, Empty, Icon, Loaded, Row, Screen } from '@/components/ui';
import { useConversation, useOtherName } from '@/hooks/data/messages';
import { useRouteId } from '@/hooks/screen/navigation';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

export function Thread() {
  const read = useConversation(useRouteId());
  const otherName = useOtherName();
  const conversation = read.data;
  const list = useRef<FlatList<Message>>(null);
  const showNewest = () => list.current?.scrollToOffset({ offset: 0, animated: false });

  if (!conversation) {
    return (
      <Screen title={t('Messages')} parent="/messages">
        {hasCode(read.error, 'not_found') ? (
          <Empty icon="lock" message={t('This conversation is not available.')}>
            <Button label={t('Go to Messages')} onPress={() => router.dismissTo('/messages')} />
          </Empty>
        ) : (
          <Loaded read={read}>{() => null}</Loaded>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      key={conversation.id}
      list
      title={otherName(conversation)}
      parent="/messages"
      footer={<Composer conversation={conversation} onSent={showNewest} />}
    >
      <Row
        title={conversation.listingTitle}
        titleLines={1}
        start={<Icon name="briefcase" />}
        end={<Icon name="angle-right" size={18} tone="muted" />}
        onPress={() => router.push(`/service/${conversation.listingId}`)}
      />
      <MessageList ref={list} conversation={conversation} />
    </Screen>
  );
}
