import type { Entry, Phrase } from '@fundbook/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { Loaded, Screen } from '@/components/ui';
import { useEntry, type EntryRead } from '@/hooks/data/entries';

/** A route under `fund/[id]/entry/[entryId]/` that shows this screen once it has the entry. */
export function entryRoute(
  title: Phrase,
  Content: ComponentType<{ entry: Entry; read: EntryRead }>,
  { isForm = false } = {},
) {
  return function EntryRoute() {
    const { id, entryId } = useLocalSearchParams<{ id: string; entryId: string }>();
    const read = useEntry(id, entryId);
    // Losing the fund empties the cache, which must not close a form that is open.
    const [first, setFirst] = useState<Entry>();
    if (isForm && read.data && !first) setFirst(read.data);
    const entry = read.data ?? first;
    if (entry) return <Content entry={entry} read={read} />;
    return (
      <Screen title={title()} parent={`/fund/${id}`}>
        <Loaded read={read} heights={[104, 200]}>
          {() => null}
        </Loaded>
      </Screen>
    );
  };
}
