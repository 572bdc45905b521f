import { msg } from '@fundbook/shared';
import { entryRoute } from '@/components/entries/EntryRoute';
import { rarer } from '@/rarer-screens';

export default entryRoute(
  msg('Not paid yet'),
  rarer((screens) => screens.UnpayEntry),
  { isForm: true },
);
