import { t } from '@fundbook/shared';
import { router } from 'expo-router';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Tap, Text, type IconName } from '@/components/ui';
import { COLUMN, SPACE, type Notice } from '@/constants/theme';
import { PaneContext } from '@/hooks/screen/layout';
import { useIsOnline } from '@/hooks/screen/online';
import { useIsStorageAtRisk, useQueue } from '@/hooks/data/pending';
import { useColors } from '@/hooks/screen/theme';
import { dotted } from '@/lib/i18n/format';
import type { PendingChange } from '@/lib/sync/pending-change';

/** A save with its receipts passes too quickly to be worth moving the page for. */
const BACKLOG = 7;

interface StripNotice {
  text: string;
  tone: Notice;
  icon: IconName;
}

function progressOf(waiting: PendingChange[], isOnline: boolean): StripNotice | undefined {
  const count = waiting.length;
  if (!isOnline && count > 0) {
    const text = t('Offline – will sync · {count, plural, one {# change} other {# changes}}', { count });
    return { text, tone: 'warning', icon: 'clock-o' };
  }
  if (!isOnline) return { text: t('Offline – showing saved figures'), tone: 'warning', icon: 'plug' };
  if (count < BACKLOG && !waiting.some(({ attempts }) => attempts > 0)) return undefined;
  const text = t('{count, plural, one {Syncing # change} other {Syncing # changes}}', { count });
  return { text, tone: 'info', icon: 'refresh' };
}

/** What will not be sent by itself is counted apart from what will. */
function noticeFor(queue: ReturnType<typeof useQueue>, isOnline: boolean): StripNotice | undefined {
  const progress = progressOf(queue.waiting, isOnline);
  const stuck = queue.conflicts.length + queue.failed.length;
  const unreadable = queue.unreadable.length;
  if (stuck + unreadable === 0) return progress;
  const text = dotted(
    stuck > 0 &&
      t('{stuck, plural, one {# change needs your attention} other {# changes need your attention}}', {
        stuck,
      }),
    unreadable > 0 &&
      t('{unreadable, plural, one {# saved change cannot be read} other {# saved changes cannot be read}}', {
        unreadable,
      }),
    progress?.text,
  );
  return { text, tone: 'error', icon: 'exclamation-circle' };
}

/** Says when the device and the server differ, and leads to the changes concerned. */
export function SyncStrip() {
  const colors = useColors();
  const queue = useQueue();
  const notice = noticeFor(queue, useIsOnline());
  const hasChanges = Object.values(queue).some((changes) => changes.length > 0);
  useIsStorageAtRisk(hasChanges && notice !== undefined);
  // The page beside a panel has the strip already.
  if (!notice || use(PaneContext)?.place === 'panel') return null;

  const { text, tone, icon } = notice;
  const look = [styles.strip, { backgroundColor: colors[tone].fill, borderBottomColor: colors[tone].border }];
  const content = (
    <Inline aria-live="polite" style={styles.content}>
      <Icon name={icon} size={14} tone={tone} />
      <Text tone={tone} style={styles.text}>
        {text}
      </Text>
      {hasChanges && <Icon name="angle-right" tone={tone} />}
    </Inline>
  );
  if (!hasChanges) return <View style={look}>{content}</View>;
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
