import { entryRoute } from '@/components/entries/EntryRoute';
import { NewEntry } from '@/components/entry-form/NewEntry';

export default entryRoute('New entry', function Duplicate({ entry }) {
  return <NewEntry fundId={entry.fundId} like={entry} />;
});
