import { LIMITS } from '@fundbook/shared';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { Button, Card, Column, FormInput, IconButton, Inline, SectionLabel, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { BLANK_LINE, amountFromLines } from './form-values';
import { moneyText } from '@/lib/i18n/format';
import type { EntryControl } from './control';

interface LineItemsFieldProps {
  control: EntryControl;
  currency: string;
}

/** A discount needs the minus key, which iOS leaves off its decimal pad. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The amount field is out of view while the lines are typed. */
function LinesTotal({ control, currency }: LineItemsFieldProps) {
  const total = amountFromLines(useWatch({ control, name: 'lineItems' }));
  return total && <Text variant="label">{`Total ${moneyText(total, currency)}`}</Text>;
}

export function LineItemsField({ control, currency }: LineItemsFieldProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'lineItems' });
  const add = fields.length < LIMITS.lineItems && (
    <Button kind="link" icon="plus" label="Add item" onPress={() => append(BLANK_LINE)} />
  );
  return (
    <Column gap="tiles">
      <SectionLabel end={fields.length === 0 && add}>Line items</SectionLabel>
      {fields.map(({ id }, row) => (
        <Card key={id} role="group" aria-label={`Item ${row + 1}`} style={{ padding: SPACE.cards }}>
          <FormInput
            control={control}
            name={`lineItems.${row}.product`}
            label="Product"
            end={
              <IconButton
                label={`Remove item ${row + 1}`}
                icon="trash-o"
                tone="muted"
                onPress={() => remove(row)}
              />
            }
          />
          <Inline align="flex-start">
            <Column grow>
              <FormInput
                control={control}
                name={`lineItems.${row}.qty`}
                label="Quantity"
                inputMode="decimal"
                selectTextOnFocus
              />
            </Column>
            <Column grow>
              <FormInput
                control={control}
                name={`lineItems.${row}.unitPrice`}
                label="Unit price"
                keyboardType={SIGNED_KEYPAD}
              />
            </Column>
          </Inline>
        </Card>
      ))}
      {fields.length > 0 && (
        <Inline spread wrap>
          {add}
          <LinesTotal control={control} currency={currency} />
        </Inline>
      )}
    </Column>
  );
}
