import { msg } from '@fundbook/shared';
import { entryRoute } from '@/components/entries/EntryRoute';
import { EditEntry } from '@/components/entry-form/EditEntry';

export default entryRoute(msg('Edit entry'), EditEntry, { isForm: true });
