import { msg } from '@fundbook/shared';
import { entryRoute } from '@/components/entries/EntryRoute';
import { rarer } from '@/rarer-screens';

export default entryRoute(
  msg('Edit entry'),
  rarer((screens) => screens.EditEntry),
  { isForm: true },
);
