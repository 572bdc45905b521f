import { msg } from '@fundbook/shared';
import { fundRoute } from '@/components/fund-gate/FundGate';
import { rarer } from '@/rarer-screens';

export default fundRoute(
  msg('Plans|of a fund'),
  rarer((screens) => screens.Plans),
);
