import { FREE_PLAN, type GrantedRole } from '@fundbook/shared';
import { isPremium, loadUser } from '../../ledger/users';
import { recordEvent } from '../../ledger/events';
import type { Clock } from '../../common/clock';
import type { Writer } from '../../common/database/database';
import type { MembershipRow } from '../../common/database/tables';
import { Refusal } from '../../common/errors';
import { findMembership, updateFund, type LockedFund } from '../../ledger/fund-access';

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

/** The limit follows the owner's plan. The owner is offered an upgrade; anyone else reads that it is full. */
export async function requireRoomForMember(tx: Writer, fund: LockedFund, clock: Clock): Promise<void> {
  if (fund.memberCount < FREE_PLAN.members || isPremium(await loadUser(tx, fund.ownerId), clock)) return;
  throw fund.actorId === fund.ownerId
    ? new Refusal('plan_limit', `The free plan has room for ${FREE_PLAN.members} members in a fund.`)
    : new Refusal(
        'fund_full',
        `This fund is full: its owner's plan has room for ${FREE_PLAN.members} members.`,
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
  await updateFund(tx, fund, { memberCount: fund.memberCount + 1 });
  const type = userId === fund.actorId ? 'member_joined' : 'member_added';
  await recordEvent(tx, fund, { type, userId, role, previousRole: null });
}

/** Answers whether they were a member. */
export async function endMembership(tx: Writer, fund: LockedFund, userId: string): Promise<boolean> {
  const membership = await findMembership(tx, fund.id, userId);
  if (!membership || membership.leftAt) return false;
  const isRemoval = userId !== fund.actorId;
  await updateMembership(tx, fund.id, userId, {
    leftAt: fund.now,
    ...(isRemoval && { removedAtRevision: fund.revision + 1 }),
  });
  await updateFund(tx, fund, { memberCount: fund.memberCount - 1 });
  const type = isRemoval ? 'member_removed' : 'member_left';
  await recordEvent(tx, fund, { type, userId, role: membership.role, previousRole: null });
  return true;
}
