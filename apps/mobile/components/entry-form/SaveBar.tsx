import { canBeSplit, magnitude, t } from '@fundbook/shared';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Inline, Prompt, Text } from '@/components/ui';
import { sortOf } from '@/components/entry-facts/wording';
import { moneyText } from '@/lib/i18n/format';
import { useTextScale } from '@/lib/platform/text-size';
import type { EntryFieldProps } from './field-props';
import { totalOf, typedHundredths } from './form-values';
import { remainderLine, typedLinesTotal } from './line-values';
import type { LineRows } from './LineItemsField';

/** Line items take the place of the amount that was typed. This shows any difference, and offers it as a line. */
export function RemainderOffer({ form, fund: { currency }, lines }: EntryFieldProps & { lines: LineRows }) {
  const [amount, lineItems] = useWatch({ control: form.control, name: ['amount', 'lineItems'] });
  const start = form.formState.defaultValues;
  const cameFromLines = amount === start?.amount && Boolean(start.lineItems?.some((line) => line?.unitPrice));
  const [expected, total] = [typedHundredths(amount, currency), typedLinesTotal(lineItems, currency)];
  if (cameFromLines || !expected || !total || total === expected) return null;

  const remainder = expected - total;
  const [difference, entered] = [moneyText(magnitude(remainder), currency), moneyText(expected, currency)];
  return (
    <Prompt
      tone="warning"
      message={
        remainder > 0n
          ? t('The lines are {difference} short of {entered}.', { difference, entered })
          : t('The lines are {difference} over {entered}.', { difference, entered })
      }
      action={remainder > 0n ? t('Add as a line') : t('Add as a discount')}
      onPress={() => lines.append(remainderLine(remainder), { shouldFocus: false })}
    />
  );
}

interface SaveBarProps extends EntryFieldProps {
  disabled: boolean;
  onSave(): void;
  onSaveAndAdd?(): void;
}

/** Save, beside the total that it will store. */
export function SaveBar({
  form: { control },
  fund: { currency },
  disabled,
  onSave,
  onSaveAndAdd,
}: SaveBarProps) {
  const [kind, nature, amount, lineItems, split] = useWatch({
    control,
    name: ['kind', 'nature', 'amount', 'lineItems', 'split'],
  });
  const total = totalOf({ amount, lineItems }, currency);
  // On a narrow phone its words take two lines, so that the total stays beside Save.
  const another = { flexGrow: 8, flexBasis: 88 * useTextScale() };
  return (
    <Inline wrap gap="cards">
      <View role="group" aria-label={t('Total')} style={styles.total}>
        <Text variant="meta">
          {split && canBeSplit({ nature, kind }) ? t('Split expense') : sortOf({ nature, kind })}
        </Text>
        <Text
          variant="name"
          tone={kind === 'income' && nature === 'ordinary' ? 'income' : 'text'}
          style={styles.figure}
        >
          {total === null ? '—' : moneyText(total, currency)}
        </Text>
      </View>
      {onSaveAndAdd && (
        <Button
          kind="link"
          label={t('Save and add another')}
          disabled={disabled}
          onPress={onSaveAndAdd}
          style={another}
        />
      )}
      <Button label={t('Save')} disabled={disabled} onPress={onSave} style={styles.save} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1 },
  figure: { fontVariant: ['tabular-nums'] },
  save: { flexGrow: 1, minWidth: 80 },
});
