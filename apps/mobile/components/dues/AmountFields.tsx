import { t } from '@fundbook/shared';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import {
  Button,
  Column,
  Failure,
  Inline,
  MoneyInput,
  NumberInput,
  OfflineNote,
  Segments,
  Sheet,
  Text,
  typedDecimal,
  type TypedNumberField,
} from '@/components/ui';
import { usePeople } from '@/hooks/data/people';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import type { AmountValues } from './amount-values';
import { PasteBox, PastePreview, usePastedPeople, type ListedPerson } from './PastedPeople';
import { PeopleField } from './PeopleField';
import { SEARCH_FROM, SomeAtATime, usePersonSearch } from './PersonSearch';

const EDITED = { shouldDirty: true };

/** Keeps what was pasted while its sheet is closed. */
function PasteButton({ fund, onListed }: { fund: ShownFund; onListed(listed: ListedPerson[]): void }) {
  const [isOpen, setIsOpen] = useState(false);
  const pasted = usePastedPeople(fund, useState(''), (listed) => {
    onListed(listed);
    setIsOpen(false);
  });
  return (
    <>
      <Button kind="link" icon="clipboard" label={t('Paste a list')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('Paste a list')} onClose={() => setIsOpen(false)}>
          <OfflineNote />
          <PasteBox
            pasted={pasted}
            label={t('Names and amounts')}
            hint={t('One person to a line. Anyone new is added to the fund.')}
          />
          <Failure message={pasted.failure} />
          <Button
            label={t('Use this list')}
            needsServer
            busy={pasted.save.isBusy}
            onPress={pasted.save.run}
          />
          <PastePreview pasted={pasted} />
        </Sheet>
      )}
    </>
  );
}

interface AmountFieldsProps {
  fund: ShownFund;
  label: string;
  rule: TypedNumberField;
  /** A phone's number pad has no minus. */
  takesMinus?: boolean;
  /** What each person pays if their field is left empty. */
  unchanged?: Map<string, string>;
}

/** Who pays how much: one amount for chosen people, or an amount each. Its form holds `AmountValues`. */
export function AmountFields({ fund, label, rule, takesMinus, unchanged }: AmountFieldsProps) {
  const { control, getValues, setValue, formState } = useFormContext<AmountValues>();
  const { field: each } = useController({ control, name: 'isEach' });
  const { field: who, fieldState } = useController({ control, name: 'personIds' });
  const search = usePersonSearch();
  const named = new Set([...who.value, ...(formState.defaultValues?.personIds ?? [])]);
  const people = usePeople(fund.id).filter(({ id, retired }) => !retired || named.has(id));

  function setIsEach(isEach: boolean) {
    const { amount, amounts, personIds } = getValues();
    if (isEach && !Object.values(amounts).some(Boolean))
      setValue('amounts', Object.fromEntries(personIds.map((id) => [id, amount])));
    each.onChange(isEach);
  }

  function takeList(listed: ListedPerson[]) {
    const typed = listed.flatMap(({ personId, amount }) =>
      amount ? [[personId, typedDecimal(amount)]] : [],
    );
    setValue(
      'personIds',
      listed.map(({ personId }) => personId),
      EDITED,
    );
    if (typed.length === 0) return;
    setValue('amounts', { ...getValues('amounts'), ...Object.fromEntries(typed) }, EDITED);
    each.onChange(true);
  }

  const error = fieldState.error?.message;
  const inputMode = takesMinus ? ('text' as const) : ('decimal' as const);
  const choices = [
    { value: false, label: t('One amount') },
    { value: true, label: t('An amount each') },
  ];
  return (
    <>
      <Segments label={t('Amounts')} options={choices} value={each.value} onChange={setIsEach} />
      {!each.value && (
        <MoneyInput {...{ control, label, rule, inputMode }} name="amount" currency={fund.currency} />
      )}
      {!each.value && (
        <PeopleField label={t('For whom')} {...{ people, error }} value={who.value} onChange={who.onChange} />
      )}
      <PasteButton fund={fund} onListed={takeList} />
      {each.value && (
        <>
          {people.length >= SEARCH_FROM && search.box}
          <Text variant="label">{t('{label}, in {currency}', { label, currency: fund.currency })}</Text>
          <Failure message={error ?? null} />
          <Column gap="tight">
            <SomeAtATime items={people.filter(search.matches)}>
              {({ id, name }) => (
                <Inline key={id} align="flex-start">
                  <Text variant="input" numberOfLines={2} style={{ flex: 1, paddingVertical: 12 }}>
                    {name}
                  </Text>
                  <Column grow>
                    <NumberInput
                      {...{ control, rule, inputMode }}
                      name={`amounts.${id}`}
                      label={name}
                      hideLabel
                      placeholder={typedDecimal(unchanged?.get(id) ?? '')}
                    />
                  </Column>
                </Inline>
              )}
            </SomeAtATime>
          </Column>
        </>
      )}
    </>
  );
}
