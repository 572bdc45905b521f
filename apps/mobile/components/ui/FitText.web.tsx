import { useState } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import type { FitTextProps } from './FitText';
import { Text } from './Text';

/** Browsers have no `adjustsFontSizeToFit`, so the line is measured and scaled. */
export function FitText({ atEnd, style, ...props }: FitTextProps) {
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const shrunk = room > 0 &&
    needed > room + 1 && {
      transform: [{ scale: room / needed }],
      transformOrigin: atEnd ? 'right' : 'left',
    };
  return (
    <View
      style={[styles.frame, atEnd && styles.atEnd]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
    >
      <Text
        {...props}
        style={[style, styles.line, shrunk]}
        onLayout={({ nativeEvent }) => setNeeded(nativeEvent.layout.width)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  atEnd: { justifyContent: 'flex-end' },
  line: { flexShrink: 0, whiteSpace: 'pre' } as TextStyle,
});
