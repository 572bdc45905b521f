import { isRightToLeft, withClosingMark } from '@fundbook/shared';
import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TARGET, TYPE } from '@/constants/theme';
import { themedStyles, useColors } from '@/hooks/screen/theme';
import { atReadersSize, useTextScale } from '@/lib/platform/text-size';
import { useErrorInView } from './errors-in-view';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  return message ? (
    <Text variant="meta" tone="expense" role="alert">
      {message}
    </Text>
  ) : null;
}

/** A label above any control, with its hint or error below. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View ref={useErrorInView(Boolean(error))} collapsable={false} style={{ gap: SPACE.tight }}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? <FieldError message={error} /> : hint && <Text variant="meta">{hint}</Text>}
    </View>
  );
}

type InputProps = FieldProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    /** A small button or label inside the box's end. */
    end?: ReactNode;
    /** A button after the box, and as tall as it. */
    beside?: ReactNode;
  };

export function Input({ label, hideLabel, hint, error, end, beside, style, ...props }: InputProps) {
  const styles = useFieldStyles();
  // With large text, the button beside the box moves under it.
  const room = { flexGrow: 1, flexShrink: 1, flexBasis: 90 * useTextScale() };
  return (
    <Field {...{ label, hideLabel, hint, error }}>
      <Inline wrap={Boolean(beside)} align="stretch">
        <View style={beside ? room : styles.grown}>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholderTextColor={useColors().muted}
            {...props}
            placeholder={props.placeholder && withClosingMark(props.placeholder)}
            style={atReadersSize([
              styles.box,
              styles.text,
              isRightToLeft() && styles.fromRight,
              props.multiline && styles.tall,
              props.readOnly && styles.locked,
              error && styles.wrong,
              Boolean(end) && styles.beforeEnd,
              style,
            ])}
          />
          {end && <View style={styles.end}>{end}</View>}
        </View>
        {beside}
      </Inline>
    </Field>
  );
}

export type FormInputProps<Values extends FieldValues, Output> = InputProps & {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
};

/** An Input that is a field of a react-hook-form form. */
export function FormInput<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...props
}: FormInputProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Input
      {...props}
      ref={ref}
      value={value ?? ''}
      error={error?.message ?? props.error}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}

/** Looks like an input, and opens a picker. */
export function SelectField({
  value,
  onPress,
  disabled,
  ...field
}: FieldProps & { value: string; disabled?: boolean; onPress(): void }) {
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Tap
        aria-label={`${field.label}: ${value}`}
        onPress={onPress}
        disabled={disabled}
        style={[styles.box, styles.select, field.error && styles.wrong]}
      >
        <Text variant="input" numberOfLines={1} style={styles.grown}>
          {value}
        </Text>
        <Icon name="angle-down" size={18} tone="secondary" />
      </Tap>
    </Field>
  );
}

const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: TARGET + 2,
    minWidth: 0,
    paddingHorizontal: SPACE.cards,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.base,
    backgroundColor: colors.card,
  },
  text: { ...TYPE.input, color: colors.text, outlineColor: colors.link },
  // Unlike a Text's, an input's sides are never swapped.
  fromRight: { textAlign: 'right' },
  tall: { minHeight: 76, textAlignVertical: 'top' },
  locked: { backgroundColor: colors.divider },
  wrong: { borderColor: colors.expense, outlineColor: colors.expense },
  select: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tiles },
  grown: { flex: 1 },
  beforeEnd: { paddingEnd: TARGET + SPACE.cards },
  end: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: SPACE.tight,
    minWidth: TARGET,
    justifyContent: 'center',
  },
}));
