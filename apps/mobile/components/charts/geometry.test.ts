import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { axisTicks, lineChartShapes } from './geometry';

/** The height of the zero line, then of each point, on a chart whose drawn part runs from 8 to 128. */
function heights(values) {
  const shapes = lineChartShapes(
    {
      series: [{ values, color: 'green' }],
      ticks: axisTicks(values),
      chosen: 0,
      rules: { strong: 'grey', faint: 'silver' },
    },
    { width: 300, height: 136 },
  );
  const heightsIn = (color) =>
    shapes.find((shape) => shape.color === color).points.map(({ y }) => Math.round(y));
  return [heightsIn('grey')[0], heightsIn('green')];
}

test.each([
  ['all zeros', [0n, 0n, 0n], [128, [128, 128, 128]]],
  ['one month', [0n, 0n, 50n], [128, [128, 128, 68]]],
  ['both signs', [-100n, 0n, 200n], [88, [128, 88, 8]]],
  ['only negatives', [-200n, -100n], [8, [128, 68]]],
  ['huge values', [10n ** 19n, 5n * 10n ** 18n], [128, [8, 68]]],
])('%s fit the chart, with zero in its place', (_name, values, expected) => {
  expect(heights(values)).toEqual(expected);
});

test('an axis has a few round ticks, and holds zero and every value', () => {
  expect(axisTicks([495_000n])).toEqual([0n, 200_000n, 400_000n, 600_000n]);
  const amounts = fc.array(fc.bigInt({ min: -(10n ** 20n), max: 10n ** 20n }));
  fc.assert(
    fc.property(amounts, (values) => {
      const ticks = axisTicks(values);
      expect(ticks).toContain(0n);
      expect(ticks.length).toBeLessThanOrEqual(4);
      expect(values.filter((value) => value < ticks[0] || value > ticks.at(-1))).toEqual([]);
    }),
    { seed: 1 },
  );
});
