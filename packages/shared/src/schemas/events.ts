import * as z from 'zod';
import { categorySchema } from './category';
import { chargeEventSchema, duesEventSchema } from './dues';
import { entrySnapshotSchema } from './entry';
import { idField, instantSchema } from './fields';
import { fundSchema, roleSchema } from './fund';
import { importEventSchema } from './import';
import { placeEventSchema } from './place';
import { receiptSchema } from './receipt';
import { closingEventSchema, reconciliationEventSchema } from './reconciliation';
import { personEventSchema } from './person';
import { linkEventSchema } from './statement';
import { bulkEventSchema } from './bulk';
import { settlementEventSchema } from './settlement';
import { budgetEventSchema } from './budget';
import { scheduleEventSchema, skipEventSchema } from './schedule';

const categorySnapshot = categorySchema.pick({ name: true, kind: true });
const fundSnapshot = fundSchema.pick({
  name: true,
  type: true,
  currency: true,
  description: true,
  status: true,
  yearStartMonth: true,
});

export const ENTRY_EVENT_TYPES = ['entry_added', 'entry_changed', 'entry_deleted', 'entry_restored'] as const;

export const entryEventSchema = z.object({
  type: z.enum(ENTRY_EVENT_TYPES),
  entryId: z.string(),
  snapshot: entrySnapshotSchema,
  /** The version before, for `entry_changed`. */
  previous: entrySnapshotSchema.nullable(),
  /** How an entry that is a schedule's occurrence was added. */
  scheduled: z.enum(['automatic', 'manual']).optional(),
});

/** What a fund's log stores. People appear by id alone, so a deleted account leaves no name in it. */
export const fundEventSchema = z.discriminatedUnion('type', [
  entryEventSchema,
  importEventSchema,
  placeEventSchema,
  reconciliationEventSchema,
  closingEventSchema,
  personEventSchema,
  duesEventSchema,
  chargeEventSchema,
  linkEventSchema,
  settlementEventSchema,
  bulkEventSchema,
  scheduleEventSchema,
  skipEventSchema,
  budgetEventSchema,
  z.object({
    type: z.enum(['receipt_added', 'receipt_removed']),
    entryId: z.string(),
    receipt: receiptSchema,
    snapshot: entrySnapshotSchema,
  }),
  z.object({
    type: z.enum([
      'member_joined',
      'member_added',
      'member_left',
      'member_removed',
      'role_changed',
      'ownership_transferred',
    ]),
    userId: z.string(),
    role: roleSchema,
    previousRole: roleSchema.nullable(),
  }),
  z.object({ type: z.enum(['invite_created', 'invite_revoked']), role: roleSchema }),
  z.object({
    type: z.enum([
      'category_added',
      'category_changed',
      'category_deleted',
      'category_marked',
      'category_unmarked',
    ]),
    category: categorySnapshot,
    previous: categorySnapshot.nullable(),
  }),
  z.object({
    type: z.enum(['fund_created', 'fund_changed']),
    fund: fundSnapshot,
    previous: fundSnapshot.nullable(),
  }),
]);
export type FundEvent = z.infer<typeof fundEventSchema>;
export type EntryEvent = z.infer<typeof entryEventSchema>;

export const isEntryEvent = (event: FundEvent): event is EntryEvent =>
  ENTRY_EVENT_TYPES.some((type) => type === event.type);

export function stepOf({ type, snapshot: after, previous }: EntryEvent) {
  return {
    before: type === 'entry_added' ? null : (previous ?? { ...after, deleted: !after.deleted }),
    after,
  };
}

/** The ids of the users and people whom an event mentions. */
export function peopleIn(event: FundEvent): string[] {
  if ('userId' in event) return [event.userId];
  if ('personIds' in event) return event.personIds;
  if ('payments' in event)
    return event.payments.flatMap(({ fromId, toId }) => [fromId ?? [], toId ?? []].flat());
  if ('set' in event) return event.set.memberId ? [event.set.memberId] : [];
  if (!('snapshot' in event)) return [];
  const versions =
    'previous' in event && event.previous ? [event.snapshot, event.previous] : [event.snapshot];
  return versions.flatMap(({ memberId, shares }) => [memberId, ...shares.map(({ personId }) => personId)]);
}

export const entryHistorySchema = entryEventSchema.extend({
  id: z.string(),
  version: z.int(),
  editorId: z.string(),
  editorName: z.string(),
  changedAt: instantSchema,
});
export type EntryHistory = z.infer<typeof entryHistorySchema>;

export const idempotencyHeaders = z.looseObject({ 'idempotency-key': idField.optional() });
