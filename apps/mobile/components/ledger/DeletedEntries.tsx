import { may, t } from '@fundbook/shared';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Empty, Screen, Text } from '@/components/ui';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { LedgerList } from './LedgerList';

const DELETED = { deleted: true };

export function DeletedEntries({ fund }: { fund: ShownFund }) {
  const note = may('changeOwnEntry', fund)
    ? t('Deleted entries count in no total. Open one to restore it.')
    : t('Deleted entries count in no total.');
  return (
    <Screen list spreads title={t('Deleted entries')} strip={<SyncStrip />}>
      <LedgerList
        fund={fund}
        filter={DELETED}
        header={<Text tone="muted">{note}</Text>}
        empty={<Empty icon="trash-o" message={t('Nothing has been deleted.')} />}
      />
    </Screen>
  );
}
