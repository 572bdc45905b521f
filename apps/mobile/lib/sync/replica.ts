import {
  Tally,
  isHeldOn,
  isUnfiltered,
  newestFirst,
  personFinder,
  sharesUnder,
  sharesWithAmounts,
  totalsCodec,
  type Day,
  type Entry,
  type EntryFilter,
  type Fund,
  type FundChanges,
  type FundParts,
  type FundStart,
  type Page,
  type Total,
} from '@fundbook/shared';
import { hashKey } from '@tanstack/react-query';

/** The last entry held of a list. Null when the whole list is held. */
export type ListEnd = { date: Day; position: number; cursor?: string } | null;

/** The device's copy of one fund. All of it is as of `fund.revision`. */
export interface Replica {
  fund: Fund;
  marker: string;
  parts: FundParts;
  totals: Total[];
  /** The day that the totals were chosen for. They serve any later one too. */
  totalsDay: Day;
  /** Newest first, deleted ones too. There can be gaps past the lists' ends. */
  entries: Entry[];
  /** For each filter that has been read, the end up to which every matching entry is held. */
  ends: Record<string, ListEnd>;
  /** All the steps after the revision `stepsSince`. They bring an older read, such as a report, up to date. */
  steps: FundChanges['steps'];
  stepsSince: number;
}

const STEPS_KEPT = 1000;
export const UNFILTERED = '';

const listName = (filter: EntryFilter) => (isUnfiltered(filter) ? UNFILTERED : hashKey([filter]));

function furtherEnd(a: ListEnd | undefined, b: ListEnd | undefined): ListEnd | undefined {
  if (a === null || b === null) return null;
  return a && b ? (newestFirst(a, b) >= 0 ? a : b) : (a ?? b);
}

/** How far a list is held; undefined if not at all. The unfiltered list holds a part of most others. */
export function endOfList({ ends }: Replica, filter: EntryFilter): ListEnd | undefined {
  return furtherEnd(ends[listName(filter)], filter.deleted ? undefined : ends[UNFILTERED]);
}

export const isUpTo = (end: ListEnd, entry: Entry): boolean => !end || newestFirst(entry, end) <= 0;

function endOfPage({ items, nextCursor }: Page<Entry>): ListEnd {
  const last = items.at(-1);
  return last && nextCursor ? { date: last.date, position: last.position, cursor: nextCursor } : null;
}

/** Gives entries the names that the fund's people and categories have now. A deleted category becomes none. */
export function renamerFor({ members, people, categories }: FundParts) {
  const personOf = personFinder(people);
  const authors = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
  const categoryNames = new Map(categories.map(({ id, name }) => [id, name]));
  return <T extends Entry>(entry: T): T => {
    const categoryName = categoryNames.get(entry.categoryId ?? '') ?? null;
    const categoryId = categoryName === null ? null : entry.categoryId;
    const authorName = authors.get(entry.authorId) ?? '';
    const { id: memberId = entry.memberId, name: memberName = '' } = personOf(entry.memberId) ?? {};
    const placeId = personOf(entry.placeId)?.id ?? entry.placeId;
    const shares = sharesUnder((id) => personOf(id)?.id ?? id, entry);
    const isCurrent =
      shares === entry.shares &&
      placeId === entry.placeId &&
      categoryId === entry.categoryId &&
      categoryName === entry.categoryName &&
      authorName === entry.authorName &&
      memberId === entry.memberId &&
      memberName === entry.memberName;
    return isCurrent
      ? entry
      : {
          ...entry,
          categoryId,
          categoryName,
          authorName,
          memberId,
          memberName,
          placeId,
          shares: sharesWithAmounts({ ...entry, shares }),
        };
  };
}

/** `newer` copies take the place of `older` ones. */
export function mergedEntries<T extends Entry>(older: T[], newer: T[]): T[] {
  if (newer.length === 0) return older;
  const byId = new Map(newer.map((entry) => [entry.id, entry]));
  return [...older.filter(({ id }) => !byId.has(id)), ...byId.values()].sort(newestFirst);
}

export function startedReplica(
  { fund, marker, parts, totals, newest, others }: FundStart,
  today: Day,
): Replica {
  return {
    fund,
    marker,
    parts,
    totals: totalsCodec.decode(totals),
    totalsDay: today,
    entries: mergedEntries(newest.items, others),
    ends: { [UNFILTERED]: endOfPage(newest) },
    steps: [],
    stepsSince: fund.revision,
  };
}

/** The changes must start at or before the replica's revision, and end after it. */
export function advancedReplica(replica: Replica, changes: FundChanges, today: Day): Replica {
  const { fund, marker } = changes;
  const hasNewParts = Object.keys(changes.parts).length > 0;
  const parts = hasNewParts ? { ...replica.parts, ...changes.parts } : replica.parts;
  const entries = mergedEntries(
    hasNewParts ? replica.entries.map(renamerFor(parts)) : replica.entries,
    changes.items,
  );
  const next = { ...replica, fund, marker, parts, entries };
  if (changes.totals) {
    // Entries have changed groups with no steps, so no filtered list or earlier read holds any more.
    const ends = { [UNFILTERED]: replica.ends[UNFILTERED] ?? null };
    return {
      ...next,
      totals: totalsCodec.decode(changes.totals),
      totalsDay: today,
      ends,
      steps: [],
      stepsSince: fund.revision,
    };
  }
  const fresh = changes.steps.filter(({ revision }) => revision > replica.fund.revision);
  const steps = [...replica.steps, ...fresh];
  return {
    ...next,
    totals: new Tally(replica.totals).follow(fresh).totals.filter(isHeldOn(today, parts.budgets)),
    totalsDay: today > replica.totalsDay ? today : replica.totalsDay,
    steps: steps.slice(-STEPS_KEPT),
    stepsSince: steps.at(-STEPS_KEPT - 1)?.revision ?? replica.stepsSince,
  };
}

/** Whether a read made at this revision can be brought up to the replica. */
export function canFollow({ stepsSince, fund }: Replica, revision: number): boolean {
  return revision >= stepsSince && revision <= fund.revision;
}

/** Adds entries of a read that it can follow. Any that has changed since is held already, and stays. */
export function withEntries(replica: Replica, read: Entry[]): Replica {
  const missing = new Map(read.map((entry) => [entry.id, entry]));
  for (const { id } of replica.entries) missing.delete(id);
  return {
    ...replica,
    entries: mergedEntries(replica.entries, [...missing.values()].map(renamerFor(replica.parts))),
  };
}

/** Adds the page that goes on from a list's end. */
export function withPage(replica: Replica, filter: EntryFilter, page: Page<Entry>): Replica {
  const reached = endOfPage(page);
  const further = furtherEnd(reached, replica.ends[listName(filter)]);
  // A stored end has no cursor, so reading starts again at its day and may take some pages to pass it.
  const end = reached && further ? { ...further, cursor: reached.cursor } : null;
  return { ...withEntries(replica, page.items), ends: { ...replica.ends, [listName(filter)]: end } };
}
