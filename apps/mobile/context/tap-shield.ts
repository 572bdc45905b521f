import { create } from 'zustand';

const DOUBLE_TAP_MS = 450;
let timer: ReturnType<typeof setTimeout> | undefined;

export const useIsShielded = create(() => false);

/** For a button that gives way to another when it is tapped: the second half of a double tap hits nothing. */
export function absorbSecondTap(): void {
  clearTimeout(timer);
  useIsShielded.setState(true);
  timer = setTimeout(() => useIsShielded.setState(false), DOUBLE_TAP_MS);
}
