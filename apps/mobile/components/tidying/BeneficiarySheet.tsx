import { LIMITS, nameKeyOf, t, textField, type Entry } from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Button, Chip, FormInput, Inline, Sheet } from '@/components/ui';
import { usePastOfName } from '@/hooks/data/past-entries';

const schema = z.object({ name: textField(1, LIMITS.shortText) });

interface BeneficiarySheetProps {
  fundId: string;
  entries: Entry[];
  onChange(name: string | null): void;
  onClose(): void;
}

/** Gives entries one beneficiary. Beneficiaries are only names, so that both renames and merges them. */
export function BeneficiarySheet({ fundId, entries, onChange, onClose }: BeneficiarySheetProps) {
  const present = new Map(
    entries.flatMap(({ beneficiary }) => (beneficiary ? [[nameKeyOf(beneficiary), beneficiary]] : [])),
  );
  const [first = ''] = present.values();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: present.size === 1 ? first : '' },
  });
  const { control } = form;
  const { names } = usePastOfName(fundId, 'beneficiary', useWatch({ control, name: 'name' }), 'expense');

  function choose(name: string | null) {
    onClose();
    onChange(name);
  }
  const submit = form.handleSubmit(({ name }) => choose(name));

  return (
    <Sheet
      title={t('{count, plural, one {Beneficiary of # entry} other {Beneficiary of # entries}}', {
        count: entries.length,
      })}
      onClose={onClose}
    >
      <FormInput
        control={control}
        name="name"
        label={t('Beneficiary')}
        hint={t('To merge, use the name of another beneficiary.')}
        autoComplete="off"
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      {names.length > 0 && (
        <Inline wrap gap="tight">
          {names.map((known) => (
            <Chip
              key={known}
              icon="history"
              label={known}
              numberOfLines={1}
              onPress={() => form.setValue('name', known, { shouldValidate: true })}
            />
          ))}
        </Inline>
      )}
      <Button needsServer label={t('Save')} onPress={submit} />
      {present.size > 0 && (
        <Button
          needsServer
          kind="dangerLink"
          label={t('Leave them with no beneficiary')}
          onPress={() => choose(null)}
        />
      )}
    </Sheet>
  );
}
