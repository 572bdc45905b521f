import type { FundEvent } from '@fundbook/shared';
import type { Reader, Writer } from '../common/database/database';
import { Refusal } from '../common/errors';
import type { LockedFund } from './fund-access';

/** Adds the one event of this change to the fund's log. */
export async function recordEvent(
  tx: Writer,
  fund: LockedFund,
  event: FundEvent,
  idempotencyKey?: string,
): Promise<void> {
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('events')
    .values({
      fundId: fund.id,
      revision: fund.revision,
      type: event.type,
      actorId: fund.actorId,
      entryId: 'entryId' in event ? event.entryId : null,
      idempotencyKey: idempotencyKey ?? null,
      detail: JSON.stringify(event),
      at: fund.now,
    })
    // The same key, sent to another fund at the same moment.
    .onConflict((conflict) =>
      conflict.columns(['actorId', 'idempotencyKey']).where('idempotencyKey', 'is not', null).doNothing(),
    )
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) throw keyInUse();
}

const keyInUse = () => new Refusal('taken', 'This Idempotency-Key was already used for another change.');

export const readEvent = (detail: string) => JSON.parse(detail) as FundEvent;

interface RequestSubject {
  type: FundEvent['type'];
  fundId?: string;
  entryId?: string | undefined;
  receiptId?: string;
}

/**
 * The event that an earlier request with this key made, if any. A key used for something else is refused:
 * answering success would drop the new change.
 */
export async function findRepeated(
  tx: Reader,
  userId: string,
  key: string | undefined,
  request: RequestSubject,
) {
  if (!key) return undefined;
  const row = await tx
    .selectFrom('events')
    .select(['fundId', 'revision', 'detail'])
    .where('actorId', '=', userId)
    .where('idempotencyKey', '=', key)
    .executeTakeFirst();
  if (!row) return undefined;
  // Only entry and receipt writes store a key.
  const event = readEvent(row.detail) as Extract<FundEvent, { entryId: string }>;
  const receiptId = 'receipt' in event ? event.receipt.id : undefined;
  const earlier: Record<string, unknown> = { ...event, fundId: row.fundId, receiptId };
  if (Object.entries(request).some(([part, value]) => value && value !== earlier[part])) throw keyInUse();
  return { event, revision: row.revision };
}
