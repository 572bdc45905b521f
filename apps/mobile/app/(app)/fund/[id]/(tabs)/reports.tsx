import { msg } from '@fundbook/shared';
import { fundRoute } from '@/components/fund-gate/FundGate';
import { rarer } from '@/rarer-screens';

export default fundRoute(
  msg('Reports'),
  rarer((screens) => screens.Reports),
);
