/** Safari lays its keyboard over the page. Other browsers shorten the page, and this is then 0. */
export function keyboardHeight(): number {
  if (visualViewport?.scale !== 1) return 0;
  return Math.max(0, Math.round(innerHeight - visualViewport.height - visualViewport.offsetTop));
}

export function onKeyboardChange(notify: () => void): () => void {
  const types = ['resize', 'scroll'];
  types.forEach((type) => visualViewport?.addEventListener(type, notify));
  return () => types.forEach((type) => visualViewport?.removeEventListener(type, notify));
}
