import {
  ENTRY_EVENT_TYPES,
  entryEventSchema,
  peopleIn,
  type Activity,
  type ActivityQuery,
  type EntryHistory,
  type Page,
  type PageQuery,
} from '@fundbook/shared';
import { nameOfUser } from '../../ledger/users';
import type { Reader } from '../../common/database/database';
import { cursorNumber, mapPage, readCursor, toPage } from '../../common/paging';
import type { Caller } from '../../common/services';
import { fundIdOf, loadMemberFund } from '../../ledger/fund-access';
import { UNTOLD, eventAt, readEvent } from '../../ledger/events';
import { selectPeople } from '../../ledger/people';
import { readLines } from './lines';

function selectEvents(tx: Reader, { cursor, limit }: PageQuery, before = readCursor(cursor, cursorNumber)) {
  const events = tx
    .selectFrom('events')
    .selectAll()
    .select(nameOfUser('events.actorId').as('actorName'))
    .orderBy('revision', 'desc')
    .limit(limit + 1);
  return before === undefined ? events : events.where('revision', '<', before);
}

export function listActivity(
  { db, userId }: Caller,
  fundId: string,
  query: ActivityQuery,
): Promise<Page<Activity>> {
  return db.read(async (tx) => {
    await loadMemberFund(tx, userId, fundId);
    const events = (before?: number) =>
      selectEvents(tx, query, before).where('fundId', '=', fundId).where('type', 'not in', UNTOLD);
    async function linesWithin(revision: number) {
      const line = await eventAt(tx, fundId, revision);
      const since = line && 'since' in line ? line.since : revision - 1;
      const rows = await events().where('revision', '>', since).where('revision', '<=', revision).execute();
      return rows.map((row) => ({ ...row, event: readEvent(row), first: row.revision }));
    }
    const lines = await (query.within
      ? linesWithin(query.within)
      : readLines(query.limit + 1, (before) => events(before).execute()));
    const page = toPage(lines, query.limit, (last) => last.first);
    const people = await selectPeople(tx)
      .where('fundId', '=', fundId)
      // The caller keeps the list from being empty, which PostgreSQL refuses.
      .where('id', 'in', [userId, ...new Set(page.items.flatMap(({ event }) => peopleIn(event)))])
      .execute();
    const names = new Map(people.map(({ id, name }) => [id, name]));
    return mapPage(page, ({ revision, event, at, actorId, actorName }) => {
      const mentioned = Object.fromEntries(peopleIn(event).map((id) => [id, names.get(id) ?? '']));
      return { id: `${fundId}:${revision}`, revision, at, actorId, actorName, event, names: mentioned };
    });
  });
}

export function listEntryHistory(
  { db, userId }: Caller,
  entryId: string,
  query: PageQuery,
): Promise<Page<EntryHistory>> {
  return db.read(async (tx) => {
    await loadMemberFund(tx, userId, await fundIdOf(tx, 'entries', entryId), 'entry');
    const rows = await selectEvents(tx, query)
      .where('entryId', '=', entryId)
      .where('type', 'in', ENTRY_EVENT_TYPES)
      .execute();
    return mapPage(
      toPage(rows, query.limit, (last) => last.revision),
      (row) => {
        const event = entryEventSchema.parse(readEvent(row));
        const { version } = event.snapshot;
        return {
          ...event,
          id: `${entryId}:v${version}`,
          version,
          editorId: row.actorId,
          editorName: row.actorName,
          changedAt: row.at,
        };
      },
    );
  });
}
