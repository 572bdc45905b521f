import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Chip, Column, FormInput, Inline } from '@/components/ui';
import { useBeneficiaries } from '@/hooks/data/entries';
import type { EntryControl } from './control';

function Suggestions({
  fundId,
  typed,
  onPick,
}: {
  fundId: string;
  typed: string;
  onPick(name: string): void;
}) {
  return (
    <Inline wrap gap="tight">
      {useBeneficiaries(fundId, typed).map((name) => (
        <Chip key={name} icon="history" label={name} onPress={() => onPick(name)} />
      ))}
    </Inline>
  );
}

export function BeneficiaryField({ control, fundId }: { control: EntryControl; fundId: string }) {
  const { value, onChange } = useController({ control, name: 'beneficiary' }).field;
  // They stay after the field is left, or they would vanish under the tap that picks one.
  const [isSuggesting, setIsSuggesting] = useState(false);

  function pick(name: string) {
    onChange(name);
    setIsSuggesting(false);
  }

  return (
    <Column gap="hair">
      <FormInput
        control={control}
        name="beneficiary"
        label="Beneficiary"
        autoComplete="off"
        onFocus={() => setIsSuggesting(true)}
        onChange={() => setIsSuggesting(true)}
      />
      {isSuggesting && <Suggestions fundId={fundId} typed={value} onPick={pick} />}
    </Column>
  );
}
