import type { Shortcut } from './keys';

const KEYS: Record<string, Shortcut> = {
  n: 'addEntry',
  KeyN: 'addEntry',
  '/': 'search',
  Slash: 'search',
  ArrowDown: 'nextRow',
  ArrowUp: 'previousRow',
  Escape: 'close',
};

/** On a keyboard set to another script, a key is known by its place. */
function shortcutOf({ key, code }: KeyboardEvent): Shortcut | undefined {
  if (/^[ -~]$/.test(key)) return KEYS[key.toLowerCase()];
  return KEYS[key] ?? KEYS[code];
}

/** Runs this at the shortcut's key, until the answer is called. A field or a sheet keeps its own keys. */
export function onShortcut(shortcut: Shortcut, run: () => void): () => void {
  function hear(event: KeyboardEvent) {
    if (shortcutOf(event) !== shortcut || event.ctrlKey || event.metaKey || event.altKey) return;
    const isTyping = shortcut !== 'close' && document.activeElement?.matches('input,textarea');
    if (isTyping || document.querySelector('[aria-modal=true]')) return;
    event.preventDefault();
    run();
  }
  // A sheet closes when Escape is released, so one that the press had opened would close at once.
  const type = shortcut === 'close' ? 'keyup' : 'keydown';
  window.addEventListener(type, hear, true);
  return () => window.removeEventListener(type, hear, true);
}

export const focusedId = () => document.activeElement?.id;

/** Answers whether the element is in the page. */
export function focusElement(id: string): boolean {
  const element = document.getElementById(id);
  element?.focus({ preventScroll: true });
  element?.scrollIntoView({ block: 'nearest' });
  return element !== null;
}

/** Answers a function that gives the focus back to what has it now, unless something else has taken it. */
export function rememberFocus(): () => void {
  const focused = document.activeElement;
  return () => {
    if (focused instanceof HTMLElement && document.activeElement === document.body)
      focused.focus({ preventScroll: true });
  };
}
