import {
  NO_FLOW,
  msg,
  toAmount,
  type Candidate,
  type Flow,
  type GrantedRole,
  type Member,
  type MemberInput,
  type MemberListQuery,
  type Page,
  type PageQuery,
} from '@fundbook/shared';
import * as z from 'zod';
import { nameOfUser, lockUser } from '../../ledger/users';
import { recordEvent } from '../../ledger/events';
import type { Reader } from '../../common/database/database';
import { pastCursor } from '../../common/database/expressions';
import type { MembershipRow } from '../../common/database/tables';
import { Refusal, notFound } from '../../common/errors';
import { cursorText, mapPage, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { requirePermission, findMembership, lockFund, loadMemberFund } from '../../ledger/fund-access';
import { sumsThrough } from '../../ledger/totals/kept-totals';
import { requireRoomForMember, endMembership, startMembership, updateMembership } from './roster';

export function selectMembers(tx: Reader, fundId: string) {
  return tx
    .selectFrom('memberships')
    .selectAll()
    .select(nameOfUser('memberships.userId').as('displayName'))
    .select((member) =>
      member
        .selectFrom('people')
        .select('mergedInto')
        .where('people.fundId', '=', fundId)
        .whereRef('people.id', '=', 'memberships.userId')
        .as('mergedInto'),
    )
    .where('fundId', '=', fundId);
}

function toMember(
  row: MembershipRow & { displayName: string; mergedInto: string | null },
  paid: Map<string, Flow>,
): Member {
  const { income, expense } = paid.get(row.mergedInto ?? row.userId) ?? NO_FLOW;
  return { ...row, paidIn: toAmount(income), paidOut: toAmount(expense) };
}

export async function loadMember(tx: Reader, fundId: string, userId: string): Promise<Member> {
  const row = await selectMembers(tx, fundId)
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .executeTakeFirstOrThrow(() => notFound('member'));
  return toMember(row, await sumsThrough(tx, fundId, 'member', {}));
}

export function listMembers(
  { db, userId }: Caller,
  fundId: string,
  query: MemberListQuery,
): Promise<Page<Member>> {
  const after = readCursor(query.cursor, z.tuple([cursorText, cursorText]));
  return db.read(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    let rows = selectMembers(tx, fundId)
      .where('leftAt', query.former ? 'is not' : 'is', null)
      .orderBy('joinedAt')
      .orderBy('userId')
      .limit(query.limit + 1);
    if (after) rows = rows.where(pastCursor(['joinedAt', 'userId'], 'asc', after));
    const paid = await sumsThrough(tx, fundId, 'member', {});
    const page = toPage(await rows.execute(), query.limit, (last) => [last.joinedAt, last.userId]);
    return mapPage(page, (row) => toMember(row, paid));
  });
}

/** People who share another fund with the owner and have never been in this one. Leaving is final for this route. */
function selectCandidates(tx: Reader, ownerId: string, fundId: string) {
  return tx
    .selectFrom('memberships as mine')
    .innerJoin('memberships as theirs', 'theirs.fundId', 'mine.fundId')
    .innerJoin('funds', 'funds.id', 'mine.fundId')
    .select((row) => [
      'theirs.userId',
      nameOfUser('theirs.userId').as('displayName'),
      row.fn.min('funds.name').as('fundName'),
    ])
    .where('mine.userId', '=', ownerId)
    .where('mine.leftAt', 'is', null)
    .where('theirs.leftAt', 'is', null)
    .where(
      'theirs.userId',
      'not in',
      tx.selectFrom('memberships').select('userId').where('fundId', '=', fundId),
    )
    .groupBy('theirs.userId');
}

export function listCandidates(
  { db, userId }: Caller,
  fundId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Candidate>> {
  const after = readCursor(cursor, cursorText) ?? '';
  return db.read(async (tx) => {
    requirePermission('invite', await loadMemberFund(tx, userId, fundId));
    const rows = await selectCandidates(tx, userId, fundId)
      .where('theirs.userId', '>', after)
      .orderBy('theirs.userId')
      .limit(limit + 1)
      .execute();
    return toPage(rows, limit, (last) => last.userId);
  });
}

export function addMember(caller: Caller, fundId: string, { userId, role }: MemberInput): Promise<Member> {
  async function read(tx: Reader) {
    await loadMemberFund(tx, caller.userId, fundId);
    return loadMember(tx, fundId, userId);
  }
  return createOnce(caller, read, async (tx) => {
    // Checked before anything about the person, who is then locked before the fund as everywhere else.
    requirePermission('invite', await loadMemberFund(tx, caller.userId, fundId));
    await lockUser(tx, userId, () => notFound('person'));
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('invite', fund);
    if ((await findMembership(tx, fundId, userId))?.leftAt === null) {
      throw new Refusal('taken', msg('This person is already a member.'));
    }
    await selectCandidates(tx, caller.userId, fundId)
      .where('theirs.userId', '=', userId)
      .executeTakeFirstOrThrow(() => notFound('person'));
    await requireRoomForMember(tx, fund, caller.clock);
    await startMembership(tx, fund, userId, role);
    return userId;
  });
}

export function changeRole(
  caller: Caller,
  fundId: string,
  userId: string,
  role: GrantedRole,
): Promise<Member> {
  return caller.db.write(async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('changeRole', fund);
    const member = await loadMember(tx, fundId, userId);
    if (member.role === 'owner') {
      throw new Refusal(
        'transfer_required',
        msg('A fund needs an owner. Transfer ownership to change your own role.'),
      );
    }
    if (member.role !== role) {
      await updateMembership(tx, fundId, userId, { role });
      await recordEvent(tx, fund, { type: 'role_changed', userId, role, previousRole: member.role });
    }
    return { ...member, role };
  });
}

/** Removing oneself is leaving. */
export function removeMember(caller: Caller, fundId: string, userId: string): Promise<void> {
  return caller.db.write(async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission(userId === caller.userId ? 'leave' : 'removeMember', fund);
    if (userId === fund.ownerId) {
      throw new Refusal(
        'transfer_required',
        fund.memberCount > 1
          ? msg('The owner cannot leave. Transfer ownership to another member first.')
          : msg('The owner cannot leave. Delete the fund instead.'),
      );
    }
    if (!(await endMembership(tx, fund, userId))) throw notFound('member');
  });
}
