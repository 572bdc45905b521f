import { t } from '@fundbook/shared';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Tap, Text, type IconName } from '@/components/ui';
import { COLUMN, RADIUS, SPACE } from '@/constants/theme';
import { useCoveredProps } from '@/hooks/screen/layout';
import { themedStyles } from '@/hooks/screen/theme';
import { UnreadMark, withUnread } from './UnreadMark';

export interface Tab {
  label: string;
  icon: IconName;
  isCurrent: boolean;
  unread?: number;
  open(): void;
}

function TabList({ tabs }: { tabs: Tab[] }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ label, icon, isCurrent, unread = 0, open }) => {
        const tone = isCurrent ? 'link' : 'muted';
        return (
          <Tap
            key={label}
            role="tab"
            aria-label={withUnread(label, unread)}
            aria-selected={isCurrent}
            onPress={open}
            style={styles.tab}
          >
            <View>
              <Icon name={icon} size={22} tone={tone} />
              <UnreadMark count={unread} style={styles.mark} />
            </View>
            <Text
              variant="meta"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

/** A phone's tabs, with Add entry docked in their middle for those who may add. */
export function TabBar({ tabs, onAdd }: { tabs: Tab[]; onAdd: (() => unknown) | undefined }) {
  const styles = useStyles();
  const half = tabs.length / 2;
  return (
    <View
      {...useCoveredProps()}
      role="navigation"
      style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      <View style={styles.row}>
        <TabList tabs={onAdd ? tabs.slice(0, half) : tabs} />
        {onAdd && (
          <>
            <Tap aria-label={t('Add entry')} onPress={onAdd} style={styles.add}>
              <View style={styles.circle}>
                <Icon name="plus" size={20} tone="onFill" />
              </View>
            </Tap>
            <TabList tabs={tabs.slice(half)} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  row: { ...COLUMN, flexDirection: 'row', minHeight: 58 },
  tabs: { flex: 2, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.hair, paddingTop: SPACE.tight },
  label: { fontSize: 11 },
  mark: { position: 'absolute', top: -SPACE.tight, start: 14 },
  add: { flex: 1, alignItems: 'center' },
  circle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
}));
