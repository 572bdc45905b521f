import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { useTextScale } from '@/lib/platform/text-size';
import { Column, Inline } from './Layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

interface RowProps extends Partial<Omit<TapProps, 'children' | 'style'>> {
  title: string;
  /** The grey line, or anything else to put under the title. */
  detail?: ReactNode;
  start?: ReactNode;
  /** With `onPress` it must hold no button of its own. */
  end?: ReactNode;
  titleLines?: number;
}

/** One line of a list. */
export function Row({ title, detail, start, end, titleLines = 2, onPress, ...props }: RowProps) {
  const styles = useStyles();
  // Large text gets more lines, and pushes the end under itself.
  const isLarge = useTextScale() > 1.3;
  const row = [styles.row, isLarge && styles.wrapping];
  const content = (
    <>
      {start}
      <Column gap="hair" grow style={isLarge && styles.roomy}>
        <Text variant="name" numberOfLines={isLarge ? 2 * titleLines : titleLines}>
          {title}
        </Text>
        {typeof detail === 'string' ? detail !== '' && <Text variant="meta">{detail}</Text> : detail}
      </Column>
      {end}
    </>
  );
  if (!onPress) return <View style={row}>{content}</View>;
  return (
    <Tap {...props} onPress={onPress} style={row}>
      {content}
    </Tap>
  );
}

/** A label and its value, on a detail screen. Nothing is shown for an empty value. */
export function Fact({ label, value }: { label: string; value: string | null | undefined | false }) {
  const styles = useStyles();
  const scale = useTextScale();
  if (!value) return null;
  return (
    <Inline wrap gap="cards" align="flex-start">
      <Text tone="muted" style={[styles.factLabel, { minWidth: 80 * scale }]}>
        {label}
      </Text>
      <Text selectable style={[styles.factValue, { flexBasis: 100 * scale }]}>
        {value}
      </Text>
    </Inline>
  );
}

/** A heading in spaced capitals, with room for an action at its end. */
export function SectionLabel({ children, end }: { children: string; end?: ReactNode }) {
  return (
    <Inline spread wrap>
      <Text variant="section" role="heading" aria-level={2}>
        {children}
      </Text>
      {end}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.cards,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.cards,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  roomy: { minWidth: 140 },
  factLabel: { width: '34%' },
  factValue: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
}));
