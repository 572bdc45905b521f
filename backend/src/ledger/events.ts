import { fundEventSchema, isEntryEvent, type FundEvent } from '@fundbook/shared';
import { readByEach } from '../common/database/chunks';
import type { Reader, Writer } from '../common/database/database';
import type { EventRow, LoggedEvent } from '../common/database/tables';
import { insertRows, preparedQuery } from '../common/database/prepared';
import { keyInUse } from '../common/request-keys';
import type { LockedFund } from './fund-access';
import { bytesOfEvent, plusBytes, requireRoomForEvent } from './storage';
import { MAY_FREE_SCHEDULES, retryRefusedSchedules } from './schedules/retrying';

/** A new field needs only a default in its schema. For any other change, raise this and convert in `readEvent`. */
const EVENT_FORMAT = 1;

/** An Idempotency-Key, with a hash of what was asked under it. */
export interface RequestKey {
  key: string;
  hash: string;
}

export function eventRow(
  fund: Pick<LockedFund, 'id' | 'revision' | 'actorId' | 'now'>,
  event: LoggedEvent,
  request?: RequestKey,
): EventRow {
  return {
    fundId: fund.id,
    revision: fund.revision,
    type: event.type,
    actorId: fund.actorId,
    entryId: 'entryId' in event ? event.entryId : null,
    idempotencyKey: request?.key ?? null,
    requestHash: request?.hash ?? null,
    format: EVENT_FORMAT,
    detail: JSON.stringify(event),
    at: fund.now,
  };
}

/** Members' devices hear of the events after the commit. */
export async function insertEvents(tx: Writer, events: EventRow[]): Promise<void> {
  // The same key may have been sent to another fund at the same moment.
  const written = await insertRows(
    tx,
    'events',
    events,
    '("actorId", "idempotencyKey") where "idempotencyKey" is not null do nothing',
  );
  if (written < events.length) throw keyInUse();
  for (const fundId of new Set(events.map((event) => event.fundId))) tx.announce({ type: 'fund', fundId });
}

/** Every change to a fund is an event, and each event is one revision. Answers that revision. */
export async function recordEvent(
  tx: Writer,
  fund: LockedFund,
  event: LoggedEvent,
  request?: RequestKey,
): Promise<number> {
  // Raised in SQL, because the writer may have moved the fund on since it was locked.
  const { revision } = await tx
    .updateTable('funds')
    .set((row) => ({ revision: row('revision', '+', 1), ...plusBytes(bytesOfEvent(event)) }))
    .where('id', '=', fund.id)
    .returning('revision')
    .executeTakeFirstOrThrow();
  fund.revision = revision;
  await insertEvents(tx, [eventRow(fund, event, request)]);
  await requireRoomForEvent(tx, fund, event);
  if (MAY_FREE_SCHEDULES.test(event.type)) await retryRefusedSchedules(tx, fund);
  return revision;
}

/** The schema gives the fields that are newer than the event their defaults. */
export function readEvent({ fundId, detail }: Pick<EventRow, 'fundId' | 'format' | 'detail'>): FundEvent {
  const event = fundEventSchema.parse(JSON.parse(detail));
  if ('snapshot' in event) event.snapshot.placeId ||= fundId;
  if (isEntryEvent(event) && event.previous) event.previous.placeId ||= fundId;
  return event;
}

/** Events that only tell devices what to read again. Whoever unlinks a move may be no member of the fund. */
export const UNTOLD: EventRow['type'][] = ['member_renamed', 'move_unlinked', 'occurrences_changed'];

export async function eventAt(tx: Reader, fundId: string, revision: number): Promise<FundEvent | undefined> {
  const row = await tx
    .selectFrom('events')
    .selectAll()
    .where('fundId', '=', fundId)
    .where('revision', '=', revision)
    .where('type', 'not in', UNTOLD)
    .executeTakeFirst();
  return row && readEvent(row);
}

const keyedEvents = preparedQuery((tx, [actorIds = [], some = []]) =>
  tx.selectFrom('events').selectAll().where('actorId', 'in', actorIds).where('idempotencyKey', 'in', some),
);

/** The events that these users' earlier requests made under these keys. */
export function eventsByKey(
  tx: Reader,
  actorIds: string[],
  keys: (string | undefined)[],
): Promise<EventRow[]> {
  return readByEach(keys, (some) => keyedEvents(tx, [actorIds, some]));
}
