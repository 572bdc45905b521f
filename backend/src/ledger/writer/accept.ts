import { LIMITS, msg, netOf, snapshotOf, toAmount, type Entry, type EntryContent } from '@fundbook/shared';
import type { EntryRow, FundRow } from '../../common/database/tables';
import { invalidField } from '../../common/errors';
import { contentColumns, decodeRow, toEntry } from '../entry-rows';
import { eventRow, type RequestKey } from '../events';
import { bytesOf, bytesOfEntry } from '../storage';
import type { ActingFund, Batch, BatchEntry } from './batch';
import { requireUnlocked } from './locked-entries';
import { requirePlaceInUse } from './places';
import { resolveReferences } from './references';
import type { Addition } from './changes';

/** An entry as a change would leave it. */
export interface Proposal extends Pick<Entry, 'id' | 'deleted' | 'moveId' | 'countedOn'> {
  fund: ActingFund;
  content: EntryContent;
  before?: BatchEntry | undefined;
  occurrence?: Addition['occurrence'];
}

/** The balance is recomputed from the fund's lifetime income and expense, which stay within 64 bits. */
function fundAfter(fund: FundRow, before: EntryRow | undefined, after: EntryRow): FundRow {
  const next: FundRow = {
    ...fund,
    revision: fund.revision + 1,
    currencyFixed: 1,
    updatedAt: after.updatedAt,
  };
  if (before && !before.deleted) next[before.kind] -= before.amount;
  if (!after.deleted) next[after.kind] += after.amount;
  if (next[after.kind] > LIMITS.fundTurnover) {
    const most = toAmount(LIMITS.fundTurnover);
    throw invalidField(
      'amount',
      after.kind === 'income'
        ? msg("A fund's total income can be at most {most}", { most })
        : msg("A fund's total expense can be at most {most}", { most }),
    );
  }
  if (after.nature === 'opening' && after.date > (fund.openedOn ?? '')) next.openedOn = after.date;
  next.balance = netOf(next);
  return next;
}

function eventTypeOf({ before, deleted }: Proposal) {
  if (!before) return 'entry_added';
  if (before.entry.deleted === deleted) return 'entry_changed';
  return deleted ? 'entry_deleted' : 'entry_restored';
}

/** Adds a proposal to the batch, if it keeps the rules that hold for every entry whoever asks. */
export function accept(batch: Batch, proposal: Proposal, request?: RequestKey): Entry {
  const { id, before, moveId, countedOn, occurrence } = proposal;
  const { id: fundId, actorId, now } = proposal.fund;
  const fund = batch.funds.get(fundId) ?? proposal.fund;
  const revision = fund.revision + 1;
  const { authorId = actorId, position = revision, createdAt = now, version = 0 } = before?.row ?? {};
  // Of a move, the side that the money leaves by stands for the occurrence.
  const inherited =
    occurrence && id === (moveId ?? id) ? batch.claimOccurrence(proposal.fund, occurrence, id) : [];
  const { content, names } = resolveReferences(batch, fundId, authorId, proposal.content);
  requireUnlocked(fund, before?.entry, { ...content, deleted: proposal.deleted });
  requirePlaceInUse(batch, fundId, before?.entry, content);
  const row: EntryRow = {
    ...contentColumns(content),
    id,
    fundId,
    authorId,
    position,
    createdAt,
    moveId,
    countedOn,
    reconciliationId: before?.row.reconciliationId ?? null,
    deleted: proposal.deleted ? 1 : 0,
    version: version + 1,
    updatedAt: now,
  };
  const next = fundAfter(fund, before?.row, row);

  const type = eventTypeOf(proposal);
  const entry = toEntry({ ...row, ...names }, before?.entry.receipts ?? inherited);
  // A correction can delete or restore a starting balance and change it too.
  const isCorrection = content.nature === 'opening' && countedOn;
  const previous = before && (type === 'entry_changed' || isCorrection) ? snapshotOf(before.entry) : null;
  const scheduled = occurrence && (occurrence.isAutomatic ? 'automatic' : 'manual');
  const event = eventRow(
    { id: fundId, revision, actorId, now },
    { type, entryId: id, snapshot: snapshotOf(entry), previous, scheduled },
    request,
  );
  next.storedBytes += BigInt(
    bytesOf(event.detail) + bytesOfEntry(row) - (before ? bytesOfEntry(before.row) : 0),
  );
  batch.accept({ row, event, before: before ? decodeRow(before.row) : null, after: entry }, entry, next);
  return entry;
}
