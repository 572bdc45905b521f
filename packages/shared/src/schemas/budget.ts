import * as z from 'zod';
import { LIMITS } from '../limits';
import { entryContentSchema } from './entry';
import {
  amountField,
  choiceField,
  dayField,
  idField,
  moneySchema,
  optionalTextField,
  pageQuery,
} from './fields';
import { todayQuery } from './person';

const { kind } = entryContentSchema.shape;
const everyField = choiceField(['once', 'month', 'year']);

const termsSchema = z.object({
  kind,
  categoryId: z.string().nullable(),
  name: z.string().nullable(),
  amount: moneySchema,
  every: everyField,
  startsOn: z.string(),
  endsOn: z.string().nullable(),
});

export const formerAmountsSchema = z.array(z.object({ before: z.string(), amount: moneySchema }));

/** On income it is a target. */
export const fundBudgetSchema = termsSchema.extend({
  id: z.string(),
  fundId: z.string(),
  formerAmounts: formerAmountsSchema.meta({ description: 'What earlier periods had, oldest first' }),
});

export const budgetSchema = fundBudgetSchema.extend({
  from: z.string(),
  to: z.string().nullable().meta({ description: 'Null for one that is once and has no end' }),
  actual: moneySchema.meta({ description: 'Income, or expense less refunds, in that period' }),
});

export const budgetInput = z.object({
  kind,
  categoryId: idField.nullish().meta({ description: 'By default all categories' }),
  name: optionalTextField(LIMITS.label),
  amount: amountField,
  every: everyField,
  startsOn: dayField.meta({ description: 'Periods are counted from this day' }),
  endsOn: dayField.nullish(),
});

export const budgetPatch = budgetInput.partial();
export const budgetListQuery = pageQuery.extend(todayQuery.shape);

export const budgetProposalSchema = z.object({
  kind,
  categoryId: z.string().nullable(),
  from: z.string(),
  to: z.string(),
  actual: moneySchema,
  month: moneySchema,
  year: moneySchema,
});

const snapshotSchema = termsSchema.extend({ categoryName: z.string().nullable() });

export const budgetEventSchema = z.object({
  type: z.enum(['budget_added', 'budget_changed', 'budget_deleted']),
  budget: snapshotSchema,
  previous: snapshotSchema.nullable(),
});

export type BudgetTerms = z.infer<typeof termsSchema>;
export type FundBudget = z.infer<typeof fundBudgetSchema>;
export type Budget = z.infer<typeof budgetSchema>;
export type BudgetInput = z.output<typeof budgetInput>;
export type BudgetPatch = z.output<typeof budgetPatch>;
export type BudgetListQuery = z.output<typeof budgetListQuery>;
export type BudgetProposal = z.infer<typeof budgetProposalSchema>;
export type BudgetEvent = z.infer<typeof budgetEventSchema>;
