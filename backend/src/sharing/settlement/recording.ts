import {
  displayMoney,
  inLanguage,
  msg,
  personFinder,
  settlingSteps,
  shiftDay,
  shownName,
  t,
  type FundPerson,
  type Overpayment,
  type Settlement,
  type SettlementInput,
  type SettlementPayment,
  type SettlingStep,
} from '@fundbook/shared';
import { sql } from 'kysely';
import type { Reader, Writer } from '../../common/database/database';
import { Refusal, invalidField } from '../../common/errors';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { requireOpen } from '../../ledger/closing';
import { eventAt, readEvent, recordEvent } from '../../ledger/events';
import { loadMemberFund, lockFund, requirePermission } from '../../ledger/fund-access';
import { ensureDuesCategory } from '../../ledger/paying-dues';
import { readPeople } from '../../ledger/people';
import { readFundPlaces } from '../../ledger/places';
import { moveChange, type EntryChange } from '../../ledger/writer/changes';
import { writeWithin } from '../../ledger/writer/writer';
import { readPositions } from './proposal';

const RECENT_SETTLEMENTS = 50;

function withOwnIds(people: FundPerson[], payments: SettlementPayment[]): SettlementPayment[] {
  return payments.map((payment, index) => {
    function ownId(side: 'fromId' | 'toId') {
      const id = payment[side] && personFinder(people)(payment[side])?.id;
      if (id === undefined)
        throw invalidField(`payments.${index}.${side}`, msg('Choose a person in this fund'));
      return id;
    }
    const [fromId, toId] = [ownId('fromId'), ownId('toId')];
    if (fromId === toId) throw invalidField(`payments.${index}.toId`, msg('Choose someone else'));
    return { fromId, toId, amount: payment.amount };
  });
}

/** Payer and payee may both record a payment. One dated tomorrow, from a time zone ahead, is not in today's proposal either. */
async function requireUnrecorded(
  tx: Reader,
  fundId: string,
  { payments, revision = Infinity, date, today = date }: SettlementInput,
) {
  const recent = await tx
    .selectFrom('events')
    .selectAll()
    .where('fundId', '=', fundId)
    // Written out, so that the partial index applies.
    .where('type', '=', sql.lit('settlement_recorded'))
    .orderBy('revision', 'desc')
    .limit(RECENT_SETTLEMENTS)
    .execute();
  const unseen = recent.flatMap((row) => {
    const event = readEvent(row);
    return 'payments' in event && (row.revision > revision || event.date === shiftDay(today, 1))
      ? event.payments
      : [];
  });
  const pairOf = ({ fromId, toId }: SettlementPayment) => `${fromId} ${toId}`;
  const pairs = new Set(unseen.map(pairOf));
  if (payments.some((payment) => pairs.has(pairOf(payment))))
    throw new Refusal(
      'taken',
      msg('Someone has just recorded a payment between the same people. Nothing was recorded twice.'),
    );
}

function tooMuch({ index, personId, isPayer, most }: Overpayment, people: FundPerson[]): Refusal {
  const [name, amount] = [
    () => shownName(personFinder(people)(personId)?.name ?? ''),
    () => displayMoney(most),
  ];
  return invalidField(
    `payments.${index}.amount`,
    isPayer
      ? msg('This is more than {name} owes, which is {amount}.', { name, amount })
      : msg('This is more than {name} is owed, which is {amount}.', { name, amount }),
  );
}

/** Answers the revision of its line in Activity, or 0 if there was nothing to record. */
async function record(tx: Writer, caller: Caller, fundId: string, input: SettlementInput): Promise<number> {
  const { date, today = date, beforeOpening } = input;
  const fund = await lockFund(tx, caller, fundId);
  requirePermission('addEntry', fund);
  requireOpen(fund, date, { field: 'date' });
  const place = (await readFundPlaces(tx, fundId)).find(({ id, retired }) =>
    input.placeId ? id === input.placeId : !retired,
  );
  if (!place) throw invalidField('placeId', msg('Choose a place of this fund'));
  const people = await readPeople(tx, fundId);
  const payments = withOwnIds(people, input.payments);
  await requireUnrecorded(tx, fundId, { ...input, payments });
  const steps = settlingSteps(await readPositions(tx, fundId, people, today), payments);
  if (!Array.isArray(steps)) throw tooMuch(steps, people);
  if (steps.length === 0) return 0;

  const categoryId = steps.some(({ as }) => as === 'dues')
    ? await ensureDuesCategory(tx, caller, fund)
    : null;
  const since = fund.revision;
  const end = (personId: string | null) => ({ fundId, placeId: personId ?? place.id });
  function changeOf({ as, fromId, toId, amount }: SettlingStep): EntryChange {
    const note = inLanguage(caller.language, () => (fromId === toId ? t('Own share') : t('Settling up')));
    const terms = { amount, date, note, beforeOpening };
    if (as === 'move') return moveChange({ ...terms, from: end(fromId), to: end(toId) });
    return {
      type: 'entry_added',
      fundId,
      input: { ...terms, kind: 'income', categoryId, memberId: fromId, placeId: end(toId).placeId },
    };
  }
  await writeWithin(tx, { caller, changes: steps.map(changeOf) });
  return recordEvent(tx, fund, { type: 'settlement_recorded', date, payments, since });
}

export function recordSettlement(
  caller: Caller,
  fundId: string,
  input: SettlementInput,
): Promise<Settlement> {
  async function read(tx: Reader, id: string): Promise<Settlement> {
    await loadMemberFund(tx, caller.userId, fundId);
    const revision = Number(id);
    const event = await eventAt(tx, fundId, revision);
    return { payments: event && 'payments' in event ? event.payments : [], revision };
  }
  return createOnce(caller, read, async (tx) => String(await record(tx, caller, fundId, input)));
}
