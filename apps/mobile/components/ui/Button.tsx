import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useIsOnline } from '@/hooks/screen/online';
import { themedStyles, useColors } from '@/hooks/screen/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text, colorOf, type Tone } from './Text';

const LABEL_TONES = {
  primary: 'onFill',
  destructive: 'onFill',
  secondary: 'link',
  link: 'link',
  dangerLink: 'expense',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  kind?: keyof typeof LABEL_TONES;
  icon?: IconName;
  busy?: boolean;
  /** Disabled while offline. Say why nearby, with OfflineNote. */
  needsServer?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  needsServer,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();
  const tone = LABEL_TONES[kind];
  const isLink = kind === 'link' || kind === 'dangerLink';
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      {...props}
      disabled={disabled || busy || (needsServer && !isOnline)}
      style={[styles.row, !isLink && [styles.box, styles[kind]], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={16} color={colorOf(colors, tone)} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant={isLink ? 'label' : 'name'} tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({
  label,
  icon,
  tone,
  ...props
}: Omit<TapProps, 'children'> & { label: string; icon: IconName; tone?: Tone }) {
  return (
    <Tap aria-label={label} {...props} style={useStyles().row}>
      <Icon name={icon} size={20} tone={tone} />
    </Tap>
  );
}

/** The round button in a screen's bottom corner. Lists leave ADD_BUTTON_ROOM under their last row. */
export function AddButton({ label, onPress }: { label: string; onPress(): unknown }) {
  return (
    <Tap aria-label={label} onPress={onPress} style={useStyles().add}>
      <Icon name="plus" size={22} tone="onFill" />
    </Tap>
  );
}

const ADD_SIZE = 56;
export const ADD_BUTTON_ROOM = ADD_SIZE + 2 * SPACE.gutter;

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  box: {
    minHeight: 48,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tiles,
    borderRadius: RADIUS.base,
  },
  primary: { backgroundColor: colors.fill },
  destructive: { backgroundColor: colors.dangerFill },
  secondary: { borderWidth: 1, borderColor: colors.inputBorder, backgroundColor: colors.card },
  add: {
    position: 'absolute',
    end: SPACE.gutter,
    bottom: SPACE.gutter,
    width: ADD_SIZE,
    height: ADD_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.3)',
  },
}));
