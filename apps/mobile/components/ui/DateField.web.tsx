import { LIMITS } from '@fundbook/shared';
import type { CSSProperties } from 'react';
import { RADIUS, SPACE, TARGET, TYPE } from '@/constants/theme';
import { useColors, useScheme } from '@/hooks/screen/theme';
import { useTextScale } from '@/lib/platform/text-size';
import type { DateFieldProps } from './DateField';
import { Field } from './Field';

/** The browser's own date input, which reads and writes a day with no time zone. */
export function DateField({ value, onChange, ...field }: DateFieldProps) {
  const colors = useColors();
  const style: CSSProperties = {
    fontSize: TYPE.input.fontSize * useTextScale(),
    fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
    colorScheme: useScheme(),
    boxSizing: 'border-box',
    width: '100%',
    minHeight: TARGET + 2,
    paddingInline: SPACE.cards,
    border: `1px solid ${field.error ? colors.expense : colors.inputBorder}`,
    borderRadius: RADIUS.base,
    background: colors.card,
    color: colors.text,
  };
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        min={LIMITS.firstDay}
        max={LIMITS.lastDay}
        value={value}
        onChange={({ target }) => onChange(target.value)}
        style={style}
      />
    </Field>
  );
}
