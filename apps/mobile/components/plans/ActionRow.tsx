import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Column, Inline, Tap, Text, type ButtonProps } from '@/components/ui';
import { SPACE, TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/screen/theme';

interface ActionRowProps {
  title: string;
  detail: ReactNode;
  /** Of the words. The buttons have their own. */
  onPress?: (() => void) | undefined;
  children?: ReactNode;
}

/** A line with its buttons at the end, or under it where the words need the room. */
export function ActionRow({ title, detail, onPress, children }: ActionRowProps) {
  const colors = useColors();
  const room = [styles.words, { flexBasis: 140 * useWindowDimensions().fontScale }];
  const words = (
    <>
      <Text variant="name" numberOfLines={2}>
        {title}
      </Text>
      {detail}
    </>
  );
  return (
    <Inline
      wrap
      role="listitem"
      style={[styles.row, { backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      {onPress ? (
        <Tap onPress={onPress} style={room}>
          {words}
        </Tap>
      ) : (
        <Column style={room}>{words}</Column>
      )}
      <Inline style={styles.buttons}>{children}</Inline>
    </Inline>
  );
}

export const RowButton = (props: ButtonProps) => <Button kind="secondary" {...props} style={styles.button} />;

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tiles, borderBottomWidth: 1 },
  words: { flexGrow: 1, flexShrink: 1, gap: SPACE.hair },
  buttons: { marginStart: 'auto' },
  button: { minHeight: TARGET, paddingHorizontal: SPACE.cards },
});
