import {
  ROW_STATUSES,
  importRoutes,
  numberText,
  t,
  type Import,
  type ReadingPatch,
  type RowStatus,
} from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Chips, IconButton, OfflineNote, PagedList, Screen, Text } from '@/components/ui';
import { SPACE, WIDTHS } from '@/constants/theme';
import { useImportChange, useImportRows } from '@/hooks/data/imports';
import { useAction } from '@/hooks/screen/actions';
import { useIsWide, usePaneWidth } from '@/hooks/screen/layout';
import { themedStyles } from '@/hooks/screen/theme';
import { dotted } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { FileLine } from './FileLine';
import { OpenPoints } from './OpenPoints';
import { Outcome } from './Outcome';
import { ReadingForm } from './ReadingForm';
import { ROW_STATUS_NAMES } from './wording';

function obstacleTo({ questions, counts, adding }: Import): string | undefined {
  if (questions.length > 0) return t('Answer what is asked above first.');
  if (counts.unreadable > 0) return t('Skip the rows that cannot be imported, or correct the file.');
  return adding.count === 0 ? t('This file has nothing new.') : undefined;
}

export function ImportPreview({ fund, preview }: { fund: ShownFund; preview: Import }) {
  const { id, counts, reading, adding } = preview;
  const params = { id };
  const styles = useStyles();
  const paneWidth = usePaneWidth();
  const isSplit = useIsWide() && paneWidth >= 2 * WIDTHS.panel;
  const change = useImportChange(fund.id);
  const [chosenStatus, setStatus] = useState<RowStatus>();
  const status = chosenStatus && counts[chosenStatus] > 0 ? chosenStatus : undefined;
  const rows = useImportRows(preview, status);

  const reread = useAction((body: ReadingPatch) =>
    change(({ call }) => call(importRoutes.reread, { params, body }), id),
  );
  const commit = useAction(() => change(({ call }) => call(importRoutes.commit, { params }), id));
  const discard = useAction(async () => {
    await change(({ call }) => call(importRoutes.discard, { params }));
    router.dismissTo(`/fund/${fund.id}/import`);
  });
  const isBusy = reread.isBusy || commit.isBusy || discard.isBusy;
  const controls = { preview, isBusy, onChange: reread.run };

  const obstacle = obstacleTo(preview);
  const importButton = (
    <>
      {obstacle && (
        <Text variant="meta" centred>
          {obstacle}
        </Text>
      )}
      <Button
        label={t('{count, plural, =0 {Import} one {Import # entry} other {Import # entries}}', {
          count: adding.count,
        })}
        needsServer
        busy={isBusy}
        disabled={obstacle !== undefined}
        onPress={() => commit.run()}
      />
    </>
  );
  const summary = (
    <>
      <OfflineNote />
      <OpenPoints {...controls} onShow={setStatus} />
      <Outcome outcome={preview} />
      <ReadingForm {...controls} />
    </>
  );
  const present = ROW_STATUSES.filter((one) => counts[one] > 0);
  const filter = (
    <Chips<RowStatus | undefined>
      label={t('Rows to show')}
      value={present.length === 1 ? present[0] : status}
      onChange={setStatus}
      options={[
        ...(present.length === 1 ? [] : [{ value: undefined, label: t('All rows') }]),
        ...present.map((value) => ({
          value,
          label: dotted(ROW_STATUS_NAMES[value], numberText(counts[value])),
        })),
      ]}
    />
  );

  return (
    <Screen
      list
      spreads={isSplit}
      title={preview.fileName}
      parent={`/fund/${fund.id}/import`}
      actions={
        <IconButton
          label={t('Discard this preview')}
          icon="trash"
          disabled={isBusy}
          onPress={() => discard.run()}
        />
      }
      footer={isSplit ? undefined : importButton}
    >
      <View style={styles.panes}>
        {isSplit && (
          <View style={styles.side}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.summary}>
              {summary}
            </ScrollView>
            <View style={styles.sideFooter}>{importButton}</View>
          </View>
        )}
        <View style={styles.rows}>
          <PagedList
            read={rows}
            header={
              <>
                {!isSplit && summary}
                {filter}
              </>
            }
            empty={null}
            extraData={controls}
            keyExtractor={({ line }) => String(line)}
            renderItem={({ item }) => (
              <FileLine
                row={item}
                reading={reading}
                currency={fund.currency}
                isBusy={isBusy}
                onChange={reread.run}
              />
            )}
          />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: WIDTHS.panel, borderEndWidth: 1, borderColor: colors.cardBorder },
  summary: { padding: SPACE.gutter, gap: SPACE.cards },
  sideFooter: {
    padding: SPACE.gutter,
    gap: SPACE.tiles,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
  rows: { flex: 1 },
}));
