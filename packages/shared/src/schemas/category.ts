import * as z from 'zod';
import { msg } from '../language';
import { LIMITS } from '../limits';
import { choiceField, textField } from './fields';

const categoryKindSchema = choiceField(['income', 'expense', 'both']);

export const categorySchema = z.object({
  id: z.string(),
  fundId: z.string(),
  name: z.string(),
  kind: categoryKindSchema,
  paysDues: z.boolean().meta({ description: "Its income counts against its person's charges" }),
  entryCount: z.int(),
});

const categoryFields = z.object({
  name: textField(1, LIMITS.label),
  kind: categoryKindSchema,
  paysDues: z.boolean({ error: msg('Use true or false') }).optional(),
});
export const categoryInput = categoryFields.extend({ kind: categoryKindSchema.default('both') });
export const categoryPatch = categoryFields.partial();

export type Category = z.infer<typeof categorySchema>;
export type CategoryInput = z.output<typeof categoryInput>;
export type CategoryPatch = z.output<typeof categoryPatch>;
