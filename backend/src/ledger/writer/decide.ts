import {
  LIMITS,
  contentOf,
  editedContent,
  entryChangeBy,
  entrySchema,
  msg,
  netOf,
  newContent,
  snapshotOf,
  toAmount,
  type EntryContent,
} from '@fundbook/shared';
import { randomUUID } from 'node:crypto';
import type { EntryRow, FundRow } from '../../common/database/tables';
import { Refusal, invalidField, notFound } from '../../common/errors';
import { contentColumns, decodeRow, toEntry } from '../entry-rows';
import { eventRow } from '../events';
import { requirePermission, type LockedFund, type MemberFund } from '../fund-access';
import { pairKey, type Batch, type BatchEntry } from './batch';
import type { Addition, Amendment, EntryChange, Written } from './changes';
import { resolveReferences } from './references';
import { findRepeated, hashOf } from './repeats';

type ActingFund = LockedFund & MemberFund;

interface Proposal {
  id: string;
  content: EntryContent;
  before?: BatchEntry;
}

function proposeAddition(batch: Batch, fund: ActingFund, { input }: Addition): Proposal {
  requirePermission('addEntry', fund);
  // An empty fund's currency can change while an entry waits on a device.
  if (input.currency && input.currency !== fund.currency) {
    throw invalidField(
      'currency',
      msg('This fund is now kept in {currency}, not {sent}. Check the amount.', {
        currency: fund.currency,
        sent: input.currency,
      }),
    );
  }
  const { id = randomUUID() } = input;
  if (batch.entries.has(id)) throw idInUse();
  return { id, content: newContent(input, fund.actorId) };
}

export const idInUse = () => new Refusal('taken', msg('Another entry already has this id.'));

function proposeAmendment(
  batch: Batch,
  fund: ActingFund,
  { type, entryId, version, edits }: Amendment,
): Proposal {
  const before = batch.entries.get(entryId);
  if (before?.entry.fundId !== fund.id) throw notFound('entry');
  const { entry } = before;
  requirePermission(entryChangeBy(fund.actorId, entry), fund);
  if (entry.version !== version || entry.deleted !== (type === 'entry_restored')) {
    const message = entry.deleted
      ? msg('This entry has been deleted.')
      : msg('This entry has changed since you opened it.');
    throw new Refusal('version_conflict', message, { extra: { entry: entrySchema.parse(entry) } });
  }
  return {
    id: entryId,
    before,
    content: edits ? editedContent(entry, edits, entry.authorId) : contentOf(entry),
  };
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
  next.balance = netOf(next);
  return next;
}

/** Judges one change, with no query. It joins the batch, or a Refusal is thrown. */
export function decide(batch: Batch, actorId: string, now: string, change: EntryChange): Written {
  const { type, fundId, key } = change;
  const fund = batch.funds.get(fundId);
  const membership = batch.members.get(pairKey(fundId, actorId));
  if (!fund || !membership || membership.leftAt) throw notFound(type === 'entry_added' ? 'fund' : 'entry');
  // Repeats come before the role: what was saved before a demotion stays saved.
  const repeated = findRepeated(batch, actorId, change);
  if (repeated) return { ...repeated, balance: toAmount(fund.balance), isRepeat: true };

  const acting = { ...fund, role: membership.role, actorId, now };
  const {
    id,
    before,
    content: asked,
  } = change.type === 'entry_added'
    ? proposeAddition(batch, acting, change)
    : proposeAmendment(batch, acting, change);
  const revision = fund.revision + 1;
  const { authorId = actorId, position = revision, createdAt = now, version = 0 } = before?.row ?? {};
  const { content, names } = resolveReferences(batch, fundId, authorId, asked);
  const row: EntryRow = {
    ...contentColumns(content),
    id,
    fundId,
    authorId,
    position,
    createdAt,
    deleted: type === 'entry_deleted' ? 1 : 0,
    version: version + 1,
    updatedAt: now,
  };
  const next = fundAfter(fund, before?.row, row);

  const entry = toEntry({ ...row, ...names }, before?.entry.receipts ?? []);
  const previous = before && type === 'entry_changed' ? snapshotOf(before.entry) : null;
  const event = eventRow(
    { id: fundId, revision, actorId, now },
    { type, entryId: id, snapshot: snapshotOf(entry), previous },
    key ? { key, hash: hashOf(change) } : undefined,
  );
  batch.accept({ row, event, before: before ? decodeRow(before.row) : null, after: entry }, entry, next);
  return { entry, balance: toAmount(next.balance), revision };
}
