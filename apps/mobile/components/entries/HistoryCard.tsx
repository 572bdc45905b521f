import { isolated, type Entry } from '@fundbook/shared';
import { Button, Card, Column, Loaded, SectionLabel, Text } from '@/components/ui';
import { useEntryHistory } from '@/hooks/data/entries';
import { useIsOnline } from '@/hooks/screen/online';
import { ENTRY_VERBS, changeLines } from '@/components/entry-facts/wording';
import type { NameOf } from '@/hooks/data/people';
import { instantText } from '@/lib/i18n/format';

export function HistoryCard({ entry, nameOf }: { entry: Entry; nameOf: NameOf }) {
  const history = useEntryHistory(entry.fundId, entry.id);
  const isOnline = useIsOnline();
  return (
    <Card role="group" aria-label="History">
      <SectionLabel>History</SectionLabel>
      {!isOnline && !history.data ? (
        <Text tone="muted">The history needs a connection.</Text>
      ) : (
        <Loaded read={history} heights={[40]}>
          {(versions) =>
            versions.map(({ id, type, editorId, editorName, changedAt, previous, snapshot }) => (
              <Column key={id} gap="hair">
                <Text variant="label">{`${isolated(nameOf(editorId, editorName))} ${ENTRY_VERBS[type]} it`}</Text>
                {previous &&
                  changeLines(previous, snapshot, nameOf).map((line) => (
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
      {history.hasNextPage && <Button kind="link" label="Show older" onPress={history.fetchNextPage} />}
    </Card>
  );
}
