import { denialOf, type FundAction, type Role, type FundAccess } from '@fundbook/shared';
import { instantFrom } from '../common/clock';
import { readByEach } from '../common/database/chunks';
import type { Reader, Writer } from '../common/database/database';
import type { FundRow } from '../common/database/tables';
import { denied, notFound, type Findable } from '../common/errors';
import type { Caller } from '../common/services';

export type MemberFund = FundRow & { role: Role };

/** A fund whose row this transaction holds. */
export type LockedFund = FundRow & { actorId: string; now: string };

export function requirePermission(action: FundAction, access: FundAccess): void {
  const denial = denialOf(action, access);
  if (denial) throw denied(denial);
}

export function fundsOf(tx: Reader, userId: string) {
  return tx
    .selectFrom('memberships')
    .innerJoin('funds', 'funds.id', 'memberships.fundId')
    .selectAll('funds')
    .select('memberships.role')
    .where('memberships.userId', '=', userId)
    .where('memberships.leftAt', 'is', null);
}

/** To anyone but a member a fund does not exist. `thing` is what they asked for, for the 404. */
export function loadMemberFund(
  tx: Reader,
  userId: string,
  fundId: string,
  thing: Findable = 'fund',
): Promise<MemberFund> {
  return fundsOf(tx, userId)
    .where('memberships.fundId', '=', fundId)
    .executeTakeFirstOrThrow(() => notFound(thing));
}

export function findMembership(tx: Reader, fundId: string, userId: string) {
  return tx
    .selectFrom('memberships')
    .selectAll()
    .where('fundId', '=', fundId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/**
 * Every change to a fund starts here, so changes happen one after another and what is read next, such as a
 * role, holds until the commit. Lock all of a transaction's funds in one call: the fixed order prevents deadlock.
 */
export function lockFundRows(tx: Writer, fundIds: string[]): Promise<FundRow[]> {
  return readByEach(fundIds.toSorted(), (ids) => {
    const funds = tx.selectFrom('funds').selectAll().where('id', 'in', ids).orderBy('id');
    // On SQLite the transaction holds the whole database.
    return (tx.engine === 'postgres' ? funds.forNoKeyUpdate() : funds).execute();
  });
}

export async function lockFundsFor(tx: Writer, caller: Caller, fundIds: string[]): Promise<LockedFund[]> {
  const funds = await lockFundRows(tx, fundIds);
  return funds.map((fund) => ({ ...fund, actorId: caller.userId, now: instantFrom(caller.clock) }));
}

/** Locks a fund that the caller is a member of. Follow it with `requirePermission`. */
export async function lockFund(
  tx: Writer,
  caller: Caller,
  fundId: string,
  thing: Findable = 'fund',
): Promise<LockedFund & MemberFund> {
  const [fund] = await lockFundsFor(tx, caller, [fundId]);
  const membership = await findMembership(tx, fundId, caller.userId);
  if (!fund || !membership || membership.leftAt) throw notFound(thing);
  return { ...fund, role: membership.role };
}

/** The fund that holds an entry, a category or a receipt. It never changes, so it is safe to read before the lock. */
export async function fundIdOf(
  tx: Reader,
  table: 'entries' | 'categories' | 'receipts',
  id: string,
): Promise<string> {
  const row = await tx.selectFrom(table).select('fundId').where('id', '=', id).executeTakeFirst();
  return row?.fundId ?? '';
}

export async function updateFund(tx: Writer, fund: LockedFund, changes: Partial<FundRow>): Promise<void> {
  await tx
    .updateTable('funds')
    .set({ ...changes, updatedAt: fund.now })
    .where('id', '=', fund.id)
    .execute();
  Object.assign(fund, changes, { updatedAt: fund.now });
}
