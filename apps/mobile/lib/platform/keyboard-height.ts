import { Dimensions, Keyboard } from 'react-native';

/** How much of the window's bottom the keyboard covers. */
export function keyboardHeight(): number {
  const metrics = Keyboard.metrics();
  return metrics ? Math.max(metrics.height, Dimensions.get('window').height - metrics.screenY) : 0;
}

export function onKeyboardChange(notify: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}
