import type {
  Category,
  EntryContent,
  FundEvent,
  FundStatus,
  FundType,
  Import,
  Listing,
  PlanTerms,
  Reconciliation,
  Role,
  Total,
} from '@fundbook/shared';
import type { Generated } from 'kysely';
import type { BudgetRow, OccurrenceRow, ScheduleRow } from './plan-tables';

/** SQLite binds no booleans. */
export type Flag = 0 | 1;

/** A deleted account keeps its row, emptied, so that its entries keep their author. */
export interface UserRow {
  id: string;
  identifier: string | null;
  passwordHash: string | null;
  recoveryHash: string | null;
  /** When the recovery code was made, until its owner says that they have saved it. */
  unconfirmedCodeAt: string | null;
  displayName: string | null;
  defaultCurrency: string;
  premiumUntil: string | null;
  createdAt: string;
}

interface SessionRow {
  id: string;
  userId: string;
  /** The newest generation of refresh token that has been presented. */
  usedGeneration: number;
  expiresAt: string;
}

interface RefreshTokenRow {
  hash: string;
  sessionId: string;
  generation: number;
  createdAt: string;
  replacedAt: string | null;
}

interface AttemptRow {
  key: string;
  count: number;
  endsAt: string;
}

/** An Idempotency-Key that has taken effect. Those of entries and receipts are in their fund's log. */
interface RequestKeyRow {
  /** A hash of the key and its sender. */
  key: string;
  requestHash: string;
  /** What the request made. Null only inside its own transaction. */
  resultId: string | null;
  expiresAt: string;
}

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

/** Kept after someone leaves, so that their entries keep their name. */
export interface MembershipRow {
  fundId: string;
  userId: string;
  role: Role;
  joinedAt: string;
  leftAt: string | null;
  /** The fund's revision when they last left or were removed. Older invites do not let them back. */
  leftAtRevision: number | null;
}

/** Everyone who is or was a member has a row under their user's id. Rows stay, so that events keep their names. */
export interface PersonRow {
  fundId: string;
  id: string;
  /** What the fund calls them, or null to go by their account's name. */
  name: string | null;
  userId: string | null;
  status: 'active' | 'retired' | 'merged' | 'deleted';
  /** The person whom this id now names, who is never merged themselves. */
  mergedInto: string | null;
}

interface DuesPlanRow extends PlanTerms {
  id: string;
  fundId: string;
  position: number;
}

interface RateRow {
  fundId: string;
  personId: string;
  planId: string;
  /** A day, or '' for the plan's start. */
  holdsFrom: string;
  amount: bigint;
}

interface ChargeRow {
  id: string;
  fundId: string;
  label: string;
  date: string;
  position: number;
}

interface ChargeLineRow {
  fundId: string;
  personId: string;
  chargeId: string;
  amount: bigint;
}

export interface InviteRow {
  code: string;
  fundId: string;
  role: 'editor' | 'viewer';
  revision: number;
  usedCount: number;
  /** Whom a personal invite makes the one who uses it. */
  personId: string | null;
  expiresAt: string;
}

interface LinkRow {
  id: string;
  fundId: string;
  /** Null for the fund's summary. They may since have been merged into another. */
  personId: string | null;
  secret: string;
  timeZone: string;
  revision: number;
  createdAt: string;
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

/** A deleted listing keeps its row, emptied, so that its threads stay. */
export interface ListingRow {
  id: string;
  providerId: string;
  title: string;
  category: Listing['category'];
  description: string;
  contactMethod: string | null;
  area: string | null;
  imageKey: string | null;
  searchText: string;
  status: Listing['status'];
  review: Listing['review'];
  /** When its provider unpublished it while it was held. */
  withdrawnAt: string | null;
  deletedAt: string | null;
  createdAt: string;
}

/** A listing as one reporter saw it, kept until the report is dismissed. */
export interface ReportedVersionRow extends Pick<
  ListingRow,
  'title' | 'category' | 'description' | 'contactMethod' | 'area' | 'imageKey'
> {
  listingId: string;
  reporterId: string;
}

/** Past ones are kept, so that the market's order can be told for any moment. */
interface PromotionRow {
  listingId: string;
  startsAt: string;
  endsAt: string;
}

interface ListingReportRow {
  listingId: string;
  reporterId: string;
  /** Set when the operator restores the listing. */
  dismissed: Flag;
}

export interface ConversationRow {
  id: string;
  listingId: string;
  seekerId: string;
  providerId: string;
  messageCount: number;
  /** The position of the last message that each has read or written. */
  seekerReadTo: number;
  providerReadTo: number;
  lastMessageAt: string;
}

export interface MessageRow {
  conversationId: string;
  /** Counts from 1 in each conversation. */
  position: number;
  id: string;
  senderId: string;
  body: string;
  sentAt: string;
}

export interface ImportRow {
  id: string;
  fundId: string;
  authorId: string;
  fileName: string;
  sizeBytes: number;
  status: Import['status'] | 'undoing';
  /** The bundles that hold its file and its rows, for as long as they are kept. */
  fileId: string | null;
  rowsId: string | null;
  headingsHash: string;
  /** The fund's revision when it was planned, and from its commit on the one before its first event. */
  sinceRevision: number;
  lastRevision: number;
  firstDay: string | null;
  lastDay: string | null;
  /** How many entries its job has added, or deleted. */
  done: number;
  balanceAfter: string;
  createdAt: string;
  updatedAt: string;
  /** These four are JSON. */
  failure: string | null;
  corrections: string;
  chosen: string;
  plan: string;
}

interface ImportPartRow {
  fundId: string;
  bundleId: string;
  position: number;
  createdAt: string;
  /** Those that occur in a page of rows. */
  statuses: string;
  /** A piece of a file in Base64, or a page of rows in JSON. */
  data: string;
}

interface JobRow {
  id: string;
  type: string;
  /** JSON, in the shape that its type defines. */
  state: string;
}

export interface Tables {
  /** `storedBytes` is what a user stores outside their funds. */
  users: UserRow & { storedBytes: Generated<bigint> };
  sessions: SessionRow;
  refreshTokens: RefreshTokenRow;
  attempts: AttemptRow;
  requestKeys: RequestKeyRow;
  funds: FundRow;
  memberships: MembershipRow;
  people: PersonRow;
  duesPlans: DuesPlanRow;
  rates: RateRow;
  charges: ChargeRow;
  chargeLines: ChargeLineRow;
  invites: InviteRow;
  links: LinkRow;
  categories: CategoryRow;
  places: PlaceRow;
  reconciliations: ReconciliationRow;
  schedules: ScheduleRow;
  occurrences: OccurrenceRow;
  budgets: BudgetRow;
  entries: EntryRow;
  totals: TotalRow;
  events: EventRow;
  jobs: JobRow;
  imports: ImportRow;
  importParts: ImportPartRow;
  receipts: ReceiptRow;
  listings: ListingRow & { imageBytes: Generated<number> };
  promotions: PromotionRow;
  listingReports: ListingReportRow;
  reportedVersions: ReportedVersionRow;
  conversations: ConversationRow;
  messages: MessageRow;
}
