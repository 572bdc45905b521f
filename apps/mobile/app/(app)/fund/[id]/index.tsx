import { FundDetail } from '@/components/funds/FundDetail';
import { fundRoute } from '@/components/fund-gate/FundGate';

export default fundRoute('Fund', FundDetail);
