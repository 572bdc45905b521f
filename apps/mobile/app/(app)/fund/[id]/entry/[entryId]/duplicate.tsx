import { msg } from '@fundbook/shared';
import { entryRoute } from '@/components/entries/EntryRoute';
import { DuplicateEntry } from '@/components/entry-form/NewEntryRoutes';

export default entryRoute(msg('New entry'), DuplicateEntry, { isForm: true });
