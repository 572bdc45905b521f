import type { Generated } from 'kysely';
import type { AttemptRow, RefreshTokenRow, RequestKeyRow, SessionRow, UserRow } from './accounts';
import type {
  CategoryRow,
  EntryRow,
  EventRow,
  FundRow,
  PlaceRow,
  ReceiptRow,
  ReconciliationRow,
  ReportedVersionRow,
  TotalRow,
} from './books';
import type { ImportPartRow, ImportRow } from './imports';
import type { ConversationRow, ListingReportRow, ListingRow, MessageRow, PromotionRow } from './market';
import type { BudgetRow, OccurrenceRow, ScheduleRow } from './plans';
import type {
  ChargeLineRow,
  ChargeRow,
  DuesPlanRow,
  InviteRow,
  LinkRow,
  MembershipRow,
  PersonRow,
  RateRow,
} from './sharing';

export type * from './accounts';
export type * from './books';
export type * from './flag';
export type * from './imports';
export type * from './market';
export type * from './plans';
export type * from './sharing';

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
