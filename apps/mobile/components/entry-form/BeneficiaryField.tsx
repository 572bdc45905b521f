import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { beneficiaryLabel } from '@/components/entry-facts/wording';
import type { EntryFieldProps } from './field-props';
import { usualCategoryId } from './habits';
import { NameField } from './NameField';

/** A known beneficiary brings its usual category, unless the user has chosen one. */
export function BeneficiaryField({ form, fund }: EntryFieldProps) {
  const label = beneficiaryLabel(useWatch({ control: form.control, name: 'kind' }));
  const hasBrought = useRef(false);

  function bringCategory(usual: string | undefined) {
    const { isCategoryChosen, kind, fundId } = form.getValues();
    if (isCategoryChosen || !(usual || hasBrought.current)) return;
    hasBrought.current = usual !== undefined;
    // "Shell" was only on the way to "Shelly": back to any category that was kept from the entry before.
    const start = form.formState.defaultValues;
    const kept = start?.kind === kind && start.fundId === fundId ? start.categoryId : null;
    form.setValue('categoryId', usual ?? kept ?? null, { shouldDirty: true });
  }

  return (
    <NameField
      {...{ form, fund }}
      name="beneficiary"
      what="beneficiary"
      label={label}
      recall={usualCategoryId}
      onRecall={bringCategory}
    />
  );
}
