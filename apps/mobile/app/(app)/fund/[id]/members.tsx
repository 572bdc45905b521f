import { fundRoute } from '@/components/funds/FundGate';
import { Members } from '@/components/members/Members';

export default fundRoute('Members', Members);
