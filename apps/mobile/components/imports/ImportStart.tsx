import { FILE_TOO_LARGE, IMPORT_LIMITS, importRoutes, t } from '@fundbook/shared';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';
import {
  Badge,
  Button,
  Failure,
  Icon,
  IconTile,
  Inline,
  OfflineNote,
  PagedList,
  Row,
  Screen,
  SectionLabel,
  Text,
} from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useImportChange, useImports } from '@/hooks/data/imports';
import { useAction } from '@/hooks/screen/actions';
import { useIsWide } from '@/hooks/screen/layout';
import { useIsOnline } from '@/hooks/screen/online';
import { themedStyles } from '@/hooks/screen/theme';
import { dotted, instantText, messageOf } from '@/lib/i18n/format';
import {
  documentOfText,
  pickDocument,
  watchOfferedDocuments,
  type OutgoingFile,
} from '@/lib/platform/documents';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { PasteSheet } from './PasteSheet';
import { IMPORT_STATUS_NAMES, entriesText } from './wording';

export function ImportStart({ fund }: { fund: ShownFund }) {
  const styles = useStyles();
  const imports = useImports(fund.id);
  const change = useImportChange(fund.id);
  const canDrop = useIsWide() && Platform.OS === 'web';
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isPasting, setIsPasting] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const showFailure = (error: unknown) => setFailure(messageOf(error));
  const open = (id: string) => router.push(`/fund/${fund.id}/import/${id}`);

  const send = useAction(async ({ part, size, forget }: OutgoingFile) => {
    setIsPasting(false);
    try {
      if (size > IMPORT_LIMITS.bytes) return setFailure(FILE_TOO_LARGE());
      setFailure(null);
      open(
        (await change(({ call }) => call(importRoutes.preview, { params: { id: fund.id }, file: part }))).id,
      );
    } finally {
      forget();
    }
  }, showFailure);
  const pick = () => pickDocument().then((file) => file && send.run(file), showFailure);

  const onOffer = useEffectEvent((file: OutgoingFile) => void send.run(file));
  useEffect(
    () => (isFocused ? watchOfferedDocuments(t('Pasted cells'), (file) => onOffer(file)) : undefined),
    [isFocused],
  );

  const header = (
    <>
      <OfflineNote />
      <View style={styles.target}>
        <IconTile icon="table" />
        <Text variant="sheetTitle" centred>
          {t('Bring in your old books')}
        </Text>
        <Text tone="secondary" centred>
          {canDrop
            ? t('Drop a spreadsheet or a bank statement here, or paste cells.')
            : t('Choose a spreadsheet or a bank statement, or paste cells.')}
        </Text>
        <Inline wrap style={styles.actions}>
          <Button label={t('Choose a file')} icon="upload" needsServer busy={send.isBusy} onPress={pick} />
          <Button
            label={t('Paste cells')}
            kind="secondary"
            needsServer
            disabled={send.isBusy}
            onPress={() => setIsPasting(true)}
          />
        </Inline>
        <Text variant="meta" centred>
          {t('CSV, TSV, XLSX or OFX, with any columns. Nothing is added until you have seen the preview.')}
        </Text>
      </View>
      <Failure message={failure} />
      {Boolean(imports.data?.length) && <SectionLabel>{t('Earlier imports')}</SectionLabel>}
    </>
  );

  return (
    <Screen list title={t('Import into {name}', { name: fund.name })} parent={`/fund/${fund.id}`}>
      <PagedList
        read={isOnline ? imports : { ...imports, data: imports.data ?? [] }}
        header={header}
        empty={null}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, fileName, createdAt, adding, status } }) => (
          <Row
            title={fileName}
            titleLines={1}
            detail={dotted(instantText(createdAt), entriesText(adding.count))}
            end={
              <Inline>
                {status !== 'done' && (
                  <Badge
                    label={IMPORT_STATUS_NAMES[status]}
                    tone={status === 'failed' ? 'error' : 'warning'}
                  />
                )}
                <Icon name="chevron-right" tone="muted" />
              </Inline>
            }
            onPress={() => open(id)}
          />
        )}
      />
      {isPasting && (
        <PasteSheet
          onClose={() => setIsPasting(false)}
          onDone={(text) => send.run(documentOfText(text, t('Pasted cells')))}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    alignItems: 'center',
    gap: SPACE.tiles,
    padding: SPACE.wide,
    backgroundColor: colors.card,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
  actions: { justifyContent: 'center', marginVertical: SPACE.tiles },
}));
