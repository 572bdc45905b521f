import {
  LIMITS,
  amountField,
  entryInput,
  equalShares,
  linesTotal,
  personNameField,
  qtyField,
  splitAmounts,
  sumOf,
  toAmount,
  toHundredths,
  type ColumnRole,
} from '@fundbook/shared';
import * as z from 'zod';
import { linesFromCell, namedFromCell } from '../../../ledger/entry-sheet';
import { shortened, type Reason, type RowEntry } from './file-row';

const LONGEST = {
  note: LIMITS.longText,
  invoiceNo: LIMITS.label,
  categoryName: LIMITS.label,
  memberName: LIMITS.label,
  placeName: LIMITS.shortText,
  otherSide: LIMITS.shortText,
};

/** A sheet has the shares' amounts, so they come back equal or exact. Each goes by its person's name until that is looked up. */
function sharesIn(cell: string, { kind, nature, amount }: RowEntry): RowEntry['shares'] {
  const named = namedFromCell(cell).filter(({ value }) => value !== '0.00');
  const weights = z
    .array(amountField)
    .max(LIMITS.sharers)
    .safeParse(named.map(({ value }) => value)).data;
  const areNames = named.every(({ name }) => personNameField.safeParse(name).success);
  if (
    kind !== 'expense' ||
    nature ||
    !areNames ||
    !weights ||
    toAmount(sumOf(weights.map(toHundredths))) !== amount
  )
    return undefined;
  const equal = equalShares(named.map(({ name }) => name));
  const isEqual = splitAmounts({ amount, shares: equal }).map(toAmount).join() === weights.join();
  return named.map(({ name }, index) => ({
    name,
    personId: name,
    weight: isEqual ? '1' : qtyField.parse(weights[index]),
  }));
}

/** Gives an entry the texts of its row. `isVerbatim` keeps the spacing that banks pad their fields with. */
export function withTexts(
  entry: RowEntry,
  textIn: (role: ColumnRole) => string,
  isVerbatim: boolean,
): RowEntry | Reason {
  const spaced = (role: ColumnRole) => (isVerbatim ? textIn(role) : textIn(role).replace(/[^\S\n]+/g, ' '));
  const party = (entry.kind === 'income' && spaced('payer')) || spaced('beneficiary') || spaced('payer');
  const name = isVerbatim ? party : party.replace(/\s+/g, ' ');
  const beneficiary = shortened(name, LIMITS.shortText);
  const notes = new Set(
    [name, spaced('note'), spaced('details')].filter((note) => note && note !== beneficiary),
  );
  const texts: Record<string, string | undefined> = {
    note: (isVerbatim ? textIn('note') : [...notes].join('\n')) || undefined,
    invoiceNo: textIn('invoiceNo') || undefined,
    categoryName: textIn('category') || undefined,
    memberName: textIn('member') || undefined,
    placeName: textIn('place') || undefined,
    otherSide: textIn('otherSide') || undefined,
  } satisfies Record<keyof typeof LONGEST, unknown>;
  for (const [field, most] of Object.entries(LONGEST)) {
    const value = texts[field];
    if (value && shortened(value, most) !== value) return { code: 'tooLong', value };
  }

  const split = textIn('shares');
  const shares = split ? sharesIn(split, entry) : undefined;
  if (split && !shares) return { code: 'badShares' };
  const whole = { ...entry, ...texts, shares, beneficiary: beneficiary || undefined };
  const lines = textIn('lineItems');
  if (!lines) return whole;
  const { kind, date } = entry;
  const lineItems = entryInput.safeParse({ kind, date, lineItems: linesFromCell(lines) }).data?.lineItems;
  return lineItems && toAmount(linesTotal(lineItems)) === entry.amount
    ? { ...whole, lineItems }
    : { code: 'badLines' };
}
