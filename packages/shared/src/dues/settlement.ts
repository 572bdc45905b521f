import { sumOf, toAmount, toHundredths, type Hundredths } from '../money';
import type { SettlementPayment } from '../schemas/settlement';

/** Where one person stands with a fund on some day. */
export interface Position {
  personId: string;
  arrears: Hundredths;
  pocket: Hundredths;
}

const atLeastZero = (value: bigint) => (value > 0n ? value : 0n);
const lesser = (a: bigint, b: bigint) => (a < b ? a : b);

/** What someone must pay to be settled. Below zero they are owed. Credit is left alone. */
export const netOwed = ({ arrears, pocket }: Omit<Position, 'personId'>): Hundredths =>
  atLeastZero(arrears) + pocket;

export const isSettled = ({ arrears, pocket }: Position): boolean => arrears <= 0n && pocket === 0n;

interface Party {
  id: string | null;
  left: Hundredths;
}

/**
 * Payments that settle everyone, at most one for each person. Equal debts and claims are paired. The rest are met in
 * the order of their ids, not of their size, so that making one payment does not reshuffle the others.
 */
export function proposePayments(positions: Position[]): SettlementPayment[] {
  const people = [...positions]
    .sort((a, b) => (a.personId < b.personId ? -1 : 1))
    .map((position) => ({ id: position.personId, net: netOwed(position) }));
  const all = [...people, { id: null, net: -sumOf(people.map(({ net }) => net)) }];
  const side = (sign: bigint) =>
    all.map(({ id, net }): Party => ({ id, left: net * sign })).filter(({ left }) => left > 0n);
  const [payers, payees] = [side(1n), side(-1n)];

  const payments: SettlementPayment[] = [];
  function pay(from: Party, to: Party) {
    const amount = lesser(from.left, to.left);
    from.left -= amount;
    to.left -= amount;
    if (amount > 0n) payments.push({ fromId: from.id, toId: to.id, amount: toAmount(amount) });
  }
  const byClaim = new Map<Hundredths, Party[]>(payees.map(({ left }) => [left, []]));
  for (const payee of payees) byClaim.get(payee.left)?.push(payee);
  for (const payer of payers) {
    const match = byClaim.get(payer.left)?.shift();
    if (match) pay(payer, match);
  }
  for (const payer of payers) {
    while (payer.left > 0n && payees[0]) {
      pay(payer, payees[0]);
      if (payees[0].left === 0n) payees.shift();
    }
  }
  return payments;
}

/** One entry of a settlement: dues that `fromId` pays into the pocket of `toId`, or a move between their pockets. */
export interface SettlingStep extends SettlementPayment {
  as: 'dues' | 'move';
}

/** A payment for more than this person owes, or is owed. */
export interface Overpayment {
  index: number;
  personId: string;
  isPayer: boolean;
  most: Hundredths;
}

/**
 * How payments are recorded. Each covers its payer's arrears first, and the rest is the fund's money changing hands.
 * Whoever is then square has paid what is left of their arrears out of their own pocket, which is recorded too.
 */
export function settlingSteps(
  positions: Position[],
  payments: SettlementPayment[],
): SettlingStep[] | Overpayment {
  const now = new Map<string | null, Position>(
    positions.map((position) => [position.personId, { ...position }]),
  );
  const steps: SettlingStep[] = [];
  function record(
    as: SettlingStep['as'],
    { fromId, toId }: Omit<SettlementPayment, 'amount'>,
    amount: Hundredths,
  ) {
    if (amount <= 0n) return;
    steps.push({ as, fromId, toId, amount: toAmount(amount) });
    const [from, to] = [now.get(fromId), now.get(toId)];
    if (from) from[as === 'dues' ? 'arrears' : 'pocket'] -= amount;
    if (to) to.pocket += amount;
  }

  for (const [index, payment] of payments.entries()) {
    const [from, to, amount] = [now.get(payment.fromId), now.get(payment.toId), toHundredths(payment.amount)];
    for (const party of [from, to]) {
      if (!party) continue;
      const isPayer = party === from;
      const most = atLeastZero(isPayer ? netOwed(party) : -netOwed(party));
      if (amount > most) return { index, personId: party.personId, isPayer, most };
    }
    const dues = lesser(amount, atLeastZero(from?.arrears ?? 0n));
    record('dues', payment, dues);
    record('move', payment, amount - dues);
  }
  for (const [id, position] of now)
    if (netOwed(position) === 0n) record('dues', { fromId: id, toId: id }, position.arrears);
  return steps;
}
