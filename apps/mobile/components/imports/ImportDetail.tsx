import { hasCode } from '@fundbook/api-client';
import { t } from '@fundbook/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { Button, Empty, Loaded, Screen } from '@/components/ui';
import { useImport } from '@/hooks/data/imports';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';

export function ImportDetail({ fund }: { fund: ShownFund }) {
  const { importId } = useLocalSearchParams<{ importId: string }>();
  const read = useImport(fund.id, importId);
  const isGone = hasCode(read.error, 'not_found');
  if (read.data && !isGone) {
    return read.data.status === 'preview' ? (
      <ImportPreview fund={fund} preview={read.data} />
    ) : (
      <ImportResult fund={fund} result={read.data} />
    );
  }
  return (
    <Screen title={t('Import')} parent={`/fund/${fund.id}`}>
      {isGone ? (
        <Empty icon="table" message={t('This preview is no longer kept.')}>
          <Button label={t('Choose a file')} onPress={() => router.dismissTo(`/fund/${fund.id}/import`)} />
        </Empty>
      ) : (
        <Loaded read={read}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
