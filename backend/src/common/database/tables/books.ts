import type {
  Category,
  EntryContent,
  FundEvent,
  FundStatus,
  FundType,
  Reconciliation,
  Total,
} from '@fundbook/shared';
import type { Flag } from './flag';
import type { ListingRow } from './market';

export interface FundRow {
  id: string;
  ownerId: string;
  name: string;
  type: FundType;
  currency: string;
  currencyFixed: Flag;
  description: string | null;
  status: FundStatus;
  closedThrough: string | null;
  yearStartMonth: number;
  /** No starting balance is dated after this, so a later entry is judged without reading any. */
  openedOn: string | null;
  /** The sums of all its entries of each kind. */
  income: bigint;
  expense: bigint;
  balance: bigint;
  revision: number;
  /** 0 from its deletion until it has been erased. */
  memberCount: number;
  /** The job that has the fund to itself. */
  heldBy: string | null;
  /** What it takes of its owner's storage. */
  storedBytes: bigint;
  createdAt: string;
  updatedAt: string;
}

export interface CategoryRow {
  id: string;
  fundId: string;
  name: string;
  /** The caseless name, or null once deleted: a queued entry may still arrive for it. */
  nameKey: string | null;
  kind: Category['kind'];
  paysDues: Flag;
  position: number;
}

export interface PlaceRow {
  id: string;
  fundId: string;
  name: string;
  retired: Flag;
  position: number;
}

export interface ReconciliationRow extends Omit<Reconciliation, 'balance'> {
  revision: number;
  balance: bigint;
}

/** A column for each field of an entry's content, and these. */
export interface EntryRow extends Omit<EntryContent, 'amount' | 'lineItems' | 'otherSide' | 'shares'> {
  fundId: string;
  deleted: Flag;
  /** The fund's revision when the entry was added. */
  position: number;
  id: string;
  amount: bigint;
  /** JSON: a list of `{ product, qty, unitPrice }`. */
  lineItems: string;
  /** JSON: a list of `{ personId, weight }`. */
  shares: string;
  /** JSON. */
  otherSide: string | null;
  moveId: string | null;
  countedOn: string | null;
  reconciliationId: string | null;
  searchText: string;
  /** Its beneficiary and products, folded, for the filters. */
  nameKeys: string;
  authorId: string;
  version: number;
  createdAt: string;
  updatedAt: string;
}

export interface TotalRow extends Total {
  fundId: string;
  /** The label, folded for search. */
  searchText: string;
}

/** Activity leaves these out. They only tell devices what to read again. */
export type LoggedEvent =
  FundEvent | { type: 'member_renamed' | 'occurrences_changed' } | { type: 'move_unlinked'; entryId: string };

/** A fund's log, only ever added to. It is the activity feed, each entry's history and the idempotency record. */
export interface EventRow {
  fundId: string;
  revision: number;
  type: LoggedEvent['type'];
  actorId: string;
  entryId: string | null;
  idempotencyKey: string | null;
  /** Of what was asked under that key. */
  requestHash: string | null;
  format: number;
  /** JSON: the event. */
  detail: string;
  at: string;
}

export interface ReceiptRow {
  id: string;
  fundId: string;
  /** Or the id of a bill that is still to be recorded. */
  entryId: string;
  revision: number;
  storageKey: string;
  width: number;
  height: number;
  sizeBytes: number;
}

/** A listing as one reporter saw it, kept until the report is dismissed. */
export interface ReportedVersionRow extends Pick<
  ListingRow,
  'title' | 'category' | 'description' | 'contactMethod' | 'area' | 'imageKey'
> {
  listingId: string;
  reporterId: string;
}
