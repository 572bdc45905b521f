import { RequestFailure, hasCode } from '@fundbook/api-client';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { usePlanLimit } from '@/context/plan-limit';
import { toast } from '@/context/toasts';
import { messageOf } from '@/lib/i18n/format';

/** Going over a plan limit opens Subscription on top of the screen, which keeps its input. */
function openedSubscription(error: unknown): boolean {
  if (!hasCode(error, 'plan_limit')) return false;
  usePlanLimit.setState(error.message, true);
  router.push('/subscription');
  return true;
}

/** Runs something that a button starts: never twice at once, and with its failure shown in a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  onFailure: (error: unknown, retry: () => Promise<void>) => void = (error) => toast(messageOf(error)),
) {
  const [isBusy, setIsBusy] = useState(false);
  // State is too slow to stop a second tap in the same frame.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await action(...args);
    } catch (error) {
      if (!openedSubscription(error)) onFailure(error, () => run(...args));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }
  return { run, isBusy };
}

/** Validates a form and saves it. The server's errors go beside their fields; any other is `failure`. */
export function useSubmit<Values extends FieldValues, Output, Args extends unknown[] = []>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output, ...args: Args) => unknown,
) {
  const [failure, setFailure] = useState<string | null>(null);
  const { run, isBusy } = useAction(
    (...args: Args) => {
      setFailure(null);
      return form.handleSubmit((values) => save(values, ...args))();
    },
    (error) => {
      const fields = Object.entries(error instanceof RequestFailure ? error.fields : {});
      const own = fields.filter(([name]) => form.getValues(name as Path<Values>) !== undefined);
      for (const [name, message] of own)
        form.setError(name as Path<Values>, { message }, { shouldFocus: true });
      if (own.length === 0) setFailure(messageOf(error));
    },
  );
  return { submit: run, isBusy, failure };
}
