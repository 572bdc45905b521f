import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface CardProps extends ViewProps {
  onPress?(): unknown;
  /** No padding, for a card of rows. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...props }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? <Tap {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}

/** A labelled figure. Plain tiles share a row; the hero stands alone. */
export function Tile({ label, hero, children }: { label: string; hero?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.card, hero ? styles.hero : styles.tile]}>
      <Text variant={hero ? 'section' : 'meta'}>{label}</Text>
      {children}
    </View>
  );
}

/** An icon on a tinted square, at the start of a card or row. */
export function IconTile({ icon }: { icon: IconName }) {
  return (
    <View style={useStyles().icon}>
      <Icon name={icon} size={18} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.base,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)',
  },
  padded: { padding: SPACE.gutter, gap: SPACE.tiles },
  flush: { overflow: 'hidden' },
  tile: { flex: 1, minWidth: 0, padding: SPACE.cards, gap: SPACE.hair },
  hero: {
    padding: SPACE.gutter,
    gap: SPACE.hair,
    borderWidth: 2,
    borderColor: colors.info.border,
    borderRadius: RADIUS.hero,
  },
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.base,
    backgroundColor: colors.info.fill,
  },
}));
