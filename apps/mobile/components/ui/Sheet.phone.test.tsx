import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Modal, Platform, ScrollView, TextInput, View } from 'react-native';
import { AboveKeyboard, FieldScroller } from './KeyboardRoom';
import { Sheet } from './Sheet';

const sheet = (title, onClose = () => {}) => (
  <View>
    <Sheet key={title} title={title} onClose={onClose} />
  </View>
);
const isIos = Platform.OS === 'ios';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('on iOS alone, a sheet waits for the one before it to close', async () => {
  render(sheet('First'));
  await wait(400);
  expect(screen.getByText('First')).toBeOnTheScreen();
  screen.rerender(sheet('Second'));
  await wait(399);
  expect(Boolean(screen.queryByText('Second'))).toBe(!isIos);
  await wait(1);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test("a sheet puts the page's keyboard away, and closes on Android's back button", () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const onClose = jest.fn();
  render(sheet('Discard?', onClose));
  expect(dismiss).toHaveBeenCalled();
  screen.UNSAFE_getByType(Modal).props.onRequestClose();
  expect(onClose).toHaveBeenCalled();
});

test('a screen makes room for a keyboard that stayed open from the last one', async () => {
  const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 } };
  DeviceEventEmitter.emit('keyboardDidShow', event);
  render(<AboveKeyboard testID="page" bottomInset={34} />);
  // iOS tells of the keyboard again when another field takes it over.
  if (isIos) DeviceEventEmitter.emit('keyboardWillShow', event);
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  fireEvent(screen.getByTestId('page'), 'layout', { persist() {}, nativeEvent: { layout } });
  await wait(0);
  expect(screen.getByTestId('page')).toHaveStyle({ paddingBottom: 300 - 34 });
});

test('on iOS alone, the focused field is scrolled out from under the keyboard', () => {
  const field = { measureLayout: (_within, report) => report(0, 600, 358, 46) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FieldScroller testID="form" />);
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  for (const height of [700, 400])
    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
  expect(scrollTo.mock.calls).toEqual(isIos ? [[{ y: 600 + 46 + 16 - 400 }]] : []);
});
