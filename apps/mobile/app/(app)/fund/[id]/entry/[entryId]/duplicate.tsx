import { msg, type Entry } from '@fundbook/shared';
import { entryRoute } from '@/components/entries/EntryRoute';
import { NewEntry } from '@/components/entry-form/NewEntry';
import { prefillFromEntry } from '@/components/entry-form/prefill';

const Duplicate = ({ entry }: { entry: Entry }) => (
  <NewEntry fundId={entry.fundId} prefill={prefillFromEntry(entry)} />
);

export default entryRoute(msg('New entry'), Duplicate, { isForm: true });
