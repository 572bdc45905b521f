import { readTable } from '../../cells/file';
import { interpret } from '../interpret';

/** A file as a fund in euros reads it, in short lines. */
export async function readFile(file, chosen = {}) {
  const fund = { currency: 'EUR', people: new Set(), today: '2027-01-06', lessonsFor: async () => ({}) };
  const { rows, doubts } = await interpret(await readTable(Buffer.from(file), chosen), { ...fund, chosen });
  return {
    rows,
    doubts: doubts.map(({ type }) => type),
    faults: rows.flatMap(({ line, status, reason }) =>
      status === 'unreadable' ? `${line} ${reason.code}` : [],
    ),
    entries: rows.flatMap(({ entry }) =>
      entry
        ? `${entry.date} ${entry.kind === 'income' ? '+' : '-'}${entry.amount} ${entry.beneficiary ?? ''}`.trim()
        : [],
    ),
  };
}
