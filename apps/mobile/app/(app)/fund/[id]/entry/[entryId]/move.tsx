import { msg } from '@fundbook/shared';
import { entryRoute } from '@/components/entries/EntryRoute';
import { MoveFromEntry } from '@/components/entry-form/MoveFromEntry';

export default entryRoute(msg('New entry'), MoveFromEntry, { isForm: true });
