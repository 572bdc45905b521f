import { FundDetail } from '@/components/funds/FundDetail';
import { fundRoute } from '@/components/funds/FundGate';

export default fundRoute('Fund', FundDetail);
