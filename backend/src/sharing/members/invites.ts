import {
  ARCHIVED_DENIAL,
  INVITE_CODE_LENGTH,
  LIMITS,
  msg,
  type Fund,
  type Invite,
  type InviteInput,
  type InvitePreview,
  type Page,
  type PageQuery,
} from '@fundbook/shared';
import { loadUser, lockUser } from '../../ledger/users';
import { recordEvent } from '../../ledger/events';
import { INVITE_GUESSES, limitGuessing } from '../../common/attempts';
import { DAY_MS, instantFrom } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import { Refusal, denied } from '../../common/errors';
import { cursorNumber, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import { randomCode } from '../../common/secrets';
import type { Caller } from '../../common/services';
import {
  requirePermission,
  findMembership,
  lockFund,
  lockFundsFor,
  loadMemberFund,
} from '../../ledger/fund-access';
import { toFund } from '../../books/funds/service';
import { hasRoomForMember, requireRoomForMember, startMembership } from './roster';
import { nameOfPerson } from '../../ledger/people';
import { becomeInvitedPerson, personToInvite } from '../people/joining';

const invalidInvite = () => new Refusal('invite_invalid', msg('Invite invalid or expired'));

/** The invite, if it is open to this caller, with their present role in its fund. */
async function findUsable(tx: Reader, caller: Caller, code: string) {
  const invite = await tx
    .selectFrom('invites')
    .innerJoin('funds', 'funds.id', 'invites.fundId')
    .selectAll('invites')
    .select(['funds.name as fundName', nameOfPerson('invites.fundId', 'invites.personId').as('personName')])
    .where('code', '=', code)
    .where('expiresAt', '>', instantFrom(caller.clock))
    .executeTakeFirst();
  if (!invite) return undefined;
  const membership = await findMembership(tx, invite.fundId, caller.userId);
  // A personal invite works once. It stays, so that the member who used it can send their request again.
  if (invite.personId && invite.usedCount > 0 && membership?.leftAt !== null) return undefined;
  if (!membership?.leftAt) return { ...invite, ownRole: membership?.role };
  return invite.revision < (membership.leftAtRevision ?? 0) ? undefined : { ...invite, ownRole: undefined };
}

/** Every route that takes a code looks it up here, so that none is a way to guess without limit. */
async function guessInvite(caller: Caller, code: string, { membersOnly = false } = {}) {
  const invite = await limitGuessing(caller, INVITE_GUESSES, caller.userId, async () => {
    const found = await findUsable(caller.db.direct, caller, code);
    return membersOnly && !found?.ownRole ? undefined : found;
  });
  if (!invite) throw invalidInvite();
  return invite;
}

export function listInvites(
  caller: Caller,
  fundId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Invite>> {
  const before = readCursor(cursor, cursorNumber);
  return caller.db.read(async (tx) => {
    requirePermission('manageInvites', await loadMemberFund(tx, caller.userId, fundId));
    let open = tx
      .selectFrom('invites')
      .selectAll()
      .where('fundId', '=', fundId)
      .where('expiresAt', '>', instantFrom(caller.clock))
      .where((invite) => invite('personId', 'is', null).or('usedCount', '=', 0))
      .orderBy('revision', 'desc')
      .limit(limit + 1);
    if (before !== undefined) open = open.where('revision', '<', before);
    return toPage(await open.execute(), limit, (last) => last.revision);
  });
}

export function createInvite(
  caller: Caller,
  fundId: string,
  { role, personId }: InviteInput,
): Promise<Invite> {
  async function read(tx: Reader, code: string) {
    requirePermission('manageInvites', await loadMemberFund(tx, caller.userId, fundId));
    return tx
      .selectFrom('invites')
      .selectAll()
      .where('code', '=', code)
      .executeTakeFirstOrThrow(invalidInvite);
  }
  return createOnce(caller, read, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('invite', fund);
    await requireRoomForMember(tx, fund, caller.clock);
    await tx.deleteFrom('invites').where('fundId', '=', fundId).where('expiresAt', '<=', fund.now).execute();
    const expiresAt = instantFrom(caller.clock, LIMITS.inviteDays * DAY_MS);
    const invite = {
      code: randomCode(INVITE_CODE_LENGTH),
      fundId,
      role,
      revision: await recordEvent(tx, fund, { type: 'invite_created', role }),
      usedCount: 0,
      personId: personId ? await personToInvite(tx, fundId, personId) : null,
      expiresAt,
    };
    await tx.insertInto('invites').values(invite).execute();
    return invite.code;
  });
}

export async function previewInvite(caller: Caller, code: string): Promise<InvitePreview> {
  const found = await guessInvite(caller, code);
  const invite = { ...found, personName: found.personName || null };
  if (invite.ownRole) return { ...invite, isMember: true, obstacle: null };
  const obstacle = await caller.db.read(async (tx) => {
    const fund = await tx
      .selectFrom('funds')
      .selectAll()
      .where('id', '=', invite.fundId)
      .executeTakeFirstOrThrow(invalidInvite);
    if (fund.status === 'archived') return 'fund_archived';
    return hasRoomForMember(fund, await loadUser(tx, fund.ownerId), caller.clock) ? null : 'fund_full';
  });
  return { ...invite, isMember: false, obstacle };
}

export async function revokeInvite(caller: Caller, code: string): Promise<void> {
  const found = await findUsable(caller.db.direct, caller, code);
  // An owner can list their own codes, so naming one is no guess, and no lock-out stands in its way.
  const { fundId, role } =
    found?.ownRole === 'owner' ? found : await guessInvite(caller, code, { membersOnly: true });
  await caller.db.write(async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('manageInvites', fund);
    const { numDeletedRows } = await tx
      .deleteFrom('invites')
      .where('code', '=', code)
      .executeTakeFirstOrThrow();
    if (numDeletedRows) await recordEvent(tx, fund, { type: 'invite_revoked', role });
  });
}

export async function joinFund(caller: Caller, code: string): Promise<Fund> {
  const { fundId } = await guessInvite(caller, code);
  return caller.db.write(async (tx) => {
    await lockUser(tx, caller.userId);
    const [fund] = await lockFundsFor(tx, caller, [fundId]);
    const invite = await findUsable(tx, caller, code);
    if (!fund || !invite) throw invalidInvite();
    if (invite.ownRole) return toFund({ ...fund, role: invite.ownRole });

    if (fund.status === 'archived') throw denied(ARCHIVED_DENIAL);
    await requireRoomForMember(tx, fund, caller.clock);
    await tx
      .updateTable('invites')
      .set({ usedCount: invite.usedCount + 1 })
      .where('code', '=', code)
      .execute();
    await startMembership(tx, fund, caller.userId, invite.role);
    if (invite.personId) await becomeInvitedPerson(tx, fund, caller.userId, invite.personId);
    return toFund({ ...fund, role: invite.role });
  });
}
