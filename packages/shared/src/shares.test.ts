import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromScaled, toScaled } from './decimal';
import { sumOf, toAmount, toHundredths } from './money';
import { sharesUnder, sharesWithAmounts, splitAmounts, splitWayOf } from './shares';

const split = (amount, ...weights) => ({
  amount,
  shares: weights.map((weight, index) => ({ personId: `p${index}`, weight })),
});
const anyWeight = fc.oneof(
  fc.constantFrom('1', '2'),
  fc.bigInt(1n, 999_999_999_999_990n).map((units) => fromScaled(units, 3, 0)),
);
const anySplit = fc
  .tuple(
    fc.oneof(fc.bigInt(1n, 500n), fc.bigInt(1n, 99_999_999_999_999n)),
    fc.array(anyWeight, { minLength: 1, maxLength: 200, size: 'max' }),
  )
  .map(([cents, weights]) => split(toAmount(cents), ...weights));

test.each([
  [split('100.00', '1', '1', '1'), 'equal', '33.34 33.33 33.33'],
  [split('0.02', '1', '1', '1'), 'equal', '0.01 0.01 0.00'],
  [split('100.00', '1', '2'), 'weight', '33.33 66.67'],
  [split('100.00', '60', '40'), 'weight', '60.00 40.00'],
  [split('50.00', '12.5', '37.49', '0.01'), 'exact', '12.50 37.49 0.01'],
])('%j is split %s as %s', (entry, way, amounts) => {
  expect(splitAmounts(entry).map(toAmount).join(' ')).toBe(amounts);
  expect(splitWayOf(entry)).toBe(way);
});

test('shares add up to the amount, and each is within a cent of its exact part', () =>
  fc.assert(
    fc.property(anySplit, (entry) => {
      const [whole, parts] = [toHundredths(entry.amount), splitAmounts(entry)];
      const weights = entry.shares.map(({ weight }) => toScaled(weight, 3));
      const all = sumOf(weights);
      expect(sumOf(parts)).toBe(whole);
      const errors = parts.map((part, index) => part * all - whole * weights[index]);
      expect(errors.filter((error) => error >= all || -error >= all)).toEqual([]);
    }),
    { seed: 16 },
  ));

test('merging two people moves no cent to or from anyone else', () =>
  fc.assert(
    fc.property(anySplit, (entry) => {
      const ownIdOf = (id) => (id === 'p0' ? 'p1' : id);
      function byPerson(shares) {
        const owed = {};
        for (const { personId, amount } of sharesWithAmounts({ ...entry, shares }))
          if (amount !== '0.00')
            owed[ownIdOf(personId)] = (owed[ownIdOf(personId)] ?? 0n) + toHundredths(amount);
        return owed;
      }
      const merged = sharesUnder(ownIdOf, entry);
      expect(merged.filter(({ personId }) => ['p0', 'p1'].includes(personId)).length).toBeLessThan(2);
      expect(byPerson(merged)).toEqual(byPerson(entry.shares));
    }),
    { seed: 16 },
  ));
