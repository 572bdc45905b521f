import { CURRENCIES } from '@fundbook/shared';
import type { FieldProps } from './Field';
import { PickerField } from './Picker';

const OPTIONS = CURRENCIES.map(({ code, name, countries }) => ({
  value: code,
  label: `${code} · ${name}`,
  keywords: countries.join(' '),
})).sort((a, b) => (a.value < b.value ? -1 : 1));

export function CurrencyField(
  props: Partial<FieldProps> & { value: string; disabled?: boolean; onChange(code: string): void },
) {
  return <PickerField label="Currency" options={OPTIONS} {...props} />;
}
