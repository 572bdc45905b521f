import { createOpenApi } from '@fundbook/api-client';
import { serverRoutes } from '@fundbook/shared';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

// Being online means that our server answers. Requests report that, and the device reports losing its network.
onlineManager.setEventListener(() => undefined);
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

const PROBE_MS = 4000;

export const setReachable = (isReachable: boolean) => onlineManager.setOnline(isReachable);

/** Calls `resume` when the network, the server or the user comes back. Answers the function that stops it. */
export function watchConnectivity(origin: string, resume: () => void): () => void {
  // Left unconfigured, NetInfo would call a Google address.
  NetInfo.configure({ reachabilityUrl: `${origin}/api/health`, reachabilityShouldRun: () => false });
  let hadNetwork = true;
  // One dropped request can leave the live connection standing, and then nothing else would ask again.
  const api = createOpenApi({ origin, onReachable: setReachable });
  const health = () => api.call(serverRoutes.health, {});
  const probe = setInterval(() => onlineManager.isOnline() || health().catch(() => {}), PROBE_MS);
  const stops = [
    () => clearInterval(probe),
    NetInfo.addEventListener(({ isConnected }) => {
      const hasNetwork = isConnected !== false;
      if (!hasNetwork) setReachable(false);
      else if (!hadNetwork) resume();
      hadNetwork = hasNetwork;
    }),
    onlineManager.subscribe((isOnline) => isOnline && resume()),
    focusManager.subscribe((isFocused) => isFocused && resume()),
  ];
  return () => stops.forEach((stop) => stop());
}
