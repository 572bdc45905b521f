import * as z from 'zod';
import { msg } from '../language';
import { INTERVALS } from '../recurrence';
import {
  entryContentSchema,
  entryFields,
  entryIdField,
  expectedCurrencyField,
  hasAmount,
  placeIdField,
  withoutOverruledAmount,
} from './entry';
import {
  amountField,
  choiceField,
  dayField,
  idField,
  idParams,
  moneySchema,
  pageQuery,
  timeZoneField,
} from './fields';
import { receiptSchema } from './receipt';

const everyField = choiceField(['once', ...INTERVALS]);

/** The days of one recurrence between two dates. */
const runSchema = z.object({
  every: everyField,
  startsOn: z.string(),
  from: z.string(),
  to: z.string(),
  /** What these days fell due for, where the schedule's amount has changed since. */
  amount: moneySchema.nullable(),
});
export const runsSchema = z.array(runSchema);

export const plannedEntrySchema = entryContentSchema.omit({ date: true });

const problemSchema = z.enum([
  'fund_archived',
  'period_closed',
  'place_gone',
  'person_gone',
  'author_gone',
  'category_gone',
  'before_opening',
  'other_fund',
  'refused',
]);

const termsSchema = z.object({
  entry: plannedEntrySchema,
  every: everyField,
  startsOn: z.string(),
  endsOn: z.string().nullable(),
  automatic: z.boolean(),
  timeZone: z.string(),
  paused: z.boolean(),
});

export const fundScheduleSchema = termsSchema.extend({
  id: z.string(),
  fundId: z.string(),
  authorId: z.string(),
  waiting: runsSchema.meta({ description: 'The days that are neither recorded nor skipped, oldest first' }),
  refusal: z
    .object({ problem: problemSchema, through: z.string() })
    .nullable()
    .meta({ description: 'Why its days up to this one could not be recorded automatically' }),
  receipts: z.array(receiptSchema).meta({ description: 'They pass to the next entry that is recorded' }),
});

export const scheduleSchema = fundScheduleSchema.extend({
  nextOn: z.string().nullable(),
  problem: problemSchema.nullable(),
  reason: z.string().nullable().meta({ description: 'The problem in words' }),
});

export const occurrenceKeySchema = z.object({ scheduleId: z.string(), date: z.string() });

export const upcomingSchema = occurrenceKeySchema.extend({
  ...plannedEntrySchema.shape,
  ...scheduleSchema.pick({ automatic: true, problem: true, reason: true }).shape,
});

export const upcomingQuery = pageQuery.extend({
  to: dayField.optional().meta({ description: 'By default 30 days from now' }),
});

const REQUIRED = { error: msg('Required') };
const switchField = z.boolean({ error: msg('Use true or false') }).optional();
const moveTargetInput = z.object({ fundId: idField, placeId: placeIdField, amount: amountField.nullish() });

const plannedFields = z.object(
  {
    ...entryFields.omit({ date: true, nature: true, beforeOpening: true }).shape,
    otherSide: moveTargetInput
      .nullish()
      .meta({ description: 'Makes it a move to there. `kind` is then `expense`' }),
  },
  REQUIRED,
);

const termsFields = z.object({
  every: everyField,
  startsOn: dayField,
  endsOn: dayField.nullish(),
  automatic: switchField,
  timeZone: timeZoneField,
});

export const scheduleInput = termsFields.extend({
  entry: z.preprocess(withoutOverruledAmount, plannedFields.check(hasAmount)),
  recordedThrough: dayField
    .nullish()
    .meta({ description: 'Its days up to this one are in the books already, and do not wait' }),
  insteadOf: z.object({ id: idField, version: z.int() }).optional().meta({
    description: 'An entry that was not paid after all. It is deleted, and hands over its receipts',
  }),
});

export const schedulePatch = termsFields
  .extend({ entry: z.preprocess(withoutOverruledAmount, plannedFields.partial()), paused: switchField })
  .partial();

export const occurrenceParams = idParams.extend({ date: dayField });

export const occurrenceInput = z.preprocess(
  (body) => withoutOverruledAmount(body ?? {}),
  entryFields
    .omit({ nature: true })
    .partial()
    .extend({
      id: entryIdField,
      currency: expectedCurrencyField,
      otherSide: moveTargetInput.partial().extend({ entryId: entryIdField }).nullish(),
    }),
);

export const scheduleEventSchema = z.object({
  type: z.enum([
    'schedule_added',
    'schedule_changed',
    'schedule_deleted',
    'schedule_receipt_added',
    'schedule_receipt_removed',
  ]),
  scheduleId: z.string(),
  schedule: termsSchema,
  previous: termsSchema.nullable(),
});

export const skipEventSchema = occurrenceKeySchema.extend({
  type: z.enum(['occurrence_skipped', 'occurrence_restored']),
  schedule: termsSchema,
});

export type Run = z.infer<typeof runSchema>;
export type PlannedEntry = z.infer<typeof plannedEntrySchema>;
export type ScheduleProblem = z.infer<typeof problemSchema>;
export type ScheduleTerms = z.infer<typeof termsSchema>;
export type FundSchedule = z.infer<typeof fundScheduleSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
export type OccurrenceKey = z.infer<typeof occurrenceKeySchema>;
export type Upcoming = z.infer<typeof upcomingSchema>;
export type UpcomingQuery = z.output<typeof upcomingQuery>;
export type ScheduleInput = z.output<typeof scheduleInput>;
export type SchedulePatch = z.output<typeof schedulePatch>;
export type OccurrenceInput = z.output<typeof occurrenceInput>;
export type ScheduleEvent = z.infer<typeof scheduleEventSchema>;
export type SkipEvent = z.infer<typeof skipEventSchema>;
