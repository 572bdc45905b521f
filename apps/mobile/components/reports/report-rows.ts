import {
  NO_CATEGORY,
  PLACES,
  decimalPlaces,
  numberText,
  t,
  tradeOf,
  type DayRange,
  type EntryFilter,
  type ReportGroup,
  type ReportQuery,
  type ReportRow,
} from '@fundbook/shared';
import { daysOf } from '@/components/charts/MonthChart';
import { groupName } from '@/components/ledger/wording';
import { typedDecimal } from '@/components/ui';
import { dotted, moneyText, monthText } from '@/lib/i18n/format';

export function labelled<Row extends ReportRow>(row: Row, group: ReportGroup): Row {
  if (group === 'member') return row;
  if (group === 'month') return { ...row, label: monthText(row.label) };
  return { ...row, label: groupName(group, row.key === null ? null : row.label) };
}

/** How much of a product was bought and sold, and at what price. Blank for any other row. */
export function tradeText(row: ReportRow, currency: string): string {
  const [bought, sold] = [tradeOf(row, 'expense'), tradeOf(row, 'income')].map(
    (trade) =>
      trade && {
        qty: numberText(Number(trade.qty), { maximumFractionDigits: PLACES.qty }),
        price:
          decimalPlaces(trade.price) > PLACES.amount
            ? typedDecimal(trade.price)
            : moneyText(trade.price, currency),
      },
  );
  return dotted(
    bought && t('{qty} bought, average {price}', { qty: bought.qty, price: bought.price }),
    sold && t('{qty} sold, average {price}', { qty: sold.qty, price: sold.price }),
  );
}

/** A filter kept inside the report's dates. */
export function within({ from, to }: DayRange, filter: EntryFilter): EntryFilter {
  const known = (...days: (string | undefined)[]) => days.filter(Boolean).sort();
  return { ...filter, from: known(from, filter.from).at(-1), to: known(to, filter.to)[0] };
}

/** The filter that finds a row's entries. */
export function filterOf({ key, label }: ReportRow, { group }: ReportQuery): EntryFilter {
  switch (group) {
    case 'category':
      return { categoryId: key ?? NO_CATEGORY };
    case 'member':
      return { memberId: key ?? undefined };
    case 'month':
      return key ? daysOf(key) : {};
    case 'beneficiary':
      return key === null ? { withoutBeneficiary: true } : { beneficiary: label };
    case 'product':
      return key === null ? { withoutProduct: true } : { product: label };
  }
}
