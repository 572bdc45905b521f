import {
  UNCATEGORISED,
  editsBetween,
  isolated,
  type EntryContent,
  type EntrySnapshot,
  type Line,
} from '@fundbook/shared';
import { KIND_LABELS } from '@/constants/labels';
import type { NameOf } from '@/hooks/data/people';
import { dayText, moneyText } from '@/lib/i18n/format';
import { SEPARATORS } from '@/lib/i18n/locale';

/** A plain decimal as it is typed on this device. */
export const typedDecimal = (decimal: string) => decimal.replace('.', SEPARATORS.decimal);

/** The best short name that an entry has. */
export function entryTitle(entry: EntrySnapshot): string {
  const note = entry.note?.split('\n')[0];
  return (
    entry.beneficiary ?? note ?? entry.lineItems[0]?.product ?? entry.categoryName ?? KIND_LABELS[entry.kind]
  );
}

export const signedAmount = ({ kind, amount }: EntryContent) => (kind === 'income' ? amount : `-${amount}`);

export const lineText = ({ qty, unitPrice }: Line) =>
  `${typedDecimal(qty)} × ${typedDecimal(unitPrice).replace('-', '−')}`;

export function linesText(lines: Line[], separator = ', '): string | null {
  return lines.map((line) => `${isolated(line.product)} ${lineText(line)}`).join(separator) || null;
}

interface FieldText {
  label: string;
  /** Null for an empty field. */
  of(entry: EntrySnapshot & { memberName?: string }, nameOf: NameOf): string | null;
}

export const ENTRY_FIELDS: Record<keyof EntryContent, FieldText> = {
  kind: { label: 'Kind', of: ({ kind }) => KIND_LABELS[kind] },
  amount: { label: 'Amount', of: ({ amount }) => moneyText(amount) },
  date: { label: 'Date', of: ({ date }) => dayText(date) },
  categoryId: { label: 'Category', of: ({ categoryName }) => categoryName ?? UNCATEGORISED },
  memberId: { label: 'Member', of: ({ memberId, memberName }, nameOf) => nameOf(memberId, memberName) },
  beneficiary: { label: 'Beneficiary', of: ({ beneficiary }) => beneficiary },
  invoiceNo: { label: 'Invoice number', of: ({ invoiceNo }) => invoiceNo },
  note: { label: 'Note', of: ({ note }) => note },
  lineItems: {
    label: 'Line items',
    of: ({ lineItems }) => linesText(lineItems),
  },
};

export const fieldsChanged = (before: EntryContent, after: EntryContent) =>
  Object.keys(editsBetween(before, after)) as (keyof EntryContent)[];

/** One line if a value changed, or none: "Amount 120.50 → 125.00". */
export function fromTo(label: string, from: string | null, to: string | null): string[] {
  return from === to ? [] : [`${label} ${isolated(from ?? '(none)')} → ${isolated(to ?? '(none)')}`];
}

export function changeLines(before: EntrySnapshot, after: EntrySnapshot, nameOf: NameOf): string[] {
  return fieldsChanged(before, after).flatMap((field) => {
    const { label, of } = ENTRY_FIELDS[field];
    return fromTo(label, of(before, nameOf), of(after, nameOf));
  });
}

export const ENTRY_VERBS = {
  entry_added: 'added',
  entry_changed: 'changed',
  entry_deleted: 'deleted',
  entry_restored: 'restored',
} as const;
