// What the phone's system tells an app: links, the keyboard, the back button, and time in the background.
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import NodeSocket from 'ws';

const tell = (name, detail = undefined) => act(() => void DeviceEventEmitter.emit(name, detail));

export const listenToLinks = (_type, listener) => DeviceEventEmitter.addListener('url', listener);
export const listenToAppState = (type, listener) => DeviceEventEmitter.addListener(`app.${type}`, listener);

/** The link that the app was started by. */
export const launch = { link: null };
export const tapLink = (url) => tell('url', { url });

export const pressBack = () => tell('hardwareBackPress');

const KEYBOARD = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';
export const showKeyboard = (screenY, height) =>
  tell(`${KEYBOARD}Show`, { endCoordinates: { screenX: 0, screenY, width: 390, height } });
export const hideKeyboard = () => tell(`${KEYBOARD}Hide`, {});

const sockets = new Set();

export class PhoneSocket extends NodeSocket {
  constructor(address) {
    super(address);
    sockets.add(this);
    this.once('close', () => sockets.delete(this));
  }
}

/** A suspended app loses its sockets, and is not told. */
export async function whileInBackground(meanwhile) {
  tell('app.change', 'background');
  for (const socket of sockets) {
    socket.removeAllListeners().on('error', () => {});
    socket.terminate();
  }
  sockets.clear();
  await meanwhile();
  tell('app.change', 'active');
}
