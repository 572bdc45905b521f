import type { Hundredths } from '@fundbook/shared';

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

/** Room for a dot or a label at the very top or bottom. */
const MARGIN = 8;
const MOST_STEPS = 3n;

/** Round values for an axis that holds these and zero, lowest first. */
export function axisTicks(values: Hundredths[]): Hundredths[] {
  const least = values.reduce((low, value) => (value < low ? value : low), 0n);
  const most = values.reduce((high, value) => (value > high ? value : high), 0n);
  if (least === most) return [0n];
  for (let power = 100n; ; power *= 10n) {
    for (const step of [power, 2n * power, 5n * power]) {
      const [below, above] = [(step - 1n - least) / step, (step - 1n + most) / step];
      if (below + above <= MOST_STEPS)
        return Array.from(
          { length: Number(below + above) + 1 },
          (_, index) => (BigInt(index) - below) * step,
        );
    }
  }
}

/** Where a value lies on an axis, from 0 at its lowest tick to 1 at its highest. */
export function along(ticks: Hundredths[], value: Hundredths): number {
  const [least = 0n, most = 0n] = [ticks[0], ticks.at(-1)];
  return Number(value - least) / (Number(most - least) || 1);
}

export const heightOf = (ticks: Hundredths[], value: Hundredths, height: number) =>
  height - MARGIN - along(ticks, value) * (height - 2 * MARGIN);

export const rule = (from: Point, to: Point, color: string): Shape => ({
  type: 'line',
  points: [from, to],
  width: 1,
  color,
});

export interface RuleColors {
  /** For zero. */
  strong: string;
  faint: string;
}

interface LineChart {
  series: { values: Hundredths[]; color: string }[];
  ticks: Hundredths[];
  chosen: number;
  rules: RuleColors;
}

/** Each point stands in the middle of an equal column, above its label. */
export function lineChartShapes(
  { series, ticks, chosen, rules }: LineChart,
  { width, height }: Size,
): Shape[] {
  const yOf = (value: Hundredths) => heightOf(ticks, value, height);
  const xOf = (index: number) => ((index + 0.5) * width) / (series[0]?.values.length ?? 1);
  return [
    ...ticks.map((tick) =>
      rule({ x: 0, y: yOf(tick) }, { x: width, y: yOf(tick) }, tick ? rules.faint : rules.strong),
    ),
    rule({ x: xOf(chosen), y: 0 }, { x: xOf(chosen), y: height }, rules.strong),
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
