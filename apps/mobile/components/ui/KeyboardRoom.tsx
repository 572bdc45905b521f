import { useEffect, useRef } from 'react';
import {
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
  type View,
  type ScrollViewProps,
  type ViewProps,
} from 'react-native';
import { SPACE } from '@/constants/theme';
import { RevealContext, useReveal } from './errors-in-view';

/** Ends where the keyboard begins. `bottomInset` is the content's own room for the home bar, which it covers. */
export function AboveKeyboard({ bottomInset, ...props }: ViewProps & { bottomInset: number }) {
  useEffect(() => {
    // Android tells a new screen nothing of a keyboard that stayed open from the last one.
    if (Platform.OS === 'android' && Keyboard.isVisible())
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: Keyboard.metrics(), duration: 0 });
  }, []);
  return <KeyboardAvoidingView {...props} behavior="padding" keyboardVerticalOffset={-bottomInset} />;
}

/** Brings errors into view, and on iOS the focused field when the keyboard takes its room. */
export function FieldScroller(props: ScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const offset = useRef(0);

  function revealField(room: number) {
    const reveal = (_x: number, top: number, _width: number, height: number) => {
      const y = Math.min(top, top + height + SPACE.gutter - room);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    };
    // Measuring fails for a field that is elsewhere, such as in a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal, () => {});
  }

  const forIos: ScrollViewProps = {
    innerViewRef: content,
    onLayout: ({ nativeEvent }) => revealField(nativeEvent.layout.height),
  };
  return (
    <RevealContext value={useReveal(scroller, offset)}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        {...props}
        {...(Platform.OS === 'ios' && forIos)}
      />
    </RevealContext>
  );
}
