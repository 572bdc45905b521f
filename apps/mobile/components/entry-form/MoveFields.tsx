import { t } from '@fundbook/shared';
import { useFormState, useWatch } from 'react-hook-form';
import { Column, IconButton, Inline, MoneyInput, PickerField } from '@/components/ui';
import { useAccount } from '@/context/account';
import { usePlaceOf } from '@/hooks/data/places';
import { moneyText } from '@/lib/i18n/format';
import { viewPlaces } from '@/lib/sync/places-view';
import type { EntryFieldProps } from './field-props';
import { otherSideValues, useMoveEnds, type MoveEnd } from './move-ends';

const keyOf = ({ fundId, placeId }: MoveEnd) => `${fundId} ${placeId}`;

/** From and To. The form holds the move as its side in this fund, so one of the two is always here. */
export function MoveFields({ form, fund, isNew }: EntryFieldProps & { isNew: boolean }) {
  const { control } = form;
  const { views } = useAccount().sync;
  const [kind, placeId, otherSide, otherCurrency] = useWatch({
    control,
    name: ['kind', 'placeId', 'otherSide', 'otherCurrency'],
  });
  const { errors, defaultValues: start } = useFormState({ control, name: 'placeId' });
  const placeOf = usePlaceOf(fund.id);
  const { ends } = useMoveEnds(fund.id, [start?.placeId, start?.otherSide?.placeId]);
  if (!otherSide) return null;

  const here = { fundId: fund.id, placeId: placeId || fund.id, currency: fund.currency };
  const there = { ...otherSide, currency: otherCurrency };
  const [from, to] = kind === 'expense' ? [here, there] : [there, here];

  function setEnds(source: MoveEnd, target: MoveEnd) {
    const leavesHere = isNew ? source.fundId === fund.id : kind === 'expense';
    const [own, other] = leavesHere ? [source, target] : [target, source];
    const values = otherSideValues(fund, other, otherSide);
    const edited = { shouldDirty: true };
    form.setValue('kind', leavesHere ? 'expense' : 'income', edited);
    form.setValue('placeId', own.placeId, edited);
    form.setValue('otherSide', values.otherSide, edited);
    form.setValue('otherCurrency', values.otherCurrency);
  }

  /** The opposite end gives way if it is the one just chosen, or if both would be in other funds. */
  const across = (chosen: MoveEnd, was: MoveEnd, opposite: MoveEnd) =>
    keyOf(chosen) === keyOf(opposite) || (chosen.fundId !== fund.id && opposite.fundId !== fund.id)
      ? was
      : opposite;

  const balances = new Map(
    (views.all() ?? []).flatMap((view) =>
      viewPlaces(view).map(({ id, balance }) => [
        `${view.fund.id} ${id}`,
        moneyText(balance, view.fund.currency),
      ]),
    ),
  );
  const hasOnePlace = views.of(fund.id)?.replica.parts.places.length === 1;

  function picker(label: string, current: MoveEnd, choose: (end: MoveEnd) => void) {
    // A move that has been recorded stays between its two funds.
    const offered = ends.filter(({ fundId }) => isNew || fundId === current.fundId);
    const options = offered.some((end) => keyOf(end) === keyOf(current)) ? offered : [current, ...offered];
    return (
      <PickerField
        label={label}
        options={options.map((end) => ({
          value: keyOf(end),
          label:
            hasOnePlace && end.placeId === fund.id && from.fundId !== to.fundId ? fund.name : placeOf(end),
          detail: balances.get(keyOf(end)),
        }))}
        value={keyOf(current)}
        disabled={options.length < 2}
        error={current === here ? errors.placeId?.message : undefined}
        onChange={(key) => choose(options.find((end) => keyOf(end) === key) ?? current)}
      />
    );
  }

  return (
    <>
      <Inline gap="tight">
        <Column grow>
          {picker(t('From|where money leaves'), from, (end) => setEnds(end, across(end, from, to)))}
          {picker(t('To|where money arrives'), to, (end) => setEnds(across(end, to, from), end))}
        </Column>
        {isNew && (
          <IconButton label={t('Swap From and To')} icon="retweet" onPress={() => setEnds(to, from)} />
        )}
      </Inline>
      {otherSide.amount !== null && (
        <MoneyInput
          control={control}
          name="otherSide.amount"
          currency={otherCurrency}
          label={kind === 'expense' ? t('Amount that arrives') : t('Amount that leaves')}
          hint={t('The two funds have different currencies, and Fundbook never converts.')}
        />
      )}
    </>
  );
}
