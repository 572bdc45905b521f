import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { lineChanges } from './line-changes';

const lines = fc.array(
  fc.record({
    product: fc.constantFrom('Bulb', 'Switch', 'Cable'),
    qty: fc.constantFrom('1', '2'),
    unitPrice: fc.constantFrom('3.00', '4.50'),
  }),
);
const texts = (list) =>
  list.flatMap((line) => (line ? `${line.product} ${line.qty} ${line.unitPrice}` : [])).sort();

test('the changes lead from one list of lines to the other, and name no line that stayed', () => {
  fc.assert(
    fc.property(lines, lines, (old, next) => {
      const changes = lineChanges(old, next);
      const [gone, come] = ['before', 'after'].map((side) => changes.map((change) => change[side]));
      expect(texts([...old, ...come])).toEqual(texts([...next, ...gone]));
      expect(texts(gone).filter((line) => texts(come).includes(line))).toEqual([]);
    }),
    { seed: 12 },
  );
});
