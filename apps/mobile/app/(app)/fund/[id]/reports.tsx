import { fundRoute } from '@/components/fund-gate/FundGate';
import { Reports } from '@/components/reports/Reports';

export default fundRoute('Reports', Reports);
