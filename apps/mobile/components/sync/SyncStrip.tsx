import { counted } from '@fundbook/shared';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Tap, Text, type IconName } from '@/components/ui';
import { COLUMN, SPACE, type Notice } from '@/constants/theme';
import { useIsOnline } from '@/hooks/screen/online';
import { usePendingChanges } from '@/hooks/data/pending';
import { useColors } from '@/hooks/screen/theme';
import { isStuck, isUnsent, type PendingChange } from '@/lib/sync/pending-change';

/** A save with its receipts passes too quickly to be worth moving the page for. */
const BACKLOG = 7;

function noticeFor(
  unsent: PendingChange[],
  isOnline: boolean,
): { text: string; tone: Notice; icon: IconName } | null {
  const stuck = unsent.filter(isStuck).length;
  const changes = counted(unsent.length, 'change');
  if (!isOnline && unsent.length > stuck)
    return { text: `Offline – will sync · ${changes}`, tone: 'warning', icon: 'clock-o' };
  if (stuck > 0)
    return {
      text: `${counted(stuck, 'change needs', 'changes need')} your attention`,
      tone: 'error',
      icon: 'exclamation-circle',
    };
  if (!isOnline) return { text: 'Offline – showing saved figures', tone: 'warning', icon: 'plug' };
  const isSlow = unsent.length >= BACKLOG || unsent.some(({ attempts }) => attempts > 0);
  return isSlow ? { text: `Syncing ${changes}`, tone: 'info', icon: 'refresh' } : null;
}

/** Says when the device and the server differ, and leads to the changes concerned. */
export function SyncStrip() {
  const colors = useColors();
  const unsent = usePendingChanges().filter(isUnsent);
  const notice = noticeFor(unsent, useIsOnline());
  if (!notice) return null;

  const { text, tone, icon } = notice;
  const look = [styles.strip, { backgroundColor: colors[tone].fill, borderBottomColor: colors[tone].border }];
  const content = (
    <Inline aria-live="polite" style={styles.content}>
      <Icon name={icon} size={14} tone={tone} />
      <Text tone={tone} style={styles.text}>
        {text}
      </Text>
      {unsent.length > 0 && <Icon name="angle-right" tone={tone} />}
    </Inline>
  );
  if (unsent.length === 0) return <View style={look}>{content}</View>;
  return (
    <Tap style={look} onPress={() => router.push('/pending')}>
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1 },
  content: { ...COLUMN, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tiles },
  text: { flex: 1 },
});
