import {
  canBeSplit,
  contentOf,
  countedOnAfter,
  editedContent,
  entryChangeBy,
  entrySchema,
  msg,
  newContent,
  type EntryContent,
  type EntryEdits,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { Refusal, invalidField, notFound } from '../../common/errors';
import { requirePermission } from '../fund-access';
import type { Proposal } from './accept';
import type { ActingFund, Batch } from './batch';
import type { Addition, Amendment } from './changes';
import { resolvePlace } from './places';

export const idInUse = () => new Refusal('taken', msg('Another entry already has this id.'));

export function requireAddable(batch: Batch, fund: ActingFund, id: string, currency = fund.currency): void {
  requirePermission('addEntry', fund);
  // An empty fund's currency can change while an entry waits on a device.
  if (currency !== fund.currency) {
    throw invalidField(
      'currency',
      msg('This fund is now kept in {currency}, not {sent}. Check the amount.', {
        currency: fund.currency,
        sent: currency,
      }),
    );
  }
  if (batch.entries.has(id)) throw idInUse();
}

function requireSplittable(sent: EntryEdits | undefined, content: EntryContent): void {
  if (sent?.shares?.length && !canBeSplit(content))
    throw invalidField('shares', msg('Only an expense can be split'));
}

export function proposeAddition(batch: Batch, fund: ActingFund, { input, to }: Addition): Proposal {
  const { id = randomUUID() } = input;
  requireAddable(batch, fund, id, input.currency);
  const content = newContent(input, fund.actorId);
  requireSplittable(input, content);
  content.placeId = resolvePlace(batch, fund.id, content.placeId, to && 'from.placeId');
  return { id, fund, content, deleted: false, moveId: null, countedOn: null };
}

function requireSameSort(before: EntryContent, after: EntryContent): void {
  if ((before.nature === 'move') !== (after.nature === 'move'))
    throw invalidField('nature', msg('A move cannot become another sort of entry, nor an entry a move.'));
  if (before.nature === 'move' && before.kind !== after.kind)
    throw invalidField('kind', msg('A move keeps its direction. Delete it and record it the other way.'));
}

export function proposeAmendment(
  batch: Batch,
  fund: ActingFund,
  { type, entryId, version, edits, corrected }: Amendment,
): Proposal {
  const before = batch.entries.get(entryId);
  if (before?.entry.fundId !== fund.id) throw notFound('entry');
  const { entry } = before;
  requirePermission(entryChangeBy(fund.actorId, entry), fund);
  if (corrected && entry.version === version) {
    const { deleted, countedOn } = corrected;
    return { id: entryId, fund, before, content: contentOf(corrected), deleted, moveId: null, countedOn };
  }
  if (entry.version !== version || entry.deleted !== (type === 'entry_restored')) {
    const message = entry.deleted
      ? msg('This entry has been deleted.')
      : msg('This entry has changed since you opened it.');
    throw new Refusal('version_conflict', message, { extra: { entry: entrySchema.parse(entry) } });
  }
  const content = edits ? editedContent(entry, edits, entry.authorId) : contentOf(entry);
  requireSameSort(entry, content);
  requireSplittable(edits, content);
  content.placeId = resolvePlace(batch, fund.id, content.placeId);
  const deleted = type === 'entry_deleted';
  const countedOn = countedOnAfter(entry, { ...content, deleted });
  return { id: entryId, fund, before, content, deleted, moveId: entry.moveId, countedOn };
}
