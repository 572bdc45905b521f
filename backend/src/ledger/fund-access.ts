import { denialOf, type FundAction, type Role, type FundAccess } from '@fundbook/shared';
import { sql } from 'kysely';
import { instantFrom } from '../common/clock';
import { readByEach } from '../common/database/chunks';
import type { Reader, Writer } from '../common/database/database';
import type { FundRow } from '../common/database/tables';
import { preparedQuery } from '../common/database/prepared';
import { denied, notFound, type Findable } from '../common/errors';
import type { Caller } from '../common/services';
import { requireReleased } from './hold';
import { bytesOfUser } from './storage';

/** Whoever makes a change: a request's caller, or the user for whom a job works. */
export type Actor = Pick<Caller, 'userId' | 'clock'>;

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

const memberFund = preparedQuery((tx, [[userId = '', fundId = ''] = []]) =>
  fundsOf(tx, userId).where('memberships.fundId', '=', fundId),
);

/** For what a job that holds the fund leaves alone, such as its own progress. */
export async function loadMemberFundEvenIfHeld(
  tx: Reader,
  userId: string,
  fundId: string,
  thing: Findable = 'fund',
): Promise<MemberFund> {
  const [fund] = await memberFund(tx, [[userId, fundId]]);
  if (!fund) throw notFound(thing);
  return fund;
}

/** To anyone but a member a fund does not exist. `thing` is what they asked for, for the 404. */
export async function loadMemberFund(
  tx: Reader,
  userId: string,
  fundId: string,
  thing: Findable = 'fund',
): Promise<MemberFund> {
  const fund = await loadMemberFundEvenIfHeld(tx, userId, fundId, thing);
  requireReleased([fund]);
  return fund;
}

export function findMembership(tx: Reader, fundId: string, userId: string) {
  return tx
    .selectFrom('memberships')
    .selectAll()
    .where('fundId', '=', fundId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

const lockedFunds = preparedQuery(
  (tx, [ids = []], { engine, withOwnerBytes }: Pick<Writer, 'engine'> & { withOwnerBytes: boolean }) => {
    const funds = tx
      .selectFrom('funds')
      .selectAll()
      .$if(withOwnerBytes, (rows) => rows.select(bytesOfUser(sql.ref('funds.ownerId')).as('ownerBytes')))
      .where('id', 'in', ids)
      .orderBy('id');
    // On SQLite the transaction holds the whole database.
    return engine === 'postgres' ? funds.forNoKeyUpdate() : funds;
  },
);

/**
 * Every change to a fund starts here, so changes happen one after another and what is read next, such as a
 * role, holds until the commit. Lock all of a transaction's funds in one call: the fixed order prevents deadlock.
 * A held fund is refused, or left out if none of `actorIds` may know of it.
 */
export async function lockFundRows(
  tx: Writer,
  fundIds: string[],
  actorIds?: string[],
  { withOwnerBytes = false } = {},
): Promise<(FundRow & { ownerBytes?: bigint })[]> {
  const locked = await readByEach(fundIds.toSorted(), (ids) =>
    lockedFunds(tx, [ids], { engine: tx.engine, withOwnerBytes }),
  );
  const known = [];
  for (const fund of locked) {
    if (!fund.heldBy || !actorIds || (await hasAnyMember(tx, fund.id, actorIds))) known.push(fund);
  }
  return requireReleased(known, tx.jobId);
}

async function hasAnyMember(tx: Reader, fundId: string, userIds: string[]): Promise<boolean> {
  for (const userId of userIds) if ((await findMembership(tx, fundId, userId))?.leftAt === null) return true;
  return false;
}

const actedOnBy = ({ userId, clock }: Actor, fund: FundRow): LockedFund => ({
  ...fund,
  actorId: userId,
  now: instantFrom(clock),
});

export async function lockFundsFor(tx: Writer, caller: Actor, fundIds: string[]): Promise<LockedFund[]> {
  const funds = await lockFundRows(tx, fundIds);
  return funds.map((fund) => actedOnBy(caller, fund));
}

/** Locks a fund that the caller is a member of. Follow it with `requirePermission`. */
export async function lockFund(
  tx: Writer,
  caller: Actor,
  fundId: string,
  thing: Findable = 'fund',
): Promise<LockedFund & MemberFund> {
  const [fund] = await lockFundRows(tx, [fundId], [caller.userId]);
  const membership = await findMembership(tx, fundId, caller.userId);
  if (!fund || !membership || membership.leftAt) throw notFound(thing);
  return { ...actedOnBy(caller, fund), role: membership.role };
}

/** The fund that holds a thing, such as an entry. It never changes, so it is safe to read before the lock. */
export async function fundIdOf(
  tx: Reader,
  table: 'entries' | 'categories' | 'duesPlans' | 'charges' | 'budgets' | 'receipts' | 'reconciliations',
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
