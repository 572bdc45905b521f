import { useLocalSearchParams } from 'expo-router';
import { NewEntry } from '@/components/entry-form/NewEntry';

export default function NewEntryRoute() {
  return <NewEntry fundId={useLocalSearchParams<{ fund: string }>().fund} />;
}
