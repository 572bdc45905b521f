import {
  editsBetween,
  isEntryEvent,
  msg,
  stepOf,
  type BulkResult,
  type Entry,
  type EntrySnapshot,
  type Step,
} from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import { invalidField } from '../../common/errors';
import type { Caller } from '../../common/services';
import { UNTOLD, eventAt, readEvent } from '../../ledger/events';
import type { Amendment } from '../../ledger/writer/changes';
import { changeTogether } from './together';

/** For each entry that a line of Activity stands for, how it was before and how it was left. */
async function readSteps(
  tx: Reader,
  fundId: string,
  revision: number,
): Promise<Map<string, Step<EntrySnapshot>>> {
  const line = await eventAt(tx, fundId, revision);
  if (!line || !('set' in line || 'payments' in line))
    throw invalidField(
      'revision',
      msg('Only a change to many entries, or a settlement, can be undone here.'),
    );
  const rows = await tx
    .selectFrom('events')
    .selectAll()
    .where('fundId', '=', fundId)
    .where('revision', '>', line.since)
    .where('revision', '<', revision)
    .where('type', 'not in', UNTOLD)
    .orderBy('revision')
    .execute();
  const steps = new Map<string, Step<EntrySnapshot>>();
  for (const event of rows.map(readEvent).filter(isEntryEvent))
    steps.set(event.entryId, { ...(steps.get(event.entryId) ?? stepOf(event)), after: event.snapshot });
  return steps;
}

/** Takes back each part of a step that still stands. */
function reversal(entry: Entry, { before, after }: Step<EntrySnapshot>): Amendment[] {
  const changedSince = editsBetween(after, entry);
  const edits = Object.entries(editsBetween(after, before ?? after)).filter(
    ([field]) => !(field in changedSince),
  );
  const endsDeleted = entry.deleted === after.deleted ? (before?.deleted ?? true) : entry.deleted;

  const amendments: Omit<Amendment, 'entryId' | 'version'>[] = [];
  if (entry.deleted !== endsDeleted)
    amendments.push({ type: endsDeleted ? 'entry_deleted' : 'entry_restored' });
  // A starting balance that the change corrected is among the entries, and is put back like the rest.
  if (!endsDeleted && edits.length > 0)
    amendments.push({
      type: 'entry_changed',
      edits: { ...Object.fromEntries(edits), beforeOpening: 'extra' },
    });
  return amendments.map((amendment, index) => ({
    ...amendment,
    entryId: entry.id,
    version: entry.version + index,
  }));
}

export function undoChange(caller: Caller, fundId: string, revision: number): Promise<BulkResult> {
  return changeTogether(caller, fundId, async (tx) => {
    const steps = await readSteps(tx, fundId, revision);
    function amendmentsOf(entry: Entry | undefined) {
      const step = entry && steps.get(entry.id);
      return step ? reversal(entry, step) : [];
    }
    return { type: 'bulk_undo', set: {}, entryIds: [...steps.keys()], amendmentsOf };
  });
}
