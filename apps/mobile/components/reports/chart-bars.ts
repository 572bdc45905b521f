import { toHundredths, type ReportGroup, type ReportRow } from '@fundbook/shared';
import type { Shape, Size } from '@/components/charts/geometry';

const LARGEST = 6;
const LATEST = 12;
const THICKNESS = 8;
/** A small amount still shows beside a huge one. */
const SHORTEST = 2;

/** The rows that the chart has room for. Months come oldest first, and other groups largest first. */
export function charted(rows: ReportRow[], group: ReportGroup): { rows: ReportRow[]; title: string } {
  const isMonths = group === 'month';
  const shown = isMonths ? rows.slice(-LATEST) : rows.slice(0, LARGEST);
  if (shown.length === rows.length) return { rows, title: 'In and out' };
  return { rows: shown, title: isMonths ? `Latest ${LATEST}` : `Largest ${LARGEST}` };
}

/** An income bar over an expense bar for each row, from a zero line. A discount points backwards. */
export function flowBarShapes(
  rows: ReportRow[],
  colors: { income: string; expense: string; rule: string },
  { width, height }: Size,
): Shape[] {
  const bars = rows.flatMap((row, index) =>
    (['income', 'expense'] as const).map((kind, place) => ({
      value: Number(toHundredths(row[kind])),
      color: colors[kind],
      y: ((index + 0.5) * height) / rows.length + (place - 1) * THICKNESS,
    })),
  );
  const values = bars.map(({ value }) => value);
  const [least, most] = [Math.min(0, ...values), Math.max(0, ...values)];
  const scale = (width - 2 * SHORTEST) / (most - least || 1);
  const zero = SHORTEST - least * scale;
  const rule = [0, height].map((y) => ({ x: zero, y }));
  return [
    { type: 'line', points: rule, width: 1, color: colors.rule },
    ...bars
      .filter(({ value }) => value !== 0)
      .map(({ value, color, y }): Shape => {
        const length = Math.max(Math.abs(value) * scale, SHORTEST);
        const at = { x: value < 0 ? zero - length : zero, y };
        return { type: 'bar', at, width: length, height: THICKNESS, color };
      }),
  ];
}
