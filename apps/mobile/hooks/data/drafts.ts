import { msg, t } from '@fundbook/shared';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useAccount } from '@/context/account';
import { dismissToast, toast, useToast } from '@/context/toasts';
import { isInApp, useAddress } from '@/hooks/screen/address';
import { useDiscardGuard } from '@/hooks/screen/navigation';
import { DraftSlot, latestDraftAddress, type Draft } from '@/lib/platform/drafts';

/** The addresses of the forms that are open. */
const openForms = new Set<string>();
const reminder = msg('What you were typing is not saved yet.');

interface DraftOptions<Values> {
  /** The form's values, unfinished as they may be. A stored draft that does not fit is not used. */
  shape: z.ZodType<Values>;
  /** Says which fields to keep even though the user has not changed them. */
  keepsUnchanged?(name: string): boolean;
  /** The form was filled from the draft, or emptied of it. */
  onReset?(values: Values): void;
}

/**
 * Guards what is typed in a form: it asks before that is discarded, and keeps it on the device for when the
 * sign-in or the app ends. Picked photos are kept too, if their URIs are the form's `photos`.
 */
export function useDraft<Values extends FieldValues & { photos?: string[] }, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  { shape, keepsUnchanged, onReset }: DraftOptions<Values>,
) {
  const userId = useAccount().user.id;
  const [address] = useState(useAddress());
  const [slot] = useState(() => new DraftSlot(userId, address));
  const [isRestored, setIsRestored] = useState(false);
  const { isDirty, defaultValues } = form.formState;
  const leave = useDiscardGuard(isDirty, () => slot.finish());
  if (isRestored && !isDirty) setIsRestored(false);

  const restore = useEffectEvent((draft: Draft) => {
    // What came while the draft was being read, such as a photo from the camera, stays.
    const now = form.getValues();
    const { data } = shape.safeParse({
      ...now,
      ...draft.fields,
      ...changedFields(now, defaultValues),
      photos: [...draft.photos, ...(now.photos ?? [])],
    });
    if (!data) return;
    form.reset(data, { keepDefaultValues: true, keepFieldsRef: true });
    onReset?.(data);
    setIsRestored(true);
  });

  const keep = useEffectEvent((values: Values, start: FieldValues | undefined = defaultValues) => {
    const changed = changedFields(values, start);
    const { photos = [], ...typed } = values;
    const kept = Object.entries(typed).filter(([name]) => name in changed || keepsUnchanged?.(name));
    slot.keep(Object.keys(changed).length > 0 ? { fields: Object.fromEntries(kept), photos } : null);
  });

  useEffect(() => {
    let isOpen = true;
    let unsubscribe: (() => void) | undefined;
    openForms.add(address);
    if (useToast.getState()?.message === reminder()) dismissToast();
    void slot.open().then((draft) => {
      if (!isOpen) return slot.dropCopies();
      if (draft) restore(draft);
      keep(form.getValues());
      unsubscribe = form.subscribe({
        formState: { values: true },
        callback: (state) => keep(state.values, state.defaultValues),
      });
    });
    return () => {
      isOpen = false;
      openForms.delete(address);
      unsubscribe?.();
      slot.close();
    };
  }, [form, slot, address]);

  return {
    isRestored,
    startOver() {
      form.reset(undefined, { keepFieldsRef: true });
      onReset?.(form.getValues());
    },
    /** For after a save: runs a navigation with no question, and with the draft gone. */
    leave(navigate: () => void) {
      slot.finish();
      leave(navigate);
    },
  };
}

export type DraftGuard = ReturnType<typeof useDraft>;

function changedFields(values: FieldValues, start: FieldValues = {}): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(start[name])),
  );
}

/** At start: offers the way back to a form that was open when the app or the sign-in ended. */
export function useDraftReminder(): void {
  const userId = useAccount().user.id;
  useEffect(() => {
    void latestDraftAddress(userId).then((address) => {
      if (address && isInApp(address) && !openForms.has(address))
        toast(reminder(), {
          label: t('Continue'),
          run: () => router.navigate(address),
        });
    });
  }, [userId]);
}
