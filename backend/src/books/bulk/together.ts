import {
  LIMITS,
  dayText,
  displayMoney,
  msg,
  toAmount,
  toHundredths,
  type BulkEvent,
  type BulkResult,
  type Entry,
} from '@fundbook/shared';
import { sql } from 'kysely';
import { readByEach } from '../../common/database/chunks';
import type { Reader, Writer } from '../../common/database/database';
import { Refusal, invalidField } from '../../common/errors';
import { createOnce } from '../../common/request-keys';
import type { Caller } from '../../common/services';
import { entryRowsById, fundsLinkedTo, toEntry } from '../../ledger/entry-rows';
import { eventAt, recordEvent } from '../../ledger/events';
import { loadMemberFund, lockFund, lockFundRows, requirePermission } from '../../ledger/fund-access';
import type { Amendment, EntryChange } from '../../ledger/writer/changes';
import { writeWithin } from '../../ledger/writer/writer';

const USUAL_LINE_BYTES = 70;

export interface Plan extends Pick<BulkEvent, 'type' | 'set'> {
  entryIds: string[];
  /** What to do to one entry as it is under the lock, or to one that the fund lacks. */
  amendmentsOf(entry: Entry | undefined): Amendment[];
}

/** Among a thousand entries, a cause is of little use without the entry that has it. */
function naming(entry: Entry, { code, wording, particulars }: Refusal): Refusal {
  const message = msg('Nothing was changed, because of the entry of {amount} on {day}. {cause}', {
    amount: () => displayMoney(toHundredths(entry.amount)),
    day: () => dayText(entry.date),
    cause: wording,
  });
  return new Refusal(code, message, { ...particulars, extra: { ...particulars.extra, entryId: entry.id } });
}

/** Each line costs about as much as an entry. They are judged by their length, because reading them is the cost. */
async function requireFewLines(tx: Reader, fundId: string, entryIds: string[]): Promise<void> {
  const bytes = sql<number | bigint>`octet_length("lineItems") + octet_length(shares)`.as('bytes');
  const rows = await readByEach(entryIds, (ids) =>
    tx.selectFrom('entries').select(['fundId', bytes]).where('id', 'in', ids).execute(),
  );
  const total = rows.reduce((sum, row) => sum + (row.fundId === fundId ? Number(row.bytes) : 0), 0);
  const most = LIMITS.linesTogether;
  if (total <= most * USUAL_LINE_BYTES) return;
  throw invalidField(
    'entries',
    msg(
      'These entries have too many line items and shares to change together: the limit is about {most, number}. Choose fewer.',
      { most },
    ),
  );
}

/** Answers the revision of its line in Activity, or 0 if nothing had to change. */
async function carryOut(
  tx: Writer,
  caller: Caller,
  fundId: string,
  { entryIds, amendmentsOf, ...told }: Plan,
): Promise<number> {
  await lockFundRows(tx, [fundId, ...(await fundsLinkedTo(tx, entryIds))], [caller.userId]);
  const fund = await lockFund(tx, caller, fundId);
  requirePermission('changeOwnEntry', fund);
  await requireFewLines(tx, fundId, entryIds);
  const rows = (await entryRowsById(tx, entryIds)).filter((row) => row.fundId === fundId);
  const entries = new Map(rows.map((row) => [row.id, toEntry(row, [])]));

  // One side of a move takes the other with it.
  const byMove = new Map<string, EntryChange[]>();
  let count = 0;
  // Starting balances go first, because a change to an entry inside one would raise its version.
  const isOpening = (id: string) => Number(entries.get(id)?.nature === 'opening');
  for (const id of entryIds.toSorted((a, b) => isOpening(b) - isOpening(a))) {
    const entry = entries.get(id);
    const changes = amendmentsOf(entry).map((change) => ({
      ...change,
      fundId,
      otherFundId: (entry?.moveId && entry.otherSide?.fundId) ?? null,
    }));
    if (changes.length === 0) continue;
    byMove.set(entry?.moveId ?? id, changes);
    count++;
  }
  const written = await writeWithin(tx, {
    caller,
    changes: [...byMove.values()].flat(),
    explain(refusal, change) {
      const entry = 'entryId' in change && entries.get(change.entryId);
      return entry ? naming(entry, refusal) : refusal;
    },
  });
  const last = written.at(-1);
  if (!last) return 0;
  const net = toAmount(toHundredths(last.balance) - fund.balance);
  return recordEvent(tx, fund, { ...told, count, net, since: fund.revision });
}

/** Changes many entries through the writer, all or none, as one line of Activity. */
export function changeTogether(
  caller: Caller,
  fundId: string,
  plan: (tx: Reader) => Promise<Plan>,
): Promise<BulkResult> {
  async function read(tx: Reader, id: string): Promise<BulkResult> {
    const fund = await loadMemberFund(tx, caller.userId, fundId);
    const revision = Number(id);
    const event = await eventAt(tx, fundId, revision);
    return { count: event && 'count' in event ? event.count : 0, balance: toAmount(fund.balance), revision };
  }
  return createOnce(caller, read, async (tx) => {
    requirePermission('changeOwnEntry', await loadMemberFund(tx, caller.userId, fundId));
    return String(await carryOut(tx, caller, fundId, await plan(tx)));
  });
}
