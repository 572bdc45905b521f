import { sumOf, t } from '@fundbook/shared';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { Banner, Text } from '@/components/ui';
import { useFundView } from '@/hooks/data/fund-view';
import { usePeople } from '@/hooks/data/people';
import { useToday } from '@/hooks/screen/today';
import { dotted, moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { viewAccounts, type ProposedCharges } from '@/lib/sync/dues-view';

/** Someone whom the change would add to the fund. */
type Newcomer = { id: string; name: string } | undefined;

const PEOPLE_NAMED = 2;
const aboveZero = (owed: bigint[]) => sumOf(owed.filter((amount) => amount > 0n));

/** Answers the function that words what other plans and charges would do to today's arrears. Null is nothing. */
export function useArrearsEffect({ id, currency }: ShownFund) {
  const view = useFundView(id);
  const people = usePeople(id);
  const today = useToday();
  return useCallback(
    (proposed: ProposedCharges | undefined, newcomer?: Newcomer) => {
      if (!view || !proposed) return null;
      const [now, then] = [viewAccounts(view, today), viewAccounts(view, today, proposed)];
      const all = (newcomer ? [...people, newcomer] : people).map(({ id, name }) => ({
        name,
        from: now(id).arrears,
        to: then(id).arrears,
      }));
      const changed = all.filter(({ from, to }) => from !== to);
      if (changed.length === 0) return null;
      const total = (side: 'from' | 'to') =>
        moneyText(aboveZero(all.map((person) => person[side])), currency);
      const named = changed
        .slice(0, PEOPLE_NAMED)
        .map(({ name, from, to }) =>
          t('{name}: {amount}', { name, amount: moneyText(to - from, currency, { signed: true }) }),
        );
      const more = changed.length - named.length;
      const credit = (side: 'from' | 'to') => aboveZero(all.map((person) => -person[side]));
      return {
        summary:
          total('from') === total('to')
            ? t('This changes what was charged up to today.')
            : t('Arrears go from {from} to {to}.', { from: total('from'), to: total('to') }),
        detail: dotted(
          credit('to') > credit('from') &&
            t('{amount} would be paid ahead', { amount: moneyText(credit('to'), currency) }),
          ...named,
          more > 0 && t('{more, number} more', { more }),
        ),
      };
    },
    [view, people, today, currency],
  );
}

/** Stands over a form's Save, whenever saving would change the past. */
export function ArrearsEffect({
  fund,
  proposed,
  newcomer,
}: {
  fund: ShownFund;
  proposed: ProposedCharges | undefined;
  newcomer?: Newcomer;
}) {
  const effectOf = useArrearsEffect(fund);
  const settled = useDeferredValue(proposed);
  const effect = useMemo(() => effectOf(settled, newcomer), [effectOf, settled, newcomer]);
  return (
    effect && (
      <Banner tone="warning" icon="history" message={effect.summary}>
        <Text variant="meta" tone="warning" numberOfLines={2}>
          {effect.detail}
        </Text>
      </Banner>
    )
  );
}
