import type { Entry, Step } from '@fundbook/shared';
import { readByEach } from '../../common/database/chunks';
import type { Writer } from '../../common/database/database';
import type { CategoryRow, EntryRow, EventRow, FundRow, MembershipRow } from '../../common/database/tables';
import { entryRowsById, loadReceipts, toEntry } from '../entry-rows';
import { eventsByKey } from '../events';
import { lockFundRows } from '../fund-access';
import { nameOfUser } from '../users';
import type { WriteRequest } from './changes';
import { peopleNamedBy, type NamedPerson } from '../people';

export interface BatchEntry {
  row: EntryRow;
  entry: Entry;
}

/** A change that has been accepted and is still to be stored. */
export interface Accepted extends Step {
  row: EntryRow;
  event: EventRow;
}

export const pairKey = (first: string, second: string | null) => `${first} ${second}`;

/** All that a batch's changes are judged against, as it stands after those accepted so far. */
export class Batch {
  readonly accepted: Accepted[] = [];
  private undo: (() => void)[] = [];

  constructor(
    readonly funds: Map<string, FundRow>,
    readonly entries: Map<string, BatchEntry>,
    /** By user and key. */
    readonly keyedEvents: Map<string, EventRow>,
    /** By fund and user. */
    readonly members: Map<string, MembershipRow & { name: string }>,
    /** By fund and any id that names them. */
    readonly people: Map<string, NamedPerson>,
    readonly categories: Map<string, CategoryRow>,
  ) {}

  accept(change: Accepted, entry: Entry, fund: FundRow): void {
    const { row, event } = change;
    this.put(this.funds, fund.id, fund);
    this.put(this.entries, row.id, { row, entry });
    if (event.idempotencyKey) this.put(this.keyedEvents, pairKey(event.actorId, event.idempotencyKey), event);
    this.accepted.push(change);
    this.undo.push(() => this.accepted.pop());
  }

  /** If `work` throws, all that it accepted is taken back. */
  allOrNone<T>(work: () => T): T {
    this.undo = [];
    try {
      return work();
    } catch (error) {
      for (const undo of this.undo.reverse()) undo();
      throw error;
    }
  }

  private put<T>(map: Map<string, T>, key: string, value: T): void {
    const earlier = map.get(key);
    map.set(key, value);
    this.undo.push(() => (earlier ? map.set(key, earlier) : map.delete(key)));
  }
}

const mapBy = <T>(rows: T[], keyOf: (row: T) => string) => new Map(rows.map((row) => [keyOf(row), row]));

/** Locks the requests' funds, and reads what they refer to with one statement for each table. */
export async function loadBatch(tx: Writer, requests: WriteRequest[]): Promise<Batch> {
  const changes = requests.flatMap((request) => request.changes);
  const actorIds = [...new Set(requests.map(({ caller }) => caller.userId))];
  const fundIds = [...new Set(changes.map(({ fundId }) => fundId))];
  const funds = await lockFundRows(tx, fundIds, actorIds);

  const events = await eventsByKey(
    tx,
    actorIds,
    changes.map(({ key }) => key),
  );
  const rows = await entryRowsById(tx, [
    ...changes.map((change) => (change.type === 'entry_added' ? change.input.id : change.entryId)),
    ...events.map(({ entryId }) => entryId),
  ]);
  const receiptsOf = await loadReceipts(tx, rows);
  const entries = rows.map((row) => ({ row, entry: toEntry(row, receiptsOf(row.id)) }));

  const contents = [
    ...rows,
    ...changes.map((change) => (change.type === 'entry_added' ? change.input : change.edits)),
  ];
  const userIds = [...actorIds, ...rows.map((row) => row.authorId)];
  const personIds = [...userIds, ...contents.map((content) => content?.memberId)];
  const people = await peopleNamedBy(tx, fundIds, personIds);
  const members = await readByEach(userIds, (ids) =>
    tx
      .selectFrom('memberships')
      .selectAll()
      .select(nameOfUser('memberships.userId').as('name'))
      .where('fundId', 'in', fundIds)
      .where('userId', 'in', ids)
      .execute(),
  );
  const categories = await readByEach(
    contents.map((content) => content?.categoryId),
    (ids) => tx.selectFrom('categories').selectAll().where('id', 'in', ids).execute(),
  );

  return new Batch(
    mapBy(funds, ({ id }) => id),
    mapBy(entries, ({ row }) => row.id),
    mapBy(events, ({ actorId, idempotencyKey }) => pairKey(actorId, idempotencyKey)),
    mapBy(members, ({ fundId, userId }) => pairKey(fundId, userId)),
    mapBy(people, ({ fundId, askedId }) => pairKey(fundId, askedId)),
    mapBy(categories, ({ id }) => id),
  );
}
