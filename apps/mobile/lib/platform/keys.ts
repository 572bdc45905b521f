export type Shortcut = 'addEntry' | 'search' | 'nextRow' | 'previousRow' | 'close';

// A phone has no keys to listen to, and moves the focus itself.

export const onShortcut: (shortcut: Shortcut, run: () => void) => () => void = () => () => {};
export const focusElement: (id: string) => boolean = () => false;
export const focusedId = (): string | undefined => undefined;
export const rememberFocus: () => () => void = () => () => {};
