import { t } from '@fundbook/shared';
import { createElement, useEffect, type FunctionComponent, type ReactNode } from 'react';
import { create } from 'zustand';
import { Banner, Button, Loading, Screen } from '@/components/ui';
import { useIsOnline } from '@/hooks/screen/online';

type Screens = typeof import('./screens');

const useLoading = create<{ screens?: Screens; hasFailed?: boolean }>(() => ({}));

export function loadRarerScreens(): void {
  useLoading.setState({ hasFailed: false });
  import('./screens').then(
    (screens) => useLoading.setState({ screens }),
    () => useLoading.setState({ hasFailed: true }),
  );
}

function Awaited() {
  const hasFailed = useLoading((loading) => loading.hasFailed);
  const isOnline = useIsOnline();
  useEffect(() => loadRarerScreens(), [isOnline]);
  return (
    <Screen title={t('Loading')}>
      {hasFailed ? (
        <Banner tone="error" message={t('This screen could not be loaded. Check your connection.')}>
          <Button kind="secondary" label={t('Retry')} onPress={loadRarerScreens} />
        </Banner>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

/** One of the screens in `screens.ts`, which shows `meanwhile` until they have been loaded. */
export function rarer<Props extends object>(
  pick: (screens: Screens) => FunctionComponent<Props>,
  meanwhile: ReactNode = <Awaited />,
) {
  return function RarerScreen(props: Props) {
    const screen = useLoading(({ screens }) => screens && pick(screens));
    return screen ? createElement(screen, props) : meanwhile;
  };
}

export const useRarerScreens = (): Screens | undefined => useLoading(({ screens }) => screens);
