import {
  LIMITS,
  endingDues,
  firstDayChanged,
  msg,
  withRateChanges,
  type Day,
  type DuesEvent,
  type DuesPlan,
  type DuesPlanInput,
  type DuesPlanPatch,
  type Page,
  type PageQuery,
  type PlanTerms,
  type Rate,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { ensureDuesCategory } from '../../ledger/paying-dues';
import type { Reader, Writer } from '../../common/database/database';
import { invalidField, notFound } from '../../common/errors';
import { cursorNumber, readCursor, toPage } from '../../common/paging';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { requireOpen } from '../../ledger/closing';
import { recordEvent } from '../../ledger/events';
import {
  fundIdOf,
  loadMemberFund,
  lockFund,
  requirePermission,
  type LockedFund,
} from '../../ledger/fund-access';
import { someOf } from '../../ledger/people';
import { countRows, requireLinesWithinLimit, withOwnIds } from './lines';
import { readPlans, replaceRates, toFundPlan } from './plan-rows';

const termsOf = ({ name, every, startsOn, endsOn }: PlanTerms): PlanTerms => ({
  name,
  every,
  startsOn,
  endsOn,
});

async function loadPlan(tx: Reader, fundId: string, id: string): Promise<DuesPlan> {
  const [plan] = await readPlans(tx, fundId, { ids: [id] });
  if (!plan) throw notFound('dues');
  return plan;
}

function describeRates(set: Rate[], removed: Rate[] = []): Pick<DuesEvent, 'personIds' | 'count' | 'rate'> {
  const [first] = set;
  const isOneRate =
    first &&
    removed.length === 0 &&
    set.every(({ amount, from }) => amount === first.amount && from === first.from);
  return {
    ...someOf([...set, ...removed].map(({ personId }) => personId)),
    rate: isOneRate ? { amount: first.amount, from: first.from } : null,
  };
}

function requireAllowed(fund: LockedFund, before: DuesPlan | undefined, after: DuesPlan | undefined): void {
  if (after?.endsOn && after.endsOn < after.startsOn)
    throw invalidField('endsOn', msg('The end date is before the start date'));
  const day = fund.closedThrough && firstDayChanged(before && toFundPlan(before), after && toFundPlan(after));
  if (day) requireOpen(fund, day, { because: msg('This would change the arrears of that time.') });
}

async function changePlan(tx: Writer, fund: LockedFund, before: DuesPlan, after: DuesPlan): Promise<void> {
  requireAllowed(fund, before, after);
  const [plan, previous] = [termsOf(after), termsOf(before)];
  const { set, removed } = await replaceRates(tx, before, after.rates);
  if (set.length + removed.length === 0 && isDeepStrictEqual(plan, previous)) return;
  if (after.rates.length > before.rates.length) await requireLinesWithinLimit(tx, fund.id, 'rates');
  await tx.updateTable('duesPlans').set(plan).where('id', '=', before.id).execute();
  await recordEvent(tx, fund, { type: 'dues_changed', plan, previous, ...describeRates(set, removed) });
}

export function listPlans({ db, userId }: Caller, fundId: string, query: PageQuery): Promise<Page<DuesPlan>> {
  const after = readCursor(query.cursor, cursorNumber) ?? 0;
  return db.scan(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    const plans = (await readPlans(tx, fundId)).filter(({ position }) => position > after);
    return toPage(plans, query.limit, (last) => last.position);
  });
}

export function addPlan(caller: Caller, fundId: string, input: DuesPlanInput): Promise<DuesPlan> {
  async function read(tx: Reader, id: string) {
    await loadMemberFund(tx, caller.userId, fundId);
    return loadPlan(tx, fundId, id);
  }
  return createOnce(caller, read, async (tx) => {
    const fund = await lockFund(tx, caller, fundId);
    requirePermission('changeDues', fund);
    if ((await countRows(tx, 'duesPlans', fundId)) >= LIMITS.duesPlans)
      throw invalidField(
        'name',
        msg('A fund can have at most {most} dues plans', { most: LIMITS.duesPlans }),
      );
    const plan = { ...termsOf({ ...input, endsOn: input.endsOn ?? null }), id: randomUUID(), fundId };
    const rates = await withOwnIds(tx, fundId, 'rates', input.rates);
    requireAllowed(fund, undefined, { ...plan, rates });

    await ensureDuesCategory(tx, caller, fund, input.categoryId);
    const position = await recordEvent(tx, fund, {
      type: 'dues_added',
      plan: termsOf(plan),
      previous: null,
      ...describeRates(rates),
    });
    await tx
      .insertInto('duesPlans')
      .values({ ...plan, position })
      .execute();
    await replaceRates(tx, { ...plan, rates: [] }, rates);
    await requireLinesWithinLimit(tx, fundId, 'rates');
    return plan.id;
  });
}

async function lockPlan(tx: Writer, caller: Caller, id: string) {
  const fund = await lockFund(tx, caller, await fundIdOf(tx, 'duesPlans', id), 'dues');
  requirePermission('changeDues', fund);
  return { fund, plan: await loadPlan(tx, fund.id, id) };
}

export function editPlan(caller: Caller, id: string, patch: DuesPlanPatch): Promise<DuesPlan> {
  return caller.db.write(async (tx) => {
    const { fund, plan } = await lockPlan(tx, caller, id);
    const rates = withRateChanges(
      patch.rates ? await withOwnIds(tx, fund.id, 'rates', patch.rates) : plan.rates,
      await withOwnIds(tx, fund.id, 'rateChanges', patch.rateChanges ?? []),
    );
    await changePlan(tx, fund, plan, { ...plan, ...patch, rates });
    return loadPlan(tx, fund.id, id);
  });
}

export function removePlan(caller: Caller, id: string): Promise<void> {
  return caller.db.write(async (tx) => {
    const { fund, plan } = await lockPlan(tx, caller, id);
    requireAllowed(fund, plan, undefined);
    await tx.deleteFrom('duesPlans').where('id', '=', id).execute();
    await recordEvent(tx, fund, {
      type: 'dues_deleted',
      plan: termsOf(plan),
      previous: null,
      ...describeRates([], plan.rates),
    });
  });
}

export async function endDuesOf(
  tx: Writer,
  fund: LockedFund,
  personId: string,
  from: Day,
  successorId?: string,
): Promise<void> {
  for (const plan of await readPlans(tx, fund.id, { personIds: [personId, successorId ?? personId] })) {
    const rates = withRateChanges(plan.rates, endingDues(plan.rates, personId, from, successorId));
    if (from <= (plan.endsOn ?? from)) await changePlan(tx, fund, plan, { ...plan, rates });
  }
}
