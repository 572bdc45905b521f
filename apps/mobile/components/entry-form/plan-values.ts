import { Recurrence, scheduleInput, type Day, type Interval } from '@fundbook/shared';
import * as z from 'zod';

/** What Repeat and Not paid yet add to the Entry form. */
export const planValuesSchema = z.object({
  every: scheduleInput.shape.every,
  /** No entry is recorded now. The form's date is the first day due. */
  isUnpaid: z.boolean(),
  automatic: z.boolean(),
  endsOn: z.string(),
  /** The date of the recorded entry that it repeats, if it does. */
  origin: z.string(),
});

export type PlanValues = z.infer<typeof planValuesSchema>;

export const NO_PLAN: PlanValues = {
  every: 'once',
  isUnpaid: false,
  automatic: false,
  endsOn: '',
  origin: '',
};

export const isPlanned = ({ every, isUnpaid }: PlanValues): boolean => isUnpaid || every !== 'once';

/** An entry's first repeat that is not past. Those between are likely to have been typed already. */
export function nextRepeat(origin: Day, every: Interval, today: Day): Day {
  const days = new Recurrence(origin, every);
  return days.dayAt(Math.max(1, days.countBefore(today)));
}

/** An address with `every` opens the form for a schedule or a bill. */
export function planFromAddress(params: Record<string, unknown>): PlanValues {
  const every = planValuesSchema.shape.every.safeParse(params.every).data;
  return every ? { ...NO_PLAN, every, isUnpaid: true } : NO_PLAN;
}
