import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { Icon, Tap, Text, type IconName } from '@/components/ui';
import { COLUMN, SPACE } from '@/constants/theme';
import { useCoveredProps } from '@/hooks/screen/navigation';
import { themedStyles } from '@/hooks/screen/theme';

const TABS: { route: string; label: string; icon: IconName }[] = [
  { route: 'index', label: 'Dashboard', icon: 'home' },
  { route: 'reports', label: 'Reports', icon: 'pie-chart' },
  { route: 'services', label: 'Services', icon: 'briefcase' },
  { route: 'messages', label: 'Messages', icon: 'comments' },
  { route: 'settings', label: 'Settings', icon: 'cog' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  return (
    <View {...useCoveredProps()} role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }) => {
          const tone = route === current ? 'link' : 'muted';
          return (
            <Tap
              key={route}
              role="tab"
              aria-selected={route === current}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <Icon name={icon} size={22} tone={tone} />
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
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', minHeight: 56, gap: SPACE.hair, paddingTop: SPACE.tight },
  label: { fontSize: 11 },
}));
