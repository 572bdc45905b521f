import type { Entry } from '@fundbook/shared';
import { useLocalSearchParams } from 'expo-router';
import { NewEntry } from './NewEntry';
import { prefillFromAddress, prefillFromEntry } from './prefill';
import { planFromAddress } from './plan-values';

export function EntryFromAddress() {
  const { fund, ...fields } = useLocalSearchParams<{ fund: string }>();
  return (
    <NewEntry
      key={JSON.stringify([fund, fields])}
      fundId={fund}
      prefill={prefillFromAddress(fields)}
      plan={planFromAddress(fields)}
    />
  );
}

export function DuplicateEntry({ entry }: { entry: Entry }) {
  return <NewEntry fundId={entry.fundId} prefill={prefillFromEntry(entry)} />;
}
