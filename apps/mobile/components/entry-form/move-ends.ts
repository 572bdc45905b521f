import type { EntryContent, Fund, MoveInput } from '@fundbook/shared';
import { useAccount } from '@/context/account';
import { useWritableViews } from '@/hooks/data/places';
import { viewPlaces } from '@/lib/sync/places-view';
import type { Answers } from '@/lib/sync/writes';
import type { EntryFormValues } from './form-values';
import { placeIdsOf } from './place-options';

/** Where a move's money can leave or arrive. */
export interface MoveEnd {
  fundId: string;
  placeId: string;
  currency: string;
}

/** The form's values for a move's other side. It has an amount of its own only in another currency. */
export function otherSideValues(
  fund: Pick<Fund, 'currency'>,
  { fundId, placeId, currency }: MoveEnd,
  earlier?: EntryFormValues['otherSide'],
): Pick<EntryFormValues, 'otherSide' | 'otherCurrency'> {
  const amount = currency === fund.currency ? null : (earlier?.amount ?? '');
  return { otherSide: { entryId: earlier?.entryId ?? '', fundId, placeId, amount }, otherCurrency: currency };
}

/** The move that an entry of this fund is one side of, if it is one. */
export function moveOf(fundId: string, content: EntryContent & Answers): MoveInput | undefined {
  const { otherSide, kind, amount, date, note, beforeOpening } = content;
  if (!otherSide) return undefined;
  const here = { fundId, placeId: content.placeId };
  const there = { fundId: otherSide.fundId, placeId: otherSide.placeId };
  const common = { date, note, beforeOpening };
  return kind === 'expense'
    ? { ...common, from: here, to: there, amount, toAmount: otherSide.amount }
    : {
        ...common,
        from: there,
        to: here,
        amount: otherSide.amount ?? amount,
        toAmount: otherSide.amount && amount,
      };
}

/** Every end that a move in this fund can have, its own first, and the likeliest one across from a place. */
export function useMoveEnds(fundId: string, kept: (string | undefined)[] = []) {
  const userId = useAccount().user.id;
  const views = useWritableViews().sort(
    (a, b) => Number(b.fund.id === fundId) - Number(a.fund.id === fundId),
  );
  const ends = views.flatMap(({ fund: { id, currency }, replica: { parts } }) =>
    placeIdsOf(
      id === fundId ? parts : { ...parts, people: parts.people.filter((person) => kept.includes(person.id)) },
      userId,
      kept,
    ).map((placeId): MoveEnd => ({ fundId: id, placeId, currency })),
  );
  const own = views.find(({ fund }) => fund.id === fundId);
  const inUse = new Set(own ? viewPlaces(own).map(({ id }) => id) : []);
  return {
    ends,
    /** Undefined in a fund that has no use for moves. */
    likeliestFrom: (placeId: string) =>
      ends.find(
        (end) => end.fundId !== fundId || (inUse.has(end.placeId) && end.placeId !== (placeId || fundId)),
      ),
  };
}
