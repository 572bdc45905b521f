import { Recurrence, t } from '@fundbook/shared';
import { use, useEffect, useRef } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { EndDateField } from '@/components/plans/EndDateField';
import { EVERY_LABELS } from '@/components/plans/wording';
import { Card, Chip, Chips, Field, Inline, OfflineNote, Segments, Text, optionsOf } from '@/components/ui';
import { RevealContext } from '@/components/ui/errors-in-view';
import { useToday } from '@/hooks/screen/today';
import { dayText } from '@/lib/i18n/format';
import type { EntryFieldProps } from './field-props';
import { isPlanned, nextRepeat, type PlanValues } from './plan-values';

function outcomeText({ every, isUnpaid }: PlanValues, date: string): string {
  if (every === 'once' || !date)
    return t('It waits under Coming up, outside the balance, until it is recorded.');
  const [first, next] = [dayText(date), dayText(new Recurrence(date, every).dayAt(1))];
  return isUnpaid
    ? t('Due {first}, then {next}, and so on.', { first, next })
    : t('This one is recorded now. The next is due {next}.', { next });
}

/** Repeat and Not paid yet. A form that is about a schedule already has only their details. */
export function PlanFields({ form: { control, setValue }, isNew }: EntryFieldProps & { isNew: boolean }) {
  const { value: plan, onChange } = useController({ control, name: 'plan' }).field;
  const [date, nature] = useWatch({ control, name: ['date', 'nature'] });
  const { errors, defaultValues } = useFormState({ control, name: 'plan' });
  const today = useToday();
  // It opens at the form's foot, where it would be out of sight.
  const details = useRef<View>(null);
  const reveal = use(RevealContext);
  const hasOpened = isNew && isPlanned(plan) && !defaultValues?.plan?.isUnpaid;
  useEffect(() => {
    if (hasOpened && details.current) reveal(details.current);
  }, [hasOpened, reveal]);
  if (nature === 'opening' || !(isNew || isPlanned(plan))) return null;
  const change = (values: Partial<PlanValues>) => onChange({ ...plan, ...values });
  const repeats = plan.every !== 'once';

  function chooseEvery(every: PlanValues['every']) {
    change({ every });
    if (plan.origin && every !== 'once') setValue('date', nextRepeat(plan.origin, every, today));
  }

  const toggle = (label: string, icon: 'repeat' | 'clock-o', isOn: boolean, values: Partial<PlanValues>) => (
    <Chip
      acts
      role="checkbox"
      aria-checked={isOn}
      chosen={isOn}
      {...{ label, icon }}
      onPress={() => change(values)}
    />
  );
  return (
    <>
      {isNew && (
        <Inline wrap gap="tight">
          {toggle(t('Repeat'), 'repeat', repeats, { every: repeats ? 'once' : 'month' })}
          {toggle(t('Not paid yet'), 'clock-o', plan.isUnpaid, { isUnpaid: !plan.isUnpaid })}
        </Inline>
      )}
      {isPlanned(plan) && (
        <View ref={details} collapsable={false}>
          <Card role="group" aria-label={t('Schedule')}>
            <OfflineNote />
            {repeats && (
              <Chips
                label={t('How often')}
                options={optionsOf(EVERY_LABELS).filter(({ value }) => value !== 'once')}
                value={plan.every}
                onChange={chooseEvery}
              />
            )}
            <Text tone="secondary">
              {isNew || !repeats
                ? outcomeText(plan, date)
                : t('This holds from now on. Recorded entries stay as they are.')}
            </Text>
            <Field label={t('When it falls due')}>
              <Segments
                label={t('When it falls due')}
                options={[
                  { value: false, label: t('Ask me') },
                  { value: true, label: t('Automatic') },
                ]}
                value={plan.automatic}
                onChange={(automatic) => change({ automatic })}
              />
            </Field>
            {repeats && (
              <EndDateField
                value={plan.endsOn}
                startsOn={date}
                error={errors.plan?.message}
                onChange={(endsOn) => change({ endsOn })}
              />
            )}
          </Card>
        </View>
      )}
    </>
  );
}
