import * as z from 'zod';
import { PLAIN_DECIMAL } from '../decimal';
import { msg, t } from '../language';
import { LIMITS } from '../limits';
import { lineShares, sumOf } from '../money';
import {
  TOO_LARGE,
  amountField,
  choiceField,
  currencyField,
  dayField,
  dayRangeFields,
  flagField,
  flowSchema,
  idField,
  instantSchema,
  moneySchema,
  optionalTextField,
  pageOf,
  pageQuery,
  qtyField,
  rangeInOrder,
  textField,
  unitPriceField,
  wholeNumberField,
} from './fields';
import { receiptSchema } from './receipt';
import { sharesInput, sharesSchema, sharesWithAmountsSchema } from './share';

const entryKindSchema = choiceField(['income', 'expense']);
const natureSchema = choiceField(['ordinary', 'opening', 'move']);
const lineSchema = z.object({ product: z.string(), qty: z.string(), unitPrice: z.string() });

export const linesSchema = z.array(lineSchema);
const optionalText = z.string().nullable().default(null);

/** It never holds the fund's name, which only that fund's members may learn. */
export const otherSideSchema = z.object({
  entryId: z.string(),
  fundId: z.string(),
  placeId: z.string(),
  /** Null unless that fund is in another currency. */
  amount: moneySchema.nullable(),
});

/** What a person records, and so what an edit can change. A field's default also fills it in all that was stored before it. */
export const entryContentSchema = z.object({
  kind: entryKindSchema,
  amount: moneySchema,
  date: z.string(),
  categoryId: optionalText,
  memberId: z.string(),
  beneficiary: optionalText,
  invoiceNo: optionalText,
  note: optionalText,
  lineItems: linesSchema.default([]),
  /** All count in the balance, and only ordinary entries are income or expense. */
  nature: natureSchema.default('ordinary'),
  /** Blank, until it is filled in, for the fund's first place. */
  placeId: z.string().default(''),
  /** Where a move's money came from or went. */
  otherSide: otherSideSchema.nullable().default(null),
  /** Who bears an expense, and in what proportions. */
  shares: sharesSchema.default([]),
});

/** One version of an entry. It keeps the category's name of the time, which may since have gone. */
export const entrySnapshotSchema = entryContentSchema.extend({
  categoryName: z.string().nullable(),
  /** Shared by the two sides of a move, while they are linked. */
  moveId: optionalText,
  reconciliationId: optionalText,
  deleted: z.boolean(),
  version: z.int(),
});

export const entrySchema = entrySnapshotSchema.extend({
  id: z.string(),
  fundId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  memberName: z.string(),
  lineItems: z.array(lineSchema.extend({ id: z.string(), entryId: z.string() })),
  shares: sharesWithAmountsSchema.default([]),
  receipts: z.array(receiptSchema),
  /** The date that a starting balance had before entries inside it moved it back. Those entries bear it too. */
  countedOn: optionalText,
  /** Orders the entries of one day by creation. */
  position: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const lineInput = z.object({
  product: textField(1, LIMITS.shortText),
  qty: qtyField,
  unitPrice: unitPriceField,
});

const linesInput = z
  .array(z.unknown(), { error: msg('Send a list of line items') })
  .max(LIMITS.lineItems, {
    error: msg('An entry can have at most {most} line items', { most: LIMITS.lineItems }),
  })
  .pipe(z.array(lineInput))
  .transform((lines, context) => {
    const shares = lineShares(lines);
    if (lines.length > 0 && sumOf(shares) <= 0n)
      context.addIssue(t('The line items must add up to more than 0'));
    if (sumOf(shares.filter((share) => share > 0n)) > LIMITS.amount) context.addIssue(TOO_LARGE());
    return lines;
  })
  .meta({ description: 'Each has product, qty and unitPrice. They decide the amount.' });

export const entryIdField = z
  .guid({ error: msg('Must be a UUID') })
  .toLowerCase()
  .optional();
export const expectedCurrencyField = currencyField
  .optional()
  .meta({ description: "Refuses the entry unless this is the fund's currency" });
export const placeIdField = optionalTextField(64).meta({
  description: "A place, or a person for their pocket; by default the fund's first place",
});
export const beforeOpeningField = choiceField(['inside', 'extra'])
  .optional()
  .meta({ description: "Needed when the date is before the place's starting balance" });

export const entryFields = z.object({
  kind: entryKindSchema,
  amount: amountField.optional(),
  date: dayField,
  categoryId: idField.nullable().optional(),
  memberId: idField
    .nullable()
    .optional()
    .meta({ description: 'Whose payment it was; by default the author' }),
  nature: choiceField(['ordinary', 'opening']).optional(),
  placeId: placeIdField,
  beforeOpening: beforeOpeningField,
  beneficiary: optionalTextField(LIMITS.shortText),
  invoiceNo: optionalTextField(LIMITS.label),
  note: optionalTextField(LIMITS.longText),
  shares: sharesInput
    .nullable()
    .transform((shares) => shares ?? [])
    .optional(),
  lineItems: linesInput
    .nullable()
    .transform((lines) => lines ?? [])
    .optional(),
});

const versionField = z.int({ error: msg('Send the version that you are changing') }).min(0);

const overruledAmount = z.looseObject({
  lineItems: z.array(z.unknown()).min(1),
  amount: z.union([z.string().regex(PLAIN_DECIMAL), z.number(), z.null()]),
});

/** Line items decide the amount, so a number sent beside them is ignored, even one such as 0. */
export function withoutOverruledAmount(body: unknown): unknown {
  const { data } = overruledAmount.safeParse(body);
  return data ? { ...data, amount: undefined } : body;
}

export const hasAmount = z.refine<{ amount?: string | undefined; lineItems?: Line[] | undefined }>(
  (entry) => entry.amount !== undefined || entry.lineItems?.length,
  { path: ['amount'], error: msg('Enter an amount') },
);

export const entryInput = z.preprocess(
  withoutOverruledAmount,
  entryFields.extend({ id: entryIdField, currency: expectedCurrencyField }).check(hasAmount),
);

const ALONE = { description: 'Changes this side of a move between funds, and unlinks the other' };
export const entryVersionInput = z.object({
  version: versionField,
  alone: z.boolean().optional().meta(ALONE),
});
export const aloneQuery = z.object({ alone: flagField.optional().meta(ALONE) });
export const entryVersionQuery = aloneQuery.extend({ version: wholeNumberField(0) });
export const entryPatch = z.preprocess(
  withoutOverruledAmount,
  entryFields.partial().extend({
    ...entryVersionInput.shape,
    nature: natureSchema.optional(),
    otherSide: z.object({ placeId: placeIdField, amount: amountField.nullish() }).nullish(),
  }),
);

/** As a `categoryId` filter, matches the entries that have no category. */
export const NO_CATEGORY = 'none';

const filterFields = z.object({
  kind: entryKindSchema
    .optional()
    .meta({ description: 'Matches ordinary entries, unless `nature` is given' }),
  nature: natureSchema.optional(),
  placeId: idField.optional(),
  unreconciled: flagField.optional(),
  categoryId: idField.optional().meta({ description: `"${NO_CATEGORY}" matches uncategorised entries` }),
  memberId: idField.optional(),
  sharedBy: idField.optional().meta({ description: 'Matches the expenses that this person has a share of' }),
  beneficiary: textField(1, LIMITS.shortText).optional(),
  withoutBeneficiary: flagField.optional(),
  product: textField(1, LIMITS.shortText).optional(),
  withoutProduct: flagField.optional(),
  ...dayRangeFields,
  q: textField(0, LIMITS.shortText).optional(),
  deleted: flagField.optional(),
});
export const entryFilterQuery = filterFields.check(rangeInOrder);
export const entryListQuery = filterFields.extend(pageQuery.shape).check(rangeInOrder);
export const pastNameQuery = pageQuery.extend({ q: filterFields.shape.q });

/** The fund's state at the moment of an answer. */
const asOfFields = { balance: moneySchema, revision: z.int() };

export const entryAsOfSchema = entrySchema.extend({ revision: asOfFields.revision });
export const entryWriteSchema = z.object({ entry: entrySchema, ...asOfFields });
export const entryPageSchema = pageOf(entrySchema).extend(asOfFields);
export const entryTotalsSchema = flowSchema.extend({
  /** The net of the starting balances, and of the moves, that match. */
  opening: moneySchema,
  moved: moneySchema,
  count: z.int(),
  revision: z.int(),
});
export const pastNameSchema = z.object({ name: z.string() });

export type EntryKind = z.infer<typeof entryKindSchema>;
export type Nature = z.infer<typeof natureSchema>;
export type BeforeOpening = NonNullable<z.infer<typeof beforeOpeningField>>;
export type Line = z.infer<typeof lineSchema>;
export type EntryContent = z.infer<typeof entryContentSchema>;
export type EntrySnapshot = z.infer<typeof entrySnapshotSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type EntryAsOf = z.infer<typeof entryAsOfSchema>;
export type EntryInput = z.output<typeof entryInput>;
export type EntryPatch = z.output<typeof entryPatch>;
export type EntryEdits = Omit<EntryPatch, 'version' | 'alone'>;
export type EntryFilter = z.output<typeof entryFilterQuery>;
export type EntryListQuery = z.output<typeof entryListQuery>;
export type EntryWrite = z.infer<typeof entryWriteSchema>;
export type EntryPage = z.infer<typeof entryPageSchema>;
export type EntryTotals = z.infer<typeof entryTotalsSchema>;
