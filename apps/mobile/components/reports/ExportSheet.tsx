import { msg, t, type ReportQuery } from '@fundbook/shared';
import { useState } from 'react';
import { Button, Failure, OfflineNote, Sheet, Text } from '@/components/ui';
import { useAction } from '@/hooks/screen/actions';
import { useExport } from '@/hooks/data/reports';
import { dotted, messageOf, rangeText } from '@/lib/i18n/format';
import type { FundLabel } from '@/lib/sync/pending-change';

const FILES = [
  { file: 'report', label: msg('This report'), icon: 'table' },
  { file: 'entries', label: msg('Its entries'), icon: 'list' },
] as const;

export function ExportSheet({
  fund,
  query,
  onClose,
}: {
  fund: FundLabel;
  query: ReportQuery;
  onClose(): void;
}) {
  const save = useExport(fund, query);
  const [chosen, setChosen] = useState<keyof typeof save>();
  const [failure, setFailure] = useState<string | null>(null);
  const { run, isBusy } = useAction(
    async (file: keyof typeof save) => {
      setChosen(file);
      setFailure(null);
      // Only then close: iOS does not open the share sheet over a modal that is closing.
      await save[file]();
      onClose();
    },
    (error) => setFailure(messageOf(error)),
  );
  return (
    <Sheet title={t('Export as CSV')} onClose={onClose}>
      <Text tone="secondary">{dotted(fund.name, rangeText(query))}</Text>
      <OfflineNote />
      {FILES.map(({ file, label, icon }) => (
        <Button
          key={file}
          label={label()}
          icon={icon}
          kind="secondary"
          needsServer
          disabled={isBusy}
          busy={isBusy && chosen === file}
          onPress={() => run(file)}
        />
      ))}
      <Failure message={failure} />
    </Sheet>
  );
}
