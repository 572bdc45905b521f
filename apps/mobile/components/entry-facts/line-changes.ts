import type { Line } from '@fundbook/shared';

export interface LineChange {
  product: string;
  /** Absent for a line that was added. */
  before?: Line;
  /** Absent for a line that was removed. */
  after?: Line;
}

/** The line items that differ between two versions of an entry. */
export function lineChanges(before: Line[], after: Line[]): LineChange[] {
  const unmatched = [...before];
  function take(matches: (old: Line) => boolean): Line | undefined {
    const index = unmatched.findIndex(matches);
    return index < 0 ? undefined : unmatched.splice(index, 1)[0];
  }
  const changed = after
    .filter(
      ({ product, qty, unitPrice }) =>
        !take((old) => old.product === product && old.qty === qty && old.unitPrice === unitPrice),
    )
    .map((line) => ({
      product: line.product,
      before: take((old) => old.product === line.product),
      after: line,
    }));
  return [...changed, ...unmatched.map((line) => ({ product: line.product, before: line }))];
}
