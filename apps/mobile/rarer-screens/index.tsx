import type { FunctionComponent, ReactNode } from 'react';
import * as screens from './screens';

type Screens = typeof screens;

/** One of the screens in `screens.ts`. On a phone they are part of the app. */
export function rarer<Props extends object>(
  pick: (screens: Screens) => FunctionComponent<Props>,
  _meanwhile?: ReactNode,
) {
  return pick(screens);
}

export function loadRarerScreens(): void {}

export const useRarerScreens = (): Screens | undefined => screens;
