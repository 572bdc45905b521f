import { DeletedEntries } from '@/components/ledger/DeletedEntries';
import { fundRoute } from '@/components/funds/FundGate';

export default fundRoute('Deleted entries', DeletedEntries);
