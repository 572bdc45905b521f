import { importRoutes, may, t, type Import } from '@fundbook/shared';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Banner, Button, Card, OfflineNote, Screen, Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { useImportChange } from '@/hooks/data/imports';
import { useAction } from '@/hooks/screen/actions';
import { themedStyles } from '@/hooks/screen/theme';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { Outcome } from './Outcome';

function Progress({ done, total, isUndoing }: NonNullable<Import['progress']>) {
  const styles = useStyles();
  const title = isUndoing ? t('Undoing the import…') : t('Importing…');
  return (
    <Card>
      <Text variant="name">{title}</Text>
      <View
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={done}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${(100 * done) / Math.max(total, 1)}%` }]} />
      </View>
      <Text variant="meta">{t('{done, number} of {total, number}', { done, total })}</Text>
      <Text tone="secondary">{t('You can leave this screen. Members see the change once it is whole.')}</Text>
    </Card>
  );
}

function askToUndo({ editedCount }: Import): Promise<boolean> {
  const effect = t('Its entries move to Deleted entries.');
  const edited = t(
    '{editedCount, plural, =0 {None has been edited since.} one {# of them has been edited since, and goes too.} other {# of them have been edited since, and go too.}}',
    { editedCount },
  );
  return ask({
    title: t('Undo this import?'),
    message: `${effect} ${edited}`,
    action: t('Undo import'),
    isDestructive: true,
  });
}

export function ImportResult({ fund, result }: { fund: ShownFund; result: Import }) {
  const { id, status, progress, adding } = result;
  const { user } = useAccount();
  const change = useImportChange(fund.id);
  const undo = useAction(async () => {
    const latest = await change(({ call }) => call(importRoutes.get, { params: { id } }), id);
    if (await askToUndo(latest)) await change(({ call }) => call(importRoutes.undo, { params: { id } }), id);
  });
  const mayUndo =
    status === 'done' && may(result.authorId === user.id ? 'importEntries' : 'undoOthersImport', fund);

  return (
    <Screen title={result.fileName} parent={`/fund/${fund.id}`}>
      <OfflineNote />
      {progress && <Progress {...progress} />}
      {status === 'done' && (
        <>
          <Banner
            icon="check"
            message={t('{count, plural, one {# entry was} other {# entries were}} imported.', {
              count: adding.count,
            })}
          />
          <Outcome outcome={result} />
        </>
      )}
      {status === 'failed' && (
        <Banner tone="error" message={t('Nothing was imported. {cause}', { cause: result.failure ?? '' })} />
      )}
      {status === 'undone' && (
        <Banner icon="undo" message={t('This import was undone. Its entries are under Deleted entries.')} />
      )}
      {!progress && (
        <Button label={t('Show the entries')} onPress={() => router.dismissTo(`/fund/${fund.id}`)} />
      )}
      {mayUndo && (
        <Button
          kind="secondary"
          icon="undo"
          label={t('Undo import')}
          needsServer
          busy={undo.isBusy}
          onPress={() => undo.run()}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    height: SPACE.tiles,
    borderRadius: RADIUS.round,
    backgroundColor: colors.cardBorder,
    overflow: 'hidden',
  },
  bar: { backgroundColor: colors.fill },
}));
