import type { ProfilePatch, User } from '@fundbook/shared';
import type { Writer } from '../../common/database/database';
import { emptyWriteAheadLog } from '../../common/database/write-ahead-log';
import { Refusal } from '../../common/errors';
import { discardImages } from '../../common/media/store';
import type { Caller } from '../../common/services';
import { lockFundRow, type LockedFund } from '../../ledger/fund-access';
import { eraseFund } from '../../books/funds/service';
import { eraseListingsOf } from '../../market/listings/writes';
import { endMembership } from '../../sharing/members/roster';
import { endSessions } from '../sign-in/sessions';
import { loadUser, lockUser, toUser } from '../../ledger/users';

export async function getAccount({ db, userId, clock }: Caller): Promise<User> {
  return toUser(await loadUser(db.direct, userId), clock);
}

/** Takes every fund that shows this user's name, so that their members' devices read it again. */
async function lockFundsNaming(tx: Writer, caller: Caller): Promise<LockedFund[]> {
  const memberships = await tx
    .selectFrom('memberships')
    .select('fundId')
    .where('userId', '=', caller.userId)
    .orderBy('fundId')
    .execute();
  const funds = [];
  for (const { fundId } of memberships) funds.push(await lockFundRow(tx, caller, fundId));
  return funds.filter((fund) => fund !== undefined);
}

export function editProfile(caller: Caller, patch: ProfilePatch): Promise<User> {
  return caller.db.write(async (tx) => {
    const before = await lockUser(tx, caller.userId);
    const { displayName = before.displayName, defaultCurrency = before.defaultCurrency } = patch;
    if (displayName !== before.displayName) await lockFundsNaming(tx, caller);
    await tx
      .updateTable('users')
      .set({ displayName, defaultCurrency })
      .where('id', '=', caller.userId)
      .execute();
    tx.announce({ type: 'user', userId: caller.userId, message: { type: 'account' } });
    return toUser({ ...before, displayName, defaultCurrency }, caller.clock);
  });
}

export async function deleteAccount(caller: Caller): Promise<void> {
  const { db, userId } = caller;
  const imageKeys = await db.write(async (tx) => {
    await lockUser(tx, userId);
    const funds = await lockFundsNaming(tx, caller);
    const shared = funds.filter((fund) => fund.ownerId === userId && fund.memberCount > 1);
    if (shared.length > 0) {
      const names = shared.map(({ name }) => name).join(', ');
      throw new Refusal('transfer_required', `Transfer ownership of these funds first: ${names}.`, {
        extra: { funds: shared.map(({ id, name }) => ({ id, name })) },
      });
    }
    const keys: string[][] = [];
    for (const fund of funds) {
      if (fund.ownerId === userId) keys.push(await eraseFund(tx, fund));
      else await endMembership(tx, fund, userId);
    }
    keys.push(await eraseListingsOf(tx, userId));
    await endSessions(tx, userId);
    await tx
      .updateTable('users')
      .set({
        identifier: null,
        passwordHash: null,
        recoveryHash: null,
        displayName: null,
        premiumUntil: null,
      })
      .where('id', '=', userId)
      .execute();
    return keys.flat();
  });
  await discardImages(caller, imageKeys);
  await emptyWriteAheadLog(caller);
}
