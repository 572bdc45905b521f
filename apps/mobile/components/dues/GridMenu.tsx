import { arrearsFileName, reportRoutes, t } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Failure, Field, IconButton, OfflineNote, Segments, Sheet } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useAction } from '@/hooks/screen/actions';
import { useToday } from '@/hooks/screen/today';
import { messageOf } from '@/lib/i18n/format';
import { saveCsv } from '@/lib/platform/save-file';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export type GridOrder = 'arrears' | 'name';

interface GridMenuProps {
  fund: ShownFund;
  order: GridOrder;
  onOrder(order: GridOrder): void;
}

export function GridMenu({ fund, order, onOrder }: GridMenuProps) {
  const { download } = useAccount().sync.api;
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const exporting = useAction(
    async () => {
      setFailure(null);
      const bytes = await download(reportRoutes.exportArrears, { params: { id: fund.id }, query: { today } });
      await saveCsv(arrearsFileName(fund.name, today), bytes);
      setIsOpen(false);
    },
    (error) => setFailure(messageOf(error)),
  );
  const orders = [
    { value: 'arrears', label: t('Who owes most') },
    { value: 'name', label: t('Name') },
  ] as const;

  return (
    <>
      <IconButton label={t('Dues options')} icon="sliders" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('Dues options')} onClose={() => setIsOpen(false)}>
          <Field label={t('Sort by')}>
            <Segments label={t('Sort by')} options={[...orders]} value={order} onChange={onOrder} />
          </Field>
          <Button
            kind="secondary"
            icon="calendar"
            label={t('Rates and charges')}
            onPress={() => {
              setIsOpen(false);
              router.push(`/fund/${fund.id}/dues`);
            }}
          />
          <OfflineNote />
          <Button
            kind="secondary"
            icon="download"
            label={t('Export arrears')}
            needsServer
            busy={exporting.isBusy}
            onPress={exporting.run}
          />
          <Failure message={failure} />
        </Sheet>
      )}
    </>
  );
}
