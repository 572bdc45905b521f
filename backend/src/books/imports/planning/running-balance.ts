import { toAmount, toHundredths, type Hundredths } from '@fundbook/shared';
import { netOfRow, type EntryFileRow } from '../reading/file-row';
import { countWhere } from '../reading/ranking';

/** Follows the file's balance through rows that are oldest first. */
function follow(rows: EntryFileRow[]) {
  const breaks: number[] = [];
  let held: Hundredths | undefined;
  for (const row of rows) {
    const expected = held === undefined || row.entry.nature === 'opening' ? held : held + netOfRow(row);
    held = row.balance === undefined ? expected : toHundredths(row.balance);
    if (expected !== undefined && expected !== held) breaks.push(row.line);
  }
  return { held, breaks };
}

/** By its dates, or by its balances if those are all of one day. */
export function runsNewestFirst(rows: EntryFileRow[]): boolean {
  const steps = (isStep: (earlier: string, later: string) => boolean) =>
    countWhere(rows, ({ entry }, index) => isStep(rows[index - 1]?.entry.date ?? entry.date, entry.date));
  const lead = steps((earlier, later) => earlier > later) - steps((earlier, later) => earlier < later);
  return lead === 0 ? follow(rows.toReversed()).breaks.length < follow(rows).breaks.length : lead > 0;
}

/** Where the file has a running balance: the one that it ends on. */
export function closingBalanceOf(oldestFirst: EntryFileRow[]) {
  const { held, breaks } = follow(oldestFirst);
  const date = oldestFirst.reduce((latest, { entry }) => (entry.date > latest ? entry.date : latest), '');
  return held === undefined ? null : { date, inFile: toAmount(held), breaksAt: breaks[0] ?? null };
}
