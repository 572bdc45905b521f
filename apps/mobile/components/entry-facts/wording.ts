import {
  editsBetween,
  inChosenDigits,
  isolated,
  leftToRight,
  msg,
  sharesWithAmounts,
  signedHundredths,
  t,
  toAmount,
  type EntryContent,
  type EntryKind,
  type EntrySnapshot,
  type Line,
  type Phrase,
} from '@fundbook/shared';
import { typedDecimal } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import type { NameOf } from '@/hooks/data/people';
import type { PlaceOf } from '@/hooks/data/places';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import { lineChanges } from './line-changes';

/** "Income" or "Expense", unless the entry is neither. */
export function sortOf({ nature, kind }: Pick<EntryContent, 'nature' | 'kind'>): string {
  if (nature === 'ordinary') return KIND_LABELS[kind];
  return nature === 'move' ? t('Move') : t('Starting balance');
}

/** On income, the other party is whoever paid. */
export const beneficiaryLabel = (kind: EntryKind) =>
  kind === 'income' ? t('Received from') : t('Beneficiary');

/** "Bank → Cash" for a move. Between funds it names only the other one. */
export function routeText(entry: EntryContent & { fundId: string }, placeOf: PlaceOf): string | null {
  const { otherSide, kind, fundId } = entry;
  if (!otherSide) return null;
  const [here, there] = [placeOf(entry), placeOf(otherSide)];
  if (otherSide.fundId === fundId)
    return kind === 'expense'
      ? t('{from} → {to}', { from: here, to: there })
      : t('{from} → {to}', { from: there, to: here });
  return kind === 'expense' ? t('To {fund}', { fund: there }) : t('From {fund}', { fund: there });
}

/** The best short name that an entry has. */
export function entryTitle(entry: Omit<EntryContent, 'date'> & Pick<EntrySnapshot, 'categoryName'>): string {
  const note = entry.note?.split('\n')[0];
  return entry.beneficiary ?? note ?? entry.lineItems[0]?.product ?? entry.categoryName ?? sortOf(entry);
}

export const signedAmount = (entry: EntryContent) => toAmount(signedHundredths(entry));

export const lineText = ({ qty, unitPrice }: Line) =>
  leftToRight(inChosenDigits(`${typedDecimal(qty)} × ${typedDecimal(unitPrice).replace('-', '−')}`));

export function linesText(lines: Line[], separator = '\n'): string | null {
  return lines.map((line) => `${isolated(line.product)} ${lineText(line)}`).join(separator) || null;
}

function sharesText(entry: EntryContent, nameOf: NameOf): string | null {
  const lines = sharesWithAmounts(entry).map(({ personId, amount }) =>
    t('{name}: {amount}', { name: nameOf(personId), amount: moneyText(amount) }),
  );
  return lines.join('\n') || null;
}

export type EntryWording = EntryContent & Pick<EntrySnapshot, 'categoryName'> & { memberName?: string };

interface FieldText {
  readonly label: string;
  /** Null for an empty field. */
  of(entry: EntryWording, nameOf: NameOf, placeOf: PlaceOf): string | null;
}

const field = (label: Phrase, of: FieldText['of']): FieldText => ({
  get label() {
    return label();
  },
  of,
});

/** How each field reads on Entry detail, in History and Activity, and in a conflict, in the order shown. */
export const ENTRY_FIELDS: Record<keyof EntryContent, FieldText> = {
  kind: field(msg('Kind'), ({ kind }) => KIND_LABELS[kind]),
  nature: field(msg('Counts as'), sortOf),
  amount: field(msg('Amount'), ({ amount }) => moneyText(amount)),
  date: field(msg('Date'), ({ date }) => dayText(date)),
  placeId: field(msg('Place'), ({ placeId }, _, placeOf) => placeOf({ placeId })),
  otherSide: field(
    msg('Other side'),
    ({ otherSide }, _, placeOf) =>
      otherSide && dotted(placeOf(otherSide), otherSide.amount && moneyText(otherSide.amount)),
  ),
  categoryId: field(msg('Category'), ({ categoryName }) => categoryName ?? t('Uncategorised')),
  beneficiary: field(msg('Beneficiary'), ({ beneficiary }) => beneficiary),
  invoiceNo: field(msg('Invoice number'), ({ invoiceNo }) => invoiceNo),
  note: field(msg('Note'), ({ note }) => note),
  lineItems: field(msg('Line items'), ({ lineItems }) => linesText(lineItems)),
  memberId: field(msg('Member'), ({ memberId, memberName }, nameOf) => nameOf(memberId, memberName)),
  shares: field(msg('Split'), sharesText),
};

const isField = (name: string): name is keyof EntryContent => name in ENTRY_FIELDS;

export const FIELD_NAMES = Object.keys(ENTRY_FIELDS).filter(isField);

export const fieldsChanged = (before: EntryContent, after: EntryContent) =>
  Object.keys(editsBetween(before, after)).filter(isField);

/** One line if a value changed, or none: "Amount 120.50 → 125.00". */
export function fromTo(label: string, from: string | null, to: string | null): string[] {
  if (from === to) return [];
  return [t('{label} {from} → {to}', { label, from: from ?? t('(none)'), to: to ?? t('(none)') })];
}

function lineChangeLines(oldLines: Line[], newLines: Line[]): string[] {
  const lines = lineChanges(oldLines, newLines).flatMap(({ product, before, after }) => {
    if (before && after) return fromTo(product, lineText(before), lineText(after));
    if (after) return t('Added {product} {price}', { product, price: lineText(after) });
    return before ? t('Removed {product} {price}', { product, price: lineText(before) }) : [];
  });
  return lines.length > 0 ? lines : [t('Reordered the line items')];
}

const LINES_TOLD = 5;

/** The first few lines, and how many more there are. */
export function firstLines(lines: string[]): string[] {
  const more = lines.length - LINES_TOLD;
  return more > 1 ? [...lines.slice(0, LINES_TOLD), t('{more, number} more', { more })] : lines;
}

function shareChangeLines(before: EntryContent, after: EntryContent, nameOf: NameOf): string[] {
  const amountsIn = (entry: EntryContent) =>
    new Map(sharesWithAmounts(entry).map(({ personId, amount }) => [personId, moneyText(amount)]));
  const [old, now] = [amountsIn(before), amountsIn(after)];
  const lineOf = (id: string) =>
    fromTo(t('Share ({name})', { name: nameOf(id) }), old.get(id) ?? null, now.get(id) ?? null);
  return firstLines([...new Set([...old.keys(), ...now.keys()])].flatMap(lineOf));
}

export function changeLines(
  before: EntrySnapshot,
  after: EntrySnapshot,
  nameOf: NameOf,
  placeOf: PlaceOf,
): string[] {
  return fieldsChanged(before, after).flatMap((name) => {
    if (name === 'lineItems') return lineChangeLines(before.lineItems, after.lineItems);
    if (name === 'shares') return shareChangeLines(before, after, nameOf);
    const { label, of } = ENTRY_FIELDS[name];
    return fromTo(label, of(before, nameOf, placeOf), of(after, nameOf, placeOf));
  });
}
