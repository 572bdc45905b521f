import { CURRENCIES, currencyName, t } from '@fundbook/shared';
import { useState } from 'react';
import { dotted } from '@/lib/i18n/format';
import type { FieldProps } from './Field';
import { PickerField } from './Picker';

function currencyOptions() {
  return CURRENCIES.map((currency) => ({
    value: currency.code,
    label: dotted(currency.code, currencyName(currency)),
    keywords: [currency.name, ...currency.countries].join(' '),
    names: [currency.code, currency.name, currencyName(currency) ?? ''],
  })).sort((a, b) => (a.value < b.value ? -1 : 1));
}

export function CurrencyField(
  props: Partial<FieldProps> & { value: string; disabled?: boolean; onChange(code: string): void },
) {
  const [options] = useState(currencyOptions);
  return <PickerField label={t('Currency')} options={options} {...props} />;
}
