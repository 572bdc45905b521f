import { fundRoute } from '@/components/funds/FundGate';
import { Reports } from '@/components/reports/Reports';

export default fundRoute('Reports', Reports);
