import type { FieldValues, FormState } from 'react-hook-form';

/** Answers the function that keeps only what the user changed: another device may have changed the rest. */
export function useChangedFields<Values extends FieldValues>(form: { formState: FormState<Values> }) {
  const { dirtyFields } = form.formState;
  return <Body extends object>(body: Body): Partial<Body> => {
    const changed: Partial<Body> = {};
    for (const name in body) if (Reflect.get(dirtyFields, name)) changed[name] = body[name];
    return changed;
  };
}
