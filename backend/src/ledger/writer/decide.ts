import { toAmount, type Entry } from '@fundbook/shared';
import { notFound } from '../../common/errors';
import { accept } from './accept';
import { sentWith, type ActingFund, type Batch } from './batch';
import type { EntryChange, Written } from './changes';
import { proposeMove, sidesOf } from './moves';
import { besideOpening, followOpening } from './openings';
import { proposeAddition, proposeAmendment } from './proposals';
import { findRepeated, hashOf } from './repeats';

function propose(batch: Batch, fund: ActingFund, change: EntryChange) {
  if (change.type !== 'entry_added')
    return sidesOf(batch, proposeAmendment(batch, fund, change), change.alone);
  const addition = { ...proposeAddition(batch, fund, change), occurrence: change.occurrence };
  return sidesOf(batch, change.to ? proposeMove(batch, addition, change.to) : addition);
}

/** A full fund can still be tidied: an entry deleted, or an import undone with its correction. */
const needsRoom = (change: EntryChange) => change.type !== 'entry_deleted' && !('corrected' in change);

/** Judges one change, with no query. It joins the batch, or a Refusal is thrown. */
export function decide(batch: Batch, actorId: string, now: string, change: EntryChange): Written {
  const { type, fundId, key } = change;
  const fund = batch.fundFor({ actorId, now }, fundId);
  if (!fund) throw notFound(type !== 'entry_added' ? 'entry' : change.occurrence ? 'schedule' : 'fund');
  const answer = (entry: Entry, revision: number): Written => {
    const { balance } = batch.funds.get(fundId) ?? fund;
    const { moveId, otherSide } = entry;
    const maySeeOther = moveId && otherSide && batch.fundFor(fund, otherSide.fundId);
    const otherEntry = maySeeOther ? batch.entries.get(otherSide.entryId)?.entry : undefined;
    return { entry, otherEntry, balance: toAmount(balance), revision };
  };
  // Repeats come before the role: what was saved before a demotion stays saved.
  const repeated = findRepeated(batch, actorId, change);
  if (repeated) return { ...answer(repeated.entry, repeated.revision), isRepeat: true };

  const [own, other] = propose(batch, fund, change);
  const { beforeOpening } = sentWith(change) ?? {};
  const request = key ? { key, hash: hashOf(change) } : undefined;
  const entry = accept(batch, besideOpening(batch, own, beforeOpening), request);
  if (other) followOpening(batch, other, accept(batch, besideOpening(batch, other, beforeOpening)), change);
  followOpening(batch, own, entry, change);
  for (const side of needsRoom(change) ? [own, other] : []) {
    const grown = side && batch.funds.get(side.fund.id);
    if (grown) batch.requireRoom(grown, actorId);
  }
  return answer(entry, fund.revision + 1);
}
