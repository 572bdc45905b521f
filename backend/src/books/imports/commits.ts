import { msg, toAmount, toHundredths, type Import } from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import type { ImportRow } from '../../common/database/tables';
import { Refusal, invalidField } from '../../common/errors';
import type { Caller } from '../../common/services';
import { requireOpen } from '../../ledger/closing';
import { lockFund, requirePermission, type MemberFund } from '../../ledger/fund-access';
import { requireReleased } from '../../ledger/hold';
import {
  changedMeanwhile,
  hasBeenRearranged,
  loadMemberImport,
  loadOwnImport,
  requirePreview,
} from './access';
import { replan } from './previews';
import { getImport, surveyEntries } from './reads';
import { discardBundles, partsOf, rowsIn } from './storage/parts';
import { loadImport, planOf, updateImport } from './storage/records';
import { questionOf, reasonText } from './wording';
import { importJob } from './writing/import-job';
import { makeNames } from './writing/names';
import { restoreOpenings } from './writing/openings';
import { undoImportJob } from './writing/undo-job';

/** Enough for an ordinary file to be done. A longer one shows its progress soon. */
const STEPS_BEFORE_ANSWERING = 9;

async function requireSettled({ db }: Caller, row: ImportRow, { currency }: MemberFund): Promise<void> {
  const [doubt] = planOf(row).doubts;
  if (doubt)
    throw invalidField(
      questionOf(doubt).about,
      msg('Answer this first: {question}', { question: () => questionOf(doubt).message }),
    );

  const page = await partsOf(db.direct, row.fundId, row.rowsId)
    .where('statuses', 'like', '%unreadable%')
    .orderBy('position')
    .executeTakeFirst();
  const { line = 0, reason } = (page && rowsIn(page).find(({ status }) => status === 'unreadable')) ?? {};
  if (!reason) return;
  const message = msg('Line {line} cannot be imported. {reason} Skip it, or correct the file.', {
    line,
    reason: () => reasonText(reason, currency),
  });
  throw reason.code === 'closed' ? new Refusal('period_closed', message) : invalidField('skipLines', message);
}

/** A fund that has moved on gets a new plan, which must still be what its preview showed. */
async function upToDate(caller: Caller, row: ImportRow, fund: MemberFund): Promise<ImportRow> {
  if (row.sinceRevision !== fund.revision) await replan(caller, row, {});
  const now = await loadImport(caller.db.direct, caller.clock, row.id);
  await requireSettled(caller, now, fund);
  const plan = planOf(now);
  if (plan.digest !== planOf(row).digest && plan.adding.count > 0) throw changedMeanwhile();
  return now;
}

/** Answers the job, unless another request has begun it. */
function beginImport(caller: Caller, row: ImportRow): Promise<string | undefined> {
  return caller.db.write(async (tx) => {
    const fund = await lockFund(tx, caller, row.fundId, 'import');
    requirePermission('importEntries', fund);
    const plan = planOf(row);
    const { numUpdatedRows } = await tx
      .updateTable('imports')
      .set({
        status: 'running',
        fileId: null,
        // Other members can read an import, and are not to learn the rest of its file.
        plan: JSON.stringify({ ...plan, fileColumns: [], sheets: [] }),
        sinceRevision: fund.revision,
        balanceAfter: toAmount(fund.balance + toHundredths(plan.net)),
        updatedAt: fund.now,
      })
      .where('id', '=', row.id)
      .where('status', '=', 'preview')
      .where('rowsId', '=', row.rowsId)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows && (await loadImport(tx, caller.clock, row.id)).status !== 'preview')
      return undefined;
    // Entries that were written during this very request count as having come after the import.
    if (!numUpdatedRows || (await hasBeenRearranged(tx, fund.id, row.sinceRevision)))
      throw changedMeanwhile();
    const { currencyFixed, openedOn, updatedAt } = fund;
    await makeNames(tx, fund, plan.makes);
    return importJob.add(tx, {
      fundId: fund.id,
      importId: row.id,
      firstId: randomUUID(),
      fundBefore: { currencyFixed, openedOn, updatedAt },
    });
  });
}

export async function commitImport(caller: Caller, id: string): Promise<Import> {
  const { row, fund } = await caller.db.read((tx) => loadOwnImport(tx, caller, id));
  if (row.status === 'running' || row.status === 'done') return getImport(caller, id);
  requirePreview(row);
  const jobId = await beginImport(caller, await upToDate(caller, row, fund));
  if (jobId) await importJob.advance(caller, jobId, STEPS_BEFORE_ANSWERING);
  await discardBundles(caller, fund.id, [row.fileId]);
  return getImport(caller, id);
}

export async function undoImport(caller: Caller, id: string): Promise<Import> {
  const { db, userId, clock } = caller;
  const { row, fund: seen } = await db.read((tx) => loadMemberImport(tx, caller, id));
  const action = row.authorId === userId ? 'importEntries' : 'undoOthersImport';
  requirePermission(action, seen);
  if (row.status === 'undoing' || row.status === 'undone') return getImport(caller, id);
  requireReleased([seen]);
  if (row.status !== 'done')
    throw new Refusal('invalid', msg('This import has added nothing, so there is nothing to undo.'));

  const { firstDay, reconciled } = await db.scan((tx) => surveyEntries(tx, row));
  const jobId = await db.write(async (tx) => {
    const fund = await lockFund(tx, caller, row.fundId, 'import');
    requirePermission(action, fund);
    if ((await loadImport(tx, clock, id)).status !== 'done') return undefined;
    if (await hasBeenRearranged(tx, fund.id, seen.revision)) throw changedMeanwhile();
    if (firstDay)
      requireOpen(fund, firstDay, {
        because: msg('This import has entries in that time, so it cannot be undone.'),
      });
    if (reconciled > 0)
      throw new Refusal(
        'entry_reconciled',
        msg('Some of its entries are reconciled. The owner must undo that reconciliation first.'),
      );
    await restoreOpenings(tx, caller, row);
    await updateImport(tx, id, { status: 'undoing', done: 0 });
    return undoImportJob.add(tx, {
      fundId: fund.id,
      importId: id,
      userId,
      since: fund.revision,
      reached: row.sinceRevision,
    });
  });
  if (jobId) await undoImportJob.advance(caller, jobId, STEPS_BEFORE_ANSWERING);
  return getImport(caller, id);
}
