import { contentOf, entryChangeBy, isClosed, may, msg, otherSideOf } from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { Refusal, invalidField, notFound } from '../../common/errors';
import { decodeRow } from '../entry-rows';
import { eventRow } from '../events';
import type { Proposal } from './accept';
import type { ActingFund, Batch, BatchEntry } from './batch';
import type { MoveTarget } from './changes';
import { requireUnlocked } from './locked-entries';
import { resolvePlace } from './places';
import { idInUse, requireAddable } from './proposals';

type Sides = [own: Proposal, other?: Proposal];

/** Makes a new entry the side of a move that the money leaves by. */
export function proposeMove(batch: Batch, out: Proposal, to: MoveTarget): Proposal {
  const { fund, content } = out;
  const target = batch.fundFor(fund, to.fundId);
  if (!target) throw notFound('fund');
  const { entryId = randomUUID() } = to;
  requireAddable(batch, target, entryId, to.currency);
  if (entryId === out.id) throw idInUse();

  const isExchange = target.currency !== fund.currency;
  if (isExchange && !to.amount) {
    throw invalidField(
      'toAmount',
      msg('Enter the amount that arrives, in {currency}', { currency: target.currency }),
    );
  }
  if (!isExchange && to.amount && to.amount !== content.amount)
    throw invalidField('toAmount', msg('In one currency, the amount that arrives is the amount that leaves'));
  const amount = (isExchange && to.amount) || null;
  const otherSide = { entryId, fundId: target.id, placeId: to.placeId ?? '', amount };
  return { ...out, moveId: out.id, content: { ...content, nature: 'move', otherSide } };
}

/** Changes no figure and no version, so it needs no right to the fund. */
function unlink(batch: Batch, { actorId, now }: ActingFund, { row, entry }: BatchEntry): void {
  const fund = batch.funds.get(row.fundId);
  if (!fund) return;
  const revision = fund.revision + 1;
  const event = eventRow({ id: fund.id, revision, actorId, now }, { type: 'move_unlinked', entryId: row.id });
  const counted = decodeRow(row);
  batch.accept(
    { row: { ...row, moveId: null }, event, before: counted, after: counted },
    { ...entry, moveId: null },
    { ...fund, revision },
  );
}

function bothSides(batch: Batch, proposal: Proposal, otherFund: ActingFund): Sides {
  const { id, fund, moveId, content: asked } = proposal;
  if (!asked.otherSide) return [proposal];
  const field = proposal.before ? 'otherSide.placeId' : 'to.placeId';
  const placeId = resolvePlace(batch, otherFund.id, asked.otherSide.placeId, field);
  // A merge can make two pockets one, and a move between them can still be deleted.
  if (otherFund.id === fund.id && placeId === asked.placeId && !proposal.deleted)
    throw invalidField(field, msg('Choose two different places'));

  const content = { ...asked, otherSide: { ...asked.otherSide, placeId } };
  const other = otherSideOf({ ...content, id, fundId: fund.id, moveId });
  if (!other) return [proposal];
  const before = batch.entries.get(other.id);
  const memberId = before?.entry.memberId ?? fund.actorId;
  return [
    { ...proposal, content },
    { ...proposal, id: other.id, fund: otherFund, before, content: { ...contentOf(other), memberId } },
  ];
}

/** A proposal, and with it the same change to the other side if the entry is a linked move. */
export function sidesOf(batch: Batch, proposal: Proposal, alone = false): Sides {
  const { fund, content, before, moveId, deleted } = proposal;
  if (!moveId || !content.otherSide) return [proposal];
  const { fundId, entryId } = content.otherSide;
  const otherFund = batch.fundFor(fund, fundId);
  if (otherFund && (!before || fundId === fund.id)) return bothSides(batch, proposal, otherFund);

  const other = batch.entries.get(entryId);
  // A fund that a job holds is left out of the batch of someone who is no member of it.
  if (other && !batch.funds.has(fundId))
    throw new Refusal(
      'unavailable',
      msg('The other side of this move is being worked on. Try again shortly.'),
    );
  // A fund with no member has been deleted.
  const hasGone = !other || !batch.funds.get(fundId)?.memberCount;
  if (hasGone || alone) {
    if (!hasGone) unlink(batch, fund, other);
    return [{ ...proposal, moveId: null }];
  }
  const isInReach =
    otherFund &&
    may(entryChangeBy(fund.actorId, other.entry), otherFund) &&
    ![other.entry.date, content.date].some((day) => isClosed(otherFund, day));
  if (isInReach) return bothSides(batch, proposal, otherFund);

  // Nobody should be offered this side alone if that cannot change either.
  requireUnlocked(fund, before?.entry, { ...content, deleted });
  throw new Refusal(
    'move_linked',
    msg('The other side of this move cannot be changed. You can change this side alone, which unlinks them.'),
  );
}
