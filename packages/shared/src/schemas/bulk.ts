import * as z from 'zod';
import { msg } from '../language';
import { LIMITS } from '../limits';
import { beforeOpeningField, entryVersionInput } from './entry';
import { choiceField, idField, moneySchema, optionalTextField } from './fields';

const chosenEntries = z
  .array(z.unknown(), { error: msg('Send a list') })
  .max(LIMITS.entriesTogether, {
    error: msg('At most {most, number} entries can be changed together.', { most: LIMITS.entriesTogether }),
  })
  .pipe(z.array(z.object({ id: idField, version: entryVersionInput.shape.version })))
  .meta({ description: 'Each has id and version' });

const bulkEdits = z.object({
  categoryId: idField.nullable().optional(),
  memberId: idField.optional(),
  placeId: idField.optional(),
  beneficiary: optionalTextField(LIMITS.shortText),
});

export const bulkInput = z
  .object({
    action: choiceField(['edit', 'delete', 'restore']),
    entries: chosenEntries,
    set: bulkEdits.optional().meta({ description: 'What an `edit` gives them all' }),
    beforeOpening: beforeOpeningField,
  })
  .refine(
    ({ action, set }) =>
      (action === 'edit') === Object.values(set ?? {}).some((value) => value !== undefined),
    {
      path: ['set'],
      error: msg('An edit, and only an edit, sets a category, person, place or beneficiary'),
    },
  );

export const undoInput = z.object({
  revision: z
    .int32({ error: msg('Enter a whole number from {least}', { least: 0 }) })
    .meta({ description: 'As the change answered it' }),
});

export const bulkResultSchema = z.object({
  count: z
    .int()
    .meta({ description: 'The entries that changed. Those that were as asked already are left alone' }),
  balance: moneySchema,
  revision: z.int(),
});

/** It stands in Activity for all the events after the revision `since`. */
export const bulkEventSchema = z.object({
  type: z.enum(['bulk_edit', 'bulk_delete', 'bulk_restore', 'bulk_undo']),
  count: z.int(),
  /** What it added to the balance. */
  net: moneySchema,
  /** What an edit gave them all. */
  set: z
    .object({
      categoryName: z.string().nullable(),
      memberId: z.string(),
      placeId: z.string(),
      beneficiary: z.string().nullable(),
    })
    .partial(),
  since: z.int(),
});

export type BulkInput = z.output<typeof bulkInput>;
export type BulkEdits = z.output<typeof bulkEdits>;
export type BulkResult = z.infer<typeof bulkResultSchema>;
export type BulkEvent = z.infer<typeof bulkEventSchema>;
