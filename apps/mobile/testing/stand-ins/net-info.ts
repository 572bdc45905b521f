// The native half of NetInfo. Its JavaScript half, which would make the outside calls, is the real one.
import { DeviceEventEmitter } from 'react-native';

const stateOf = (isConnected) => ({ type: isConnected ? 'wifi' : 'none', isConnected, details: null });
let state = stateOf(true);

export const hasNetwork = () => state.isConnected;

export function setNetwork(isConnected) {
  state = stateOf(isConnected);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

export const netInfo = {
  configure() {},
  getCurrentState: async () => state,
  addListener() {},
  removeListeners() {},
};
