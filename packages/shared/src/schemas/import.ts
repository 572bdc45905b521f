import * as z from 'zod';
import { msg } from '../language';
import { entryContentSchema } from './entry';
import { choiceField, idField, instantSchema, moneySchema, pageQuery, textField } from './fields';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  bytes: 20 * MEGABYTE,
  unpackedBytes: 200 * MEGABYTE,
  rows: 100_000,
  columns: 200,
  /** How long a preview, and the rows of a finished import, are kept. */
  keptHours: 24,
  /** A further one takes the place of the oldest. */
  previewsPerUser: 10,
} as const;

export const FILE_TOO_LARGE = msg('A file to import can be at most {size} MB.', {
  size: IMPORT_LIMITS.bytes / MEGABYTE,
});

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export const DECIMAL_MARKS = ['.', ','] as const;
export const MONEY_ROLES = ['amount', 'income', 'expense'] as const;
export const ROW_STATUSES = ['new', 'duplicate', 'similar', 'unreadable', 'skipped'] as const;

const NO_COLUMN = { error: msg("Give a column's index from 0, or null") };
const column = z.int(NO_COLUMN).min(0, NO_COLUMN).nullable();

const columnsSchema = z.object({
  date: column,
  amount: column,
  income: column,
  expense: column,
  kind: column,
  beneficiary: column,
  /** Stands in for `beneficiary` on income. */
  payer: column,
  category: column,
  member: column,
  invoiceNo: column,
  note: column,
  /** Joined to the note. */
  details: column,
  balance: column,
  currency: column,
  status: column,
  product: column,
  quantity: column,
  lineItems: column,
  shares: column,
  nature: column,
  place: column,
  otherSide: column,
});

export const COLUMN_ROLES = columnsSchema.keyof().options;
export const NO_COLUMNS = columnsSchema.parse(Object.fromEntries(COLUMN_ROLES.map((role) => [role, null])));

/** How a file is read. A field is null while it is in question, or where it does not apply. */
export const readingSchema = z.object({
  columns: columnsSchema.extend({ product: column.default(null), quantity: column.default(null) }),
  dateOrder: choiceField(DATE_ORDERS).nullable(),
  decimalMark: choiceField(DECIMAL_MARKS).nullable(),
  positiveIs: entryContentSchema.shape.kind.nullable(),
  similar: choiceField(['add', 'skip']).nullable(),
  beforeOpening: choiceField(['inside', 'extra']).nullable(),
  /** Whether rows that match a schedule's waiting occurrences record them. By default they do. */
  scheduled: choiceField(['match', 'add']).optional(),
  skipLines: z.array(z.int().min(0)),
  skipUnreadable: z.boolean(),
  sheet: z.string().nullable(),
  encoding: z.string().nullable(),
  placeId: z.string(),
});

const readingFields = readingSchema
  .extend({
    columns: columnsSchema.partial(),
    sheet: z
      .union([z.string().max(200), z.int()])
      .nullable()
      .meta({ description: 'Its name, or its index from 0' }),
    encoding: textField(1, 40).nullable(),
    placeId: idField.nullable(),
  })
  .partial();

const wrappedReading = z.object({ reading: z.looseObject({}) });

/** The fields by themselves, or under `reading` as an Import has them. */
export const readingPatch = z.preprocess(
  (body) => wrappedReading.safeParse(body).data?.reading ?? body,
  readingFields,
);

const questionSchema = z.object({
  about: readingSchema.keyof(),
  message: z.string(),
  /** PATCH an `answer` to give it. */
  choices: z.array(z.object({ label: z.string(), answer: readingFields })),
});

/** What a file would do to the books. */
export const importOutcomeSchema = z.object({
  counts: z.record(z.enum(ROW_STATUSES), z.int()),
  /** The entries that it adds. Starting balances and moves are among them. */
  adding: z.object({
    count: z.int(),
    income: moneySchema,
    expense: moneySchema,
    from: z.string().nullable(),
    to: z.string().nullable(),
  }),
});

export const importSummarySchema = importOutcomeSchema.extend({
  id: z.string(),
  fundId: z.string(),
  authorId: z.string(),
  fileName: z.string(),
  createdAt: instantSchema,
  status: z.enum(['preview', 'running', 'done', 'failed', 'undone']),
});

export const runningBalanceSchema = z.object({
  date: z.string(),
  inFile: moneySchema,
  /** What the place holds at the end of that day, with the import. */
  inBooks: moneySchema,
  agrees: z.boolean(),
  /** The first line whose balance does not follow from the one before. */
  breaksAt: z.int().nullable(),
});

export const importSchema = importSummarySchema.extend({
  reading: readingSchema,
  questions: z.array(questionSchema),
  balanceAfter: moneySchema,
  currency: z.string(),
  /** The rows that match waiting occurrences. */
  scheduledCount: z.int(),
  /** The names of what the fund lacks, and the import makes. */
  makes: z.object({
    categories: z.array(z.string()),
    people: z.array(z.string()),
    places: z.array(z.string()),
  }),
  sheets: z.array(z.string()),
  fileColumns: z.array(z.object({ heading: z.string(), examples: z.array(z.string()) })),
  runningBalance: runningBalanceSchema.nullable(),
  progress: z.object({ done: z.int(), total: z.int(), isUndoing: z.boolean() }).nullable(),
  /** Of a finished import: its entries that have been edited since, which an undo deletes too. */
  editedCount: z.int(),
  failure: z.string().nullable(),
});

const text = z.string().nullable();

/** A row as the entry that it would be. What could not be read is null. */
export const importRowSchema = z.object({
  line: z.int(),
  status: z.enum(ROW_STATUSES),
  reason: text,
  kind: entryContentSchema.shape.kind.nullable(),
  amount: moneySchema.nullable(),
  date: text,
  nature: z.enum(['ordinary', 'opening', 'move']),
  beneficiary: text,
  note: text,
  invoiceNo: text,
  product: z.string().nullable().meta({ description: 'Of its first line item' }),
  categoryName: text,
  memberName: text,
  /** The cells of a row that is no entry. */
  text,
});

export const importRowsQuery = pageQuery.extend({ status: choiceField(ROW_STATUSES).optional() });

/** It stands in Activity for all the events after the revision `since`. */
export const importEventSchema = z.object({
  type: z.enum(['import_done', 'import_undone']),
  importId: z.string(),
  fileName: z.string(),
  count: z.int(),
  since: z.int(),
});

export type DateOrder = (typeof DATE_ORDERS)[number];
export type DecimalMark = (typeof DECIMAL_MARKS)[number];
export type RowStatus = (typeof ROW_STATUSES)[number];
export type Columns = z.infer<typeof columnsSchema>;
export type ColumnRole = keyof Columns;
export type Reading = z.infer<typeof readingSchema>;
export type ReadingPatch = z.output<typeof readingPatch>;
export type ImportQuestion = z.infer<typeof questionSchema>;
export type ImportSummary = z.infer<typeof importSummarySchema>;
export type Import = z.infer<typeof importSchema>;
export type ImportedRow = z.infer<typeof importRowSchema>;
export type ImportRowsQuery = z.output<typeof importRowsQuery>;
