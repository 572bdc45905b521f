import { t } from '@fundbook/shared';
import { PickerField } from '@/components/ui';
import { monthName } from '@/lib/i18n/format';

export function YearStartField(choice: { value: number; onChange(month: number): void }) {
  return (
    <PickerField
      label={t('Financial year starts in')}
      hint={t('Reports and statements offer years and quarters from this month.')}
      options={Array.from({ length: 12 }, (_, index) => ({ value: index + 1, label: monthName(index + 1) }))}
      {...choice}
    />
  );
}
