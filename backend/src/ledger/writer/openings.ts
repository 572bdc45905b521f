import {
  LIMITS,
  TOO_LARGE,
  comesBefore,
  contentOf,
  dayCounted,
  dayText,
  entryChangeBy,
  may,
  msg,
  openingOf,
  openingWithout,
  toHundredths,
  type BeforeOpening,
  type Entry,
} from '@fundbook/shared';
import { Refusal, invalidField } from '../../common/errors';
import { accept, type Proposal } from './accept';
import type { ActingFund, Batch } from './batch';

function takeOutOfOpening(batch: Batch, fund: ActingFund, opening: Entry, inside: Entry): void {
  if (!may(entryChangeBy(fund.actorId, opening), fund)) {
    throw new Refusal(
      'forbidden',
      msg('Only the owner can correct a starting balance that someone else recorded.'),
    );
  }
  const corrected = openingWithout(opening, inside);
  if (toHundredths(corrected.amount) > LIMITS.amount) throw invalidField('amount', TOO_LARGE);
  const { id, deleted, moveId, countedOn } = corrected;
  const before = batch.entries.get(id);
  accept(batch, { id, deleted, moveId, countedOn, fund, before, content: contentOf(corrected) });
}

/** A place has one starting balance, and an entry dated before it is either inside it or extra. */
export function followOpening(
  batch: Batch,
  { fund, before }: Proposal,
  after: Entry,
  answer: BeforeOpening | undefined,
): void {
  if (after.deleted) return;
  const others = batch.openingsOf(fund.id).filter(({ id }) => id !== after.id);
  const opening = openingOf(others, after.placeId);
  if (!opening) return;
  if (after.nature === 'opening' && !opening.deleted)
    throw invalidField('nature', msg('This place already has a starting balance. Edit that one instead.'));
  const step = { before: before?.entry ?? null, after };
  if (!answer && !opening.deleted && comesBefore(opening.date, step)) {
    throw invalidField(
      'beforeOpening',
      msg(
        'This is dated before the starting balance of {day}. Say whether it is inside that balance or extra.',
        {
          day: () => dayText(opening.date),
        },
      ),
    );
  }
  if (answer === 'inside' && comesBefore(dayCounted(opening), step))
    takeOutOfOpening(batch, fund, opening, after);
}
