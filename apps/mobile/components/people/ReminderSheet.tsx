import { may, t } from '@fundbook/shared';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import type { Payer } from '@/components/dues/GridRow';
import { reminderText } from '@/components/dues/wording';
import { Button, Failure, Input, Sheet } from '@/components/ui';
import { toast } from '@/context/toasts';
import { useNettedPockets } from '@/hooks/data/positions';
import { useLinkAddress, useLinkMaker } from '@/hooks/data/statements';
import { useAction } from '@/hooks/screen/actions';
import { useToday } from '@/hooks/screen/today';
import { messageOf } from '@/lib/i18n/format';
import { shareLink } from '@/lib/platform/share-link';
import type { ShownFund } from '@/lib/sync/dashboard-view';

/** A message for the share sheet. Fundbook itself sends nothing. */
export function ReminderSheet({
  fund,
  person,
  account,
  onClose,
}: Payer & { fund: ShownFund; onClose(): void }) {
  const today = useToday();
  const pocket = useNettedPockets(fund)(person.id);
  const [message, setMessage] = useState(() => reminderText(person.name, fund, account, today, pocket));
  const [failure, setFailure] = useState<string | null>(null);
  const send = useAction(
    async (by: 'sharing' | 'copying') => {
      if (by === 'copying' || !(await shareLink(message))) {
        if (!(await setStringAsync(message)))
          return setFailure(t('Could not copy. Select the text and copy it by hand.'));
        toast(t('Message copied'));
      }
      onClose();
    },
    (error) => setFailure(messageOf(error)),
  );
  const [makeLink, addressOf] = [useLinkMaker(fund.id), useLinkAddress()];
  const [address, setAddress] = useState('');
  const addLink = useAction(
    async () => {
      const made = addressOf(await makeLink(person.id));
      setAddress(made);
      setFailure(null);
      // On a line of its own, and with no direction marks, which a messenger would take as part of it.
      setMessage((typed) => `${typed}\n\n${t('Your statement, always up to date:')}\n${made}`);
    },
    (error) => setFailure(messageOf(error)),
  );
  return (
    <Sheet title={t('Remind {name}', { name: person.name })} onClose={onClose}>
      <Input
        label={t('Message')}
        multiline
        value={message}
        onChangeText={setMessage}
        style={{ height: 260 }}
      />
      {may('makeLink', fund) && !(address && message.includes(address)) && (
        <Button
          kind="link"
          icon="link"
          label={t('Add a link to their statement')}
          needsServer
          busy={addLink.isBusy}
          onPress={addLink.run}
        />
      )}
      <Failure message={failure} />
      <Button icon="share-alt" label={t('Share')} onPress={() => send.run('sharing')} />
      <Button kind="link" icon="copy" label={t('Copy')} onPress={() => send.run('copying')} />
    </Sheet>
  );
}
