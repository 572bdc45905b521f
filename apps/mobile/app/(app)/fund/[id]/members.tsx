import { fundRoute } from '@/components/fund-gate/FundGate';
import { Members } from '@/components/members/Members';

export default fundRoute('Members', Members);
