import { DeletedEntries } from '@/components/ledger/DeletedEntries';
import { fundRoute } from '@/components/fund-gate/FundGate';

export default fundRoute('Deleted entries', DeletedEntries);
