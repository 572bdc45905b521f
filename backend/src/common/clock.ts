export type Clock = () => Date;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** An instant as it is stored: ISO 8601 in UTC, which sorts as text. */
export function instantFrom(clock: Clock, laterByMs = 0): string {
  return new Date(clock().getTime() + laterByMs).toISOString();
}
