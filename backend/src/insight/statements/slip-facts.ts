import {
  NO_PERSON,
  hasSlip,
  isEntryEvent,
  msg,
  type Day,
  type Entry,
  type EntrySnapshot,
} from '@fundbook/shared';
import type { Reader } from '../../common/database/database';
import type { FundRow } from '../../common/database/tables';
import { Refusal } from '../../common/errors';
import { loadEntry } from '../../ledger/entry-rows';
import { readEvent } from '../../ledger/events';
import { findPeople, ownIdOf } from '../../ledger/people';

export type SlipVersion = EntrySnapshot & { memberName: string };

export interface SlipFacts {
  fund: Pick<FundRow, 'name' | 'currency'>;
  today: Day;
  /** The fund's revision when the entry was added, which only ever grows. */
  number: number;
  authorName: string;
  /** The entry as it is, or as it last was while it was income. */
  payment: SlipVersion;
  /** An entry is its recorder's unless they say otherwise, so beside a beneficiary that tells nothing of who paid. */
  isPayerKnown: boolean;
  /** It was deleted, or is no longer income. */
  voidedBy: 'deletion' | 'change' | undefined;
  /** As it was first recorded, if it has changed since. */
  original: SlipVersion | undefined;
}

/** The versions that edits have replaced and that were income, oldest first. */
async function earlierPayments(tx: Reader, entry: Entry): Promise<SlipVersion[]> {
  if (entry.version === 1) return [];
  const edits = await tx
    .selectFrom('events')
    .selectAll()
    .where('entryId', '=', entry.id)
    .where('type', '=', 'entry_changed')
    .orderBy('revision')
    .execute();
  const versions = edits
    .map(readEvent)
    .filter(isEntryEvent)
    .flatMap(({ previous }) => previous ?? [])
    .filter(hasSlip);
  const people = await findPeople(
    tx,
    entry.fundId,
    versions.map(({ memberId }) => memberId),
  );
  return versions.map((version) => ({ ...version, memberName: people.get(version.memberId)?.name ?? '' }));
}

export async function readSlipFacts(
  tx: Reader,
  fund: FundRow,
  entryId: string,
  today: Day,
): Promise<SlipFacts> {
  const entry = await loadEntry(tx, entryId);
  const earlier = await earlierPayments(tx, entry);
  const payment = hasSlip(entry) ? entry : earlier.pop();
  if (!payment) throw new Refusal('invalid', msg('Only income has a payment slip.'));
  const recorderId = await ownIdOf(tx, fund.id, entry.authorId);
  const voidedBy = entry.deleted ? 'deletion' : payment === entry ? undefined : 'change';
  return {
    fund,
    today,
    number: entry.position,
    authorName: entry.authorName,
    payment,
    isPayerKnown: payment.memberId !== NO_PERSON && (!payment.beneficiary || payment.memberId !== recorderId),
    voidedBy,
    original: earlier[0],
  };
}
