import { isEntryEvent, stepOf, type FundChanges } from '@fundbook/shared';
import { toFund } from '../../books/funds/service';
import type { Reader } from '../../common/database/database';
import type { EventRow, FundRow } from '../../common/database/tables';
import { entryRowsById, withReceipts } from '../../ledger/entry-rows';
import { readEvent } from '../../ledger/events';
import type { MemberFund } from '../../ledger/fund-access';
import { markerOf } from './markers';
import { readChangedParts } from './parts';

/** These move entries from one total to another without a step for each, or change which totals a device holds. */
const REGROUPING: EventRow['type'][] = [
  'budget_added',
  'budget_changed',
  'category_deleted',
  'category_marked',
  'people_merged',
  'person_claimed',
];

function stepsOf(row: EventRow): FundChanges['steps'] {
  const event = row.type.startsWith('entry_') ? readEvent(row) : undefined;
  return event && isEntryEvent(event) ? [{ revision: row.revision, ...stepOf(event) }] : [];
}

/** What has happened to a fund after a revision, unless that is more than `most` changes. `tx` is one snapshot. */
export async function readChanges(tx: Reader, fund: FundRow, since: number, most: number) {
  // A revision from the future means that the server was restored from a backup.
  if (since > fund.revision || fund.revision - since > most) return undefined;
  const events = await tx
    .selectFrom('events')
    .selectAll()
    .where('fundId', '=', fund.id)
    .where('revision', '>=', since)
    .orderBy('revision')
    .execute();
  const newer = events.filter(({ revision }) => revision > since);
  const eventTypes = [...new Set(newer.map(({ type }) => type))];
  // A reconciliation marks thousands of entries at a stroke, so the reader starts afresh.
  if (eventTypes.some((type) => type.startsWith('reconciliation_'))) return undefined;
  const common = {
    marker: markerOf(fund.id, fund.revision, events.find(({ revision }) => revision === fund.revision)?.at),
    since,
    eventTypes,
    items: await withReceipts(
      tx,
      await entryRowsById(
        tx,
        newer.map(({ entryId }) => entryId),
      ),
    ),
    steps: newer.flatMap(stepsOf),
    parts: await readChangedParts(tx, fund.id, eventTypes),
  };
  return {
    common,
    hasRegrouped: eventTypes.some((type) => REGROUPING.includes(type)),
    /** The rest, which differs from member to member. */
    ownTo: (userId: string, role: MemberFund['role']) => ({
      fund: toFund({ ...fund, role }),
      applied: newer.flatMap(({ actorId, idempotencyKey: key, revision }) =>
        key && actorId === userId ? { key, revision } : [],
      ),
    }),
  };
}
