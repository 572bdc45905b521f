import { RequestFailure, hasCode } from '@fundbook/api-client';
import { t } from '@fundbook/shared';
import { QueryClient, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useId } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { usePlanLimit } from '@/context/plan-limit';
import { countRefusal } from '@/context/refusals';
import { toast } from '@/context/toasts';
import { messageOf } from '@/lib/i18n/format';
import { FROM_SERVER, useErrorsClearing } from './form-errors';

/** Apart from any account's client, because actions also run before sign-in and across a sign-out. */
const actions = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } });

/** A mutation that does the work that it is handed, unless it is at work already. */
function useWork() {
  const mutationKey = [useId()];
  const mutation = useMutation({ mutationKey, mutationFn: async (work: () => unknown) => work() }, actions);
  async function start(work: () => unknown): Promise<void> {
    // `isPending` is a render behind, which is too slow for a second tap in the same frame.
    if (!actions.isMutating({ mutationKey })) await mutation.mutateAsync(work);
  }
  return { start, isBusy: mutation.isPending, error: mutation.error, forget: mutation.reset };
}

/** Going over a plan limit opens Subscription on top of the screen, which keeps its input. */
function openSubscription({ message }: RequestFailure, resume?: () => unknown): void {
  usePlanLimit.setState({ message, resume }, true);
  router.push('/subscription');
}

/**
 * Runs something that a button starts: never twice at once, and with its failure shown in a toast. If it meets a plan
 * limit, it runs again once the user has subscribed.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  onFailure: (error: unknown, retry: () => Promise<void>) => void = (error, retry) =>
    toast(messageOf(error), hasCode(error, 'unconfirmed') ? { label: t('Retry'), run: retry } : undefined),
) {
  const { start, isBusy } = useWork();
  const run = (...args: Args): Promise<void> =>
    start(() => action(...args)).catch((error: unknown) => {
      const retry = () => run(...args);
      if (hasCode(error, 'plan_limit')) openSubscription(error, retry);
      else onFailure(error, retry);
    });
  return { run, isBusy };
}

/** Validates a form and saves it. The server's errors go beside their fields; any other is `failure`. */
export function useSubmit<Values extends FieldValues, Output, Args extends unknown[] = []>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output, ...args: Args) => unknown,
) {
  const { start, isBusy, error, forget } = useWork();
  useErrorsClearing(form, () => error && forget());
  const isField = (name: string): name is Path<Values> => get(form.getValues(), name) !== undefined;
  const fieldErrorsIn = (failure: unknown) =>
    Object.entries(failure instanceof RequestFailure ? failure.fields : {}).flatMap(([name, message]) =>
      isField(name) ? [{ name, message }] : [],
    );

  const submit = (...args: Args) =>
    start(form.handleSubmit((values) => save(values, ...args), countRefusal)).catch((failure: unknown) => {
      if (hasCode(failure, 'plan_limit')) openSubscription(failure);
      for (const { name, message } of fieldErrorsIn(failure))
        form.setError(name, { type: FROM_SERVER, message }, { shouldFocus: true });
    });
  const isShownElsewhere = fieldErrorsIn(error).length > 0 || hasCode(error, 'plan_limit');
  return { submit, isBusy, failure: error && !isShownElsewhere ? messageOf(error) : null };
}
