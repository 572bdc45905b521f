export const LIMITS = {
  /** In hundredths: 999,999,999,999.99. */
  amount: 99_999_999_999_999n,
  /** A fund's lifetime income, and its expense, in hundredths. Keeps every sum within 64 bits. */
  fundTurnover: 9_000_000_000_000_000_000n,
  firstDay: '1900-01-01',
  lastDay: '2100-12-31',
  longText: 2000,
  shortText: 120,
  label: 60,
  lineItems: 200,
  categories: 500,
  places: 50,
  /** Their ids fit in one request. */
  reconciledAtOnce: 5000,
  people: 2000,
  /** Of one expense. */
  sharers: 200,
  duesPlans: 50,
  charges: 5000,
  /** A fund's rates and the lines of its one-off charges, together. */
  duesLines: 100_000,
  schedules: 500,
  budgets: 500,
  /** Of one schedule, recorded at once. */
  missedOccurrences: 1000,
  entriesTogether: 1000,
  /** The line items and shares of those entries, at a usual length. */
  linesTogether: 5000,
  /** For one user, on any plan. */
  funds: 1000,
  listings: 200,
  statementLines: 5000,
  /** The latest lines of a person's statement that their link shows. */
  linkedLines: 500,
  links: 2500,
  /** From one address, which a whole meeting may share. */
  linkPagesPerMinute: 120,
  receipts: 5,
  pageSize: 50,
  largestPage: 200,
  /** In one answer of the API. */
  reportRows: 10_000,
  reportFileRows: 100_000,
  workbookRows: 50_000,
  workbookBytes: 16 * 1024 * 1024,
  jsonBytes: 256 * 1024,
  /** For one user, at one moment. */
  openRequests: 500,
  unreadBytes: 32 * 1024 * 1024,
  liveConnections: 32,
  imageBytes: 5 * 1024 * 1024,
  imagePixels: 50_000_000,
  imageSide: 1600,
  inviteDays: 7,
  message: 1000,
  promotionDays: 7,
  /** Reports from this many people hold a listing for review. */
  reportsToHold: 3,
  /** How far ahead Premium can be paid for. */
  premiumYears: 10,
} as const;

export const FREE_PLAN = { funds: 3, fundsWithArchived: 100, members: 10, publishedListings: 1 } as const;
