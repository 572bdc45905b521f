import { t, toHundredths, type Report, type ReportRow } from '@fundbook/shared';
import { View } from 'react-native';
import { Column, Inline, Money, Tap, Text } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { DENSE_ROW, SPACE } from '@/constants/theme';
import { usePaneWidth } from '@/hooks/screen/layout';
import { themedStyles } from '@/hooks/screen/theme';
import { moneyText } from '@/lib/i18n/format';
import { useTextScale } from '@/lib/platform/text-size';

type Amounts = Report['totals'];

interface Table {
  currency: string;
  /** Where a row's figures stand: after its name, in a line under it, or each on a line of its own. */
  figures: 'after' | 'under' | 'stacked';
}

/** About the width of a digit in a figure. */
const DIGIT = 7.5;
const UNSEEN = /\p{Cf}/gu;
const ONE_LINE_FROM = 620;

const figuresOf = ({ income, expense, net }: Amounts) => [
  { name: KIND_LABELS.income, value: toHundredths(income) },
  { name: KIND_LABELS.expense, value: -toHundredths(expense) },
  { name: t('Net'), value: toHundredths(net), isStrong: true },
];

export function useReportTable(totals: Amounts | undefined, currency: string): Table {
  const width = usePaneWidth() / useTextScale();
  if (width >= ONE_LINE_FROM) return { currency, figures: 'after' };
  const column = (width - 2 * SPACE.gutter - 2 * SPACE.tiles) / 3;
  const isTooLong = (totals ? figuresOf(totals) : []).some(
    ({ value }) => moneyText(value, currency, { signed: true }).replace(UNSEEN, '').length * DIGIT > column,
  );
  return { currency, figures: isTooLong ? 'stacked' : 'under' };
}

export const rowInWords = (row: Amounts & { label: string }, currency: string) =>
  t('{name}: income {income}, expense {expense}, net {net}', {
    name: row.label,
    income: moneyText(row.income, currency),
    expense: moneyText(row.expense, currency),
    net: moneyText(row.net, currency),
  });

interface ReportLineProps extends Table {
  row: Omit<ReportRow, 'key'>;
  isTotal?: boolean;
  onPress(): void;
}

export function ReportLine({ row, currency, figures, isTotal, onPress }: ReportLineProps) {
  const styles = useStyles();
  const [isStacked, isOneLine] = [figures === 'stacked', figures === 'after'];
  const Figures = isStacked ? Column : Inline;
  return (
    <Tap
      aria-label={rowInWords(row, currency)}
      testID={isTotal ? 'report-total' : 'report-row'}
      onPress={onPress}
      style={[styles.line, isOneLine && styles.oneLine, isTotal && styles.total]}
    >
      <Text variant={isOneLine ? 'label' : 'name'} style={isOneLine && styles.name}>
        {row.label}
      </Text>
      <Figures gap={isStacked ? 'hair' : 'tiles'} style={isOneLine && styles.after}>
        {figuresOf(row).map(({ name, value, isStrong }) => (
          <Inline key={name} grow={!isStacked} style={isStacked ? styles.apart : styles.atEnd}>
            {isStacked && <Text tone="secondary">{name}</Text>}
            <Money
              signed
              atEnd
              variant={isTotal || isStrong ? 'label' : 'body'}
              tone={value === 0n ? 'secondary' : undefined}
              value={value}
              currency={currency}
            />
          </Inline>
        ))}
      </Figures>
    </Tap>
  );
}

/** The table's head, for a list's header. The total comes first, where thousands of rows cannot hide it. */
export function ReportTotal({ totals, ...line }: Table & { totals: Amounts; onPress(): void }) {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      {line.figures !== 'stacked' && (
        <View aria-hidden style={styles.titles}>
          <Inline style={line.figures === 'after' && styles.after}>
            {figuresOf(totals).map(({ name }) => (
              <Inline key={name} grow style={styles.atEnd}>
                <Text variant="section">{name}</Text>
              </Inline>
            ))}
          </Inline>
        </View>
      )}
      <ReportLine isTotal row={{ label: t('Total'), ...totals }} {...line} />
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
    paddingVertical: SPACE.tiles,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    outlineOffset: -2,
  },
  oneLine: { minHeight: DENSE_ROW, flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  after: { width: '60%', marginStart: 'auto' },
  total: { backgroundColor: colors.info.fill, borderBottomColor: colors.info.border },
  atEnd: { justifyContent: 'flex-end' },
  apart: { justifyContent: 'space-between' },
}));
