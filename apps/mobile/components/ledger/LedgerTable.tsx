import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Tap, Text } from '@/components/ui';
import { DENSE_ROW, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { CellText, type LedgerColumn } from './columns';
import type { EntryRowProps } from './EntryRow';
import { openEntry } from './links';

function Cell({ column: { width, grow, atEnd }, children }: { column: LedgerColumn; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, atEnd && styles.atEnd, { width, flexGrow: grow }]}>
      {typeof children === 'string' ? <CellText>{children}</CellText> : children}
    </View>
  );
}

export function TableHead({ columns }: { columns: LedgerColumn[] }) {
  const styles = useStyles();
  return (
    <View testID="table-head" style={[styles.row, styles.head]}>
      {columns.map((column, index) => (
        <Cell key={index} column={column}>
          <Text variant="badge" tone="muted" numberOfLines={1}>
            {column.title()}
          </Text>
        </Cell>
      ))}
    </View>
  );
}

export const TableRow = memo(function TableRow({
  columns,
  ...row
}: EntryRowProps & { columns: LedgerColumn[] }) {
  const styles = useStyles();
  return (
    <Tap
      id={row.id}
      testID="entry-row"
      aria-current={row.isOpen}
      onPress={() => openEntry(row.entry)}
      style={[styles.row, row.isOpen && styles.open]}
    >
      {columns.map((column, index) => (
        <Cell key={index} column={column}>
          {column.cell(row)}
        </Cell>
      ))}
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: DENSE_ROW,
    flexDirection: 'row',
    gap: SPACE.cards,
    paddingHorizontal: SPACE.gutter,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    outlineOffset: -2,
  },
  head: { minHeight: 32, borderBottomColor: colors.cardBorder },
  open: { backgroundColor: colors.info.fill },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  atEnd: { justifyContent: 'flex-end' },
}));
