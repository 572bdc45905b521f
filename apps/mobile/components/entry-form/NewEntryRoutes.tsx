import type { Entry } from '@fundbook/shared';
import { useLocalSearchParams } from 'expo-router';
import { NewEntry } from './NewEntry';
import { prefillFromAddress, prefillFromEntry } from './prefill';

export function EntryFromAddress() {
  const { fund, ...fields } = useLocalSearchParams<{ fund: string }>();
  return <NewEntry key={JSON.stringify([fund, fields])} fundId={fund} prefill={prefillFromAddress(fields)} />;
}

export function DuplicateEntry({ entry }: { entry: Entry }) {
  return <NewEntry fundId={entry.fundId} prefill={prefillFromEntry(entry)} />;
}
