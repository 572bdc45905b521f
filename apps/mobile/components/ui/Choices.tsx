import { View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { useTextScale } from '@/lib/platform/text-size';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface ChipProps extends Omit<TapProps, 'children'> {
  label: string;
  chosen?: boolean;
  icon?: IconName;
  /** It opens a list. */
  opens?: boolean;
  /** It does something, where other chips choose. */
  acts?: boolean;
  numberOfLines?: number;
}

export function Chip({ label, chosen, icon, opens, acts, numberOfLines, ...props }: ChipProps) {
  const styles = useStyles();
  const tone = chosen ? 'onFill' : acts ? 'link' : 'text';
  return (
    <Tap aria-label={label} {...props} style={styles.chipTarget}>
      <View style={[styles.chip, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="badge" tone={tone} numberOfLines={numberOfLines} style={styles.chipLabel}>
          {label}
        </Text>
        {opens && <Icon name="angle-down" size={14} tone={tone} />}
      </View>
    </Tap>
  );
}

interface ChoiceProps<T> {
  /** The group's accessible name. */
  label: string;
  options: Option<T>[];
  value: T;
  onChange(value: T): void;
}

export function Chips<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          chosen={option.value === value}
          label={option.label}
          icon={option.icon}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
}

export function Segments<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  const styles = useStyles();
  const width = useTextScale() > 1 ? styles.fitted : styles.equal;
  return (
    <View role="radiogroup" aria-label={label} style={styles.segments}>
      {options.map((option) => (
        <Tap
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, width, option.value === value && styles.chosen]}
        >
          <Text variant="label" centred tone={option.value === value ? 'onFill' : 'text'}>
            {option.label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

/** Options from a record of labels, in its order. */
export function optionsOf<T extends string>(labels: Record<T, string>): Option<T>[] {
  return (Object.keys(labels) as T[]).map((value) => ({ value, label: labels[value] }));
}

const useStyles = themedStyles((colors) => {
  const outlined = { borderWidth: 1, borderColor: colors.inputBorder, backgroundColor: colors.card };
  return {
    chipTarget: { maxWidth: '100%', paddingVertical: SPACE.tight },
    chip: {
      ...outlined,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 5,
      minHeight: 32,
      paddingHorizontal: 10,
      borderRadius: RADIUS.sheet,
    },
    chipLabel: { flexShrink: 1, fontSize: 13 },
    segments: {
      ...outlined,
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADIUS.base,
      overflow: 'hidden',
    },
    segment: { paddingHorizontal: SPACE.tight },
    equal: { flex: 1 },
    // Large labels move to another line, and are not broken inside a word.
    fitted: { flexGrow: 1, flexShrink: 1 },
    chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
  };
});
