import { t } from '@fundbook/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { entryTitle } from '@/components/entry-facts/wording';
import { Tap, Text, Tick } from '@/components/ui';
import { DENSE_ROW, SPACE, TARGET } from '@/constants/theme';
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

/** The tick boxes take the place of the gutter. */
export const TICK_ROOM = TARGET - SPACE.gutter;

function TickBox({
  label,
  isTicked = false,
  onPress,
}: {
  label: string;
  isTicked: boolean | undefined;
  onPress(): unknown;
}) {
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={isTicked}
      onPress={onPress}
      style={useStyles().tick}
    >
      <Tick isOn={isTicked} />
    </Tap>
  );
}

export function TableHead({
  columns,
  isTicked,
  onTick,
}: {
  columns: LedgerColumn[];
  isTicked: boolean;
  onTick: (() => unknown) | undefined;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles.head]}>
      {onTick && <TickBox label={t('Select all')} isTicked={isTicked} onPress={onTick} />}
      <View testID="table-head" style={[styles.row, onTick && styles.afterTick]}>
        {columns.map((column, index) => (
          <Cell key={index} column={column}>
            <Text variant="badge" tone="muted" numberOfLines={1}>
              {column.title()}
            </Text>
          </Cell>
        ))}
      </View>
    </View>
  );
}

export const TableRow = memo(function TableRow({
  columns,
  ...row
}: EntryRowProps & { columns: LedgerColumn[] }) {
  const { entry, isTicked, onTick } = row;
  const styles = useStyles();
  return (
    <View style={[styles.line, (row.isOpen || isTicked) && styles.open]}>
      {onTick && (
        <TickBox
          label={t('Select {name}', { name: entryTitle(entry) })}
          isTicked={isTicked}
          onPress={() => onTick(entry.id)}
        />
      )}
      <Tap
        id={row.id}
        testID="entry-row"
        aria-current={row.isOpen}
        onPress={() => openEntry(entry)}
        style={[styles.row, onTick && styles.afterTick]}
      >
        {columns.map((column, index) => (
          <Cell key={index} column={column}>
            {column.cell(row)}
          </Cell>
        ))}
      </Tap>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  row: {
    flex: 1,
    minHeight: DENSE_ROW - 1,
    flexDirection: 'row',
    gap: SPACE.cards,
    paddingHorizontal: SPACE.gutter,
    outlineOffset: -2,
  },
  tick: {
    minHeight: DENSE_ROW - 1,
    width: TARGET,
    paddingStart: SPACE.gutter,
    alignItems: 'flex-start',
    outlineOffset: -2,
  },
  afterTick: { paddingStart: 0 },
  head: { borderBottomColor: colors.cardBorder },
  open: { backgroundColor: colors.info.fill },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  atEnd: { justifyContent: 'flex-end' },
}));
