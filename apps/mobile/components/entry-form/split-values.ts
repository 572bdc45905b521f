import {
  SPLIT_WAYS,
  equalShares,
  labels,
  magnitude,
  msg,
  readTypedQuantity,
  splitWayOf,
  sumOf,
  t,
  toHundredths,
  sharesWithAmounts,
  type EntryContent,
  type Hundredths,
  type Share,
  type SplitWay,
} from '@fundbook/shared';
import * as z from 'zod';
import { typedAmountField, typedDecimal, typedQuantityField } from '@/components/ui';
import { moneyText } from '@/lib/i18n/format';
import { SEPARATORS } from '@/lib/i18n/locale';

export const SPLIT_LABELS = labels<SplitWay>({
  equal: msg('Equally'),
  weight: msg('By weight'),
  exact: msg('Exactly'),
});

/** A split as typed: who is ticked, each with a weight or an amount unless it is equal. */
export const splitValuesSchema = z.object({
  way: z.enum(SPLIT_WAYS),
  parts: z.array(z.object({ personId: z.string(), typed: z.string() })),
});
export type SplitValues = z.infer<typeof splitValuesSchema>;

export function splitValuesOf(entry: Pick<EntryContent, 'amount' | 'shares'>): SplitValues {
  const way = splitWayOf(entry);
  const parts = sharesWithAmounts(entry).map(({ personId, weight, amount }) => ({
    personId,
    typed: typedDecimal(way === 'exact' ? amount : weight),
  }));
  return { way, parts };
}

/** Shares that are still to be given an amount. */
export const splitValuesFor = (shares: Share[]) => splitValuesOf({ amount: '0.00', shares });

/** What a newly ticked person's box holds. */
export const startingText = (way: SplitWay) => (way === 'exact' ? '' : typedDecimal('1'));

/** A box that is empty or holds 0 is no share, and no mistake. */
export function readPart(
  way: SplitWay,
  typed: string,
  currency: string,
): { weight?: string | undefined; problem?: string | undefined } {
  const number = readTypedQuantity(typed, SEPARATORS);
  if (!typed.trim() || (number.ok && !/[1-9]/.test(number.value))) return {};
  const { data, error } = (way === 'exact' ? typedAmountField(currency) : typedQuantityField).safeParse(
    typed,
  );
  return { weight: data, problem: error?.issues[0]?.message };
}

/** The shares that can be read, and what keeps them from being saved. `total` is 0 or null while it is unknown. */
export function readSplit(
  { way, parts }: SplitValues,
  total: Hundredths | null,
  currency: string,
): { shares: Share[]; problem?: string } {
  if (parts.length === 0) return { shares: [], problem: t('Choose at least one person') };
  if (way === 'equal') return { shares: equalShares(parts.map(({ personId }) => personId)) };
  const read = parts.map(({ personId, typed }) => ({ personId, ...readPart(way, typed, currency) }));
  const shares = read.flatMap(({ personId, weight }) => (weight ? { personId, weight } : []));
  if (read.some(({ problem }) => problem)) return { shares, problem: t('Correct the marked share') };

  const left =
    way === 'exact' && total ? total - sumOf(shares.map(({ weight }) => toHundredths(weight))) : 0n;
  const amount = moneyText(magnitude(left), currency);
  if (left !== 0n)
    return {
      shares,
      problem:
        left > 0n ? t('{amount} left to share', { amount }) : t('{amount} more than the expense', { amount }),
    };
  return shares.length > 0 ? { shares } : { shares, problem: t('Give someone a share') };
}
