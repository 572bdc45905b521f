import { msg } from '@fundbook/shared';
import { fundRoute } from '@/components/fund-gate/FundGate';
import { Reconcile } from '@/components/reconcile/Reconcile';

export default fundRoute(msg('Reconcile'), Reconcile, 'reconcile');
