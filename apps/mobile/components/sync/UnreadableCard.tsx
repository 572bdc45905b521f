import { leftToRight, t } from '@fundbook/shared';
import { setStringAsync } from 'expo-clipboard';
import { Button, Card, Inline, Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import { toast } from '@/context/toasts';
import { confirmDiscarding } from '@/hooks/data/pending';
import { useAction } from '@/hooks/screen/actions';

/** A stored change that this release cannot read. Its text may still tell the user what they had recorded. */
export function UnreadableCard({ record: { key, text } }: { record: { key: string; text: string } }) {
  const { sync } = useAccount();
  const copy = useAction(async () =>
    toast((await setStringAsync(text)) ? t('Copied') : t('Could not copy. Select the text to copy it.')),
  );
  const discard = useAction(async () => {
    if (await confirmDiscarding(t('Its text will be gone from this device for good.')))
      await sync.discardUnreadable(key);
  });
  return (
    <Card testID="unreadable-change">
      <Text selectable variant="meta" numberOfLines={4}>
        {leftToRight(text)}
      </Text>
      <Inline gap="gutter">
        <Button kind="link" icon="copy" label={t('Copy')} onPress={copy.run} />
        <Button kind="dangerLink" icon="trash" label={t('Discard')} onPress={discard.run} />
      </Inline>
    </Card>
  );
}
