import { dayField, msg } from '@fundbook/shared';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import * as z from 'zod';
import { Button, DateField, type FieldProps } from '@/components/ui';

export const chosenDayField = z
  .string()
  .min(1, { error: msg('Choose a date') })
  .pipe(dayField);

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  clearLabel,
  ...props
}: FieldProps & { control: Control<Values, unknown, Output>; name: Path<Values>; clearLabel?: string }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <>
      <DateField {...props} {...{ value, onChange }} error={error?.message} />
      {clearLabel && value !== '' && <Button kind="link" label={clearLabel} onPress={() => onChange('')} />}
    </>
  );
}
