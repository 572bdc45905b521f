import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toHundredths } from '../money';
import { netOwed, proposePayments, settlingSteps } from './settlement';

const positionsOf = (figures) =>
  figures.map(([arrears, pocket], index) => ({ personId: `p${index}`, arrears, pocket }));
const anySum = fc.oneof(fc.bigInt(-3n, 3n), fc.bigInt(-100_000n, 100_000n));
const anyPositions = fc.array(fc.tuple(anySum, anySum), { maxLength: 9 }).map(positionsOf);

function after(positions, payments) {
  const next = structuredClone(positions);
  const of = (id) => next.find(({ personId }) => personId === id) ?? { arrears: 0n, pocket: 0n };
  for (const { as, fromId, toId, amount } of settlingSteps(positions, payments)) {
    of(fromId)[as === 'dues' ? 'arrears' : 'pocket'] -= toHundredths(amount);
    of(toId).pocket += toHundredths(amount);
  }
  return next;
}

test('the proposed payments clear everyone and leave credit alone, made together or one by one in any order', () =>
  fc.assert(
    fc.property(anyPositions, fc.nat(), (positions, turn) => {
      const payments = proposePayments(positions);
      expect(payments.length).toBeLessThanOrEqual(positions.filter(netOwed).length);
      const cleared = positions.map(({ personId, arrears }) => ({
        personId,
        arrears: arrears < 0n ? arrears : 0n,
        pocket: 0n,
      }));
      expect(after(positions, payments)).toEqual(cleared);
      const shuffled = [...payments.splice(turn % (payments.length + 1)).reverse(), ...payments];
      expect(shuffled.reduce((now, payment) => after(now, [payment]), after(positions, []))).toEqual(cleared);
    }),
    { seed: 16, numRuns: 500 },
  ));

test('equal debts and claims are paired, and making one payment leaves the others as proposed', () => {
  const owing = (...nets) => positionsOf(nets.map((net) => [0n, net]));
  expect(proposePayments(owing(30n, 50n, -50n, -30n))).toHaveLength(2);
  const positions = owing(70n, 450n, 310n, -290n, -540n);
  const payments = proposePayments(positions);
  for (const made of payments)
    expect(proposePayments(after(positions, [made]))).toEqual(
      expect.arrayContaining(payments.filter((other) => other !== made)),
    );
});
