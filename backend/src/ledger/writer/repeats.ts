import { editedContent, editsBetween, isEntryEvent, newContent } from '@fundbook/shared';
import type { EventRow } from '../../common/database/tables';
import { fingerprint } from '../../common/secrets';
import { keyInUse } from '../../common/request-keys';
import { readEvent } from '../events';
import { pairKey, type Batch } from './batch';
import type { EntryChange } from './changes';

/** Fields are sorted, so that the hash outlasts a change to their order in the schema. */
export function hashOf(change: EntryChange): string {
  const subject =
    change.type === 'entry_added'
      ? (change.occurrence ?? { ...change.input, to: change.to })
      : { ...change.edits, id: change.entryId, version: change.version, alone: change.alone };
  const fields = Object.entries(subject)
    .filter(([, value]) => value !== undefined)
    .sort(([a], [b]) => (a < b ? -1 : 1));
  return fingerprint(JSON.stringify([change.type, change.fundId, fields]));
}

/** Whether the change would have made this very event. That also holds for a body that is only spelt differently. */
function wouldHaveMade(change: EntryChange, row: EventRow, authorId: string): boolean {
  const event = readEvent(row);
  if (!isEntryEvent(event) || event.type !== change.type || row.fundId !== change.fundId) return false;
  if (change.type === 'entry_added' && (change.to ?? change.occurrence)) return false;
  const { snapshot, previous } = event;
  const isSameEntry =
    change.type === 'entry_added'
      ? (change.input.id ?? event.entryId) === event.entryId
      : change.entryId === event.entryId && change.version === snapshot.version - 1;
  const content =
    change.type === 'entry_added'
      ? newContent(change.input, authorId)
      : editedContent(previous ?? snapshot, change.edits ?? {}, authorId);
  content.placeId ||= change.fundId;
  // With no hash, a category that had been deleted on arrival cannot be told from none.
  if (!row.requestHash && !snapshot.categoryId) content.categoryId = null;
  return isSameEntry && Object.keys(editsBetween(snapshot, content)).length === 0;
}

/**
 * The entry and the revision of the earlier request that this change repeats, if any. A key that was used for
 * anything else is refused, since answering success would drop the new change.
 */
export function findRepeated(batch: Batch, actorId: string, change: EntryChange) {
  const event = change.key && batch.keyedEvents.get(pairKey(actorId, change.key));
  if (event) {
    const entry = batch.entries.get(event.entryId ?? '')?.entry;
    if (!entry || (event.requestHash !== hashOf(change) && !wouldHaveMade(change, event, entry.authorId)))
      throw keyInUse();
    return { entry, revision: event.revision };
  }
  const entry = change.type === 'entry_added' && batch.entries.get(change.input.id ?? '')?.entry;
  const isAlike = entry && (entry.nature === 'move') === 'to' in change;
  return isAlike && entry.fundId === change.fundId && entry.authorId === actorId
    ? { entry, revision: entry.position }
    : undefined;
}
