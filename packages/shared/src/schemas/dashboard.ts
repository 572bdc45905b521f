import * as z from 'zod';
import { entrySchema } from './entry';
import { dayField, flowSchema, moneySchema } from './fields';
import { fundSchema } from './fund';

export const dashboardQuery = z.object({
  today: dayField.optional().meta({ description: "The device's day; by default the server's, in UTC" }),
});

const monthFlowSchema = z.object({ month: z.string(), income: moneySchema, expense: moneySchema });

/** These leave out what is dated after today. */
const figuresToDate = { balanceToday: moneySchema, monthToDate: flowSchema, upcomingCount: z.int() };
const spendingSchema = z.object({ name: z.string().nullable(), expense: moneySchema });

const dashboardFundSchema = fundSchema.extend({
  ...figuresToDate,
  /** The months that have entries, from the chart's first month on, future ones too. */
  months: z.array(monthFlowSchema),
});

const currencySummarySchema = z.object({
  currency: z.string(),
  balance: moneySchema,
  ...figuresToDate,
  spendingToDate: z.array(spendingSchema),
  month: flowSchema,
  months: z.array(monthFlowSchema.extend({ balance: moneySchema })),
});

const flowsByCurrency = z.array(
  z.object({ currency: z.string(), income: moneySchema, expense: moneySchema }),
);

export const dashboardSchema = z.object({
  today: z.string(),
  currencies: z.array(currencySummarySchema),
  funds: z.array(dashboardFundSchema),
  /** Last month from its first day to the same day as today, for each currency. */
  lastMonthToDate: flowsByCurrency,
  /** What is dated after today in this month, which a comparison with last month leaves out. */
  restOfMonth: flowsByCurrency,
  /** Expense by category name, from this month on. `name` is null for uncategorised entries. */
  spending: z.array(spendingSchema.extend({ currency: z.string(), month: z.string() })),
  /** Up to today. */
  latest: z.array(entrySchema),
});

export type Dashboard = z.infer<typeof dashboardSchema>;
export type DashboardFund = z.infer<typeof dashboardFundSchema>;
export type CurrencySummary = z.infer<typeof currencySummarySchema>;
