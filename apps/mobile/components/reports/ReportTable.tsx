import { toHundredths, type Report, type ReportRow } from '@fundbook/shared';
import { View, useWindowDimensions } from 'react-native';
import { Column, Inline, Money, Text } from '@/components/ui';
import { COLUMN, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { moneyText } from '@/lib/i18n/format';

type Amounts = Report['totals'];

interface Table {
  currency: string;
  /** Each figure has a line of its own, for want of room for three columns. */
  isStacked: boolean;
}

/** About the width of a digit in a figure. */
const DIGIT = 7.5;

const figuresOf = ({ income, expense, net }: Amounts) =>
  Object.entries({ Income: toHundredths(income), Expense: -toHundredths(expense), Net: toHundredths(net) });

export function useIsStacked(totals: Amounts | undefined, currency: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  const column = (Math.min(width, COLUMN.maxWidth) - 2 * SPACE.gutter - 2 * SPACE.tiles) / 3;
  return (totals ? figuresOf(totals) : []).some(
    ([, value]) => moneyText(value, currency, { signed: true }).length * DIGIT * fontScale > column,
  );
}

export function rowInWords(row: Amounts & { label: string }, currency: string): string {
  const [income, expense, net] = [row.income, row.expense, row.net].map((value) =>
    moneyText(value, currency),
  );
  return `${row.label}: income ${income}, expense ${expense}, net ${net}`;
}

export function ReportLine({
  row,
  currency,
  isStacked,
  isTotal,
}: Table & { row: Omit<ReportRow, 'key'>; isTotal?: boolean }) {
  const styles = useStyles();
  const Figures = isStacked ? Column : Inline;
  return (
    <View
      accessible
      role="group"
      aria-label={rowInWords(row, currency)}
      testID={isTotal ? 'report-total' : 'report-row'}
      style={[styles.line, isTotal && styles.total]}
    >
      <Text variant="name">{row.label}</Text>
      <Figures gap={isStacked ? 'hair' : 'tiles'}>
        {figuresOf(row).map(([name, value]) => (
          <Inline key={name} grow={!isStacked} style={isStacked ? styles.apart : styles.atEnd}>
            {isStacked && <Text tone="secondary">{name}</Text>}
            <Money
              signed
              atEnd
              variant={isTotal || name === 'Net' ? 'label' : 'body'}
              tone={value === 0n ? 'secondary' : undefined}
              value={value}
              currency={currency}
            />
          </Inline>
        ))}
      </Figures>
    </View>
  );
}

/** The table's head, for a list's header. The total comes first, where thousands of rows cannot hide it. */
export function ReportTotal({ totals, ...table }: Table & { totals: Amounts }) {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      {!table.isStacked && (
        <Inline aria-hidden style={styles.titles}>
          {figuresOf(totals).map(([name]) => (
            <Inline key={name} grow style={styles.atEnd}>
              <Text variant="section">{name}</Text>
            </Inline>
          ))}
        </Inline>
      )}
      <ReportLine isTotal row={{ label: 'Total', ...totals }} {...table} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Reaches past the header's padding, to join the rows.
  head: { marginHorizontal: -SPACE.gutter, marginBottom: -SPACE.tight },
  titles: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tiles },
  line: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.cards,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  total: { backgroundColor: colors.info.fill, borderBottomColor: colors.info.border },
  atEnd: { justifyContent: 'flex-end' },
  apart: { justifyContent: 'space-between' },
}));
