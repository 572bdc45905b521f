import {
  beforeOpeningField,
  dayField,
  entrySchema,
  occurrenceKeySchema,
  postingsOf,
  type Entry,
} from '@fundbook/shared';
import * as z from 'zod';

/** A new field needs only a default in its schema. For any other change, raise this and convert in `readChange`. */
export const QUEUE_FORMAT = 1;

const queuedEntrySchema = entrySchema
  .extend({ date: dayField })
  .transform((entry) => ({ ...entry, placeId: entry.placeId || entry.fundId }));

const statusSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('waiting') }),
  z.object({
    state: z.literal('failed'),
    /** The server's words. */
    reason: z.string(),
    /** What the device found out itself, which it words when it is shown. */
    cause: z.enum(['fund_lost', 'image_lost', 'entry_deleted', 'entry_full']).optional(),
    /** What the user can supply to have it taken. */
    needs: z.enum(['date', 'alone', 'beforeOpening', 'unscheduling']).optional(),
  }),
  /** A photo of an entry that the user has deleted. It is kept until sign-out, in case they restore it. */
  z.object({ state: z.literal('parked') }),
  z.object({ state: z.literal('conflict'), serverEntry: queuedEntrySchema }),
  /** The server has it. It is kept until the stored replica is at least this new. */
  z.object({ state: z.literal('applied'), revision: z.int() }),
]);

/**
 * `entry` is the entry as the user means it to be; `before` is what they saw. A restore is an update.
 * A move is queued as one of its sides, from which the other follows.
 */
const writeSchema = z.union([
  z.object({
    table: z.literal('entries'),
    op: z.enum(['insert', 'update', 'delete']),
    payload: z.object({
      entry: queuedEntrySchema,
      before: queuedEntrySchema.nullable(),
      beforeOpening: beforeOpeningField,
      occurrence: occurrenceKeySchema.optional(),
    }),
  }),
  /** A skip, or its undoing. `entry` is what the occurrence would have added, for showing. */
  z.object({
    table: z.literal('skips'),
    op: z.enum(['insert', 'delete']),
    payload: z.object({ entry: queuedEntrySchema, occurrence: occurrenceKeySchema }),
  }),
  z.object({
    table: z.literal('receipts'),
    op: z.literal('insert'),
    payload: z.object({ entry: queuedEntrySchema }),
  }),
  z.object({
    table: z.literal('receipts'),
    op: z.literal('delete'),
    payload: z.object({ entry: queuedEntrySchema, receiptId: z.string() }),
  }),
]);

const progressSchema = z.object({
  format: z.literal(QUEUE_FORMAT),
  /** Also the request's idempotency key, and the name of a receipt's image in the vault. */
  id: z.string(),
  order: z.number(),
  /** Kept here so that the change can still be read once the fund is out of reach. */
  fund: z.object({ id: z.string(), name: z.string(), currency: z.string().regex(/^[A-Z]{3}$/) }),
  status: statusSchema,
  attempts: z.int(),
  /** It was sent and no answer came, so the server may or may not have it. */
  inDoubt: z.boolean(),
});

export type Write = z.infer<typeof writeSchema>;
export type PendingChange = Write & z.infer<typeof progressSchema>;

/**
 * The app of 0.1.0 marks a receipt's removal failed when a newer server has taken it, since it then asks a route
 * that is gone. Removing twice is harmless, so one that failed in doubt is sent again.
 */
function withRemovalRetried(change: PendingChange): PendingChange {
  const { table, op, status, inDoubt } = change;
  const isRetried = table === 'receipts' && op === 'delete' && status.state === 'failed' && inDoubt;
  return isRetried ? { ...change, status: { state: 'waiting' }, attempts: 0 } : change;
}

/** The change in a stored record, or undefined if it is damaged or from a newer release. */
export function readChange(json: string): PendingChange | undefined {
  try {
    const record: unknown = JSON.parse(json);
    const change = { ...writeSchema.parse(record), ...progressSchema.parse(record) };
    // Throws on a figure that is no number.
    for (const entry of [change.payload.entry, change.table === 'entries' && change.payload.before])
      if (entry) postingsOf({ ...entry, deleted: false });
    return withRemovalRetried(change);
  } catch {
    return undefined;
  }
}

const PEOPLES_NAMES: string[] = ['authorName', 'memberName'] satisfies (keyof Entry)[];

/** People are stored by id alone. A record can outlast a sign-in, and nobody could then take a deleted user's name out. */
export const writeChange = (change: PendingChange): string =>
  JSON.stringify(change, (field, value: unknown) => (PEOPLES_NAMES.includes(field) ? '' : value));
