import { isolated, msg, t, type ProfilePatch, type User } from '@fundbook/shared';
import type { Writer } from '../../common/database/database';
import { Refusal } from '../../common/errors';
import type { Caller } from '../../common/services';
import { recordEvent } from '../../ledger/events';
import { lockFundsFor, type LockedFund } from '../../ledger/fund-access';
import { bytesOf, countForUser } from '../../ledger/storage';
import { deleteFunds, eraseFundsJob } from '../../books/funds/erasing';
import { eraseListingsOf } from '../../market/listings/deletion';
import { indexListings } from '../../market/listings/search-text';
import { endMembership } from '../../sharing/members/roster';
import { endSessions } from '../sign-in/sessions';
import { loadUser, lockUser, toUser } from '../../ledger/users';
import { forgetNamesOf } from '../../sharing/people/rows';

export async function getAccount({ db, userId, clock }: Caller): Promise<User> {
  return toUser(await loadUser(db.direct, userId), clock);
}

/** Locks every fund that shows this user's name. */
async function lockFundsNaming(tx: Writer, caller: Caller): Promise<LockedFund[]> {
  const memberships = await tx
    .selectFrom('memberships')
    .select('fundId')
    .where('userId', '=', caller.userId)
    .execute();
  return lockFundsFor(
    tx,
    caller,
    memberships.map(({ fundId }) => fundId),
  );
}

export function editProfile(caller: Caller, patch: ProfilePatch): Promise<User> {
  return caller.db.write(async (tx) => {
    const before = await lockUser(tx, caller.userId);
    const { displayName = before.displayName, defaultCurrency = before.defaultCurrency } = patch;
    if (displayName !== before.displayName) {
      const funds = await lockFundsNaming(tx, caller);
      // No fund refuses these events, so it is their author who needs the room.
      await countForUser(tx, caller.userId, funds.length * bytesOf());
      for (const fund of funds) await recordEvent(tx, fund, { type: 'member_renamed' });
    }
    await tx
      .updateTable('users')
      .set({ displayName, defaultCurrency })
      .where('id', '=', caller.userId)
      .execute();
    if (displayName !== before.displayName) await indexListings(tx, 'providerId', [caller.userId]);
    tx.announce({ type: 'user', userId: caller.userId, message: { type: 'account' } });
    return toUser({ ...before, displayName, defaultCurrency }, caller.clock);
  });
}

export async function deleteAccount(caller: Caller): Promise<void> {
  const { db, userId } = caller;
  const jobId = await db.write(async (tx) => {
    await lockUser(tx, userId);
    const funds = await lockFundsNaming(tx, caller);
    const shared = funds.filter((fund) => fund.ownerId === userId && fund.memberCount > 1);
    if (shared.length > 0) {
      const names = () => shared.map(({ name }) => isolated(name)).join(t(', |between the items of a list'));
      throw new Refusal(
        'transfer_required',
        msg('Transfer ownership of these funds first: {names}.', { names }),
        {
          extra: { funds: shared.map(({ id, name }) => ({ id, name })) },
        },
      );
    }
    for (const fund of funds.filter(({ ownerId }) => ownerId !== userId)) {
      await forgetNamesOf(tx, fund.id, userId);
      if (!(await endMembership(tx, fund, userId))) await recordEvent(tx, fund, { type: 'member_renamed' });
    }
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
    const own = funds.flatMap(({ id, ownerId }) => (ownerId === userId ? id : []));
    return deleteFunds(tx, userId, own, await eraseListingsOf(tx, caller));
  });
  await eraseFundsJob.advance(caller, jobId);
}
