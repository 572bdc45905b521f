import type { Total } from '@fundbook/shared';
import Sqlite from 'better-sqlite3';
import { TOTAL_KEY } from '../../ledger/totals/kept-totals';

export const FIGURES = ['income', 'expense', 'incomeCount', 'expenseCount'] as const;

export type Figures = Pick<Total, (typeof FIGURES | typeof TOTAL_KEY)[number]>;
/** How far each kept figure lies above what the entries add up to. */
export type Difference = Pick<Total, (typeof TOTAL_KEY)[number]> & Record<(typeof FIGURES)[number], bigint>;

/**
 * Sets a fund's kept totals against recounted ones. A fund can have more totals than fit in memory, so they
 * meet in a temporary file, which SQLite removes by itself.
 */
export function openWorksheet() {
  const sheet = new Sqlite('').defaultSafeIntegers();
  sheet.exec(`create table lines (${TOTAL_KEY}, ${FIGURES}, sign)`);
  const insert = sheet.prepare('insert into lines values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const differences = sheet.prepare<[], Difference>(`
    select ${TOTAL_KEY}, ${FIGURES.map((figure) => `sum(sign * ${figure}) as ${figure}`)}
    from lines group by ${TOTAL_KEY}
    having ${FIGURES.map((figure) => `sum(sign * ${figure}) != 0`).join(' or ')}`);
  // A plain number would be stored as a float.
  const write = sheet.transaction((rows: Figures[], sign: bigint) => {
    for (const { dimension, grain, period, key, label, income, expense, incomeCount, expenseCount } of rows) {
      insert.run(
        dimension,
        grain,
        period,
        key,
        label,
        income,
        expense,
        BigInt(incomeCount),
        BigInt(expenseCount),
        sign,
      );
    }
  });

  return {
    addKept: (rows: Figures[]) => write(rows, 1n),
    addRecounted: (rows: Figures[]) => write(rows, -1n),
    differences: () => differences.iterate(),
    wipe: () => void sheet.exec('delete from lines'),
    close: () => void sheet.close(),
  };
}

export type Worksheet = ReturnType<typeof openWorksheet>;
