import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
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
  const content = (
    <>
      {start}
      <Column gap="hair" grow>
        <Text variant="name" numberOfLines={titleLines}>
          {title}
        </Text>
        {typeof detail === 'string' ? detail !== '' && <Text variant="meta">{detail}</Text> : detail}
      </Column>
      {end}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tap {...props} onPress={onPress} style={styles.row}>
      {content}
    </Tap>
  );
}

/** A label and its value, on a detail screen. Nothing is shown for an empty value. */
export function Fact({ label, value }: { label: string; value: string | null | undefined | false }) {
  const styles = useStyles();
  if (!value) return null;
  return (
    <Inline gap="cards" align="flex-start">
      <Text tone="muted" style={styles.factLabel}>
        {label}
      </Text>
      <Text selectable style={styles.factValue}>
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
  factLabel: { width: '34%' },
  factValue: { flex: 1, minWidth: 0 },
}));
