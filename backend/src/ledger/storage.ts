// What each user's funds, listings and messages hold. The figures are estimates of the room on disk, kept as things
// are written, so that judging a write never adds anything up but the user's funds.
import { msg } from '@fundbook/shared';
import { sql, type Expression } from 'kysely';
import type { Writer } from '../common/database/database';
import type { EntryRow, FundRow, LoggedEvent } from '../common/database/tables';
import { Refusal } from '../common/errors';

/** A row's ids, figures and indexes. */
const ROW_BYTES = 300;
/** A name is in three columns of the totals of a day, a month and a year, unless another entry has put it there. */
const COPIES_OF_A_NAME = 10;
/** A new fund's own row, and those that it is seeded with. */
const ROWS_OF_A_FUND = 10;
/** Past the allowance there is this much for running a fund: for roles, closing the books, archiving and the like. */
const RESERVE_BYTES = 1024 * 1024;

export const bytesOf = (...texts: (string | null | undefined)[]): number =>
  texts.reduce<number>((bytes, text) => bytes + (text ? Buffer.byteLength(text) : 0), ROW_BYTES);

export function bytesOfEntry(row: EntryRow): number {
  const { beneficiary, invoiceNo, note, lineItems, shares, searchText, nameKeys } = row;
  return (
    bytesOf(beneficiary, invoiceNo, note, lineItems, shares, searchText) +
    COPIES_OF_A_NAME * Buffer.byteLength(nameKeys)
  );
}

/** With the rows and files that come or go with it. */
export function bytesOfEvent(event: LoggedEvent): number {
  const own = bytesOf(JSON.stringify(event));
  if ('receipt' in event) return own + (event.type === 'receipt_added' ? 1 : -1) * event.receipt.sizeBytes;
  if (event.type === 'fund_created') return own + ROWS_OF_A_FUND * ROW_BYTES;
  return own + ('personIds' in event && 'count' in event && !isEnding(event) ? event.count * ROW_BYTES : 0);
}

/** None of these can be repeated without something that needs room, so they are never refused. */
const isEnding = ({ type }: LoggedEvent) =>
  /_(deleted?|removed|left|revoked|undone|unlinked)$/.test(type) ||
  type === 'member_renamed' ||
  type === 'occurrences_changed';

/** A deleted fund counts no more, though it may take a while to erase. */
export const bytesOfUser = (userId: Expression<unknown>) => sql<bigint>`(
  select holder."storedBytes" + (
    select coalesce(sum(own."storedBytes"), 0) from funds as own where own."ownerId" = holder.id and own."memberCount" > 0)
  from users as holder where holder.id = ${userId})`;

function storageFull({ bytesPerUser = 0 }: Writer, isOwn: boolean): Refusal {
  const size = bytesPerUser / 2 ** 20;
  return new Refusal(
    'storage_full',
    isOwn
      ? msg('Your {size, number} MB on this server are full. Delete receipts or a fund to make room.', {
          size,
        })
      : msg('This fund’s owner has filled their {size, number} MB on this server. Ask them to make room.', {
          size,
        }),
  );
}

export async function isPastAllowance(tx: Writer, userId: string, reserve = 0): Promise<boolean> {
  if (!tx.bytesPerUser) return false;
  const { bytes } = await tx.selectNoFrom(bytesOfUser(sql.val(userId)).as('bytes')).executeTakeFirstOrThrow();
  return bytes > tx.bytesPerUser + reserve;
}

/** Call it once the event is counted. A job's step is never refused, or its fund would stay held. */
export async function requireRoomForEvent(
  tx: Writer,
  fund: FundRow & { actorId: string },
  event: LoggedEvent,
) {
  if (tx.jobId || isEnding(event)) return;
  const reserve = event.type === 'receipt_added' || event.type === 'fund_created' ? 0 : RESERVE_BYTES;
  if (await isPastAllowance(tx, fund.ownerId, reserve)) throw storageFull(tx, fund.ownerId === fund.actorId);
}

export type RoomCheck = (grown: FundRow, actorId: string) => void;

/** For the writer, which reads what each owner holds as it locks their fund, and then judges with no query. */
export function withRoomCheck(tx: Writer, locked: (FundRow & { ownerBytes?: bigint })[]) {
  const elsewhere = new Map<string, bigint>();
  const funds = locked.map(({ ownerBytes = 0n, ...fund }) => {
    elsewhere.set(fund.id, ownerBytes - fund.storedBytes);
    return fund;
  });
  const requireRoom: RoomCheck = ({ id, ownerId, storedBytes }, actorId) => {
    if (tx.bytesPerUser && storedBytes + (elsewhere.get(id) ?? 0n) > tx.bytesPerUser)
      throw storageFull(tx, ownerId === actorId);
  };
  return { funds, requireRoom };
}

export const plusBytes = (bytes: number) => ({ storedBytes: sql<bigint>`"storedBytes" + ${BigInt(bytes)}` });

/** For what a fund gains or loses with no event, such as an import's file. `actorId` decides a refusal's wording. */
export async function countInFund(
  tx: Writer,
  fundId: string,
  bytes: number,
  actorId?: string,
): Promise<void> {
  const fund = await tx
    .updateTable('funds')
    .set(plusBytes(bytes))
    .where('id', '=', fundId)
    .returning('ownerId')
    .executeTakeFirst();
  if (fund && bytes > 0 && (await isPastAllowance(tx, fund.ownerId)))
    throw storageFull(tx, fund.ownerId === actorId);
}

/** For what a locked user gains or loses outside their funds. */
export async function countForUser(tx: Writer, userId: string, bytes: number): Promise<void> {
  await tx.updateTable('users').set(plusBytes(bytes)).where('id', '=', userId).execute();
  if (bytes > 0 && (await isPastAllowance(tx, userId))) throw storageFull(tx, true);
}
