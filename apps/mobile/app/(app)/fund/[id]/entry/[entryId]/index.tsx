import { EntryDetail } from '@/components/entries/EntryDetail';
import { entryRoute } from '@/components/entries/EntryRoute';

export default entryRoute('Entry', EntryDetail);
