import {
  LIMITS,
  listText,
  nameKeyOf,
  peopleByName,
  peopleRoutes,
  readPastedList,
  sumOf,
  t,
  toHundredths,
} from '@fundbook/shared';
import { useMemo, useState } from 'react';
import { Banner, Column, Inline, Input, Money, Text } from '@/components/ui';
import { useFundView } from '@/hooks/data/fund-view';
import { useFundChange } from '@/hooks/data/funds';
import { useAction } from '@/hooks/screen/actions';
import { dotted, messageOf, moneyText } from '@/lib/i18n/format';
import { SEPARATORS } from '@/lib/i18n/locale';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { SomeAtATime } from './PersonSearch';

export interface ListedPerson {
  personId: string;
  amount: string | undefined;
}

/** A pasted list of people. `save` adds those whom the fund lacks, and hands everyone to `onSaved`. */
export function usePastedPeople(
  fund: ShownFund,
  [text, setText]: [string, (text: string) => void],
  onSaved: (listed: ListedPerson[], newCount: number) => void,
) {
  const changeFund = useFundChange();
  const people = useFundView(fund.id)?.replica.parts.people;
  const known = useMemo(() => peopleByName(people ?? []), [people]);
  const [failure, setFailure] = useState<string | null>(null);
  const list = useMemo(() => readPastedList(text, SEPARATORS, fund.currency), [text, fund.currency]);
  const newCount = list.people.filter(({ name }) => !known.has(nameKeyOf(name))).length;

  const save = useAction(
    async () => {
      setFailure(null);
      if (list.problems.length > 0)
        return setFailure(t('Correct the lines named above. Nothing has been saved.'));
      if (list.people.length === 0) return setFailure(t('Type or paste at least one name.'));
      if (list.people.length > LIMITS.people)
        return setFailure(t('A fund can have at most {most, number} people', { most: LIMITS.people }));
      const names = list.people.map(({ name }) => name);
      const { items } = await changeFund(fund.id, ({ call }) =>
        call(peopleRoutes.addList, { params: { id: fund.id }, body: { names } }),
      );
      const rates = new Map(list.people.map(({ name, rate }) => [nameKeyOf(name), rate]));
      onSaved(
        items.map(({ id, name }) => ({ personId: id, amount: rates.get(nameKeyOf(name)) })),
        newCount,
      );
    },
    (error) => setFailure(messageOf(error)),
  );
  function type(typed: string) {
    setText(typed);
    setFailure(null);
  }
  return { text, type, list, newCount, save, failure, currency: fund.currency };
}

type Pasted = ReturnType<typeof usePastedPeople>;

const PROBLEMS_SHOWN = 5;

export function PasteBox({
  pasted: { text, type, list },
  label,
  hint,
}: {
  pasted: Pasted;
  label: string;
  hint: string;
}) {
  const problems = list.problems
    .slice(0, PROBLEMS_SHOWN)
    .map(({ line, message }) => t('Line {line}: {message}', { line, message }));
  const more = list.problems.length - problems.length;
  const error = [...problems, ...(more > 0 ? [t('{more, number} more', { more })] : [])].join('\n');
  return (
    <Input
      {...{ label, hint }}
      error={error || undefined}
      multiline
      autoFocus
      autoCorrect={false}
      autoCapitalize="words"
      value={text}
      onChangeText={type}
      style={{ height: 168 }}
    />
  );
}

/** How the list was read. */
export function PastePreview({ pasted: { list, newCount, currency } }: { pasted: Pasted }) {
  const { people, leftOut } = list;
  if (people.length === 0) return null;
  const rates = people.flatMap(({ rate }) => (rate ? toHundredths(rate) : []));
  const knownCount = people.length - newCount;
  return (
    <Column gap="tiles" role="group" aria-label={t('How the list was read')}>
      <Banner
        message={dotted(
          t('{count, plural, =0 {Nobody new} one {# new person} other {# new people}}', { count: newCount }),
          knownCount > 0 && t('{count, number} already here', { count: knownCount }),
          rates.length > 0 && t('{amount} in all', { amount: moneyText(sumOf(rates), currency) }),
        )}
      >
        {leftOut.length > 0 && (
          <Text variant="meta" tone="info">
            {t('Left out: {lines}', { lines: listText(leftOut) })}
          </Text>
        )}
      </Banner>
      <SomeAtATime items={people}>
        {({ line, name, rate }) => (
          <Inline key={line} spread>
            <Text numberOfLines={1} style={{ flex: 1 }}>
              {name}
            </Text>
            {rate && <Money atEnd variant="label" value={rate} currency={currency} />}
          </Inline>
        )}
      </SomeAtATime>
    </Column>
  );
}
