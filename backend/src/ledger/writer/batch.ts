import type { Entry, OccurrenceKey, Step } from '@fundbook/shared';
import { readByEach } from '../../common/database/chunks';
import type { Writer } from '../../common/database/database';
import type {
  CategoryRow,
  EntryRow,
  EventRow,
  FundRow,
  MembershipRow,
  PlaceRow,
} from '../../common/database/tables';
import { preparedQuery } from '../../common/database/prepared';
import {
  entryRowsById,
  fundsLinkedTo,
  loadReceipts,
  openingRowsOf,
  readOtherSide,
  toEntry,
  type NamedEntryRow,
} from '../entry-rows';
import { eventsByKey } from '../events';
import { lockFundRows, type LockedFund, type MemberFund } from '../fund-access';
import { withRoomCheck, type RoomCheck } from '../storage';
import { nameOfUser } from '../users';
import type { EntryChange, WriteRequest } from './changes';
import { peopleNamedBy, type NamedPerson } from '../people';
import { Agenda } from '../schedules/agenda';

export type ActingFund = LockedFund & MemberFund;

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
  /** Of every entry that has been a starting balance in this batch. */
  private readonly openingIds = new Set<string>();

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
    /** By fund and place. First places are not read. */
    readonly places: Map<string, PlaceRow>,
    readonly agenda: Agenda,
    readonly requireRoom: RoomCheck,
  ) {
    for (const { row } of entries.values()) if (row.nature === 'opening') this.openingIds.add(row.id);
  }

  /** A fund as the actor stands in it, or undefined if they are no member. */
  fundFor({ actorId, now }: Pick<LockedFund, 'actorId' | 'now'>, fundId: string): ActingFund | undefined {
    const [fund, membership] = [this.funds.get(fundId), this.members.get(pairKey(fundId, actorId))];
    return fund && membership && !membership.leftAt
      ? { ...fund, role: membership.role, actorId, now }
      : undefined;
  }

  openingsOf(fundId: string): Entry[] {
    return [...this.openingIds]
      .flatMap((id) => this.entries.get(id)?.entry ?? [])
      .filter((entry) => entry.fundId === fundId);
  }

  accept(change: Accepted, entry: Entry, fund: FundRow): void {
    const { row, event } = change;
    this.put(this.funds, fund.id, fund);
    this.put(this.entries, row.id, { row, entry });
    if (event.idempotencyKey) this.put(this.keyedEvents, pairKey(event.actorId, event.idempotencyKey), event);
    if (row.nature === 'opening') this.openingIds.add(row.id);
    this.accepted.push(change);
    this.undo.push(() => this.accepted.pop());
  }

  /** Answers the receipts that the occurrence's entry inherits. */
  claimOccurrence({ id: fundId, actorId }: ActingFund, { scheduleId, date }: OccurrenceKey, entryId: string) {
    const actorName = this.members.get(pairKey(fundId, actorId))?.name ?? '';
    const receipts = this.agenda.claim({ fundId, scheduleId, date, entryId, actorId, actorName });
    this.undo.push(() => this.agenda.takeBackLastClaim());
    return receipts;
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

export const sentWith = (change: EntryChange) =>
  change.type === 'entry_added' ? change.input : change.edits;

/** A move's two funds are locked together. */
async function fundIdsOf(tx: Writer, changes: EntryChange[]): Promise<string[]> {
  const ids = new Set(changes.map(({ fundId }) => fundId));
  const unread: string[] = [];
  for (const change of changes) {
    const otherId = change.type === 'entry_added' ? change.to?.fundId : change.otherFundId;
    if (otherId) ids.add(otherId);
    else if (change.type !== 'entry_added' && otherId === undefined) unread.push(change.entryId);
  }
  return [...new Set([...ids, ...(await fundsLinkedTo(tx, unread))])];
}

/** Adds the other sides of moves, and the starting balances if a change may meet one. A plain entry reads neither. */
async function withRelatedRows(tx: Writer, funds: FundRow[], changes: EntryChange[], named: NamedEntryRow[]) {
  const otherSides = await entryRowsById(
    tx,
    named.map((row) => row.moveId && readOtherSide(row)?.entryId),
  );
  const contents = [...named, ...changes.map(sentWith)];
  const opened = funds.filter(
    ({ openedOn }) =>
      openedOn &&
      contents.some((content) => content?.nature === 'opening' || (content?.date ?? openedOn) < openedOn),
  );
  const openings = await openingRowsOf(
    tx,
    opened.map(({ id }) => id),
  );
  return [...named, ...otherSides, ...openings];
}

const membershipRows = preparedQuery((tx, [fundIds = [], ids = []]) =>
  tx
    .selectFrom('memberships')
    .selectAll()
    .select(nameOfUser('memberships.userId').as('name'))
    .where('fundId', 'in', fundIds)
    .where('userId', 'in', ids),
);
const categoryRows = preparedQuery((tx, [ids = []]) =>
  tx.selectFrom('categories').selectAll().where('id', 'in', ids),
);

/** Locks the requests' funds, and reads what they refer to with one statement for each table. */
export async function loadBatch(tx: Writer, requests: WriteRequest[]): Promise<Batch> {
  const changes = requests.flatMap((request) => request.changes);
  const actorIds = [...new Set(requests.map(({ caller }) => caller.userId))];
  const fundIds = await fundIdsOf(tx, changes);
  const locked = await lockFundRows(tx, fundIds, actorIds, { withOwnerBytes: Boolean(tx.bytesPerUser) });
  const { funds, requireRoom } = withRoomCheck(tx, locked);

  const events = await eventsByKey(
    tx,
    actorIds,
    changes.map(({ key }) => key),
  );
  const named = await entryRowsById(tx, [
    ...changes.map((change) => (change.type === 'entry_added' ? change.input.id : change.entryId)),
    ...events.map(({ entryId }) => entryId),
  ]);
  const rows = await withRelatedRows(tx, funds, changes, named);
  const receiptsOf = await loadReceipts(tx, rows);
  const entries = rows.map(({ authorName, memberName, categoryName, ...row }) => ({
    row,
    entry: toEntry({ ...row, authorName, memberName, categoryName }, receiptsOf(row.id)),
  }));

  const contents = [...rows, ...changes.map(sentWith)];
  const placeIds = [
    ...contents,
    ...changes.map((change) => (change.type === 'entry_added' ? change.to : change.edits?.otherSide)),
  ]
    .map((content) => content?.placeId)
    .filter((id) => id && !fundIds.includes(id));
  const userIds = [...actorIds, ...rows.map((row) => row.authorId)];
  const sharerIds = [...entries.map(({ entry }) => entry), ...changes.map(sentWith)].flatMap(
    (content) => content?.shares?.map(({ personId }) => personId) ?? [],
  );
  const personIds = [...userIds, ...placeIds, ...sharerIds, ...contents.map((content) => content?.memberId)];
  const people = await peopleNamedBy(tx, fundIds, personIds);
  const members = await readByEach(userIds, (ids) => membershipRows(tx, [fundIds, ids]));
  const categories = await readByEach(
    contents.map((content) => content?.categoryId),
    (ids) => categoryRows(tx, [ids]),
  );
  const places = await readByEach(placeIds, (ids) =>
    tx.selectFrom('places').selectAll().where('id', 'in', ids).execute(),
  );

  return new Batch(
    mapBy(funds, ({ id }) => id),
    mapBy(entries, ({ row }) => row.id),
    mapBy(events, ({ actorId, idempotencyKey }) => pairKey(actorId, idempotencyKey)),
    mapBy(members, ({ fundId, userId }) => pairKey(fundId, userId)),
    mapBy(people, ({ fundId, askedId }) => pairKey(fundId, askedId)),
    mapBy(categories, ({ id }) => id),
    mapBy(places, ({ fundId, id }) => pairKey(fundId, id)),
    await Agenda.load(
      tx,
      changes.flatMap((change) => (change.type === 'entry_added' && change.occurrence) || []),
    ),
    requireRoom,
  );
}
