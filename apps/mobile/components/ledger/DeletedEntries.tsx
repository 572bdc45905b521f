import { Empty, Screen, Text } from '@/components/ui';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { LedgerList } from './LedgerList';

const DELETED = { deleted: true };

export function DeletedEntries({ fund }: { fund: ShownFund }) {
  return (
    <Screen list title="Deleted entries" parent={`/fund/${fund.id}`}>
      <LedgerList
        fund={fund}
        filter={DELETED}
        header={<Text tone="muted">Deleted entries count in no total. Open one to restore it.</Text>}
        empty={<Empty icon="trash-o" message="Nothing has been deleted." />}
      />
    </Screen>
  );
}
