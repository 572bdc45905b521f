import {
  NO_FLOW,
  PLACES,
  QUANTITY_UNITS,
  Tally,
  addFlows,
  counted,
  flowOf,
  fromScaled,
  linesTotal,
  netOf,
  toAmount,
} from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import { pastCursor } from '../../common/database/expressions';
import type { EntryRow, FundRow } from '../../common/database/tables';
import { decodeRow } from '../../ledger/entry-rows';
import { readPeople } from '../../ledger/people';
import { TOTAL_KEY } from '../../ledger/totals/kept-totals';
import { auditMoves, auditPlaces } from './audit-places';
import { FIGURES, type Difference, type Figures, type Worksheet } from './worksheet';
import { auditPeople } from './audit-people';
import { sharesProblemOf } from './audit-shares';
import { auditPlans } from './audit-plans';

export interface Audit {
  sheet: Worksheet;
  report(problem: string): void;
  count(what: 'entries' | 'totals', more: number): void;
  /** The fund is halfway through a job, so its figures need not add up yet. */
  skip(): void;
}

/** An entry can have 200 line items, each in three totals. */
const ENTRIES_PER_PAGE = 500;
const TOTALS_PER_PAGE = 2000;

async function* pages<Row>(pageAfter: (last: Row | undefined) => Promise<Row[]>): AsyncGenerator<Row[]> {
  for (let rows = await pageAfter(undefined); rows.length > 0; rows = await pageAfter(rows.at(-1)))
    yield rows;
}

function entryPages(tx: Reader, fundId: string) {
  const entries = tx
    .selectFrom('entries')
    .selectAll()
    .where('fundId', '=', fundId)
    .where('deleted', '=', 0)
    .orderBy('date')
    .orderBy('position')
    .limit(ENTRIES_PER_PAGE);
  return pages<EntryRow>((last) =>
    (last
      ? entries.where(pastCursor(['date', 'position'], 'asc', [last.date, last.position]))
      : entries
    ).execute(),
  );
}

function totalPages(tx: Reader, fundId: string) {
  const totals = TOTAL_KEY.reduce(
    (query, column) => query.orderBy(column),
    tx
      .selectFrom('totals')
      .select([...TOTAL_KEY, ...FIGURES])
      .where('fundId', '=', fundId)
      .limit(TOTALS_PER_PAGE),
  );
  return pages<Figures>((last) =>
    (last
      ? totals.where(
          pastCursor(
            [...TOTAL_KEY],
            'asc',
            TOTAL_KEY.map((column) => last[column]),
          ),
        )
      : totals
    ).execute(),
  );
}

function describeDifference({
  dimension,
  key,
  period,
  income,
  expense,
  incomeCount,
  expenseCount,
}: Difference) {
  const unit = QUANTITY_UNITS[dimension];
  const figure = (sum: bigint) => (unit ? fromScaled(sum * unit, PLACES.qty, 0) : toAmount(sum));
  const parts = [
    income && `${figure(income)} in income`,
    expense && `${figure(expense)} in expense`,
    incomeCount && `${incomeCount} in its count of income entries`,
    expenseCount && `${expenseCount} in its count of expense entries`,
  ];
  const name = dimension === 'fund' ? 'the fund' : `${dimension} ${JSON.stringify(key)}`;
  return `the total of ${name} for ${period || 'all time'} is off by ${parts.filter(Boolean).join(' and ')}`;
}

async function auditMoney(tx: Reader, fund: FundRow, { sheet, report, count }: Audit): Promise<void> {
  sheet.wipe();
  const people = await readPeople(tx, fund.id);
  let flow = NO_FLOW;
  for await (const rows of entryPages(tx, fund.id)) {
    const tally = new Tally();
    for (const row of rows) {
      const entry = decodeRow(row);
      tally.count(entry, 1);
      flow = addFlows(flow, flowOf(row.kind, row.amount));
      const sharesProblem = sharesProblemOf(entry, people);
      if (sharesProblem) report(`entry ${row.id} ${sharesProblem}`);
      const ofLines = entry.lineItems.length > 0 ? linesTotal(entry.lineItems) : row.amount;
      if (ofLines !== row.amount) {
        report(`entry ${row.id} is for ${entry.amount}, but its line items add up to ${toAmount(ofLines)}`);
      }
    }
    await auditMoves(tx, rows, report);
    sheet.addRecounted(tally.totals);
    count('entries', rows.length);
  }
  for (const kind of ['income', 'expense'] as const) {
    if (flow[kind] !== fund[kind])
      report(`its lifetime ${kind} is off by ${toAmount(fund[kind] - flow[kind])}`);
  }
  const balance = netOf(flow);
  if (balance !== fund.balance) {
    report(`the balance is ${toAmount(fund.balance)}, but the entries add up to ${toAmount(balance)}`);
  }

  for await (const rows of totalPages(tx, fund.id)) {
    sheet.addKept(rows);
    count('totals', rows.length);
  }
  for (const difference of sheet.differences()) report(describeDifference(difference));
}

async function auditMembers(tx: Reader, fund: FundRow, { report }: Audit): Promise<void> {
  const members = await tx
    .selectFrom('memberships')
    .select(['userId', 'role'])
    .where('fundId', '=', fund.id)
    .where('leftAt', 'is', null)
    .execute();
  if (members.length !== fund.memberCount) {
    report(`its member count is ${fund.memberCount}, but it has ${counted(members.length, 'member')}`);
  }
  const owners = members.filter(({ role }) => role === 'owner');
  if (owners.length !== 1) report(`it has ${owners.length} owners`);
  else if (owners[0]?.userId !== fund.ownerId) report('its owner is not the member who has that role');
}

/** `tx` must be one snapshot, or a write made meanwhile would look like a fault. */
export async function auditFund(tx: Reader, fundId: string, audit: Audit): Promise<void> {
  const fund = await tx.selectFrom('funds').selectAll().where('id', '=', fundId).executeTakeFirst();
  // A fund with no member has been deleted, and is being erased.
  if (!fund || fund.memberCount === 0) return;
  const report = (problem: string) =>
    audit.report(`Fund ${JSON.stringify(fund.name)} (${fund.id}): ${problem}.`);
  if (fund.heldBy) {
    const job = await tx.selectFrom('jobs').select('id').where('id', '=', fund.heldBy).executeTakeFirst();
    if (job) return audit.skip();
    report('it is held by a job that does not exist');
  }
  await auditMembers(tx, fund, { ...audit, report });
  await auditPeople(tx, fundId, report);
  await auditMoney(tx, fund, { ...audit, report });
  await auditPlaces(tx, fund, report);
  await auditPlans(tx, fundId, report);
}
