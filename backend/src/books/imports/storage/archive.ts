// Reads for a plan what the fund already holds.
import { dayCounted, isEntryEvent, may, openingOf, toAmount, type Day } from '@fundbook/shared';
import { sql } from 'kysely';
import type { Database, Reader } from '../../../common/database/database';
import { pastCursor } from '../../../common/database/expressions';
import { fingerprint } from '../../../common/secrets';
import { openingRowsOf, toEntry } from '../../../ledger/entry-rows';
import { readEvent } from '../../../ledger/events';
import type { MemberFund } from '../../../ledger/fund-access';
import { readPeople } from '../../../ledger/people';
import { categoriesOf } from '../../../ledger/categories';
import { readFundPlaces } from '../../../ledger/places';
import type { Archive, Books, KnownEntry } from '../planning/books';
import { entriesAddedBy, planOf } from './records';
import { readSchedules } from '../../../ledger/schedules/rows';

const ENTRIES_PER_PAGE = 2000;
/** What is usual for a beneficiary is told from this many of the latest entries. */
const ENTRIES_FOR_HABITS = 20_000;

export async function readBooks(tx: Reader, fund: MemberFund): Promise<Books> {
  const { id: fundId, currency, closedThrough } = fund;
  const openings = (await openingRowsOf(tx, [fundId])).map((row) => toEntry(row, []));
  const firstDays = await tx
    .selectFrom('totals')
    .select(({ fn }) => ['key', fn.min('period').as('day')])
    .where('fundId', '=', fundId)
    .where('dimension', '=', 'place')
    .where('grain', '=', 'day')
    .where(sql<boolean>`"incomeCount" + "expenseCount" > 0`)
    .groupBy('key')
    .execute();
  return {
    fundId,
    currency,
    closedThrough,
    mayAddPlaces: may('managePlaces', fund),
    categories: await categoriesOf(tx, fundId).execute(),
    people: await readPeople(tx, fundId),
    places: await readFundPlaces(tx, fundId),
    schedules: await readSchedules(tx, fundId),
    countedOn: new Map(
      openings.map((entry) => [entry.placeId, dayCounted(openingOf(openings, entry.placeId) ?? entry)]),
    ),
    firstDays: new Map(firstDays.map(({ key, day }) => [key, day])),
  };
}

async function* currentEntries(
  db: Database,
  fundId: string,
  from: Day,
  to: Day,
): AsyncGenerator<KnownEntry[]> {
  for (let after: [Day, number] = [from, -1]; ;) {
    const cursor = pastCursor(['date', 'position'], 'asc', after);
    const rows = await db.scan((tx) =>
      tx
        .selectFrom('entries')
        .select([
          'id',
          'date',
          'position',
          'kind',
          'amount',
          'nature',
          'placeId',
          'memberId',
          'beneficiary',
          'note',
          'invoiceNo',
        ])
        .where('fundId', '=', fundId)
        .where('deleted', '=', 0)
        .where(cursor)
        .where('date', '<=', to)
        .orderBy('date')
        .orderBy('position')
        .limit(ENTRIES_PER_PAGE)
        .execute(),
    );
    const last = rows.at(-1);
    if (!last) return;
    yield rows.map((row) => ({ ...row, amount: toAmount(row.amount) }));
    after = [last.date, last.position];
  }
}

/** Imported entries that have been edited since, as they were imported. */
async function* formerEntries(
  db: Database,
  fundId: string,
  from: Day,
  to: Day,
): AsyncGenerator<KnownEntry[]> {
  const imports = await db.direct
    .selectFrom('imports')
    .select(['fundId', 'sinceRevision', 'lastRevision'])
    .where('fundId', '=', fundId)
    .where('status', '=', 'done')
    .where('firstDay', '<=', to)
    .where('lastDay', '>=', from)
    .execute();
  for (const unread of imports) {
    for (;;) {
      const events = await db.scan((tx) =>
        entriesAddedBy(tx, unread)
          .selectAll('events')
          .where('entries.deleted', '=', 0)
          .where('entries.version', '>', 1)
          .orderBy('events.revision')
          .limit(ENTRIES_PER_PAGE)
          .execute(),
      );
      const last = events.at(-1);
      if (!last) break;
      yield events
        .map(readEvent)
        .filter(isEntryEvent)
        .map(({ entryId, snapshot }) => ({ ...snapshot, id: entryId, isFormer: true }));
      unread.sinceRevision = last.revision;
    }
  }
}

export function openArchive(db: Database, fundId: string): Archive {
  async function* allEntries(from: Day, to: Day): AsyncGenerator<KnownEntry[], void> {
    yield* formerEntries(db, fundId, from, to);
    yield* currentEntries(db, fundId, from, to);
  }
  let pages: ReturnType<typeof allEntries> | undefined;

  return {
    async lessons(headings) {
      const earlier = await db.direct
        .selectFrom('imports')
        .select('plan')
        .where('fundId', '=', fundId)
        .where('headingsHash', '=', fingerprint(headings))
        .where('status', '=', 'done')
        .orderBy('createdAt', 'desc')
        .limit(1)
        .executeTakeFirst();
      return earlier ? planOf(earlier).lessons : {};
    },
    async entries({ from, to }) {
      pages ??= allEntries(from, to);
      return (await pages.next()).value ?? [];
    },
    async habits() {
      const groups = await db.scan((tx) =>
        tx
          .selectFrom(
            tx
              .selectFrom('entries')
              .select(['beneficiary', 'categoryId', 'memberId', 'updatedAt'])
              .where('fundId', '=', fundId)
              .where('deleted', '=', 0)
              .orderBy('date', 'desc')
              .limit(ENTRIES_FOR_HABITS)
              .as('latest'),
          )
          .select(({ fn }) => ['beneficiary', 'categoryId', 'memberId', fn.countAll<bigint>().as('count')])
          .where('beneficiary', 'is not', null)
          .groupBy(['beneficiary', 'categoryId', 'memberId'])
          .orderBy(({ fn }) => fn.max('updatedAt'), 'desc')
          .execute(),
      );
      return groups.map((group) => ({ ...group, count: Number(group.count) }));
    },
  };
}
