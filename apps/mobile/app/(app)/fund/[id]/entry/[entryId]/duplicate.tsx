import type { Entry } from '@fundbook/shared';
import { entryRoute } from '@/components/entries/EntryRoute';
import { NewEntry } from '@/components/entry-form/NewEntry';

const Duplicate = ({ entry }: { entry: Entry }) => <NewEntry fundId={entry.fundId} like={entry} />;

export default entryRoute('New entry', Duplicate, { isForm: true });
