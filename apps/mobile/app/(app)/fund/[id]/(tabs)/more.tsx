import { msg } from '@fundbook/shared';
import { fundRoute } from '@/components/fund-gate/FundGate';
import { MorePages } from '@/components/shell/MorePages';

export default fundRoute(msg('More'), MorePages);
