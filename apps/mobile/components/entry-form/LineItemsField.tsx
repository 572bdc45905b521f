import { LIMITS, t } from '@fundbook/shared';
import type { UseFieldArrayReturn } from 'react-hook-form';
import { Button, Column, Inline, SectionLabel } from '@/components/ui';
import type { EntryFieldProps } from './field-props';
import type { EntryFormValues } from './form-values';
import { BLANK_LINE } from './line-values';
import { LineItem } from './LineItem';

export type LineRows = UseFieldArrayReturn<EntryFormValues, 'lineItems'>;

export function LineItemsField({
  lines: { fields, append, remove },
  ...field
}: EntryFieldProps & { lines: LineRows }) {
  if (fields.length === 0) return null;
  return (
    <Column gap="tiles">
      <SectionLabel>{t('Line items')}</SectionLabel>
      {fields.map(({ id }, row) => (
        <LineItem key={id} {...field} row={row} onRemove={() => remove(row)} />
      ))}
      {fields.length < LIMITS.lineItems && (
        <Inline>
          <Button kind="link" icon="plus" label={t('Add item')} onPress={() => append(BLANK_LINE)} />
        </Inline>
      )}
    </Column>
  );
}
