import {
  closedThroughPhrase,
  comesBefore,
  dayCounted,
  editsBetween,
  isClosed,
  may,
  openingOf,
  otherSideOf,
  t,
  type BeforeOpening,
  type Entry,
  type EntryContent,
} from '@fundbook/shared';
import type { FundView } from '@/lib/sync/overlay';

type Placed = Pick<EntryContent, 'date' | 'placeId' | 'nature' | 'otherSide'>;
type ViewOf = (fundId: string) => FundView | undefined;

/** An entry, and its other side if it is a move that is new or still linked. */
function sidesOf(fundId: string, recorded: Entry | undefined, content: Placed) {
  const own = { fundId, before: recorded ?? null, after: { ...content, placeId: content.placeId || fundId } };
  const { otherSide, nature } = content;
  if (nature !== 'move' || !otherSide || (recorded && !recorded.moveId)) return [own];
  const before = recorded?.otherSide ? { ...recorded, placeId: recorded.otherSide.placeId } : null;
  return [own, { fundId: otherSide.fundId, before, after: { ...content, placeId: otherSide.placeId } }];
}

/** The starting balances that an entry would come to lie before. */
export function openingsAhead(
  viewOf: ViewOf,
  fundId: string,
  recorded: Entry | undefined,
  content: Placed,
): Entry[] {
  return sidesOf(fundId, recorded, content).flatMap((side) => {
    const opening = openingOf(viewOf(side.fundId)?.entries ?? [], side.after.placeId);
    return opening && content.date && comesBefore(dayCounted(opening), side) ? opening : [];
  });
}

interface Problem {
  field: 'date' | 'amount' | 'beforeOpening';
  message: string;
}

/** What the server would refuse, told while the form is still open. */
export function bookProblemOf(
  viewOf: ViewOf,
  fundId: string,
  recorded: Entry | undefined,
  content: EntryContent & { beforeOpening?: BeforeOpening | undefined },
): Problem | undefined {
  const edits = recorded && editsBetween(recorded, content);
  if (edits && Object.keys(edits).length === 0) return undefined;

  // An edit may leave a closed other side behind, which is asked about apart.
  for (const side of recorded ? [{ fundId }] : sidesOf(fundId, recorded, content)) {
    const fund = viewOf(side.fundId)?.fund;
    if (!fund || ![content.date, recorded?.date].some((day) => day && isClosed(fund, day))) continue;
    const closed = closedThroughPhrase(fund)();
    return {
      field: 'date',
      message: fund.id === fundId ? closed : t('{fund}: {problem}', { fund: fund.name, problem: closed }),
    };
  }
  if (recorded?.reconciliationId && (edits?.amount || edits?.kind || edits?.placeId))
    return {
      field: 'amount',
      message: t('Reconciled. It keeps its amount, kind and place, and cannot be deleted.'),
    };
  const { entryId, fundId: otherFundId = '' } = (recorded?.moveId && recorded.otherSide) || {};
  const other = viewOf(otherFundId)?.entries.find(({ id }) => id === entryId);
  const otherAfter = recorded && otherSideOf({ ...recorded, ...content });
  const otherFund = viewOf(otherFundId)?.fund;
  const isInReach = other && otherFund && may('addEntry', otherFund) && !isClosed(otherFund, other.date);
  if (
    isInReach &&
    other.reconciliationId &&
    (other.amount !== otherAfter?.amount || other.placeId !== otherAfter.placeId)
  ) {
    const message = t(
      'A side of this move is reconciled, so it keeps its amount and place until the owner undoes the reconciliation.',
    );
    return { field: 'amount', message };
  }

  const opening = openingOf(viewOf(fundId)?.entries ?? [], content.placeId || fundId);
  if (content.nature === 'opening' && opening && !opening.deleted && opening.id !== recorded?.id)
    return {
      field: 'amount',
      message: t('This place already has a starting balance. Edit that one instead.'),
    };
  if (!content.beforeOpening && openingsAhead(viewOf, fundId, recorded, content).length > 0)
    return { field: 'beforeOpening', message: t('Choose one of these') };
  return undefined;
}
