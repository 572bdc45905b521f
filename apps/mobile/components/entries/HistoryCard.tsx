import { labels, msg, t, type Entry } from '@fundbook/shared';
import { Button, Card, Column, Loaded, SectionLabel, Text } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useEntryHistory } from '@/hooks/data/entries';
import { useIsOnline } from '@/hooks/screen/online';
import { changeLines } from '@/components/entry-facts/wording';
import type { NameOf } from '@/hooks/data/people';
import { usePlaceOf } from '@/hooks/data/places';
import { instantText } from '@/lib/i18n/format';

const OWN_CHANGES = labels({
  entry_added: msg('You added it'),
  entry_changed: msg('You changed it'),
  entry_deleted: msg('You deleted it'),
  entry_restored: msg('You restored it'),
});

const CHANGES_BY: Record<keyof typeof OWN_CHANGES, (name: string) => string> = {
  entry_added: (name) => t('{name} added it', { name }),
  entry_changed: (name) => t('{name} changed it', { name }),
  entry_deleted: (name) => t('{name} deleted it', { name }),
  entry_restored: (name) => t('{name} restored it', { name }),
};

export function HistoryCard({ entry, nameOf }: { entry: Entry; nameOf: NameOf }) {
  const { user } = useAccount();
  const history = useEntryHistory(entry.fundId, entry.id);
  const placeOf = usePlaceOf(entry.fundId);
  const isOnline = useIsOnline();
  return (
    <Card role="group" aria-label={t('History')}>
      <SectionLabel>{t('History')}</SectionLabel>
      {!isOnline && !history.data ? (
        <Text tone="muted">{t('The history needs a connection.')}</Text>
      ) : (
        <Loaded read={history} heights={[40]}>
          {(versions) =>
            versions.map(({ id, type, editorId, editorName, changedAt, previous, snapshot }) => (
              <Column key={id} gap="hair">
                <Text variant="label">
                  {editorId === user.id ? OWN_CHANGES[type] : CHANGES_BY[type](nameOf(editorId, editorName))}
                </Text>
                {previous &&
                  changeLines(previous, snapshot, nameOf, placeOf).map((line) => (
                    <Text key={line} tone="secondary">
                      {line}
                    </Text>
                  ))}
                <Text variant="meta">{instantText(changedAt)}</Text>
              </Column>
            ))
          }
        </Loaded>
      )}
      {history.hasNextPage && <Button kind="link" label={t('Show older')} onPress={history.fetchNextPage} />}
    </Card>
  );
}
