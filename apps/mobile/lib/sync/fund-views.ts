import type { ChangeStore } from './change-store';
import { createViewer, type FundView } from './overlay';
import type { Replicas } from './replicas';

/** A long queue drains, and a burst of others' changes arrives, with a render only this often. */
const RENDER_GAP_MS = 250;

/** What screens read. `all` is always current, and listeners hear of a burst of changes only now and then. */
export function createFundViews(replicas: Replicas, store: ChangeStore) {
  const view = createViewer();
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isOwed = false;

  function tell(): void {
    clearTimeout(timer);
    isOwed = false;
    timer = setTimeout(() => {
      timer = undefined;
      if (isOwed) tell();
    }, RENDER_GAP_MS);
    for (const listener of listeners) listener();
  }
  const tellSoon = () => void (timer ? (isOwed = true) : tell());

  const stops = [
    replicas.subscribe(tellSoon),
    // What the user has just saved is shown at once.
    store.state.subscribe((now, before) => (now.length > before.length ? tell() : tellSoon())),
    () => clearTimeout(timer),
  ];
  function all(): FundView[] | undefined {
    const held = replicas.all;
    return held && view(held, store.all);
  }
  return {
    all,
    of: (fundId: string) => all()?.find(({ fund }) => fund.id === fundId),
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    stop: () => stops.forEach((stop) => stop()),
  };
}
