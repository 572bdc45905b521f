import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

export const FROM_SERVER = 'server';

/**
 * Checks every wrong field again at each edit, since one field can be put right by another.
 * What the server said of a field stands until that field is edited.
 */
export function useErrorsClearing<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onEdit: () => void,
): void {
  const { errors } = form.formState;
  const isWrong = (name: string): name is Path<Values> =>
    name in errors && errors[name]?.type !== FROM_SERVER;
  const edited = useEffectEvent(() => {
    const wrong = Object.keys(form.getValues()).filter(isWrong);
    if (wrong.length > 0) void form.trigger(wrong);
    onEdit();
  });
  useEffect(() => form.watch(() => edited()).unsubscribe, [form]);
}
