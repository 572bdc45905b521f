export interface Point {
  x: number;
  y: number;
}

/** What a chart draws, in points from its top corner. Only here does money become a float. */
export type Shape = { color: string } & (
  | { type: 'line'; points: Point[]; width: number }
  | { type: 'dot'; at: Point; radius: number }
  | { type: 'bar'; at: Point; width: number; height: number }
);

export interface Size {
  width: number;
  height: number;
}

/** Room for a dot at the very top or bottom. */
const MARGIN = 8;

/** Maps values to heights so that they all fit, and zero does too. With only zeros, zero is the floor. */
function verticalScale(values: bigint[], height: number): (value: bigint) => number {
  const numbers = values.map(Number);
  const [least, most] = [Math.min(0, ...numbers), Math.max(0, ...numbers)];
  return (value) => height - MARGIN - ((Number(value) - least) / (most - least || 1)) * (height - 2 * MARGIN);
}

interface LineChart {
  series: { values: bigint[]; color: string }[];
  chosen: number;
  ruleColor: string;
}

/** Each point stands in the middle of an equal column, above its label. */
export function lineChartShapes({ series, chosen, ruleColor }: LineChart, { width, height }: Size): Shape[] {
  const yOf = verticalScale(
    series.flatMap(({ values }) => values),
    height,
  );
  const xOf = (index: number) => ((index + 0.5) * width) / (series[0]?.values.length ?? 1);
  const rule = (from: Point, to: Point): Shape => ({
    type: 'line',
    points: [from, to],
    width: 1,
    color: ruleColor,
  });
  return [
    rule({ x: 0, y: yOf(0n) }, { x: width, y: yOf(0n) }),
    rule({ x: xOf(chosen), y: 0 }, { x: xOf(chosen), y: height }),
    ...series.flatMap(({ values, color }): Shape[] => {
      const points = values.map((value, index) => ({ x: xOf(index), y: yOf(value) }));
      const dots = points.map((at, index): Shape => ({
        type: 'dot',
        at,
        radius: index === chosen ? 5 : 3,
        color,
      }));
      return [{ type: 'line', points, width: 2, color }, ...dots];
    }),
  ];
}
