import { msg } from '@fundbook/shared';
import { entryRoute } from '@/components/entries/EntryRoute';
import { rarer } from '@/rarer-screens';

export default entryRoute(
  msg('Payment slip'),
  rarer((screens) => screens.Slip),
);
