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

interface Done extends Step<EntrySnapshot> {
  /** A starting balance that only followed the entries inside it. */
  isCorrection: boolean;
  /** The entry was inside the starting balance of the place that it left. */
  wasInside?: true;
}

/** For each entry that a line of Activity stands for, how it was before and how it was left. */
async function readSteps(tx: Reader, fundId: string, revision: number): Promise<Map<string, Done>> {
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
  const steps = new Map<string, Done>();
  let latest: Done | undefined;
  for (const event of rows.map(readEvent).filter(isEntryEvent)) {
    const { entryId, snapshot: after, previous } = event;
    const isCorrection = after.nature === 'opening' && previous !== null;
    const done = { ...(steps.get(entryId) ?? { ...stepOf(event), isCorrection }), after };
    steps.set(entryId, done);
    // A correction is logged just after the change that caused it.
    if (!isCorrection) latest = done;
    else if (latest?.before?.placeId === after.placeId) latest.wasInside = true;
  }
  return steps;
}

/** Its amount comes back by itself, as the entries inside it are taken back. */
function datedBack(opening: Entry, { before, after }: Done): Amendment[] {
  if (!before || before.date === after.date || opening.date !== after.date) return [];
  const { id: entryId, version } = opening;
  return [{ type: 'entry_changed', entryId, version, corrected: { ...opening, date: before.date } }];
}

/** Takes back each part of a step that still stands. */
function reversal(entry: Entry, { before, after, wasInside }: Done): Amendment[] {
  const changedSince = editsBetween(after, entry);
  const edits = Object.entries(editsBetween(after, before ?? after)).filter(
    ([field]) => !(field in changedSince),
  );
  const endsDeleted = entry.deleted === after.deleted ? (before?.deleted ?? true) : entry.deleted;

  const amendments: Omit<Amendment, 'entryId' | 'version'>[] = [];
  if (entry.deleted !== endsDeleted)
    amendments.push({ type: endsDeleted ? 'entry_deleted' : 'entry_restored' });
  if (!endsDeleted && edits.length > 0)
    amendments.push({
      type: 'entry_changed',
      edits: { ...Object.fromEntries(edits), beforeOpening: wasInside ? 'inside' : 'extra' },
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
      if (!step) return [];
      return step.isCorrection ? datedBack(entry, step) : reversal(entry, step);
    }
    return { type: 'bulk_undo', set: {}, entryIds: [...steps.keys()], amendmentsOf };
  });
}
