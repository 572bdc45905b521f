import { t } from '@fundbook/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Chip, PickerSheet, Text } from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useDashboard } from '@/hooks/data/funds';
import { writableFunds } from '@/hooks/data/last-fund';
import type { EntryFieldProps } from './field-props';
import { habitualSplit } from './split-habit';
import { splitValuesFor } from './split-values';

/** The fund that a new entry goes to. */
export function FundChoice({ form, fund, onChange }: EntryFieldProps & { onChange(fundId: string): void }) {
  const { user, sync } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  const funds = writableFunds(useDashboard().data?.funds ?? []);
  const options = funds.map(({ id, name, type, currency }) => ({
    value: id,
    label: name,
    detail: currency,
    icon: FUND_TYPE_LOOKS[type].icon,
  }));
  const { name } = fund;

  /** Forgets the choices that belong to the fund that is left. */
  function switchTo(fundId: string) {
    if (fundId === fund.id) return;
    form.setValue('categoryId', null);
    form.setValue('isCategoryChosen', false);
    form.setValue('memberId', user.id);
    const habit =
      form.getValues('kind') === 'expense' ? habitualSplit(sync.views.of(fundId), user.id) : undefined;
    form.setValue('split', habit ? splitValuesFor(habit.shares) : null);
    form.setValue('placeId', habit?.placeId ?? '');
    form.setValue('beforeOpening', null);
    if (form.getValues('nature') === 'move') form.setValue('nature', 'ordinary');
    form.setValue('fundId', fundId, { shouldDirty: true });
    onChange(fundId);
  }

  return (
    <View style={{ maxWidth: '45%', paddingEnd: SPACE.cards }}>
      {funds.some(({ id }) => id !== fund.id) ? (
        <Chip
          opens
          numberOfLines={1}
          label={name}
          aria-label={t('Fund: {name}', { name })}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Text variant="badge" tone="muted" numberOfLines={1}>
          {name}
        </Text>
      )}
      {isOpen && (
        <PickerSheet
          title={t('Fund')}
          options={options}
          value={fund.id}
          onChange={switchTo}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
