import {
  LIMITS,
  TOO_LARGE,
  dayText,
  displayMoney,
  flowOf,
  inLanguage,
  kindAndAmountOf,
  magnitude,
  msg,
  netOf,
  sumOf,
  t,
  toAmount,
  toHundredths,
  type Hundredths,
  type Page,
  type Reconciliation,
  type ReconciliationInput,
  type ReconciliationQuery,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { readByEach, statementChunks } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import type { ReconciliationRow } from '../../common/database/tables';
import { Refusal, invalidField, notFound } from '../../common/errors';
import { cursorNumber, mapPage, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { recordEvent } from '../../ledger/events';
import { fundIdOf, loadMemberFund, lockFund, requirePermission } from '../../ledger/fund-access';
import { writeWithin } from '../../ledger/writer/writer';
import { readFundPlaces } from '../../ledger/places';

const toReconciliation = (row: ReconciliationRow): Reconciliation => ({
  ...row,
  balance: toAmount(row.balance),
});

const describe = ({ placeId, date, balance, entryCount }: Omit<ReconciliationRow, 'revision'>) => ({
  placeId,
  date,
  balance: toAmount(balance),
  entryCount,
});

function latestFirst(tx: Reader, fundId: string, placeId: string | undefined) {
  const all = tx.selectFrom('reconciliations').selectAll().where('fundId', '=', fundId);
  return (placeId ? all.where('placeId', '=', placeId) : all).orderBy('revision', 'desc');
}

const findLatest = (tx: Reader, fundId: string, placeId: string) =>
  latestFirst(tx, fundId, placeId).limit(1).executeTakeFirst();

function loadRow(tx: Reader, id: string): Promise<ReconciliationRow> {
  return tx
    .selectFrom('reconciliations')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('reconciliation'));
}

export function listReconciliations(
  { db, userId }: Caller,
  fundId: string,
  { placeId, cursor, limit }: ReconciliationQuery,
): Promise<Page<Reconciliation>> {
  const before = readCursor(cursor, cursorNumber);
  return db.read(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    const all = latestFirst(tx, fundId, placeId).limit(limit + 1);
    const rows = await (before === undefined ? all : all.where('revision', '<', before)).execute();
    return mapPage(
      toPage(rows, limit, (last) => last.revision),
      toReconciliation,
    );
  });
}

/** Refuses any entry that cannot be on this statement. */
async function netOfTicked(
  tx: Reader,
  fundId: string,
  { placeId, date, entryIds }: ReconciliationInput,
): Promise<Hundredths> {
  const rows = await readByEach(entryIds, (ids) =>
    tx
      .selectFrom('entries')
      .select(['fundId', 'placeId', 'date', 'deleted', 'reconciliationId', 'kind', 'amount'])
      .where('id', 'in', ids)
      .execute(),
  );
  const ticked = rows.filter((row) => row.fundId === fundId && row.placeId === placeId && !row.deleted);
  if (ticked.length < new Set(entryIds).size)
    throw invalidField('entryIds', msg('A ticked entry has been deleted, or is not in this place.'));
  if (ticked.some((row) => row.reconciliationId))
    throw invalidField('entryIds', msg('A ticked entry is reconciled already.'));
  if (ticked.some((row) => row.date > date))
    throw invalidField('entryIds', msg('A ticked entry is dated after the statement.'));
  return sumOf(ticked.map(({ kind, amount }) => netOf(flowOf(kind, amount))));
}

/** Answers the ids of the entries that it records to remove the difference: one, or none. */
async function removeDifference(
  tx: Writer,
  caller: Caller,
  fundId: string,
  { placeId, date, adjust }: ReconciliationInput,
  difference: Hundredths,
): Promise<string[]> {
  if (difference === 0n) return [];
  if (!adjust) {
    const message = msg('The statement and the ticked entries differ by {amount}.', {
      amount: () => displayMoney(difference),
    });
    const particulars = { fields: { balance: message }, extra: { difference: toAmount(difference) } };
    throw new Refusal('invalid', message, particulars);
  }
  if (magnitude(difference) > LIMITS.amount) throw invalidField('balance', TOO_LARGE);
  const note = inLanguage(caller.language, () => t('Adjustment to match the statement'));
  const input = { ...kindAndAmountOf(difference), date, placeId, note, beforeOpening: 'extra' } as const;
  const written = await writeWithin(tx, { caller, changes: [{ type: 'entry_added', fundId, input }] });
  return written.map(({ entry }) => entry.id);
}

export function reconcile(
  caller: Caller,
  fundId: string,
  input: ReconciliationInput,
): Promise<Reconciliation> {
  const { placeId, date } = input;
  async function read(tx: Reader, id: string) {
    await loadMemberFund(tx, caller.userId, fundId);
    return toReconciliation(await loadRow(tx, id));
  }
  return createOnce(caller, read, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('reconcile', fund);
    if (!(await readFundPlaces(tx, fundId)).some(({ id }) => id === placeId))
      throw invalidField('placeId', msg('Choose a place of this fund'));
    const last = await findLatest(tx, fundId, placeId);
    if (last && date < last.date) {
      throw invalidField(
        'date',
        msg('This place is already reconciled through {day}.', { day: () => dayText(last.date) }),
      );
    }
    const balance = toHundredths(input.balance);
    const difference = balance - (last?.balance ?? 0n) - (await netOfTicked(tx, fundId, input));
    const adjustments = await removeDifference(tx, caller, fundId, input, difference);
    const entryIds = [...new Set(input.entryIds), ...adjustments];

    const id = randomUUID();
    for (const ids of statementChunks(entryIds))
      await tx.updateTable('entries').set({ reconciliationId: id }).where('id', 'in', ids).execute();
    const made = { authorId: caller.userId, createdAt: fund.now };
    const row = { ...made, id, fundId, placeId, date, balance, entryCount: entryIds.length };
    const event = { type: 'reconciliation_added', reconciliation: describe(row) } as const;
    const revision = await recordEvent(tx, fund, event);
    await tx
      .insertInto('reconciliations')
      .values({ ...row, revision })
      .execute();
    return id;
  });
}

/** An adjusting entry stays, and can then be deleted like any other. */
export function undoReconciliation(caller: Caller, id: string): Promise<void> {
  return caller.db.write(async (tx) => {
    const fund = await lockFund(tx, caller, await fundIdOf(tx, 'reconciliations', id), 'reconciliation');
    const row = await loadRow(tx, id);
    requirePermission('undoReconciliation', fund);
    if ((await findLatest(tx, fund.id, row.placeId))?.id !== id)
      throw invalidField('id', msg('Undo the later reconciliations of this place first.'));
    await tx
      .updateTable('entries')
      .set({ reconciliationId: null })
      .where('reconciliationId', '=', id)
      .execute();
    await tx.deleteFrom('reconciliations').where('id', '=', id).execute();
    await recordEvent(tx, fund, { type: 'reconciliation_undone', reconciliation: describe(row) });
  });
}
