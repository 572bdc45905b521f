import { t } from '@fundbook/shared';
import { router, useIsFocused, useNavigation } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useCallback, useMemo, type ReactNode } from 'react';
import { useAddEntry } from '@/hooks/data/add-entry';
import { useDashboard } from '@/hooks/data/funds';
import { FrameContext, useIsWide, type Frame } from '@/hooks/screen/layout';
import { goBack, useRouteId } from '@/hooks/screen/navigation';
import { fundPages, routeOf, type FundPage } from './fund-pages';
import { FundHeader } from './FundHeader';
import { TabBar } from './TabBar';

const MORE = '/fund/[id]/more';

const useFund = (fundId: string) => useDashboard().data?.funds.find(({ id }) => id === fundId);

function FundBar({ id, state }: { id: string; state: BottomTabBarProps['state'] }) {
  const fund = useFund(id);
  const onAdd = useAddEntry(id);
  const isWide = useIsWide();
  // Without the focus a panel is open, which closes with the page that it belongs to.
  const go = useIsFocused() ? router.navigate : router.dismissTo;
  if (!fund) return null;

  function open(pathname: FundPage['path'] | typeof MORE) {
    const { params } = state.routes.find(({ name }) => name === routeOf(pathname)) ?? {};
    const isOfThisFund = params && 'id' in params && params.id === id;
    go({ pathname, params: { ...(isOfThisFund && params), id } });
  }
  const pages = fundPages(fund).map((page) => ({
    ...page,
    isCurrent: routeOf(page.path) === state.routes[state.index]?.name,
    open: () => open(page.path),
  }));

  if (isWide) {
    return (
      <FundHeader
        fund={fund}
        pills={pages.filter(({ shownAs }) => shownAs !== 'button')}
        buttons={pages.filter(({ shownAs }) => shownAs === 'button')}
        onAdd={onAdd}
      />
    );
  }
  const tabs = pages.filter(({ shownAs }) => shownAs === 'tab');
  const isUnderMore = !tabs.some(({ isCurrent }) => isCurrent);
  return (
    <TabBar
      tabs={[
        ...tabs,
        { label: t('More'), icon: 'ellipsis-h', isCurrent: isUnderMore, open: () => open(MORE) },
      ]}
      onAdd={onAdd}
    />
  );
}

interface FundFrameProps {
  id: string;
  route: string;
  onLeave(): void;
  children: ReactNode;
}

/** A tab bears the fund's name, and its Back leaves the fund. A page under More keeps its own title. */
function FundFrame({ id, route, onLeave, children }: FundFrameProps) {
  const fund = useFund(id);
  const isWide = useIsWide();
  const name = fund?.name;
  const isPill = fund && fundPages(fund).find(({ path }) => routeOf(path) === route)?.shownAs === 'pill';
  const frame = useMemo((): Frame => {
    if (isWide && name) return { isAbove: true };
    return isPill
      ? { subtitle: name, onBack: () => goBack(`/fund/${id}`) }
      : { title: name, onBack: onLeave };
  }, [id, name, isWide, isPill, onLeave]);
  return <FrameContext value={frame}>{children}</FrameContext>;
}

export function FundTabs() {
  const id = useRouteId();
  const stack = useNavigation();
  const leave = useCallback(() => (stack.canGoBack() ? stack.goBack() : router.replace('/')), [stack]);
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'top' : 'bottom' }}
      screenLayout={({ route, children }) => (
        <FundFrame id={id} route={route.name} onLeave={leave}>
          {children}
        </FundFrame>
      )}
      tabBar={({ state }) => <FundBar id={id} state={state} />}
    />
  );
}
