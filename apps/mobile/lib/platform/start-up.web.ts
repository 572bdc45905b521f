const AFTER_FIRST_SCREEN_MS = 2000;

/** Has the browser keep the app's files. Service workers exist only over HTTPS and on localhost. */
export function prepareOfflineStart(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(
    () => navigator.serviceWorker.register('/service-worker.js').catch(() => {}),
    AFTER_FIRST_SCREEN_MS,
  );
}
