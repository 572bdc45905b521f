import { msg } from '@fundbook/shared';
import { EntryDetail } from '@/components/entries/EntryDetail';
import { entryRoute } from '@/components/entries/EntryRoute';

export default entryRoute(msg('Entry'), EntryDetail);
