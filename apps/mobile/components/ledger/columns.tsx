import { msg, t, type Phrase } from '@fundbook/shared';
import type { ReactNode } from 'react';
import { sortOf } from '@/components/entry-facts/wording';
import { Badge, Money, Text } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { dotted, shortDayText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { EntryAmount, ReceiptMark, ReconciledMark } from './EntryMarks';
import type { EntryRowProps } from './EntryRow';
import { groupName } from './wording';

interface Table {
  fund: ShownFund;
  /** Someone other than the owner is, or was, a member. */
  hasOthers: boolean;
  usesPlaces: boolean;
  isFiltered: boolean;
}

export interface LedgerColumn {
  title: Phrase;
  /** The least that it needs. */
  width: number;
  /** Its share of the room that is left over. */
  grow?: number;
  atEnd?: boolean;
  /** Where room is short, the column with the highest number goes first. One without it always stays. */
  spare?: number;
  isFor?(table: Table): boolean;
  cell(row: EntryRowProps): ReactNode;
}

export const CellText = ({ children }: { children: ReactNode }) => (
  <Text numberOfLines={1} style={{ flexShrink: 1 }}>
    {children}
  </Text>
);

const COLUMNS: LedgerColumn[] = [
  { title: msg('Date'), width: 104, cell: ({ entry }) => shortDayText(entry.date) },
  {
    title: msg('Beneficiary'),
    width: 130,
    grow: 3,
    cell: ({ entry, route }) => (
      <>
        {(route ?? entry.beneficiary) && <CellText>{route ?? entry.beneficiary}</CellText>}
        <ReceiptMark entry={entry} />
        <ReconciledMark entry={entry} />
        {entry.isWaiting && <Badge tone="warning" label={t('Waiting to sync')} />}
      </>
    ),
  },
  {
    title: msg('Note'),
    width: 150,
    grow: 4,
    spare: 3,
    cell: ({ entry }) => entry.note ?? dotted(...entry.lineItems.slice(0, 5).map(({ product }) => product)),
  },
  {
    title: msg('Category'),
    width: 100,
    grow: 1,
    cell: ({ entry }) =>
      entry.nature === 'ordinary' ? (
        entry.categoryName && groupName('category', entry.categoryName)
      ) : (
        <Badge label={sortOf(entry)} />
      ),
  },
  {
    title: msg('Place'),
    width: 100,
    grow: 1,
    spare: 1,
    isFor: ({ usesPlaces }) => usesPlaces,
    cell: ({ where }) => where,
  },
  {
    title: msg('Member'),
    width: 100,
    grow: 1,
    spare: 2,
    isFor: ({ hasOthers }) => hasOthers,
    cell: ({ whose }) => whose,
  },
  {
    title: msg('Amount'),
    width: 104,
    atEnd: true,
    cell: ({ entry, currency }) => <EntryAmount variant="label" entry={entry} currency={currency} />,
  },
  {
    title: msg('Balance'),
    width: 104,
    atEnd: true,
    isFor: ({ isFiltered }) => !isFiltered,
    cell: ({ runningBalance = null, currency }) =>
      runningBalance !== null && (
        <Money atEnd variant="body" tone="secondary" value={runningBalance} currency={currency} />
      ),
  },
];

/** The columns that fit this width, or null if the table does not, and the ledger shows a phone's rows. */
export function columnsFor(table: Table, width: number): LedgerColumn[] | null {
  function fitting(columns: LedgerColumn[]): LedgerColumn[] | null {
    const needed = columns.reduce((sum, column) => sum + column.width + SPACE.cards, 2 * SPACE.gutter);
    if (needed <= width) return columns;
    const sparest = Math.max(...columns.map(({ spare = 0 }) => spare));
    return sparest > 0 ? fitting(columns.filter(({ spare }) => spare !== sparest)) : null;
  }
  return fitting(COLUMNS.filter(({ isFor }) => isFor?.(table) ?? true));
}
