import { dayField, type Day } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { typedBalanceField } from '@/components/ui';
import { useAccount } from '@/context/account';
import { DraftSlot } from '@/lib/platform/drafts';
import type { FundLabel } from '@/lib/sync/pending-change';

const typedSchema = z.object({ date: z.string(), balance: z.string(), tickedIds: z.array(z.string()) });

/** A statement's date and balance, and the ticks. They stay on the device until the place is reconciled. */
export function useStatementForm(
  fund: FundLabel,
  placeId: string,
  start: { date: Day; tickedIds: string[] },
) {
  const userId = useAccount().user.id;
  const [slot] = useState(() => new DraftSlot(userId, `statement.${placeId}`));
  const form = useForm({
    resolver: zodResolver(typedSchema.extend({ date: dayField, balance: typedBalanceField(fund.currency) })),
    defaultValues: { ...start, balance: '' },
  });

  useEffect(() => {
    void slot.load().then((draft) => {
      const { data } = typedSchema.safeParse(draft?.fields);
      if (data) form.reset(data, { keepDefaultValues: true, keepFieldsRef: true });
    });
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => name && slot.keep({ fields: values, photos: [] }),
    });
  }, [form, slot]);

  return { form, forget: () => slot.finish() };
}

export type StatementForm = ReturnType<typeof useStatementForm>['form'];
