import {
  LIMITS,
  contentOf,
  editedContent,
  entryChangeBy,
  entrySchema,
  netOf,
  newContent,
  snapshotOf,
  toAmount,
  type Entry,
  type EntryContent,
  type EntryEdits,
  type EntryEvent,
  type EntryInput,
  type EntryPatch,
  type EntryWrite,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { findRepeated, recordEvent } from '../../ledger/events';
import type { Writer } from '../../common/database/database';
import { Refusal, invalidField } from '../../common/errors';
import type { Caller } from '../../common/services';
import {
  requirePermission,
  findMembership,
  fundIdOf,
  lockFund,
  updateFund,
  type LockedFund,
} from '../../ledger/fund-access';
import { addToTotals, sumOfFund } from '../../ledger/totals/kept-totals';
import { Tally } from '../../ledger/totals/tally';
import { contentColumns, loadEntry, selectEntries, toEntry } from '../../ledger/entry-rows';

/** `revision` is the one at which the change took effect, which for a repeat lies in the past. */
function answer(fund: LockedFund, entry: Entry, revision = fund.revision): EntryWrite {
  return { entry, balance: toAmount(fund.balance), revision };
}

/** Refuses a category or member from outside the fund. A category that has been deleted becomes none. */
async function withKnownReferences(
  tx: Writer,
  fund: LockedFund,
  content: EntryContent,
): Promise<EntryContent> {
  if (content.memberId !== fund.actorId && !(await findMembership(tx, fund.id, content.memberId))) {
    throw invalidField('memberId', 'Choose a member of this fund');
  }
  if (!content.categoryId) return content;
  const category = await tx
    .selectFrom('categories')
    .select('nameKey')
    .where('id', '=', content.categoryId)
    .where('fundId', '=', fund.id)
    .executeTakeFirstOrThrow(() => invalidField('categoryId', 'Choose a category of this fund'));
  return category.nameKey === null ? { ...content, categoryId: null } : content;
}

/** Follows the write of an entry's row with its history, the kept totals and the balance. */
async function book(
  tx: Writer,
  fund: LockedFund,
  change: { type: EntryEvent['type']; entryId: string; before?: Entry; key: string | undefined },
): Promise<EntryWrite> {
  const { type, entryId, before, key } = change;
  const row = await selectEntries(tx).where('entries.id', '=', entryId).executeTakeFirstOrThrow();
  const after = toEntry(row, before?.receipts ?? []);
  const previous = before && type === 'entry_changed' ? snapshotOf(before) : null;
  await recordEvent(tx, fund, { type, entryId, snapshot: snapshotOf(after), previous }, key);

  const tally = new Tally(fund.id);
  if (before && !before.deleted) tally.count(before, -1);
  if (!after.deleted) tally.count(after, 1);
  await addToTotals(tx, tally.rows);

  const sums = await sumOfFund(tx, fund.id);
  if (sums[after.kind] > LIMITS.fundTurnover) {
    throw invalidField(
      'amount',
      `A fund's total ${after.kind} can be at most ${toAmount(LIMITS.fundTurnover)}`,
    );
  }
  await updateFund(tx, fund, { balance: netOf(sums), currencyFixed: 1 });
  return answer(fund, after);
}

export function createEntry(caller: Caller, fundId: string, input: EntryInput, key?: string) {
  return caller.db.write(async (tx): Promise<EntryWrite & { isRepeat?: true }> => {
    const fund = await lockFund(tx, caller, fundId);
    // Repeats come before the role: what was saved before a demotion stays saved.
    const repeated = await findRepeated(tx, caller.userId, key, {
      type: 'entry_added',
      fundId,
      entryId: input.id,
    });
    const id = repeated?.event.entryId ?? input.id ?? randomUUID();
    if (repeated || (input.id && (await fundIdOf(tx, 'entries', id)) === fundId)) {
      const entry = await loadEntry(tx, id);
      if (entry.authorId === caller.userId) return { ...answer(fund, entry, entry.position), isRepeat: true };
    }
    requirePermission('addEntry', fund);
    // An empty fund's currency can change while an entry waits on a device.
    if (input.currency && input.currency !== fund.currency) {
      throw invalidField(
        'currency',
        `This fund is now kept in ${fund.currency}, not ${input.currency}. Check the amount.`,
      );
    }

    const content = await withKnownReferences(tx, fund, newContent(input, caller.userId));
    const { numInsertedOrUpdatedRows } = await tx
      .insertInto('entries')
      .values({
        ...contentColumns(content),
        id,
        fundId,
        authorId: caller.userId,
        deleted: 0,
        position: fund.revision,
        version: 1,
        createdAt: fund.now,
        updatedAt: fund.now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) throw new Refusal('taken', 'Another entry already has this id.');
    return book(tx, fund, { type: 'entry_added', entryId: id, key });
  });
}

interface Amendment {
  type: Exclude<EntryEvent['type'], 'entry_added'>;
  version: number;
  edits?: EntryEdits;
}

function amendEntry(caller: Caller, entryId: string, { type, version, edits }: Amendment, key?: string) {
  return caller.db.write(async (tx): Promise<EntryWrite> => {
    const fund = await lockFund(tx, caller, await fundIdOf(tx, 'entries', entryId), 'entry');
    const before = await loadEntry(tx, entryId);
    const repeated = await findRepeated(tx, caller.userId, key, { type, entryId });
    if (repeated) return answer(fund, before, repeated.revision);
    requirePermission(entryChangeBy(caller.userId, before), fund);

    if (before.version !== version || before.deleted !== (type === 'entry_restored')) {
      const message = before.deleted
        ? 'This entry has been deleted.'
        : 'This entry has changed since you opened it.';
      throw new Refusal('version_conflict', message, { extra: { entry: entrySchema.parse(before) } });
    }
    const content = edits
      ? await withKnownReferences(tx, fund, editedContent(before, edits, before.authorId))
      : contentOf(before);
    await tx
      .updateTable('entries')
      .set({
        ...contentColumns(content),
        deleted: type === 'entry_deleted' ? 1 : 0,
        version: version + 1,
        updatedAt: fund.now,
      })
      .where('id', '=', entryId)
      .execute();
    return book(tx, fund, { type, entryId, before, key });
  });
}

export function editEntry(caller: Caller, entryId: string, { version, ...edits }: EntryPatch, key?: string) {
  return amendEntry(caller, entryId, { type: 'entry_changed', version, edits }, key);
}

export function deleteEntry(caller: Caller, entryId: string, version: number, key?: string) {
  return amendEntry(caller, entryId, { type: 'entry_deleted', version }, key);
}

export function restoreEntry(caller: Caller, entryId: string, version: number, key?: string) {
  return amendEntry(caller, entryId, { type: 'entry_restored', version }, key);
}
