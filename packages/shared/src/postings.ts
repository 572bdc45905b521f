import { nameKeyOf } from './folding';
import { flowOf, lineShares, netOf, toHundredths, type Hundredths } from './money';
import { quantityParts } from './quantities';
import type { EntryContent, EntryKind } from './schemas/entry';
import type { Dimension } from './schemas/total';
import { splitAmounts } from './shares';

export type CountedEntry = EntryContent & { deleted?: boolean; reconciliationId?: string | null };

/** What an entry adds to one total. */
export interface Posting {
  dimension: Dimension;
  /** An id, a folded name, or '' for none. */
  key: string;
  /** The name as it was written, where the key is a folded one. */
  label: string;
  kind: EntryKind;
  amount: Hundredths;
}

/** Income is also kept by category and person, so that marking a category `paysDues` needs no recount. */
export const paymentKey = (categoryId: string, personId: string) => `${categoryId} ${personId}`;

export function readPaymentKey(key: string) {
  const [categoryId = '', personId = ''] = key.split(' ');
  return { categoryId, personId };
}

/** Every total that an entry counts in. The kept totals, `check` and the device's figures all follow from this. */
export function postingsOf(entry: CountedEntry): Posting[] {
  if (entry.deleted) return [];
  const { kind } = entry;
  const whole = toHundredths(entry.amount);
  const byId = (dimension: Dimension, key: string): Posting => ({
    dimension,
    key,
    label: '',
    kind,
    amount: whole,
  });
  const inPlace = byId('place', entry.placeId);
  if (entry.nature !== 'ordinary') return [inPlace, byId(entry.nature, entry.placeId)];

  function byName(dimension: Dimension, name: string, amount = whole): Posting {
    const key = nameKeyOf(name);
    return { dimension, key, label: key && name.replace(/\s+/g, ' '), kind, amount };
  }
  const ofLines = lineShares(entry.lineItems);
  const products = entry.lineItems.flatMap((line, index) => {
    const product = byName('product', line.product, ofLines[index]);
    return [product, ...quantityParts(line.qty).map((part) => ({ ...product, label: '', ...part }))];
  });
  const ofPeople = splitAmounts(entry);
  return [
    inPlace,
    byId('fund', ''),
    byId('category', entry.categoryId ?? ''),
    byId('member', entry.memberId),
    ...(kind === 'income' && entry.categoryId
      ? [byId('payment', paymentKey(entry.categoryId, entry.memberId))]
      : []),
    byName('beneficiary', entry.beneficiary ?? ''),
    ...(products.length > 0 ? products : [byId('product', '')]),
    ...entry.shares.map(({ personId }, index) => ({
      ...byId('share', personId),
      amount: ofPeople[index] ?? 0n,
    })),
  ];
}

type Signed = Pick<CountedEntry, 'kind' | 'amount' | 'deleted'>;

/** An entry's amount, negative for an expense. */
export const signedHundredths = ({ kind, amount }: Signed): Hundredths =>
  netOf(flowOf(kind, toHundredths(amount)));

/** What an entry adds to its fund's balance: nothing once it is deleted. */
export const entryNet = (entry: Signed | null): Hundredths =>
  !entry || entry.deleted ? 0n : signedHundredths(entry);

/** One change to an entry, as it moves the figures. A new entry has no `before`. */
export interface Step<T = CountedEntry> {
  before: T | null;
  after: T;
}

export const netOfSteps = (steps: Step<Signed>[]): Hundredths =>
  steps.reduce((sum, { before, after }) => sum + entryNet(after) - entryNet(before), 0n);
