import { msg } from '@fundbook/shared';
import { fundRoute } from '@/components/fund-gate/FundGate';
import { FundDetail } from '@/components/funds/FundDetail';

export default fundRoute(msg('Fund'), FundDetail);
