import { t } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportChoices } from '@/components/reports/ExportChoices';
import { Button, Field, IconButton, Segments, Sheet } from '@/components/ui';
import { EXPORTS } from '@/hooks/data/exports';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export type GridOrder = 'arrears' | 'name';

interface GridMenuProps {
  fund: ShownFund;
  order: GridOrder;
  onOrder(order: GridOrder): void;
}

export function GridMenu({ fund, order, onOrder }: GridMenuProps) {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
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
          <ExportChoices
            sheets={[{ label: t('Export arrears'), icon: 'download', ...EXPORTS.arrears(fund, today) }]}
            unsent={fund.waiting.count}
            onDone={() => setIsOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}
