import {
  importOutcomeSchema,
  importSchema,
  readingSchema,
  runningBalanceSchema,
  type ReadingPatch,
} from '@fundbook/shared';
import * as z from 'zod';
import { doubtSchema } from '../reading/doubts';
import { isNew, type EntryFileRow, type FileRow } from '../reading/file-row';
import { lessonsSchema } from '../reading/choices';
import { earlierSchema } from './openings';

const namedSchema = z.object({ id: z.string(), name: z.string() });

const makesSchema = z.object({
  categories: z.array(namedSchema.extend({ kind: z.enum(['income', 'expense', 'both']) })),
  people: z.array(namedSchema),
  places: z.array(namedSchema),
});
export type Makes = z.infer<typeof makesSchema>;

/** All that an import would do, but for its rows. It is stored, so give a new field a default. */
export const planSchema = importOutcomeSchema.extend({
  reading: readingSchema,
  doubts: z.array(doubtSchema),
  lessons: lessonsSchema,
  makes: makesSchema,
  sheets: importSchema.shape.sheets,
  fileColumns: importSchema.shape.fileColumns,
  /** What it adds to the balance. */
  net: z.string(),
  /** Rows that are to be taken out of starting balances. */
  inside: z.array(earlierSchema),
  closing: runningBalanceSchema.pick({ date: true, inFile: true, breaksAt: true }).nullable(),
  scheduledCount: z.int().default(0),
  isNewestFirst: z.boolean(),
  /** Equal for plans that write the same. */
  digest: z.string(),
});
export type Plan = z.infer<typeof planSchema>;

/** A similar row counts as added until the user says otherwise. */
export const isAdded = (row: FileRow, { similar }: Pick<ReadingPatch, 'similar'>): row is EntryFileRow =>
  isNew(row) || (row.status === 'similar' && similar !== 'skip');
