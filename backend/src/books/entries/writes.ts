import type { EntryInput, EntryPatch } from '@fundbook/shared';
import type { Caller } from '../../common/services';
import { fundIdOf } from '../../ledger/fund-access';
import type { Amendment, EntryChange, Written } from '../../ledger/writer/changes';
import { writeEntries } from '../../ledger/writer/shared-commits';

async function writeOne(caller: Caller, change: EntryChange): Promise<Written> {
  const [written] = await writeEntries(caller, [change]);
  if (!written) throw new Error('The writer answered nothing');
  return written;
}

async function amend(caller: Caller, amendment: Amendment, key?: string): Promise<Written> {
  const fundId = await fundIdOf(caller.db.direct, 'entries', amendment.entryId);
  return writeOne(caller, { ...amendment, fundId, key });
}

export const createEntry = (caller: Caller, fundId: string, input: EntryInput, key?: string) =>
  writeOne(caller, { type: 'entry_added', fundId, input, key });

export const editEntry = (caller: Caller, entryId: string, { version, ...edits }: EntryPatch, key?: string) =>
  amend(caller, { type: 'entry_changed', entryId, version, edits }, key);

export const deleteEntry = (caller: Caller, entryId: string, version: number, key?: string) =>
  amend(caller, { type: 'entry_deleted', entryId, version }, key);

export const restoreEntry = (caller: Caller, entryId: string, version: number, key?: string) =>
  amend(caller, { type: 'entry_restored', entryId, version }, key);
