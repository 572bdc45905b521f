import { statementRoutes, t, type Entry } from '@fundbook/shared';
import { Banner } from '@/components/ui';
import { useFundView } from '@/hooks/data/fund-view';
import { usePendingChanges } from '@/hooks/data/pending';
import { usePage } from '@/hooks/data/statements';
import { useToday } from '@/hooks/screen/today';
import { unsentChangesTo } from '@/lib/sync/pending-change';
import { PageScreen } from './PageScreen';

export function Slip({ entry: { id, fundId, position } }: { entry: Entry }) {
  const isSynced = unsentChangesTo(id, usePendingChanges()).length === 0;
  const page = usePage(
    fundId,
    statementRoutes.slip,
    { params: { id }, query: { today: useToday() } },
    isSynced,
  );
  return (
    <PageScreen
      title={t('Payment slip')}
      parent={`/fund/${fundId}/entry/${id}`}
      page={page}
      fileName={[useFundView(fundId)?.fund.name ?? '', 'slip', String(position)]}
      obstacle={
        !isSynced && (
          <Banner
            icon="clock-o"
            message={t('The slip will be here once this payment has reached the server.')}
          />
        )
      }
    />
  );
}
