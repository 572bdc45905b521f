import { Recurrence, shiftDay, t, type Day } from '@fundbook/shared';
import { useState } from 'react';
import { Chip, Column, DateField, IconButton, Inline } from '@/components/ui';
import { useToday } from '@/hooks/screen/today';

interface EndDateFieldProps {
  /** Blank for no end. */
  value: Day;
  startsOn: Day;
  error: string | undefined;
  onChange(day: Day): void;
}

/** A chip until there is an end, which starts as a year after the start. */
export function EndDateField({ startsOn, ...field }: EndDateFieldProps) {
  const today = useToday();
  const aYearOn = () => shiftDay(new Recurrence(startsOn || today, 'year').dayAt(1), -1);
  // A browser's date input is blank for a moment while it is retyped.
  const [isShown, setIsShown] = useState(false);
  if (field.value && !isShown) setIsShown(true);
  function remove() {
    field.onChange('');
    setIsShown(false);
  }
  return isShown ? (
    <Inline style={{ alignItems: 'flex-end' }}>
      <Column grow>
        <DateField label={t('Ends on')} {...field} />
      </Column>
      <IconButton icon="close" tone="muted" label={t('Remove the end date')} onPress={remove} />
    </Inline>
  ) : (
    <Inline>
      <Chip acts icon="plus" label={t('End date')} onPress={() => field.onChange(aYearOn())} />
    </Inline>
  );
}
