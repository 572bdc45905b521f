import { searchable, t } from '@fundbook/shared';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Card,
  Chip,
  Column,
  IconButton,
  Inline,
  NumberInput,
  Text,
  typedQuantityField,
} from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { moneyText } from '@/lib/i18n/format';
import type { EntryFieldProps } from './field-props';
import { lastPrice } from './habits';
import { BLANK_LINE, lineValuesOf, typedLinesTotal, typedPriceField, type LineValues } from './line-values';
import { NameField } from './NameField';

export function LineItem({ form, fund, row, onRemove }: EntryFieldProps & { row: number; onRemove(): void }) {
  const { control } = form;
  const name = `lineItems.${row}` as const;
  const line = { ...BLANK_LINE, ...useWatch({ control, name }) };
  const total = line.unitPrice.trim() ? typedLinesTotal([line], fund.currency) : null;
  const number = row + 1;
  // Once the user is in the price, an answer from the server must not type into it.
  const isPriceOwn = useRef(line.unitPrice !== '');

  const change = (cells: Partial<LineValues>) =>
    form.setValue(name, { ...form.getValues(name), ...cells }, { shouldDirty: true });

  function bringPrice(price: string | undefined) {
    if (isPriceOwn.current || !(price || line.unitPrice)) return;
    const { unitPrice, isDiscount } = lineValuesOf({ ...BLANK_LINE, unitPrice: price ?? '' });
    change({ unitPrice, isDiscount });
  }

  function markIfNamedDiscount() {
    if (!isPriceOwn.current && searchable(line.product) === searchable(t('Discount')))
      change({ isDiscount: true });
  }

  function toggleDiscount() {
    const isDiscount = !line.isDiscount;
    change({ isDiscount, product: line.product || (isDiscount ? t('Discount') : '') });
  }

  return (
    <Card role="group" aria-label={t('Item {number}', { number })} style={styles.card}>
      <NameField
        {...{ form, fund }}
        name={`${name}.product`}
        what="product"
        label={t('Product')}
        recall={lastPrice}
        onRecall={bringPrice}
        onBlur={markIfNamedDiscount}
      />
      <Inline align="flex-start">
        <Column grow>
          <NumberInput
            control={control}
            name={`${name}.qty`}
            rule={typedQuantityField}
            label={t('Quantity')}
            selectTextOnFocus
          />
        </Column>
        <Column grow>
          <NumberInput
            control={control}
            name={`${name}.unitPrice`}
            rule={typedPriceField(fund.currency)}
            label={t('Unit price')}
            selectTextOnFocus={line.unitPrice !== ''}
            onFocus={() => (isPriceOwn.current = true)}
          />
        </Column>
      </Inline>
      <Inline wrap>
        <Chip
          role="checkbox"
          aria-checked={line.isDiscount}
          chosen={line.isDiscount}
          icon="minus"
          label={t('Discount')}
          onPress={toggleDiscount}
        />
        <Text variant="label" style={styles.total}>
          {total !== null && moneyText(total, fund.currency)}
        </Text>
        <IconButton
          label={t('Remove item {number}', { number })}
          icon="trash-o"
          tone="muted"
          onPress={onRemove}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.cards, paddingBottom: SPACE.tight },
  total: { marginStart: 'auto', fontVariant: ['tabular-nums'] },
});
