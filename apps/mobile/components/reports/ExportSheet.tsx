import { t, type ReportChoices } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Sheet, Text } from '@/components/ui';
import { EXPORTS } from '@/hooks/data/exports';
import { asParams } from '@/hooks/screen/address-state';
import { dotted, rangeText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { ExportChoices } from './ExportChoices';
import { ExportEverything } from './ExportEverything';

interface ExportSheetProps {
  fund: ShownFund;
  choices: ReportChoices;
  onClose(): void;
}

export function ExportSheet({ fund, choices, onClose }: ExportSheetProps) {
  function openStatement() {
    const range = asParams({ from: choices.from, to: choices.to, allTime: true });
    onClose();
    router.push({ pathname: '/fund/[id]/statement', params: { ...range, id: fund.id } });
  }
  return (
    <Sheet title={t('Export')} onClose={onClose}>
      <Text tone="secondary">{dotted(fund.name, rangeText(choices))}</Text>
      <ExportChoices
        sheets={[
          { label: t('This report'), icon: 'table', ...EXPORTS.report(fund, choices) },
          { label: t('Its entries'), icon: 'list', ...EXPORTS.entries(fund, choices) },
        ]}
        unsent={fund.waiting.count}
        onDone={onClose}
      />
      <Button kind="secondary" icon="print" label={t('Statement')} onPress={openStatement} />
      <ExportEverything fund={fund} onDone={onClose} />
    </Sheet>
  );
}
