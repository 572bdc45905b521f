import {
  dayRangeFields,
  financialYear,
  localDateOf,
  localDayOf,
  rangeInOrder,
  t,
  type Day,
  type DayRange,
} from '@fundbook/shared';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import * as z from 'zod';
import { useToday } from '@/hooks/screen/today';
import { rangeText } from '@/lib/i18n/format';
import { Button } from './Button';
import { Chips } from './Choices';
import { DateField } from './DateField';
import { Sheet } from './Sheet';

const rangeSchema = z.object(dayRangeFields).check(rangeInOrder);

/** Years and quarters start with `yearStartMonth`. */
function rangePresets(today: Day, yearStartMonth = 1): Record<string, DayRange> {
  /** So many whole months, from the one that lies `back` months before this one. */
  const months = (back: number, count = 1): DayRange => ({
    from: localDayOf(startOfMonth(addMonths(localDateOf(today), -back))),
    to: localDayOf(endOfMonth(addMonths(localDateOf(today), count - 1 - back))),
  });
  const intoQuarter = (Number(today.slice(5, 7)) + 12 - yearStartMonth) % 3;
  const isCalendarYear = yearStartMonth === 1;
  return {
    [t('This month')]: months(0),
    [t('Last month')]: months(1),
    [t('This quarter')]: months(intoQuarter, 3),
    [t('Last quarter')]: months(intoQuarter + 3, 3),
    [isCalendarYear ? t('This year') : t('This financial year')]: financialYear(today, yearStartMonth),
    [isCalendarYear ? t('Last year') : t('Last financial year')]: financialYear(today, yearStartMonth, -1),
    [t('All time')]: {},
  };
}

/** A preset's name, or the dates. */
export function rangeName(range: DayRange, today: Day, yearStartMonth?: number): string {
  const preset = Object.entries(rangePresets(today, yearStartMonth)).find(
    ([, { from, to }]) => from === range.from && to === range.to,
  );
  return preset?.[0] ?? rangeText(range);
}

export function RangeSheet({
  value,
  yearStartMonth,
  onChange,
  onClose,
}: {
  value: DayRange;
  yearStartMonth?: number | undefined;
  onChange(range: DayRange): void;
  onClose(): void;
}) {
  const today = useToday();
  const presets = rangePresets(today, yearStartMonth);
  const [range, setRange] = useState(value);
  const [errors, setErrors] = useState<{ from?: string[]; to?: string[] }>({});

  function choose({ from, to }: DayRange = {}) {
    const { error } = rangeSchema.safeParse({ from, to });
    if (error) return setErrors(z.flattenError(error).fieldErrors);
    onClose();
    onChange({ from, to });
  }

  return (
    <Sheet title={t('Dates')} onClose={onClose}>
      <Chips
        label={t('Presets')}
        options={Object.keys(presets).map((name) => ({ value: name, label: name }))}
        value={rangeName(value, today, yearStartMonth)}
        onChange={(name) => choose(presets[name])}
      />
      <DateField
        label={t('From')}
        value={range.from ?? ''}
        error={errors.from?.[0]}
        onChange={(day) => setRange({ ...range, from: day || undefined })}
      />
      <DateField
        label={t('To')}
        value={range.to ?? ''}
        error={errors.to?.[0]}
        onChange={(day) => setRange({ ...range, to: day || undefined })}
      />
      <Button label={t('Apply')} onPress={() => choose(range)} />
    </Sheet>
  );
}
