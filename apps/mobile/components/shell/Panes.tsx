import type { Stack } from 'expo-router';
import { CommonActions, getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { Platform, View, useWindowDimensions } from 'react-native';
import { WIDTHS } from '@/constants/theme';
import { useAddEntry } from '@/hooks/data/add-entry';
import { PaneContext, useIsWide, type Pane } from '@/hooks/screen/layout';
import { goBack } from '@/hooks/screen/navigation';
import { useShortcut } from '@/hooks/screen/shortcuts';
import { themedStyles } from '@/hooks/screen/theme';
import { newId } from '@/lib/platform/ids';
import { rememberFocus } from '@/lib/platform/keys';
import { Sidebar } from './Sidebar';

type StackLayout = Parameters<NonNullable<ComponentProps<typeof Stack>['layout']>>[0];
type Route = StackLayout['state']['routes'][number];

/** These windows change their width while a form is open, which must not mount it anew. */
const ALWAYS_IN_PANES = Platform.OS === 'web' || (Platform.OS === 'ios' && Platform.isPad);

/** The routes that a wide window opens beside the page that they came from. */
const opensInPanel = ({ name }: Route) => name.includes('entry/') || name.includes('person/');

const fundIdOf = ({ name, params }: Route) =>
  name.startsWith('fund/') && params && 'id' in params ? String(params.id) : undefined;

/** A covered screen keeps its layout, so that its list is where the user left it. */
function PaneView({ place, width, isShown, children }: Pane & { isShown: boolean; children: ReactNode }) {
  const styles = useStyles();
  const [returnFocus] = useState(rememberFocus);
  useEffect(() => () => void requestAnimationFrame(returnFocus), [returnFocus]);
  return (
    <View aria-hidden={!isShown} style={[styles.pane, styles[place], { width }, !isShown && styles.covered]}>
      <PaneContext value={useMemo(() => ({ place, width }), [place, width])}>{children}</PaneContext>
    </View>
  );
}

/** Opens a fund in place of all that lies over the main tabs, in one action that an unsaved form can stop. */
function useFundOpener({ state, navigation }: StackLayout) {
  const isWide = useIsWide();
  function openFund(id: string, over: Route[] = []) {
    const fund = {
      key: newId(),
      name: 'fund/[id]/(tabs)',
      params: { id },
      state: { routes: [{ name: 'index', params: { id } }] },
    };
    const routes = [...state.routes.slice(0, 1), fund, ...over];
    navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  }
  // An entry that was opened by its address gets its ledger beside it.
  const addLedger = useEffectEvent(() => {
    const [, linked] = state.routes;
    const id = isWide && linked && opensInPanel(linked) && fundIdOf(linked);
    if (id) openFund(id, [linked]);
  });
  useEffect(() => {
    // The stack takes no action until it has mounted.
    const timer = setTimeout(() => addLedger());
    return () => clearTimeout(timer);
  }, []);
  return openFund;
}

function Shortcuts({ page, hasPanel }: { page: Route; hasPanel: boolean }) {
  useShortcut('addEntry', useAddEntry(fundIdOf(page)));
  useShortcut('close', goBack, hasPanel);
  return null;
}

/** Lays out the signed-in stack: on a wide window as sidebar, page and panel. A phone keeps its native stack. */
export function Panes(stack: StackLayout) {
  const { routes } = stack.state;
  const openFund = useFundOpener(stack);
  const styles = useStyles();
  const window = useWindowDimensions();
  const isWide = useIsWide();
  const top = routes.at(-1);
  if (!top || !(isWide || ALWAYS_IN_PANES)) return stack.children;

  const isPanel = (route: Route) => isWide && route !== routes[0] && opensInPanel(route);
  const page = routes.findLast((route) => !isPanel(route)) ?? top;
  const hasPanel = page !== top;
  const hasSidebar = isWide && (!hasPanel || window.width >= WIDTHS.roomy);
  const room = window.width - (hasSidebar ? WIDTHS.sidebar : 0);

  function paneOf(route: Route): Pane {
    if (isPanel(route)) return { place: 'panel', width: WIDTHS.panel };
    if (hasPanel && route === page) return { place: 'beside', width: room - WIDTHS.panel };
    return { place: 'whole', width: room };
  }

  return (
    <View style={styles.window}>
      {hasSidebar && (
        <Sidebar
          current={
            fundIdOf(page) ??
            (page.name === '(tabs)' ? (getFocusedRouteNameFromRoute(page) ?? 'index') : page.name)
          }
          onOpenFund={openFund}
        />
      )}
      <View style={styles.panes}>
        {routes.map((route) => (
          <PaneView key={route.key} {...paneOf(route)} isShown={route === top || route === page}>
            {stack.descriptors[route.key]?.render()}
          </PaneView>
        ))}
      </View>
      {isWide && <Shortcuts page={page} hasPanel={hasPanel} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  panes: { flex: 1, overflow: 'hidden' },
  pane: { position: 'absolute', top: 0, bottom: 0 },
  whole: { start: 0 },
  beside: { start: 0 },
  panel: { end: 0, borderStartWidth: 1, borderColor: colors.cardBorder },
  covered: Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' },
}));
