import {
  ROW_STATUSES,
  linesSchema,
  occurrenceKeySchema,
  sharesSchema,
  toHundredths,
  type Hundredths,
} from '@fundbook/shared';
import * as z from 'zod';

const LEFT_OUT = [
  'empty',
  'title',
  'heading',
  'total',
  'zero',
  'unsettled',
  'carried',
  'hasOpening',
  'byUser',
] as const;
// prettier-ignore
const FAULTS = [
  'noDate', 'badDate', 'noAmount', 'badAmount', 'tooFine', 'tooLarge', 'twoAmounts', 'badKind', 'otherCurrency',
  'extraCells', 'tooLong', 'badLines', 'badShares', 'closed', 'noPlace', 'retiredPlace',
] as const;
const REMARKS = ['duplicate', 'edited', 'similar', 'scheduled', 'opening'] as const;

/** Kept as a code, and put into the reader's language when it is read. */
const reasonSchema = z.object({
  code: z.enum([...LEFT_OUT, ...FAULTS, ...REMARKS]),
  value: z.string().optional(),
  day: z.string().optional(),
});

const text = z.string().optional();

const rowEntrySchema = z.object({
  kind: z.enum(['income', 'expense']),
  amount: z.string(),
  date: z.string(),
  /** None is an ordinary entry. */
  nature: z.enum(['opening', 'move']).optional(),
  beneficiary: text,
  note: text,
  invoiceNo: text,
  lineItems: linesSchema.optional(),
  shares: z.array(sharesSchema.element.extend({ name: z.string() })).optional(),
  categoryName: text,
  memberName: text,
  placeName: text,
  pocketOf: text,
  otherSide: text,
  categoryId: text,
  memberId: text,
  placeId: text,
  /** Where both sides of a move are added: the place of the other one. */
  otherPlaceId: text,
  /** The waiting occurrence that it records. */
  occurrence: occurrenceKeySchema.optional(),
});

/** A row of a file, from its reading to its writing. */
export const fileRowSchema = z.object({
  line: z.int(),
  status: z.enum(ROW_STATUSES),
  reason: reasonSchema.optional(),
  entry: rowEntrySchema.optional(),
  /** The cells of a row that is no entry. */
  text,
  /** The file's own running balance. */
  balance: text,
});

export type Reason = z.infer<typeof reasonSchema>;
export type RowEntry = z.infer<typeof rowEntrySchema>;
export type FileRow = z.infer<typeof fileRowSchema>;
export type EntryFileRow = FileRow & { entry: RowEntry };

export const hasEntry = (row: FileRow): row is EntryFileRow => row.entry !== undefined;
export const isNew = (row: FileRow): row is EntryFileRow => row.status === 'new' && hasEntry(row);

export const netOfRow = ({ entry }: EntryFileRow): Hundredths =>
  toHundredths(entry.amount) * (entry.kind === 'income' ? 1n : -1n);

export const statusFor = ({ code }: Reason) =>
  LEFT_OUT.some((known) => known === code) ? 'skipped' : 'unreadable';

/** Takes a row out of the import. */
export function setAside(row: FileRow, reason: Reason): void {
  Object.assign(row, { status: statusFor(reason), reason });
}

/** At most this many characters, whole ones, with an ellipsis for the rest. */
export function shortened(whole: string, most: number): string {
  if (whole.length <= most) return whole;
  const characters = [...whole.slice(0, 2 * most + 2)];
  return characters.length <= most ? whole : `${characters.slice(0, most - 1).join('')}…`;
}
