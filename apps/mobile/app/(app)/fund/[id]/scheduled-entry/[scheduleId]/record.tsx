import { msg } from '@fundbook/shared';
import { fundRoute } from '@/components/fund-gate/FundGate';
import { rarer } from '@/rarer-screens';

export default fundRoute(
  msg('Record'),
  rarer((screens) => screens.RecordOccurrence),
);
