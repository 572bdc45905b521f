import { COLUMN_ROLES, readingSchema, type ColumnRole, type Columns } from '@fundbook/shared';
import * as z from 'zod';

/** How an earlier file with the same headings was read. It settles only what the next one leaves open. */
export const lessonsSchema = readingSchema
  .pick({ columns: true, dateOrder: true, decimalMark: true, placeId: true })
  .extend({
    /** Apart, since an answer for a file with no minus says nothing of one that has some. */
    positiveIs: z.partialRecord(z.enum(['signed', 'unsigned']), z.enum(['income', 'expense'])),
  })
  .partial();
export type Lessons = z.infer<typeof lessonsSchema>;

/** Lays a choice over columns. A column leaves its old role, and one form of money replaces the other. */
export function withChosenColumns(columns: Columns, chosen: Partial<Columns> = {}): Columns {
  const isNew = (role: ColumnRole) => typeof chosen[role] === 'number' && chosen[role] !== columns[role];
  const moved = COLUMN_ROLES.filter(isNew).map((role) => chosen[role]);
  const next = { ...columns, ...chosen };
  for (const role of COLUMN_ROLES) if (!isNew(role) && moved.includes(next[role])) next[role] = null;
  if (isNew('amount')) return { ...next, income: null, expense: null };
  return isNew('income') || isNew('expense') ? { ...next, amount: null } : next;
}
