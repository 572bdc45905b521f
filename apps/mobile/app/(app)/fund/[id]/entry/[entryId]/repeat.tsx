import { msg } from '@fundbook/shared';
import { entryRoute } from '@/components/entries/EntryRoute';
import { rarer } from '@/rarer-screens';

export default entryRoute(
  msg('Repeat'),
  rarer((screens) => screens.RepeatEntry),
  { isForm: true },
);
