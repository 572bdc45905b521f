import { denialOf, type FundAction, type Role, type FundAccess } from '@fundbook/shared';
import { sql } from 'kysely';
import { instantFrom } from '../common/clock';
import type { Reader, Writer } from '../common/database/database';
import type { FundRow } from '../common/database/tables';
import { Refusal, notFound } from '../common/errors';
import type { Caller } from '../common/services';

export type MemberFund = FundRow & { role: Role };

/** A fund whose row this transaction holds. `revision` is that of the change being made. */
export type LockedFund = FundRow & { actorId: string; now: string };

export function requirePermission(action: FundAction, access: FundAccess): void {
  const denial = denialOf(action, access);
  if (denial) throw new Refusal(denial.code, denial.message);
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
  thing = 'fund',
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
 * Every change to a fund starts here. Raising the revision locks the row, so changes happen one after another
 * and what is read next, such as a role, holds until the commit. Members' devices hear of it afterwards.
 */
export async function lockFundRow(
  tx: Writer,
  caller: Caller,
  fundId: string,
): Promise<LockedFund | undefined> {
  const fund = await tx
    .updateTable('funds')
    .set({ revision: sql`revision + 1` })
    .where('id', '=', fundId)
    .returningAll()
    .executeTakeFirst();
  if (!fund) return undefined;
  tx.announce({ type: 'fund', fundId });
  return { ...fund, actorId: caller.userId, now: instantFrom(caller.clock) };
}

/** Locks a fund that the caller is a member of. Follow it with `requirePermission`. */
export async function lockFund(
  tx: Writer,
  caller: Caller,
  fundId: string,
  thing = 'fund',
): Promise<LockedFund & MemberFund> {
  const fund = await lockFundRow(tx, caller, fundId);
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
