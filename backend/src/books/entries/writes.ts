import type { EntryInput, EntryPatch, Move, MoveInput } from '@fundbook/shared';
import type { Caller } from '../../common/services';
import { readOtherSide } from '../../ledger/entry-rows';
import { moveChange, type Amendment, type EntryChange, type Written } from '../../ledger/writer/changes';
import { writeEntries } from '../../ledger/writer/shared-commits';

type Versioned = Pick<Amendment, 'version' | 'alone'>;

export async function writeOne(caller: Caller, change: EntryChange): Promise<Written> {
  const [written] = await writeEntries(caller, [change]);
  if (!written) throw new Error('The writer answered nothing');
  return written;
}

/** An entry never changes funds, nor does a move's other side, so both are safe to read before the lock. */
async function amend(caller: Caller, amendment: Amendment, key?: string): Promise<Written> {
  const row = await caller.db.direct
    .selectFrom('entries')
    .select(['fundId', 'otherSide'])
    .where('id', '=', amendment.entryId)
    .executeTakeFirst();
  const otherFundId = (row && readOtherSide(row)?.fundId) ?? null;
  return writeOne(caller, { ...amendment, fundId: row?.fundId ?? '', otherFundId, key });
}

export const createEntry = (caller: Caller, fundId: string, input: EntryInput, key?: string) =>
  writeOne(caller, { type: 'entry_added', fundId, input, key });

export async function createMove(
  caller: Caller,
  input: MoveInput,
  key?: string,
): Promise<Move & Pick<Written, 'isRepeat'>> {
  const { entry, otherEntry, ...rest } = await writeOne(caller, moveChange(input, key));
  return { ...rest, entries: otherEntry ? [entry, otherEntry] : [entry] };
}

export const editEntry = (
  caller: Caller,
  entryId: string,
  { version, alone, ...edits }: EntryPatch,
  key?: string,
) => amend(caller, { type: 'entry_changed', entryId, version, alone, edits }, key);

export const deleteEntry = (caller: Caller, entryId: string, which: Versioned, key?: string) =>
  amend(caller, { type: 'entry_deleted', entryId, ...which }, key);

export const restoreEntry = (caller: Caller, entryId: string, which: Versioned, key?: string) =>
  amend(caller, { type: 'entry_restored', entryId, ...which }, key);
