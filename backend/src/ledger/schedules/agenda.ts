import {
  msg,
  runHolding,
  shownName,
  withDay,
  withoutDay,
  type OccurrenceKey,
  type Receipt,
} from '@fundbook/shared';
import { readByEach, statementChunks } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import type { OccurrenceRow } from '../../common/database/tables';
import { Refusal, notFound } from '../../common/errors';
import { nameOfUser } from '../users';
import { saveSchedule, schedulesById, type StoredSchedule } from './rows';

type Settled = OccurrenceRow & { actorName: string };

const keyOf = ({ scheduleId, date }: OccurrenceKey) => `${scheduleId} ${date}`;

function alreadySettled({ scheduleId, date, entryId, actorName }: Settled): Refusal {
  const name = () => shownName(actorName);
  return new Refusal(
    'taken',
    entryId ? msg('{name} has already recorded this.', { name }) : msg('{name} has skipped this.', { name }),
    { extra: { occurrence: { scheduleId, date, status: entryId ? 'recorded' : 'skipped', entryId } } },
  );
}

/** The rule that an occurrence is settled once, for the occurrences that one transaction is about. */
export class Agenda {
  private readonly claims: OccurrenceRow[] = [];

  private constructor(
    private readonly schedules: Map<string, StoredSchedule>,
    private readonly settled: Map<string, Settled>,
  ) {}

  /** Their funds must be locked. With no keys it costs no query. */
  static async load(tx: Reader, keys: OccurrenceKey[]): Promise<Agenda> {
    const schedules = await schedulesById(
      tx,
      keys.map(({ scheduleId }) => scheduleId),
    );
    const settled = new Map<string, Settled>();
    for (const { id, fundId } of schedules) {
      const rows = await readByEach(
        keys.map(({ scheduleId, date }) => (scheduleId === id ? date : null)),
        (dates) =>
          tx
            .selectFrom('occurrences')
            .selectAll()
            .select(nameOfUser('occurrences.actorId').as('actorName'))
            .where('fundId', '=', fundId)
            .where('scheduleId', '=', id)
            .where('date', 'in', dates)
            .execute(),
      );
      for (const row of rows) settled.set(keyOf(row), row);
    }
    return new Agenda(new Map(schedules.map((schedule) => [schedule.id, schedule])), settled);
  }

  /** Refuses one that has been recorded. */
  findSkipped(key: OccurrenceKey): OccurrenceRow | undefined {
    const settled = this.settled.get(keyOf(key));
    if (settled?.entryId) throw alreadySettled(settled);
    return settled;
  }

  /** Settles an occurrence, or refuses. Answers the receipts that its entry inherits. */
  claim({ actorName, ...claim }: Omit<Settled, 'amount'>): Receipt[] {
    const schedule = this.schedules.get(claim.scheduleId);
    if (schedule?.fundId !== claim.fundId) throw notFound('schedule');
    const earlier = this.settled.get(keyOf(claim));
    if (earlier) throw alreadySettled(earlier);
    const run = runHolding(schedule.waiting, claim.date);
    if (!run) throw new Refusal('not_found', msg('This schedule has nothing waiting on that day.'));

    const row = { ...claim, amount: run.amount };
    this.claims.push(row);
    this.settled.set(keyOf(row), { ...row, actorName });
    const { entryId } = row;
    if (!entryId || schedule.receipts.length === 0 || this.heirOf(schedule.id) !== entryId) return [];
    return schedule.receipts.map((receipt) => ({ ...receipt, entryId }));
  }

  takeBackLastClaim(): void {
    const row = this.claims.pop();
    if (row) this.settled.delete(keyOf(row));
  }

  /** Answers a claim for each fund whose schedules have changed. The table's key refuses a second row for a day. */
  async store(tx: Writer): Promise<OccurrenceRow[]> {
    for (const rows of statementChunks(this.claims))
      await tx.insertInto('occurrences').values(rows).execute();
    for (const schedule of this.schedules.values()) {
      const days = this.claims.flatMap(({ scheduleId, date }) => (scheduleId === schedule.id ? date : []));
      if (days.length === 0) continue;
      await saveSchedule(tx, {
        ...schedule,
        waiting: days.reduce(withoutDay, schedule.waiting),
        refusal: null,
      });
      const entryId = schedule.receipts.length > 0 && this.heirOf(schedule.id);
      if (entryId)
        await tx.updateTable('receipts').set({ entryId }).where('entryId', '=', schedule.id).execute();
    }
    return [...new Map(this.claims.map((claim) => [claim.fundId, claim])).values()];
  }

  private heirOf(scheduleId: string) {
    return this.claims.find((claim) => claim.scheduleId === scheduleId && claim.entryId)?.entryId;
  }
}

/** Lets a settled occurrence wait again, unless its schedule has been deleted. */
export async function reopenOccurrence(
  tx: Writer,
  { fundId, scheduleId, date, amount }: OccurrenceRow,
): Promise<void> {
  await tx
    .deleteFrom('occurrences')
    .where('fundId', '=', fundId)
    .where('scheduleId', '=', scheduleId)
    .where('date', '=', date)
    .execute();
  for (const schedule of await schedulesById(tx, [scheduleId])) {
    if (schedule.status !== 'deleted')
      await saveSchedule(tx, {
        ...schedule,
        waiting: withDay(schedule.waiting, date, amount),
        refusal: null,
      });
  }
}

/** For entries that are taken back as if they had never been: their occurrences wait again, with the invoices they had. */
export async function reopenOccurrencesOf(
  tx: Writer,
  entryIds: string[],
  sinceRevision: number,
): Promise<void> {
  const read = (some: string[]) =>
    tx.selectFrom('occurrences').selectAll().where('entryId', 'in', some).execute();
  for (const row of await readByEach(entryIds, read)) {
    await reopenOccurrence(tx, row);
    await tx
      .updateTable('receipts')
      .set({ entryId: row.scheduleId })
      .where('entryId', '=', row.entryId)
      .where('revision', '<=', sinceRevision)
      .execute();
  }
}
