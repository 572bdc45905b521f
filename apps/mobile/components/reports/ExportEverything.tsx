import { may, t } from '@fundbook/shared';
import { useState } from 'react';
import { Button, Column, Failure, Text } from '@/components/ui';
import { useArchiveSaving } from '@/hooks/data/exports';
import { useAction } from '@/hooks/screen/actions';
import { messageOf } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export function ExportEverything({ fund, onDone }: { fund: ShownFund; onDone?(): void }) {
  const save = useArchiveSaving(fund);
  const [failure, setFailure] = useState<string | null>(null);
  const { run, isBusy } = useAction(
    async () => {
      setFailure(null);
      await save();
      onDone?.();
    },
    (error) => setFailure(messageOf(error)),
  );
  if (!may('exportEverything', fund)) return null;
  return (
    <Column gap="tight">
      <Button
        kind="secondary"
        icon="file-archive-o"
        label={t('Export everything')}
        needsServer
        busy={isBusy}
        onPress={run}
      />
      <Text variant="meta" centred>
        {t('One ZIP file with all of the books, receipts and history.')}
      </Text>
      <Failure message={failure} />
    </Column>
  );
}
