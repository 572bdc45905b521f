import { useLocalSearchParams } from 'expo-router';
import { NewEntry } from '@/components/entry-form/NewEntry';
import { prefillFromAddress } from '@/components/entry-form/prefill';

export default function NewEntryRoute() {
  const { fund, ...fields } = useLocalSearchParams<{ fund: string }>();
  return <NewEntry key={JSON.stringify([fund, fields])} fundId={fund} prefill={prefillFromAddress(fields)} />;
}
