import { entryRoute } from '@/components/entries/EntryRoute';
import { EditEntry } from '@/components/entry-form/EditEntry';

export default entryRoute('Edit entry', EditEntry, { isForm: true });
