import { msg, type Fund, type TransferOutlook } from '@fundbook/shared';
import { getFund, hasRoomForFund } from '../../books/funds/service';
import { Refusal, invalidField } from '../../common/errors';
import { changeOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { recordEvent } from '../../ledger/events';
import { loadMemberFund, lockFund, requirePermission, updateFund } from '../../ledger/fund-access';
import { isPastAllowance } from '../../ledger/storage';
import { loadUser } from '../../ledger/users';
import { hasRoomForMember, updateMembership } from './roster';
import { loadMember } from './service';

/** No plan's limit stops a transfer, so the owner is told beforehand which of the heir's it would meet. */
export function previewTransfer(caller: Caller, fundId: string, userId: string): Promise<TransferOutlook> {
  return caller.db.read(async (tx) => {
    const fund = await loadMemberFund(tx, caller.userId, fundId);
    requirePermission('transfer', fund);
    await loadMember(tx, fundId, userId);
    const heir = await loadUser(tx, userId);
    return {
      pastMemberLimit: !hasRoomForMember(fund, heir, caller.clock),
      pastFundLimit: fund.status === 'active' && !(await hasRoomForFund(tx, caller, heir)),
    };
  });
}

export async function transferOwnership(caller: Caller, fundId: string, userId: string): Promise<Fund> {
  await changeOnce(caller, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('transfer', fund);
    if (userId === caller.userId) throw invalidField('userId', msg('You already own this fund'));
    const heir = await loadMember(tx, fundId, userId);
    await updateMembership(tx, fundId, caller.userId, { role: 'editor' });
    await updateMembership(tx, fundId, userId, { role: 'owner' });
    await updateFund(tx, fund, { ownerId: userId });
    // It would stop the heir's own funds too.
    if (await isPastAllowance(tx, userId))
      throw new Refusal('storage_full', msg('This member’s storage has no room for this fund.'));
    // The former owner knows these codes, and could go on letting people in.
    await tx.deleteFrom('invites').where('fundId', '=', fundId).execute();
    await recordEvent(tx, fund, {
      type: 'ownership_transferred',
      userId,
      role: 'owner',
      previousRole: heir.role,
    });
  });
  return getFund(caller, fundId);
}
