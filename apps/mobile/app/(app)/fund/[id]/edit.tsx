import { FundForm } from '@/components/funds/FundForm';
import { fundRoute } from '@/components/funds/FundGate';

export default fundRoute('Edit fund', FundForm, 'unarchive');
