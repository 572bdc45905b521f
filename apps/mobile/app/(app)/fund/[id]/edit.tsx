import { FundForm } from '@/components/funds/FundForm';
import { fundRoute } from '@/components/fund-gate/FundGate';

export default fundRoute('Edit fund', FundForm, 'unarchive');
