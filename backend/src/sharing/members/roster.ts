import { FREE_PLAN, msg, type GrantedRole } from '@fundbook/shared';
import { isPremium, loadUser } from '../../ledger/users';
import { recordEvent } from '../../ledger/events';
import type { Clock } from '../../common/clock';
import type { Writer } from '../../common/database/database';
import type { FundRow, MembershipRow, UserRow } from '../../common/database/tables';
import { Refusal } from '../../common/errors';
import { findMembership, updateFund, type LockedFund } from '../../ledger/fund-access';
import { becomeOwnPerson } from '../people/joining';

export async function updateMembership(
  tx: Writer,
  fundId: string,
  userId: string,
  changes: Partial<MembershipRow>,
) {
  await tx
    .updateTable('memberships')
    .set(changes)
    .where('fundId', '=', fundId)
    .where('userId', '=', userId)
    .execute();
}

/** The limit follows the owner's plan. */
export const hasRoomForMember = ({ memberCount }: FundRow, owner: UserRow, clock: Clock): boolean =>
  memberCount < FREE_PLAN.members || isPremium(owner, clock);

/** The owner is offered an upgrade; anyone else reads that the fund is full. */
export async function requireRoomForMember(tx: Writer, fund: LockedFund, clock: Clock): Promise<void> {
  if (hasRoomForMember(fund, await loadUser(tx, fund.ownerId), clock)) return;
  const most = FREE_PLAN.members;
  throw fund.actorId === fund.ownerId
    ? new Refusal('plan_limit', msg('The free plan has room for {most} members in a fund.', { most }))
    : new Refusal(
        'fund_full',
        msg('This fund is full: its owner’s plan has room for {most} members.', { most }),
      );
}

export async function startMembership(
  tx: Writer,
  fund: LockedFund,
  userId: string,
  role: GrantedRole,
): Promise<void> {
  const current = { role, joinedAt: fund.now, leftAt: null };
  await tx
    .insertInto('memberships')
    .values({ fundId: fund.id, userId, ...current })
    .onConflict((conflict) => conflict.columns(['fundId', 'userId']).doUpdateSet(current))
    .execute();
  await becomeOwnPerson(tx, fund.id, userId);
  await updateFund(tx, fund, { memberCount: fund.memberCount + 1 });
  const type = userId === fund.actorId ? 'member_joined' : 'member_added';
  await recordEvent(tx, fund, { type, userId, role, previousRole: null });
}

/** Answers whether they were a member. */
export async function endMembership(tx: Writer, fund: LockedFund, userId: string): Promise<boolean> {
  const membership = await findMembership(tx, fund.id, userId);
  if (!membership || membership.leftAt) return false;
  const type = userId === fund.actorId ? 'member_left' : 'member_removed';
  const leftAtRevision = await recordEvent(tx, fund, {
    type,
    userId,
    role: membership.role,
    previousRole: null,
  });
  await updateMembership(tx, fund.id, userId, { leftAt: fund.now, leftAtRevision });
  await updateFund(tx, fund, { memberCount: fund.memberCount - 1 });
  return true;
}
