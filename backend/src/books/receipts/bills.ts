// A bill's invoice is a receipt that waits for its entry.
import { LIMITS, msg, scheduleChangeBy, type FundSchedule, type Receipt } from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import type { Reader, Writer } from '../../common/database/database';
import type { ReceiptRow } from '../../common/database/tables';
import { Refusal, notFound } from '../../common/errors';
import { storeImageOrPdf } from '../../common/media/pdfs';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { toReceipt } from '../../ledger/entry-rows';
import {
  loadMemberFund,
  requirePermission,
  type LockedFund,
  type MemberFund,
} from '../../ledger/fund-access';
import { schedulesById } from '../../ledger/schedules/rows';
import { countInFund } from '../../ledger/storage';
import { lockSchedule, recordScheduleEvent } from '../schedules/writes';

const requireChangeable = (userId: string, fund: MemberFund, schedule: FundSchedule) =>
  requirePermission(scheduleChangeBy(userId, schedule), fund);

/** `readUpload` runs only for someone who may change the bill, so that nobody else costs a conversion. */
export async function attachToBill(
  caller: Caller,
  id: string,
  readUpload: () => Promise<Buffer>,
): Promise<Receipt> {
  const { db, userId } = caller;
  const [seen] = await schedulesById(db.direct, [id]);
  if (!seen) throw notFound('schedule');
  requireChangeable(userId, await loadMemberFund(db.direct, userId, seen.fundId, 'schedule'), seen);

  const read = async (tx: Reader, receiptId: string) =>
    toReceipt(
      await tx
        .selectFrom('receipts')
        .selectAll()
        .where('id', '=', receiptId)
        .executeTakeFirstOrThrow(() => notFound('receipt')),
    );
  return storeImageOrPdf(caller, await readUpload(), (stored) =>
    createOnce(caller, read, async (tx) => {
      const { fund, schedule } = await lockSchedule(tx, caller, id);
      requireChangeable(userId, fund, schedule);
      if (schedule.status !== 'open')
        throw new Refusal('invalid', msg('This bill no longer waits. Attach the receipt to its entry.'));
      if (schedule.receipts.length >= LIMITS.receipts)
        throw new Refusal(
          'too_many_receipts',
          msg('A bill can hold at most {most} receipts.', { most: LIMITS.receipts }),
        );
      const revision = await recordScheduleEvent(tx, fund, 'schedule_receipt_added', schedule);
      const row = { ...stored, id: randomUUID(), fundId: fund.id, entryId: id, revision };
      await tx.insertInto('receipts').values(row).execute();
      await countInFund(tx, fund.id, row.sizeBytes, userId);
      return row.id;
    }),
  );
}

/** Answers whether the receipt was a bill's. */
export async function detachFromBill(
  tx: Writer,
  fund: LockedFund & MemberFund,
  receipt: ReceiptRow,
): Promise<boolean> {
  const [schedule] = await schedulesById(tx, [receipt.entryId]);
  if (!schedule) return false;
  requireChangeable(fund.actorId, fund, schedule);
  await tx.deleteFrom('receipts').where('id', '=', receipt.id).execute();
  await countInFund(tx, fund.id, -receipt.sizeBytes);
  await recordScheduleEvent(tx, fund, 'schedule_receipt_removed', schedule);
  return true;
}
