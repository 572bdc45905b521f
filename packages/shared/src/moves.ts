import type { Entry, EntryContent } from './schemas/entry';

type Side = EntryContent & Pick<Entry, 'id' | 'fundId' | 'moveId'>;

/**
 * The entry that one side of a move is linked to, or undefined if it stands alone. Linked sides change
 * together, so they have the same version and each says all about the other.
 */
export function otherSideOf<T extends Side>(side: T): T | undefined {
  const { id, fundId, placeId, kind, amount, otherSide, moveId } = side;
  if (!moveId || !otherSide) return undefined;
  return {
    ...side,
    id: otherSide.entryId,
    fundId: otherSide.fundId,
    placeId: otherSide.placeId,
    kind: kind === 'income' ? 'expense' : 'income',
    amount: otherSide.amount ?? amount,
    otherSide: { entryId: id, fundId, placeId, amount: otherSide.amount && amount },
  };
}
