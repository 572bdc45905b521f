import * as z from 'zod';
import { msg } from '../language';
import { LIMITS } from '../limits';
import { balanceField, dayField, idField, instantSchema, moneySchema, pageQuery } from './fields';

export const reconciliationSchema = z.object({
  id: z.string(),
  fundId: z.string(),
  placeId: z.string(),
  /** The statement's date and balance. */
  date: z.string(),
  balance: moneySchema,
  entryCount: z.int(),
  authorId: z.string(),
  createdAt: instantSchema,
});

export const reconciliationInput = z.object({
  placeId: idField,
  date: dayField,
  balance: balanceField,
  entryIds: z.array(idField, { error: msg('Required') }).max(LIMITS.reconciledAtOnce, {
    error: msg('Reconcile at most {most, number} entries at once. Start with an earlier statement.', {
      most: LIMITS.reconciledAtOnce,
    }),
  }),
  adjust: z.boolean().optional().meta({ description: 'Records a difference as an adjusting entry' }),
});

export const reconciliationQuery = pageQuery.extend({ placeId: idField.optional() });

export const reconciliationEventSchema = z.object({
  type: z.enum(['reconciliation_added', 'reconciliation_undone']),
  reconciliation: reconciliationSchema.pick({ placeId: true, date: true, balance: true, entryCount: true }),
});

export const closingEventSchema = z.object({
  type: z.enum(['books_closed', 'books_reopened']),
  closedThrough: z.string().nullable(),
  wasClosedThrough: z.string().nullable(),
});

export type Reconciliation = z.infer<typeof reconciliationSchema>;
export type ReconciliationInput = z.output<typeof reconciliationInput>;
export type ReconciliationQuery = z.output<typeof reconciliationQuery>;
