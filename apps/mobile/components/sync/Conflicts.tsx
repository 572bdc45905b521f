import { usePendingChanges } from '@/hooks/data/pending';
import { ChangeCard } from './ChangeCard';

/** More than this would bury the ledger. The rest follow as these are settled. */
const SHOWN = 2;

export function Conflicts({ fundId }: { fundId: string }) {
  const conflicts = usePendingChanges().filter(
    ({ fund, status }) => fund.id === fundId && status.state === 'conflict',
  );
  return conflicts.slice(0, SHOWN).map((change) => <ChangeCard key={change.id} change={change} />);
}
