import type { Entry } from '@fundbook/shared';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, Column, FormInput, Inline } from '@/components/ui';
import { usePastOfName, type NameKind } from '@/hooks/data/past-entries';
import type { EntryFieldProps } from './field-props';

interface NameFieldProps extends EntryFieldProps {
  label: string;
  name: 'beneficiary' | `lineItems.${number}.product`;
  what: NameKind;
  /** What the typed name's past entries say of another field, such as its price. */
  recall(entries: Entry[], typed: string): string | undefined;
  onRecall(value: string | undefined): void;
  onBlur?(): void;
}

type PastProps = NameFieldProps & { isEdited: boolean; isOffering: boolean; onPick(): void };

function Past({ form, fund, name, what, recall, onRecall, isEdited, isOffering, onPick }: PastProps) {
  const [typed, kind] = useWatch({ control: form.control, name: [name, 'kind'] });
  const { names, entries } = usePastOfName(fund.id, what, typed ?? '', kind);
  const recalled = recall(entries, typed ?? '');
  const tell = useEffectEvent(onRecall);
  useEffect(() => {
    if (isEdited) tell(recalled);
  }, [recalled, isEdited]);

  function pick(picked: string) {
    form.setValue(name, picked, { shouldDirty: true });
    onPick();
  }

  if (!isOffering || names.length === 0) return null;
  return (
    <Inline wrap gap="tight">
      {names.map((known) => (
        <Chip key={known} icon="history" label={known} numberOfLines={1} onPress={() => pick(known)} />
      ))}
    </Inline>
  );
}

/** A beneficiary or a product. It offers the names that the fund knows, and recalls what went with them. */
export function NameField(props: NameFieldProps) {
  const { form, name, label, onBlur } = props;
  // The offers stay after the field is left, or they would vanish under the tap that picks one.
  const [state, setState] = useState<'untouched' | 'entered' | 'typed' | 'picked'>('untouched');
  return (
    <Column gap="hair">
      <FormInput
        {...{ name, label, onBlur }}
        control={form.control}
        autoComplete="off"
        onFocus={() => state === 'untouched' && setState('entered')}
        onChangeText={() => setState('typed')}
      />
      {state !== 'untouched' && (
        <Past
          {...props}
          isEdited={state !== 'entered'}
          isOffering={state !== 'picked'}
          onPick={() => setState('picked')}
        />
      )}
    </Column>
  );
}
