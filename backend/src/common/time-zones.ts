import type { Day } from '@fundbook/shared';
import { DAY_MS, MINUTE_MS, dayIn } from './clock';

/** Every zone in use is a whole number of these from UTC. */
const STEP_MS = 15 * MINUTE_MS;

/** The instant at which a zone's calendar reaches a day. A clock change can skip midnight, or the whole day. */
export function startOfDayIn(timeZone: string, day: Day): string {
  let [before, after] = [Date.parse(day) - DAY_MS, Date.parse(day) + DAY_MS];
  while (after - before > STEP_MS) {
    const middle = before + Math.floor((after - before) / STEP_MS / 2) * STEP_MS;
    if (dayIn(timeZone, new Date(middle).toISOString()) < day) before = middle;
    else after = middle;
  }
  return new Date(after).toISOString();
}
