import { expect, test } from 'vitest';
import { lineChartShapes } from './geometry';

/** The height of the zero line, then of each point, on a chart whose drawn part runs from 8 to 108. */
function heights(values) {
  const [zeroLine, , line] = lineChartShapes(
    { series: [{ values, color: 'green' }], chosen: 0, ruleColor: 'grey' },
    { width: 300, height: 116 },
  );
  return [zeroLine.points[0].y, line.points.map(({ y }) => y)];
}

test.each([
  ['all zeros', [0n, 0n, 0n], [108, [108, 108, 108]]],
  ['one month', [0n, 0n, 5n], [108, [108, 108, 8]]],
  ['both signs', [-100n, 0n, 300n], [83, [108, 83, 8]]],
  ['only negatives', [-200n, -100n], [8, [108, 58]]],
  ['huge values', [9n * 10n ** 18n, 45n * 10n ** 17n], [108, [8, 58]]],
])('%s fit the chart, with zero in its place', (_name, values, expected) => {
  expect(heights(values)).toEqual(expected);
});
