import type { Category, EntryKind, FundEvent, FundStatus, FundType, Listing, Role } from '@fundbook/shared';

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
  balance: bigint;
  revision: number;
  memberCount: number;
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
  /** The fund's revision when the owner last removed them. Older invites do not let them back. */
  removedAtRevision: number | null;
}

export interface InviteRow {
  code: string;
  fundId: string;
  role: 'editor' | 'viewer';
  revision: number;
  usedCount: number;
  expiresAt: string;
}

export interface CategoryRow {
  id: string;
  fundId: string;
  name: string;
  /** The caseless name, or null once deleted: a queued entry may still arrive for it. */
  nameKey: string | null;
  kind: Category['kind'];
  position: number;
}

export interface EntryRow {
  fundId: string;
  deleted: Flag;
  date: string;
  /** The fund's revision when the entry was added. */
  position: number;
  id: string;
  kind: EntryKind;
  amount: bigint;
  categoryId: string | null;
  memberId: string;
  searchText: string;
  authorId: string;
  beneficiary: string | null;
  invoiceNo: string | null;
  note: string | null;
  /** JSON: a list of `{ product, qty, unitPrice }`. */
  lineItems: string;
  version: number;
  createdAt: string;
  updatedAt: string;
}

export type Dimension = 'fund' | 'category' | 'member' | 'beneficiary' | 'product';
export type Grain = 'year' | 'month' | 'day';

export interface TotalRow {
  fundId: string;
  dimension: Dimension;
  grain: Grain;
  /** `2027`, `2027-01` or `2027-01-06`. */
  period: string;
  /** An id, a caseless name, or '' for none. */
  key: string;
  /** A beneficiary's or product's name as written, and as searched. */
  label: string;
  searchText: string;
  income: bigint;
  expense: bigint;
  incomeCount: number;
  expenseCount: number;
}

/** A fund's log, only ever added to. It is the activity feed, each entry's history and the idempotency record. */
export interface EventRow {
  fundId: string;
  revision: number;
  type: FundEvent['type'];
  actorId: string;
  entryId: string | null;
  idempotencyKey: string | null;
  /** JSON: a FundEvent. */
  detail: string;
  at: string;
}

export interface ReceiptRow {
  id: string;
  fundId: string;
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

export interface Tables {
  users: UserRow;
  sessions: SessionRow;
  refreshTokens: RefreshTokenRow;
  attempts: AttemptRow;
  requestKeys: RequestKeyRow;
  funds: FundRow;
  memberships: MembershipRow;
  invites: InviteRow;
  categories: CategoryRow;
  entries: EntryRow;
  totals: TotalRow;
  events: EventRow;
  receipts: ReceiptRow;
  listings: ListingRow;
  promotions: PromotionRow;
  listingReports: ListingReportRow;
  reportedVersions: ReportedVersionRow;
  conversations: ConversationRow;
  messages: MessageRow;
}
