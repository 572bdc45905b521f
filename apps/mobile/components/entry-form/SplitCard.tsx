import { sharesWithAmounts, t, toAmount, type SplitWay } from '@fundbook/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SEARCH_FROM, SomeAtATime, usePersonSearch } from '@/components/dues/PersonSearch';
import { peopleCount } from '@/components/dues/wording';
import { Button, Card, Field, Inline, Segments, Text, optionsOf } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useNameOf, usePeople } from '@/hooks/data/people';
import { dotted } from '@/lib/i18n/format';
import type { EntryFieldProps } from './field-props';
import { totalOf } from './form-values';
import { SharerRow } from './SharerRow';
import { SPLIT_LABELS, readSplit, startingText, type SplitValues } from './split-values';

/** A longer list would push the rest of the form out of reach, and so starts folded. */
const MOST_UNFOLDED = 6;

interface SplitCardProps extends EntryFieldProps {
  value: SplitValues;
  error: string | undefined;
  onChange(split: SplitValues | null): void;
}

export function SplitCard({
  form: { control },
  fund: { id: fundId, currency },
  value,
  error,
  onChange,
}: SplitCardProps) {
  const { way, parts } = value;
  const nameOf = useNameOf(fundId);
  const search = usePersonSearch();
  const typedFor = new Map(parts.map(({ personId, typed }) => [personId, typed]));
  const [atFirst] = useState(typedFor);
  const people = usePeople(fundId).filter(
    ({ id, retired }) => !retired || atFirst.has(id) || typedFor.has(id),
  );
  const [isUnfolded, setIsUnfolded] = useState(people.length <= MOST_UNFOLDED);
  if (error && !isUnfolded) setIsUnfolded(true);
  /** What was typed under the other ways, for whoever goes back to one. */
  const [left, setLeft] = useState<Partial<Record<SplitWay, typeof typedFor>>>({});

  const [amount, lineItems] = useWatch({ control, name: ['amount', 'lineItems'] });
  const total = totalOf({ amount, lineItems }, currency);
  const { shares, problem } = readSplit(value, total, currency);
  const priced = total && total > 0n ? sharesWithAmounts({ amount: toAmount(total), shares }) : [];
  const amounts = new Map(priced.map((share) => [share.personId, share.amount]));

  function changeWay(next: SplitWay) {
    if (next === way) return;
    setLeft({ ...left, [way]: typedFor });
    setIsUnfolded(true);
    onChange({
      way: next,
      parts: parts.map(({ personId }) => ({
        personId,
        typed: left[next]?.get(personId) ?? startingText(next),
      })),
    });
  }

  /** The order of the parts decides who gets an odd cent, so it is kept. */
  function type(personIds: string[], typed: string | undefined) {
    const next = new Map<string, string | undefined>(typedFor);
    for (const id of personIds) next.set(id, typed);
    onChange({
      way,
      parts: [...next].flatMap(([personId, text]) => (text === undefined ? [] : { personId, typed: text })),
    });
  }

  const unticked = people.flatMap(({ id }) => (typedFor.has(id) ? [] : id));
  return (
    <Field label={t('Split')} hideLabel error={error} hint={problem}>
      <Card
        role="group"
        aria-label={t('Split')}
        style={{ paddingVertical: SPACE.tight, paddingHorizontal: SPACE.cards, gap: SPACE.tight }}
      >
        <Inline spread wrap>
          <Text variant="label">{dotted(t('Split'), peopleCount(parts.length))}</Text>
          <Button kind="link" label={t('Don’t split')} onPress={() => onChange(null)} />
        </Inline>
        <Segments label={t('Split')} options={optionsOf(SPLIT_LABELS)} value={way} onChange={changeWay} />
        {isUnfolded && people.length >= SEARCH_FROM && search.box}
        {people.length > MOST_UNFOLDED && (
          <Inline spread wrap>
            <Button
              kind="link"
              icon={isUnfolded ? 'angle-up' : 'angle-down'}
              aria-expanded={isUnfolded}
              label={t('Who shares it')}
              onPress={() => setIsUnfolded(!isUnfolded)}
            />
            {isUnfolded && unticked.length > 0 && (
              <Button kind="link" label={t('Select all')} onPress={() => type(unticked, startingText(way))} />
            )}
            {isUnfolded && parts.length > 0 && (
              <Button kind="link" label={t('Select none')} onPress={() => onChange({ way, parts: [] })} />
            )}
          </Inline>
        )}
        {isUnfolded && (
          <View>
            <SomeAtATime items={people.filter(search.matches)}>
              {({ id }) => (
                <SharerRow
                  key={id}
                  {...{ way, currency }}
                  name={nameOf(id)}
                  typed={typedFor.get(id)}
                  amount={amounts.get(id)}
                  onChange={(typed) => type([id], typed)}
                />
              )}
            </SomeAtATime>
          </View>
        )}
      </Card>
    </Field>
  );
}
