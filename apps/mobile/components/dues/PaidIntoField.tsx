import { isNamedDues, t } from '@fundbook/shared';
import { useController } from 'react-hook-form';
import { PickerField } from '@/components/ui';
import { useFundCategories } from '@/hooks/data/categories';

/** Asked at a fund's first charge: which category's income counts as payments. Its form holds `categoryId`. */
export function PaidIntoField({ fundId }: { fundId: string }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<{ categoryId: string }>({ name: 'categoryId' });
  const categories = useFundCategories(fundId).data ?? [];
  if (categories.some(({ paysDues }) => paysDues)) return null;
  const usual = categories.find(isNamedDues);
  const others = categories.filter((category) => category.kind !== 'expense' && category !== usual);
  const count = (others.find(({ id }) => id === value) ?? usual)?.entryCount ?? 0;
  return (
    <PickerField
      label={t('Category of the payments')}
      options={[
        { value: '', label: usual?.name ?? t('Dues') },
        ...others.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      hint={
        count > 0
          ? t('The income that is in it already will count as paid, and lower the arrears shown here.')
          : undefined
      }
      error={error?.message}
      {...{ value, onChange }}
    />
  );
}
