import { msg } from '@fundbook/shared';
import { fundRoute } from '@/components/fund-gate/FundGate';
import { Places } from '@/components/places/Places';

export default fundRoute(msg('Places'), Places);
