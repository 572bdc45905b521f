import { t, type BeforeOpening } from '@fundbook/shared';
import { Chips, Field, type Option } from '@/components/ui';
import { dayText } from '@/lib/i18n/format';

type Answer = BeforeOpening | undefined;

interface BeforeOpeningChoiceProps {
  day: string;
  value: Answer;
  error: string | undefined;
  onChange(value: Answer): void;
}

/** Asks whether payments dated before a starting balance are already part of it. */
export function BeforeOpeningChoice({ day, value, error, onChange }: BeforeOpeningChoiceProps) {
  const options: Option<Answer>[] = [
    { value: 'inside', label: t('Already in the starting balance') },
    { value: 'extra', label: t('On top of it') },
  ];
  return (
    <Field
      label={t('This is dated before the starting balance of {day}.', { day: dayText(day) })}
      error={error}
    >
      <Chips label={t('Starting balance')} {...{ options, value, onChange }} />
    </Field>
  );
}
