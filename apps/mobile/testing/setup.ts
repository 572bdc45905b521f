// Replaces the native side of a phone. Files need no stand-in: expo-file-system brings one.
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState, Linking, NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { dateDialog } from './stand-ins/date-dialog';
import { netInfo } from './stand-ins/net-info';
import { PhoneSocket, launch, listenToAppState, listenToLinks } from './stand-ins/system';

const NATIVE_MODULES = {
  RNCNetInfo: netInfo,
  RNCDatePicker: dateDialog,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
for (const [name, value] of Object.entries(NATIVE_MODULES))
  Object.defineProperty(NativeModules, name, { value, configurable: true });

AppState.addEventListener.mockImplementation(listenToAppState);
Linking.addEventListener.mockImplementation(listenToLinks);
Linking.getInitialURL.mockImplementation(async () => launch.link);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => require('./stand-ins/system').launch.link,
}));

jest.mock('expo-crypto', () => require('./stand-ins/crypto'));
jest.mock('expo-secure-store', () => require('./stand-ins/secure-store'));
jest.mock('expo-image-picker', () => require('./stand-ins/image-picker'));
jest.mock('expo-image-manipulator', () => require('./stand-ins/image-manipulator'));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./stand-ins/networking'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// Nothing is laid out here, so a list is told that it has a phone's screen to fill.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(64),
  };
});

// Requests pass through React Native's own XMLHttpRequest and FormData, as on a phone.
Object.assign(globalThis, {
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: jest
    .requireActual('expo/src/winter/FormData')
    .installFormDataPatch(require('react-native/Libraries/Network/FormData').default),
  WebSocket: PhoneSocket,
});

// React Query keeps unused data for minutes, which must not keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (run, ms) => setTimeout(run, ms).unref(),
  clearTimeout,
  setInterval: (run, ms) => setInterval(run, ms).unref(),
  clearInterval,
});

configure({ asyncUtilTimeout: 90_000 });

// Answers come from a real server in their own time, so React is not told to expect `act` around each one.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
