import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Answers the function that keeps only what the user changed: another device may have changed the rest. */
export function useChangedFields<Values extends FieldValues, Output extends object>(
  form: UseFormReturn<Values, unknown, Output>,
): (values: Output) => Partial<Output> {
  const { dirtyFields } = form.formState;
  return (values) => {
    const changed: Partial<Output> = {};
    for (const name in values) if (Reflect.get(dirtyFields, name)) changed[name] = values[name];
    return changed;
  };
}
