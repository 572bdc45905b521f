import { listText, t, type FundPerson } from '@fundbook/shared';
import { useState } from 'react';
import { Button, Column, Inline, Row, SelectField, Sheet, Tick } from '@/components/ui';
import { SEARCH_FROM, SomeAtATime, toggled, usePersonSearch } from './PersonSearch';
import { peopleCount } from './wording';

interface PeopleFieldProps {
  label: string;
  people: FundPerson[];
  value: string[];
  error: string | undefined;
  onChange(personIds: string[]): void;
}

const NAMED = 3;
const namesOf = (people: FundPerson[]) => listText(people.map(({ name }) => name));

/** Chooses any number of people. */
export function PeopleField({ label, people, value, error, onChange }: PeopleFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const search = usePersonSearch();
  const ids = new Set(value);
  const [chosen, others] = [people.filter(({ id }) => ids.has(id)), people.filter(({ id }) => !ids.has(id))];
  const matching = people.filter(search.matches);
  const matchingIds = new Set(matching.map(({ id }) => id));
  const namesOthers = chosen.length > NAMED && others.length > 0 && others.length <= NAMED;

  const top = (
    <Column gap="tight">
      {people.length >= SEARCH_FROM && search.box}
      <Inline gap="gutter" wrap>
        <Button
          kind="link"
          label={t('Select all')}
          onPress={() => onChange([...new Set([...value, ...matchingIds])])}
        />
        <Button
          kind="link"
          label={t('Select none')}
          onPress={() => onChange(value.filter((id) => !matchingIds.has(id)))}
        />
        <Button
          kind="link"
          label={t('Done')}
          onPress={() => setIsOpen(false)}
          style={{ marginStart: 'auto' }}
        />
      </Inline>
    </Column>
  );
  return (
    <>
      <SelectField
        {...{ label, error }}
        value={chosen.length > NAMED ? peopleCount(chosen.length) : namesOf(chosen) || t('Choose')}
        hint={namesOthers ? t('Everyone but {names}', { names: namesOf(others) }) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet flush title={label} top={top} onClose={() => setIsOpen(false)}>
          <SomeAtATime items={matching}>
            {({ id, name }) => (
              <Row
                key={id}
                role="checkbox"
                aria-checked={ids.has(id)}
                title={name}
                start={<Tick isOn={ids.has(id)} />}
                onPress={() => onChange([...toggled(value, id)])}
              />
            )}
          </SomeAtATime>
        </Sheet>
      )}
    </>
  );
}
