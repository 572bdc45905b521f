import { isNamedDues, nameKeyOf, paidByPerson, sumOf, t } from '@fundbook/shared';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { PickerField } from '@/components/ui';
import { useFundCategories } from '@/hooks/data/categories';
import { useFundView } from '@/hooks/data/fund-view';
import { useToday } from '@/hooks/screen/today';
import { moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { viewPayments } from '@/lib/sync/dues-view';

/** Null until the user chooses, and empty for the fund's usual category. */
export const paidIntoValue = z.string().nullable();

/** The categories that a charge can be paid into. Until one is chosen, it is the one named like the charge. */
export function usePaidInto(fundId: string) {
  const categories = useFundCategories(fundId).data ?? [];
  const usual = categories.find(({ paysDues }) => paysDues) ?? categories.find(isNamedDues);
  const others = categories.filter(
    (category) => category.kind !== 'expense' && !category.paysDues && category !== usual,
  );
  const categoryFor = (name: string, chosen: string | null) =>
    (chosen ?? others.find((category) => nameKeyOf(category.name) === nameKeyOf(name))?.id) || undefined;
  return { usual, others, categoryFor };
}

/**
 * Which category's income counts as payments. It is asked at a fund's first charge, and whenever people have paid
 * into one that does not count yet. Its form holds `categoryId`, and the charge's name under `namedBy`.
 */
export function PaidIntoField({ fund, namedBy }: { fund: ShownFund; namedBy: 'name' | 'label' }) {
  const { field, fieldState } = useController<{ categoryId: string | null }>({ name: 'categoryId' });
  const chargeName = useWatch<Record<typeof namedBy, string>>({ name: namedBy });
  const { usual, others, categoryFor } = usePaidInto(fund.id);
  const view = useFundView(fund.id);
  const today = useToday();
  const payments = useMemo(() => view && viewPayments(view, today), [view, today]);

  const value = categoryFor(chargeName, field.value) ?? '';
  const held = others.map(({ id, name }) => {
    const paid = payments ? [...paidByPerson(payments, [id]).values()] : [];
    return { id, name, payers: paid.length, amount: moneyText(sumOf(paid), fund.currency) };
  });
  const chosen = held.find(({ id, payers }) => id === value && payers > 0);
  const [likeliest] = held.filter(({ payers }) => payers > 1).sort((a, b) => b.payers - a.payers);
  if (usual?.paysDues && !likeliest && !value && field.value === null) return null;

  function hint() {
    if (chosen)
      return t('The {amount} already in it counts as paid, so charge from when those payments began.', {
        amount: chosen.amount,
      });
    if (value || !likeliest) return undefined;
    return t('People have paid {amount} into “{name}”. Choose it if those payments are for this.', {
      amount: likeliest.amount,
      name: likeliest.name,
    });
  }
  return (
    <PickerField
      label={t('Category of the payments')}
      options={[
        { value: '', label: usual?.name ?? t('Dues') },
        ...others.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      hint={hint()}
      error={fieldState.error?.message}
      value={value}
      onChange={field.onChange}
    />
  );
}
