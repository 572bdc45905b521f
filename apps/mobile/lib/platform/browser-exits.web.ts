/** The topmost is last. */
const handlers: (() => void)[] = [];

// The router hears of Back only after the page has gone. Browsers without the Navigation API just go back.
window.navigation?.addEventListener('navigate', (event) => {
  const isBack =
    event.navigationType === 'traverse' && event.destination.index < (navigation.currentEntry?.index ?? 0);
  const handler = handlers.at(-1);
  if (!handler || !isBack || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  handler();
});

/** Has the browser's Back button call this in place of leaving the page, until the answer is called. */
export function interceptBrowserBack(onBack: () => void): () => void {
  handlers.push(onBack);
  return () => void handlers.splice(handlers.lastIndexOf(onBack), 1);
}

export function askBeforeUnload(): () => void {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
