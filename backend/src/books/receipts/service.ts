import { LIMITS, entryChangeBy, msg, snapshotOf, type AddedReceipt, type Entry } from '@fundbook/shared';
import { createHash, randomUUID } from 'node:crypto';
import { requireOpen } from '../../ledger/closing';
import { keyInUse } from '../../common/request-keys';
import { eventsByKey, readEvent, recordEvent } from '../../ledger/events';
import type { Reader } from '../../common/database/database';
import { Refusal, invalidField, notFound } from '../../common/errors';
import { loadImage } from '../../common/media/images';
import { storeImageOrPdf } from '../../common/media/pdfs';
import { discardImages } from '../../common/media/store';
import type { Caller } from '../../common/services';
import { loadEntry, toReceipt } from '../../ledger/entry-rows';
import {
  requirePermission,
  fundIdOf,
  lockFund,
  loadMemberFund,
  type MemberFund,
} from '../../ledger/fund-access';
import { detachFromBill } from './bills';

function requireRoomForReceipt(userId: string, fund: MemberFund, entry: Entry): void {
  requirePermission(entryChangeBy(userId, entry), fund);
  if (entry.deleted)
    throw invalidField('file', msg('This entry has been deleted. Restore it to add a receipt'));
  if (entry.receipts.length >= LIMITS.receipts) {
    throw new Refusal(
      'too_many_receipts',
      msg('An entry can hold at most {most} receipts.', { most: LIMITS.receipts }),
    );
  }
}

const findReceipt = (tx: Reader, id: string) =>
  tx.selectFrom('receipts').selectAll().where('id', '=', id).executeTakeFirst();

/** The receipt event that an earlier request made under this key. A key used for anything else is refused. */
async function findRepeated(
  tx: Reader,
  userId: string,
  key: string | undefined,
  type: 'receipt_added' | 'receipt_removed',
  subjectId: string,
) {
  const [row] = await eventsByKey(tx, [userId], [key]);
  if (!row) return undefined;
  const event = readEvent(row);
  if (event.type !== type || !('receipt' in event) || ![event.entryId, event.receipt.id].includes(subjectId))
    throw keyInUse();
  return { ...row, receipt: event.receipt };
}

/** `readUpload` runs only for someone who may add a receipt, so that nobody else costs a conversion. */
export async function addReceipt(
  caller: Caller,
  entryId: string,
  readUpload: () => Promise<Buffer>,
  key?: string,
) {
  const { db, userId } = caller;
  const fundId = await db.read(async (tx) => {
    const fund = await loadMemberFund(tx, userId, await fundIdOf(tx, 'entries', entryId), 'entry');
    const repeated = await findRepeated(tx, userId, key, 'receipt_added', entryId);
    if (!repeated) requireRoomForReceipt(userId, fund, await loadEntry(tx, entryId));
    return fund.id;
  });

  const upload = await readUpload();
  const hash = createHash('sha256').update(upload).digest('base64url');
  return storeImageOrPdf(caller, upload, (stored) =>
    db.write(async (tx): Promise<AddedReceipt & { isRepeat?: true }> => {
      const fund = await lockFund(tx, caller, fundId, 'entry');
      const repeated = await findRepeated(tx, userId, key, 'receipt_added', entryId);
      if (repeated) {
        if ((repeated.requestHash ?? hash) !== hash) throw keyInUse();
        return { ...repeated.receipt, revision: repeated.revision, isRepeat: true };
      }
      const entry = await loadEntry(tx, entryId);
      requireRoomForReceipt(userId, fund, entry);
      const row = { ...stored, id: randomUUID(), fundId: fund.id, entryId };
      const receipt = toReceipt(row);
      const event = { type: 'receipt_added', entryId, receipt, snapshot: snapshotOf(entry) } as const;
      const revision = await recordEvent(tx, fund, event, key ? { key, hash } : undefined);
      await tx
        .insertInto('receipts')
        .values({ ...row, revision })
        .execute();
      return { ...receipt, revision };
    }),
  );
}

export async function loadReceiptFile(caller: Caller, id: string) {
  const receipt = await findReceipt(caller.db.direct, id);
  if (!receipt) throw notFound('receipt');
  await loadMemberFund(caller.db.direct, caller.userId, receipt.fundId, 'receipt');
  return { contentType: toReceipt(receipt).contentType, bytes: await loadImage(caller, receipt.storageKey) };
}

/** A device whose upload got no answer knows the receipt only by the key that it sent. */
async function receiptIdFor(tx: Reader, userId: string, idOrKey: string): Promise<string> {
  const [row] = await eventsByKey(tx, [userId], [idOrKey]);
  const event = row && readEvent(row);
  return event?.type === 'receipt_added' ? event.receipt.id : idOrKey;
}

export async function removeReceipt(caller: Caller, id: string, key?: string): Promise<void> {
  const imageKeys = await caller.db.write(async (tx) => {
    const receiptId = await receiptIdFor(tx, caller.userId, id);
    const fundId = await fundIdOf(tx, 'receipts', receiptId);
    const fund = fundId ? await lockFund(tx, caller, fundId, 'receipt') : undefined;
    const row = await findReceipt(tx, receiptId);
    if (await findRepeated(tx, caller.userId, key, 'receipt_removed', receiptId)) return [];
    if (!fund || !row) throw notFound('receipt');
    if (await detachFromBill(tx, fund, row)) return [row.storageKey];

    const entry = await loadEntry(tx, row.entryId);
    requirePermission(entryChangeBy(caller.userId, entry), fund);
    requireOpen(fund, entry.date, { because: msg('Receipts can be added there, but not removed.') });
    await tx.deleteFrom('receipts').where('id', '=', row.id).execute();
    const receipt = toReceipt(row);
    await recordEvent(
      tx,
      fund,
      { type: 'receipt_removed', entryId: entry.id, receipt, snapshot: snapshotOf(entry) },
      key ? { key, hash: id } : undefined,
    );
    return [row.storageKey];
  });
  await discardImages(caller, imageKeys);
}
