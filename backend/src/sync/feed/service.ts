import {
  LATEST_ENTRIES,
  LIMITS,
  heldRanges,
  isHeldOn,
  toAmount,
  totalsCodec,
  type Day,
  type Entry,
  type EntryChanges,
  type Feeds,
  type FeedsInput,
  type FundStart,
  type Total,
} from '@fundbook/shared';
import { pageOfEntries } from '../../books/entries/reads';
import { toFund } from '../../books/funds/service';
import type { Reader } from '../../common/database/database';
import type { Caller } from '../../common/services';
import { entryRowsById, openingRowsOf, withReceipts } from '../../ledger/entry-rows';
import { eventsByKey } from '../../ledger/events';
import { fundsOf, loadMemberFund, type MemberFund } from '../../ledger/fund-access';
import { requireReleased } from '../../ledger/hold';
import { readTotals } from '../../ledger/totals/kept-totals';
import { readChanges } from './changes';
import { markerAt, markerOf, readMarker } from './markers';
import { readAllParts } from './parts';
import { readBudgets } from '../../books/budgets/rows';

/** Bounds one answer, and so the time that it takes from other requests. */
const ENTRIES_PER_ANSWER = 1000;
/** SQLite joins at most 500 selects in one statement. */
const RANGES_PER_QUERY = 200;

export function readFundFeed({ db, userId }: Caller, fundId: string, since: number): Promise<EntryChanges> {
  return db.read(async (tx) => {
    const fund = await loadMemberFund(tx, userId, fundId);
    const asOf = { balance: toAmount(fund.balance), revision: fund.revision };
    const changes = await readChanges(tx, fund, since, LIMITS.largestPage);
    // Each entry of a list carries its category's name.
    if (!changes || changes.hasRegrouped || changes.common.eventTypes.includes('category_changed'))
      return { ...asOf, items: null };
    return { ...asOf, ...changes.common, ...changes.ownTo(userId, fund.role) };
  });
}

async function readHeldTotals(tx: Reader, fundId: string, today: Day) {
  const budgets = await readBudgets(tx, fundId);
  const ranges = heldRanges(today, budgets);
  let totals: Total[] = [];
  while (ranges.length > 0)
    totals = totals.concat(
      (await readTotals(tx, [fundId], ranges.splice(0, RANGES_PER_QUERY))).get(fundId) ?? [],
    );
  return totalsCodec.encode(totals.filter(isHeldOn(today, budgets)));
}

async function readStart(
  tx: Reader,
  fund: MemberFund,
  today: Day,
  asked: Entry[],
): Promise<Omit<FundStart, 'marker'>> {
  const newest = await pageOfEntries(tx, fund.id, { limit: LIMITS.pageSize });
  const lacksLatest =
    newest.nextCursor && newest.items.filter(({ date }) => date <= today).length < LATEST_ENTRIES;
  const latest = lacksLatest
    ? (await pageOfEntries(tx, fund.id, { to: today, limit: LATEST_ENTRIES })).items
    : [];
  const openings = fund.openedOn ? await withReceipts(tx, await openingRowsOf(tx, [fund.id])) : [];
  return {
    fund: toFund(fund),
    parts: await readAllParts(tx, fund.id),
    totals: await readHeldTotals(tx, fund.id, today),
    newest,
    others: [...latest, ...openings, ...asked.filter(({ fundId }) => fundId === fund.id)],
  };
}

export function readFeeds(
  { db, userId }: Caller,
  { today, markers, keys, entryIds }: FeedsInput,
): Promise<Feeds> {
  const held = new Map(markers.map(readMarker).map((marker) => [marker.fundId, marker]));
  return db.read(async (tx) => {
    const funds = await fundsOf(tx, userId)
      .leftJoin('events', (join) =>
        join.onRef('events.fundId', '=', 'funds.id').onRef('events.revision', '=', 'funds.revision'),
      )
      .select('events.at')
      .execute();
    // A reader keeps its copy of a fund that a job holds. With no copy, it would take the others for all.
    requireReleased(funds.filter(({ id }) => !held.has(id)));
    const memberOf = new Set(funds.map(({ id }) => id));
    const events = await eventsByKey(tx, [userId], keys);
    const feeds: Feeds = {
      changed: [],
      started: [],
      gone: [...held.keys()].filter((id) => !memberOf.has(id)),
      applied: events.map(({ idempotencyKey, revision }) => ({ key: idempotencyKey ?? '', revision })),
      hasMore: false,
    };

    let asked: Entry[] | undefined;
    let room = ENTRIES_PER_ANSWER;
    for (const fund of funds) {
      const [marker, last] = [markerOf(fund.id, fund.revision, fund.at), held.get(fund.id)];
      if (fund.heldBy || last?.marker === marker) continue;
      if (room <= 0) return { ...feeds, hasMore: true };
      const isOurHistory = last && last.marker === (await markerAt(tx, fund.id, last.revision));
      const changes = isOurHistory && (await readChanges(tx, fund, last.revision, LIMITS.largestPage));
      if (changes) {
        const totals = changes.hasRegrouped ? await readHeldTotals(tx, fund.id, today) : undefined;
        feeds.changed.push({ ...changes.common, ...changes.ownTo(userId, fund.role), totals });
      } else {
        asked ??= await withReceipts(tx, await entryRowsById(tx, entryIds));
        feeds.started.push({ ...(await readStart(tx, fund, today, asked)), marker });
      }
      room -= Math.max(LIMITS.pageSize, changes ? changes.common.steps.length : 0);
    }
    return feeds;
  });
}
