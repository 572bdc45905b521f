export type Clock = () => Date;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** An instant as it is stored: ISO 8601 in UTC, which sorts as text. */
export function instantFrom(clock: Clock, laterByMs = 0): string {
  return new Date(clock().getTime() + laterByMs).toISOString();
}

/** The day that a zone's calendar shows at an instant. Swedish writes a date as ISO 8601 does. */
export const dayIn = (timeZone: string, instant: string): string =>
  new Date(instant).toLocaleDateString('sv-SE', { timeZone });

/** The day in UTC, for a request that does not say what day it is. */
export const todayBy = (clock: Clock): string => instantFrom(clock).slice(0, 10);
