import {
  OUTLOOK_DAYS,
  PROBLEM_TEXTS,
  dayField,
  inLanguage,
  nextOccurrence,
  occurrencesOf,
  problemOf,
  shiftDay,
  type Day,
  type FundSchedule,
  type Page,
  type PageQuery,
  type Schedule,
  type Surroundings,
  type Upcoming,
  type UpcomingQuery,
} from '@fundbook/shared';
import * as z from 'zod';
import { todayBy } from '../../common/clock';
import type { Reader } from '../../common/database/database';
import { notFound } from '../../common/errors';
import { cursorNumber, cursorText, mapPage, readCursor, toPage } from '../../common/paging';
import type { Caller } from '../../common/services';
import { categoriesOf } from '../../ledger/categories';
import { loadMemberFund } from '../../ledger/fund-access';
import { readPeople } from '../../ledger/people';
import { readFundPlaces } from '../../ledger/places';
import { readSchedules, schedulesById } from '../../ledger/schedules/rows';

export async function readSurroundings(tx: Reader, fund: Surroundings['fund']): Promise<Surroundings> {
  return {
    fund,
    people: await readPeople(tx, fund.id),
    places: await readFundPlaces(tx, fund.id),
    categories: await categoriesOf(tx, fund.id).execute(),
    members: await tx.selectFrom('memberships').selectAll().where('fundId', '=', fund.id).execute(),
  };
}

function explain({ language }: Caller, schedule: FundSchedule, date: Day | undefined, around: Surroundings) {
  const problem = problemOf(schedule, date, around);
  return { problem, reason: problem && inLanguage(language, () => PROBLEM_TEXTS[problem]) };
}

function describe(caller: Caller, schedule: FundSchedule, around: Surroundings): Schedule {
  const date = nextOccurrence(schedule)?.date;
  return { ...schedule, nextOn: date ?? null, ...explain(caller, schedule, date, around) };
}

export async function loadSchedule(tx: Reader, caller: Caller, id: string): Promise<Schedule> {
  const [schedule] = await schedulesById(tx, [id]);
  if (!schedule) throw notFound('schedule');
  const fund = await loadMemberFund(tx, caller.userId, schedule.fundId, 'schedule');
  return describe(caller, schedule, await readSurroundings(tx, fund));
}

export function listSchedules(caller: Caller, fundId: string, query: PageQuery): Promise<Page<Schedule>> {
  const after = readCursor(query.cursor, cursorNumber) ?? 0;
  return caller.db.read(async (tx) => {
    const around = await readSurroundings(tx, await loadMemberFund(tx, caller.userId, fundId));
    const schedules = (await readSchedules(tx, fundId)).filter(({ position }) => position > after);
    const page = toPage(schedules, query.limit, (last) => last.position);
    return mapPage(page, (schedule) => describe(caller, schedule, around));
  });
}

export function listUpcoming(caller: Caller, fundId: string, query: UpcomingQuery): Promise<Page<Upcoming>> {
  const { limit, to = shiftDay(todayBy(caller.clock), OUTLOOK_DAYS) } = query;
  const [from, afterId = ''] = readCursor(query.cursor, z.tuple([dayField, cursorText])) ?? [];
  return caller.db.read(async (tx) => {
    const around = await readSurroundings(tx, await loadMemberFund(tx, caller.userId, fundId));
    const waiting = occurrencesOf(await readSchedules(tx, fundId), { from, to, most: limit + 2 }).filter(
      ({ date, scheduleId }) => date !== from || scheduleId > afterId,
    );
    return mapPage(
      toPage(waiting, limit, (last) => [last.date, last.scheduleId]),
      ({ scheduleId, schedule, entry }) => ({
        ...entry,
        scheduleId,
        automatic: schedule.automatic,
        ...explain(caller, schedule, entry.date, around),
      }),
    );
  });
}
