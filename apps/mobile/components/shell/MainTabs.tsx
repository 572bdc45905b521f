import { t } from '@fundbook/shared';
import { router } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { Initial } from '@/components/members/Initial';
import { Tap } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useAddEntry } from '@/hooks/data/add-entry';
import { FrameContext, useIsWide, type Frame } from '@/hooks/screen/layout';
import { useMainPages } from './main-pages';
import { TabBar } from './TabBar';

function Avatar() {
  const { user } = useAccount();
  if (useIsWide()) return null;
  return (
    <Tap
      aria-label={t('Settings')}
      onPress={() => router.push('/settings')}
      style={{ paddingEnd: SPACE.cards }}
    >
      <Initial name={user.displayName ?? ''} />
    </Tap>
  );
}

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const tabs = useMainPages().map(({ route, ...look }) => ({
    ...look,
    isCurrent: route === state.routes[state.index]?.name,
    open: () => navigation.navigate(route, undefined, { merge: true }),
  }));
  return <TabBar tabs={tabs} onAdd={useAddEntry()} />;
}

const FRAME: Frame = { end: <Avatar /> };

export function MainTabs() {
  const isWide = useIsWide();
  return (
    <FrameContext value={FRAME}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => !isWide && <MainTabBar {...props} />} />
    </FrameContext>
  );
}
