import { LIMITS, currentLanguage, localDateOf, localDayOf, t, wordsTag, type Day } from '@fundbook/shared';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useColors, useScheme } from '@/hooks/screen/theme';
import { useToday } from '@/hooks/screen/today';
import { relativeDayText } from '@/lib/i18n/format';
import { Button } from './Button';
import { SelectField, type FieldProps } from './Field';
import { Sheet } from './Sheet';

export interface DateFieldProps extends FieldProps {
  /** Empty for no date. */
  value: Day;
  onChange(day: Day): void;
}

/** The system's date picker: a dialog on Android, and a calendar in a sheet on iOS. */
export function DateField({ value, onChange, ...field }: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const scheme = useScheme();
  const colors = useColors();
  const picker = {
    mode: 'date',
    value: localDateOf(value || today),
    minimumDate: localDateOf(LIMITS.firstDay),
    maximumDate: localDateOf(LIMITS.lastDay),
    onValueChange: (_event: unknown, date: Date) => onChange(localDayOf(date)),
  } as const;

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setIsOpen(true);
  }

  function done() {
    // The calendar opens on today, and reports no change if today is what was wanted.
    onChange(value || today);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField {...field} value={value ? relativeDayText(value, today) : t('Any|date')} onPress={open} />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <DateTimePicker
            {...picker}
            display="inline"
            locale={`${wordsTag()}@calendar=gregorian;numbers=${currentLanguage().digits}`}
            themeVariant={scheme}
            accentColor={colors.link}
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('Done')} onPress={done} />
        </Sheet>
      )}
    </>
  );
}
