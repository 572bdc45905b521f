import { t } from '@fundbook/shared';
import { Button, Icon, Inline, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useDashboard } from '@/hooks/data/funds';
import { useIsOnline } from '@/hooks/screen/online';
import { themedStyles } from '@/hooks/screen/theme';

/** Says so when the server is in reach and failed to give newer figures. Offline, the sync strip speaks. */
export function StaleNotice() {
  const styles = useStyles();
  const { data, error, refetch } = useDashboard();
  if (!useIsOnline() || !data || !error) return null;
  return (
    <Inline role="alert" style={styles.notice}>
      <Icon name="exclamation-circle" size={14} tone="error" />
      <Text tone="error" style={styles.message}>
        {t('These figures could not be updated, and may be out of date.')}
      </Text>
      <Button kind="link" label={t('Retry')} onPress={refetch} />
    </Inline>
  );
}

const useStyles = themedStyles(({ error }) => ({
  notice: {
    paddingHorizontal: SPACE.gutter,
    backgroundColor: error.fill,
    borderBottomWidth: 1,
    borderColor: error.border,
  },
  message: { flex: 1, paddingVertical: SPACE.tiles },
}));
