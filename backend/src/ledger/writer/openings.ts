import {
  LIMITS,
  TOO_LARGE,
  comesBefore,
  contentOf,
  countHolding,
  dayText,
  entryChangeBy,
  may,
  msg,
  openingOf,
  openingsCorrectedBy,
  toHundredths,
  type BeforeOpening,
  type Entry,
  type Step,
} from '@fundbook/shared';
import { Refusal, invalidField } from '../../common/errors';
import { accept, type Proposal } from './accept';
import { sentWith, type ActingFund, type Batch } from './batch';
import type { EntryChange } from './changes';

function acceptCorrection(batch: Batch, fund: ActingFund, corrected: Entry): void {
  if (!may(entryChangeBy(fund.actorId, corrected), fund)) {
    throw new Refusal(
      'forbidden',
      msg('Only the owner can correct a starting balance that someone else recorded.'),
    );
  }
  if (toHundredths(corrected.amount) > LIMITS.amount) throw invalidField('amount', TOO_LARGE);
  const { id, deleted, moveId, countedOn } = corrected;
  const before = batch.entries.get(id);
  accept(batch, { id, deleted, moveId, countedOn, fund, before, content: contentOf(corrected) });
}

const otherOpening = (batch: Batch, fund: ActingFund, entry: Pick<Entry, 'id' | 'placeId'>) =>
  openingOf(
    batch.openingsOf(fund.id).filter(({ id }) => id !== entry.id),
    entry.placeId,
  );

/** Marks whether the entry will be inside its place's starting balance. */
export function besideOpening(batch: Batch, proposal: Proposal, answer: BeforeOpening | undefined): Proposal {
  const { id, fund, before, content } = proposal;
  if (content.nature === 'opening') return proposal;
  const step = { before: before?.entry ?? null, after: content };
  return {
    ...proposal,
    countedOn: countHolding(otherOpening(batch, fund, { ...content, id }), step, answer),
  };
}

function requireAnswer(
  opening: Entry | undefined,
  step: Step<Entry>,
  answer: BeforeOpening | undefined,
): void {
  const { after } = step;
  if (!opening || opening.deleted || after.deleted) return;
  if (after.nature === 'opening')
    throw invalidField('nature', msg('This place already has a starting balance. Edit that one instead.'));
  if (!answer && !after.countedOn && comesBefore(opening.date, step)) {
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
}

/** A place has one starting balance, and an entry dated before it is either inside it or extra. */
export function followOpening(
  batch: Batch,
  { fund, before }: Proposal,
  after: Entry,
  change: EntryChange,
): void {
  const step = { before: before?.entry ?? null, after };
  requireAnswer(otherOpening(batch, fund, after), step, sentWith(change)?.beforeOpening);
  if (change.leavesOpenings) return;
  for (const corrected of openingsCorrectedBy(batch.openingsOf(fund.id), step))
    acceptCorrection(batch, fund, corrected);
}
