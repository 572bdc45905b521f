import { CLOSED_CONVERSATION, messageInput, t, type Conversation } from '@fundbook/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Column, FieldError, Inline, Input, OfflineNote } from '@/components/ui';
import { useAction } from '@/hooks/screen/actions';
import { useSendMessage } from '@/hooks/data/messages';
import { useDiscardGuard } from '@/hooks/screen/navigation';
import { messageOf } from '@/lib/i18n/format';

/** The text stays in the box until the server has it. */
export function Composer({ conversation, onSent }: { conversation: Conversation; onSent(): void }) {
  const { id, closed } = conversation;
  const [typed, setTyped] = useState('');
  const [failure, setFailure] = useState<string>();
  const send = useSendMessage(id);
  const isBlank = typed.trim() === '';
  const problem = isBlank ? undefined : messageInput.safeParse({ body: typed }).error?.issues[0]?.message;
  useDiscardGuard(!isBlank);

  const { run, isBusy } = useAction(
    async () => {
      setFailure(undefined);
      await send(typed);
      // The next message may have been begun meanwhile.
      setTyped((now) => (now.startsWith(typed) ? now.slice(typed.length).trimStart() : now));
      onSent();
    },
    (error) => setFailure(messageOf(error)),
  );

  return (
    <>
      {closed ? <Banner tone="warning" message={CLOSED_CONVERSATION()} /> : <OfflineNote />}
      {!(closed && isBlank) && (
        <Inline style={styles.row}>
          <Column grow>
            <Input
              label={t('Message')}
              hideLabel
              placeholder={t('Message')}
              multiline
              value={typed}
              onChangeText={setTyped}
              style={styles.box}
            />
          </Column>
          <Button
            label={t('Send')}
            needsServer
            busy={isBusy}
            disabled={closed || isBlank || Boolean(problem)}
            onPress={run}
          />
        </Inline>
      )}
      {!closed && <FieldError message={problem ?? failure} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' }, box: { minHeight: 48, maxHeight: 132 } });
