import { msg } from '@fundbook/shared';
import { fundRoute } from '@/components/fund-gate/FundGate';
import { rarer } from '@/rarer-screens';

export default fundRoute(
  msg('Edit budget'),
  rarer((screens) => screens.EditBudget),
  'changeBudgets',
);
