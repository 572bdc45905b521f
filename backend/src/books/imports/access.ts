import { ENTRY_EVENT_TYPES, msg } from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import type { ImportRow } from '../../common/database/tables';
import { Refusal } from '../../common/errors';
import { loadMemberFundEvenIfHeld, requirePermission, type Actor } from '../../ledger/fund-access';
import { loadImport } from './storage/records';

/** An import can be read while it holds its fund, since that is how its progress is seen. */
export async function loadMemberImport(tx: Reader, { userId, clock }: Actor, id: string) {
  const row = await loadImport(tx, clock, id);
  return { row, fund: await loadMemberFundEvenIfHeld(tx, userId, row.fundId, 'import') };
}

/** A statement can hold more than its importer means to share. */
export function requireUploader({ userId }: Actor, { authorId }: ImportRow): void {
  if (authorId !== userId)
    throw new Refusal('forbidden', msg('Only the person who uploaded this file can see or import it.'));
}

export async function loadOwnImport(tx: Reader, caller: Actor, id: string) {
  const found = await loadMemberImport(tx, caller, id);
  requirePermission('importEntries', found.fund);
  requireUploader(caller, found.row);
  return found;
}

export function requirePreview({ status }: ImportRow): void {
  if (status !== 'preview')
    throw new Refusal('invalid', msg('This import is no longer a preview. Upload the file again.'));
}

/** Whether more than single entries and their receipts has changed in a fund since a revision. */
export async function hasBeenRearranged(tx: Reader, fundId: string, since: number): Promise<boolean> {
  const event = await tx
    .selectFrom('events')
    .select('revision')
    .where('fundId', '=', fundId)
    .where('revision', '>', since)
    .where('type', 'not in', [...ENTRY_EVENT_TYPES, 'receipt_added', 'receipt_removed'])
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return event !== undefined;
}

export const changedMeanwhile = () =>
  new Refusal('version_conflict', msg('The fund has changed meanwhile. Check the import, and try again.'));
