import type { EntryContent } from '@fundbook/shared';
import { Fragment, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ENTRY_FIELDS } from '@/components/entry-facts/wording';
import { Chip, Inline } from '@/components/ui';
import type { EntryFormApi, EntryFormValues } from './form-values';

export interface RareField {
  name: keyof EntryContent & keyof EntryFormValues;
  /** This fund has a use for it, so it shows from the start. */
  isUsual?: boolean;
  control(wasAskedFor: boolean): ReactNode;
}

interface MoreFieldsProps {
  form: EntryFormApi;
  fields: RareField[];
  /** More chips. */
  children: ReactNode;
}

/** The fields that most entries do without. Each is a chip until it is tapped or has a value. */
export function MoreFields({ form: { control }, fields, children }: MoreFieldsProps) {
  const values = useWatch({ control, name: fields.map(({ name }) => name) });
  const [opened, setOpened] = useState<Partial<Record<RareField['name'], 'asked' | 'filled'>>>({});
  // Noted, so that a field does not vanish when its text is deleted.
  const filled = fields.find(({ name }, index) => !opened[name] && String(values[index] ?? '') !== '');
  if (filled) setOpened({ ...opened, [filled.name]: 'filled' });
  const isShown = ({ name, isUsual }: RareField) => isUsual || name in opened;

  return (
    <>
      {fields.filter(isShown).map((field) => (
        <Fragment key={field.name}>{field.control(opened[field.name] === 'asked')}</Fragment>
      ))}
      <Inline wrap gap="tight">
        {children}
        {fields
          .filter((field) => !isShown(field))
          .map(({ name }) => (
            <Chip
              key={name}
              acts
              icon="plus"
              label={ENTRY_FIELDS[name].label}
              onPress={() => setOpened({ ...opened, [name]: 'asked' })}
            />
          ))}
      </Inline>
    </>
  );
}
