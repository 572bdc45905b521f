import {
  FREE_PLAN,
  LIMITS,
  msg,
  toAmount,
  type Fund,
  type FundInput,
  type FundPatch,
  type Page,
  type PageQuery,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import * as z from 'zod';
import { isPremium, lockUser } from '../../ledger/users';
import { recordEvent } from '../../ledger/events';
import { seedCategories } from '../categories/service';
import { recordOpening, seedFirstPlace } from '../../ledger/places';
import { closeBooks } from '../../ledger/closing';
import { instantFrom } from '../../common/clock';
import type { Reader, Writer } from '../../common/database/database';
import { pastCursor } from '../../common/database/expressions';
import type { FundRow, UserRow } from '../../common/database/tables';
import { Refusal, invalidField } from '../../common/errors';
import { cursorText, mapPage, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import {
  requirePermission,
  fundsOf,
  lockFund,
  updateFund,
  loadMemberFund,
  type MemberFund,
} from '../../ledger/fund-access';
import { requireReleased } from '../../ledger/hold';
import { deleteFunds, eraseFundsJob } from './erasing';
import { addPersonForUser } from '../../ledger/people';

export function toFund(fund: MemberFund): Fund {
  return { ...fund, currencyFixed: fund.currencyFixed === 1, balance: toAmount(fund.balance) };
}

const describe = ({ name, type, currency, description, status, yearStartMonth }: FundRow) => ({
  name,
  type,
  currency,
  description,
  status,
  yearStartMonth,
});

export async function hasRoomForFund(tx: Reader, caller: Caller, owner: UserRow): Promise<boolean> {
  if (isPremium(owner, caller.clock)) return true;
  const active = await tx
    .selectFrom('funds')
    .select('id')
    .where('ownerId', '=', owner.id)
    .where('status', '=', 'active')
    .limit(FREE_PLAN.funds)
    .execute();
  return active.length < FREE_PLAN.funds;
}

async function requireRoomForFund(tx: Writer, caller: Caller, owner: UserRow): Promise<void> {
  if (!(await hasRoomForFund(tx, caller, owner))) {
    throw new Refusal(
      'plan_limit',
      msg('The free plan has room for {most} active funds.', { most: FREE_PLAN.funds }),
    );
  }
}

/** Archived funds count here, or there would be no end to them. */
async function requireFewFunds(tx: Reader, { clock }: Caller, owner: UserRow): Promise<void> {
  const { count } = await tx
    .selectFrom('funds')
    .select(({ fn }) => fn.countAll<bigint>().as('count'))
    .where('ownerId', '=', owner.id)
    .where('memberCount', '>', 0)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.funds)
    throw new Refusal(
      'invalid',
      msg('You can own at most {most, number} funds. Delete one first.', { most: LIMITS.funds }),
    );
  const most = FREE_PLAN.fundsWithArchived;
  if (count >= most && !isPremium(owner, clock))
    throw new Refusal(
      'plan_limit',
      msg('The free plan has room for {most} funds, counting archived ones.', { most }),
    );
}

export async function listFunds({ db, userId }: Caller, { cursor, limit }: PageQuery): Promise<Page<Fund>> {
  const after = readCursor(cursor, z.tuple([cursorText, cursorText]));
  let funds = fundsOf(db.direct, userId)
    .orderBy('funds.createdAt')
    .orderBy('funds.id')
    .limit(limit + 1);
  if (after) funds = funds.where(pastCursor(['funds.createdAt', 'funds.id'], 'asc', after));
  return mapPage(
    toPage(requireReleased(await funds.execute()), limit, (last) => [last.createdAt, last.id]),
    toFund,
  );
}

function fundReader({ userId }: Caller) {
  return async (tx: Reader, fundId: string) => toFund(await loadMemberFund(tx, userId, fundId));
}

export const getFund = (caller: Caller, fundId: string) => fundReader(caller)(caller.db.direct, fundId);

export function createFund(caller: Caller, { opening, ...input }: FundInput): Promise<Fund> {
  const { userId, clock } = caller;
  return createOnce(caller, fundReader(caller), async (tx) => {
    const owner = await lockUser(tx, userId);
    await requireRoomForFund(tx, caller, owner);
    await requireFewFunds(tx, caller, owner);
    const id = randomUUID();
    const now = instantFrom(clock);
    await tx
      .insertInto('funds')
      .values({
        yearStartMonth: 1,
        ...input,
        id,
        ownerId: userId,
        currencyFixed: 0,
        status: 'active',
        income: 0n,
        expense: 0n,
        balance: 0n,
        revision: 0,
        memberCount: 1,
        storedBytes: 0n,
        createdAt: now,
        updatedAt: now,
      })
      .execute();
    await tx.insertInto('memberships').values({ fundId: id, userId, role: 'owner', joinedAt: now }).execute();
    await addPersonForUser(tx, id, userId);
    await seedCategories(tx, caller, id);
    await seedFirstPlace(tx, caller, id);
    const fund = await lockFund(tx, caller, id);
    await recordEvent(tx, fund, { type: 'fund_created', fund: describe(fund), previous: null });
    await recordOpening(tx, caller, { fundId: id, placeId: id }, opening);
    return id;
  });
}

export function editFund(caller: Caller, fundId: string, patch: FundPatch): Promise<Fund> {
  return createOnce(caller, fundReader(caller), async (tx) => {
    const user = await lockUser(tx, caller.userId);
    const fund = await lockFund(tx, caller, fundId);
    const isUnarchiving = fund.status === 'archived' && patch.status === 'active';
    requirePermission(isUnarchiving ? 'unarchive' : 'editFund', fund);
    if (isUnarchiving) await requireRoomForFund(tx, caller, user);

    const previous = describe(fund);
    const next = describe({ ...fund, ...patch });
    if (fund.currencyFixed && next.currency !== previous.currency) {
      throw invalidField('currency', msg('The currency is fixed once a fund has had an entry'));
    }
    if (!isDeepStrictEqual(next, previous)) {
      await updateFund(tx, fund, next);
      await recordEvent(tx, fund, { type: 'fund_changed', fund: next, previous });
    }
    if (patch.closedThrough !== undefined) await closeBooks(tx, fund, patch.closedThrough);
    return fundId;
  });
}

export async function deleteFund(caller: Caller, fundId: string): Promise<void> {
  const jobId = await caller.db.write(async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('deleteFund', fund);
    if (fund.memberCount > 1) {
      throw new Refusal(
        'fund_has_members',
        msg('A fund with other members cannot be deleted. Archive it instead.'),
      );
    }
    return deleteFunds(tx, fund.ownerId, [fund.id]);
  });
  await eraseFundsJob.advance(caller, jobId);
}
