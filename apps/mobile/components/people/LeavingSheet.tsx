import {
  dayField,
  endingDues,
  groupedLines,
  peopleRoutes,
  shiftDay,
  t,
  ungroupedLines,
  withRateChanges,
} from '@fundbook/shared';
import type { FundbookApi } from '@fundbook/api-client';
import { useState } from 'react';
import { ArrearsEffect } from '@/components/dues/ArrearsEffect';
import { DateField, Input, PickerField, Text } from '@/components/ui';
import { useChargeSources } from '@/hooks/data/dues';
import { useCurrentPeople, useIsMember } from '@/hooks/data/people';
import { useToday } from '@/hooks/screen/today';
import { ChangeSheet, type PersonSheetProps } from './ChangeSheet';
import { paramsOf } from './PersonSheets';

const SOMEONE_NEW = 'new';

/** Ends someone's dues and retires them. In a sale, someone else takes their rates over. */
export function LeavingSheet({ isSale = false, ...props }: PersonSheetProps & { isSale?: boolean }) {
  const { fund, person } = props;
  const sources = useChargeSources(fund.id);
  const others = useCurrentPeople(fund.id).filter(({ id }) => id !== person.id);
  const isMember = useIsMember(fund.id)(person);
  const [typedDay, setDay] = useState(shiftDay(useToday(), 1));
  const [buyerId, setBuyerId] = useState(SOMEONE_NEW);
  const [newName, setNewName] = useState('');
  const day = dayField.safeParse(typedDay).data;
  const needsName = isSale && buyerId === SOMEONE_NEW;
  const hasRates = sources.duesPlans.some(({ rates }) =>
    rates.some(({ personIds }) => personIds.includes(person.id)),
  );

  const duesPlans = sources.duesPlans.map((plan) => {
    const rates = ungroupedLines(plan.rates);
    const changes = day ? endingDues(rates, person.id, day, isSale ? buyerId : undefined) : [];
    return { ...plan, rates: groupedLines(withRateChanges(rates, changes)) };
  });
  const proposed = { ...sources, duesPlans };

  async function send({ call }: FundbookApi) {
    const added =
      needsName &&
      (await call(peopleRoutes.addList, { params: { id: fund.id }, body: { names: [newName] } }));
    const successorId = added ? added.items[0]?.id : buyerId;
    return call(peopleRoutes.edit, {
      params: paramsOf(props),
      body: { retired: !isMember, duesStopOn: day, ...(isSale && { successorId }) },
    });
  }

  return (
    <ChangeSheet
      {...props}
      title={
        isSale
          ? t('Hand over the dues of {name}', { name: person.name })
          : t('Retire {name}', { name: person.name })
      }
      button={{
        label: isSale ? t('Hand over|dues, after a sale') : t('Retire|a person'),
        disabled: !day || (needsName && !newName.trim()),
      }}
      send={send}
    >
      <Text tone="secondary">
        {t('Their history and any debt stay theirs, and a late payment can still be recorded.')}
      </Text>
      {isSale && (
        <PickerField
          label={t('Who takes over')}
          options={[
            { value: SOMEONE_NEW, label: t('Someone new') },
            ...others.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={buyerId}
          onChange={setBuyerId}
        />
      )}
      {needsName && <Input label={t('Name')} value={newName} onChangeText={setNewName} />}
      {hasRates && (
        <DateField
          label={t('No longer charged from')}
          value={typedDay}
          onChange={setDay}
          error={day ? undefined : t('Choose a date')}
        />
      )}
      <ArrearsEffect
        {...{ fund, proposed }}
        newcomer={needsName ? { id: SOMEONE_NEW, name: newName || t('Someone new') } : undefined}
      />
    </ChangeSheet>
  );
}
