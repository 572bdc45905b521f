import { t, toHundredths, type ComparedRow, type Hundredths } from '@fundbook/shared';
import { View } from 'react-native';
import { Column, Inline, Money, Tap, Text } from '@/components/ui';
import { KIND_LABELS } from '@/constants/labels';
import { DENSE_ROW, SPACE } from '@/constants/theme';
import { usePaneWidth } from '@/hooks/screen/layout';
import { themedStyles } from '@/hooks/screen/theme';
import { moneyText } from '@/lib/i18n/format';
import { useTextScale } from '@/lib/platform/text-size';

type Amounts = Pick<ComparedRow, 'income' | 'expense' | 'net' | 'before'>;

interface Table {
  currency: string;
  /** Where a row's figures stand: after its name, in a line under it, or each on a line of its own. */
  figures: 'after' | 'under' | 'stacked';
  /** This period's income, expense and net; its net beside that of the period before; or both. */
  columns: 'flow' | 'comparison' | 'both';
}

/** About the width of a digit in a figure. */
const DIGIT = 7.5;
const UNSEEN = /\p{Cf}/gu;
const ONE_LINE_FROM = 620;
const ALL_COLUMNS_FROM = 900;

function figuresOf(row: Amounts, columns: Table['columns']) {
  const [net, before] = [toHundredths(row.net), row.before && toHundredths(row.before.net)];
  const all: { name: string; value: Hundredths | undefined; isStrong?: boolean; isFaint?: boolean }[] = [
    { name: KIND_LABELS.income, value: toHundredths(row.income) },
    { name: KIND_LABELS.expense, value: -toHundredths(row.expense) },
    { name: t('Net'), value: net, isStrong: true },
    { name: t('Net before'), value: before, isFaint: true },
    { name: t('Change|from one period to the next'), value: before === undefined ? before : net - before },
  ];
  return { flow: all.slice(0, 3), comparison: all.slice(2), both: all }[columns];
}

export function useReportTable(totals: Amounts | undefined, currency: string): Table {
  const width = usePaneWidth() / useTextScale();
  const compared = width >= ALL_COLUMNS_FROM ? 'both' : 'comparison';
  const columns = totals?.before ? compared : 'flow';
  if (width >= ONE_LINE_FROM) return { currency, columns, figures: 'after' };
  const column = (width - 2 * SPACE.gutter - 2 * SPACE.tiles) / 3;
  const isTooLong = (totals ? figuresOf(totals, columns) : []).some(
    ({ value = 0n }) =>
      moneyText(value, currency, { signed: true }).replace(UNSEEN, '').length * DIGIT > column,
  );
  return { currency, columns, figures: isTooLong ? 'stacked' : 'under' };
}

export const rowInWords = (row: Amounts & { label: string }, currency: string) =>
  t('{name}: income {income}, expense {expense}, net {net}', {
    name: row.label,
    income: moneyText(row.income, currency),
    expense: moneyText(row.expense, currency),
    net: moneyText(row.net, currency),
  });

interface ReportLineProps extends Table {
  row: Amounts & { label: string };
  /** A grey line with the name. */
  detail?: string | undefined;
  isTotal?: boolean;
  onPress?(): unknown;
}

export function ReportLine({ row, detail, currency, figures, columns, isTotal, onPress }: ReportLineProps) {
  const styles = useStyles();
  const [isStacked, isOneLine] = [figures === 'stacked', figures === 'after'];
  const Figures = isStacked ? Column : Inline;
  const before = row.before && t('{amount} before', { amount: moneyText(row.before.net, currency) });
  const line = {
    'aria-label': [rowInWords(row, currency), before, detail].filter(Boolean).join('. '),
    testID: isTotal ? 'report-total' : 'report-row',
    style: [styles.line, isOneLine && styles.oneLine, isTotal && styles.total],
    children: (
      <>
        <Inline wrap spread={!isOneLine} style={isOneLine && styles.name}>
          <Text variant={isOneLine ? 'label' : 'name'} style={styles.wraps}>
            {row.label}
          </Text>
          {Boolean(detail) && (
            <Text variant="meta" tone={isTotal ? 'secondary' : 'muted'} style={styles.wraps}>
              {detail}
            </Text>
          )}
        </Inline>
        <Figures gap={isStacked ? 'hair' : 'tiles'} style={isOneLine && styles.after}>
          {figuresOf(row, columns).map(({ name, value, isStrong, isFaint }) => (
            <Inline key={name} grow={!isStacked} style={isStacked ? styles.apart : styles.atEnd}>
              {isStacked && <Text tone="secondary">{name}</Text>}
              {value !== undefined && (
                <Money
                  signed
                  atEnd
                  variant={isTotal || isStrong ? 'label' : 'body'}
                  tone={value === 0n || isFaint ? 'secondary' : undefined}
                  value={value}
                  currency={currency}
                />
              )}
            </Inline>
          ))}
        </Figures>
      </>
    ),
  };
  return onPress ? <Tap {...line} onPress={onPress} /> : <View accessible role="group" {...line} />;
}

type ReportTotalProps = Omit<ReportLineProps, 'row'> & { totals: Amounts; label?: string };

/** A table's head. The total comes first, where thousands of rows cannot hide it. */
export function ReportTotal({ totals, label = t('Total'), ...line }: ReportTotalProps) {
  const styles = useStyles();
  return (
    <>
      {line.figures !== 'stacked' && (
        <View aria-hidden style={styles.titles}>
          <Inline style={line.figures === 'after' && styles.after}>
            {figuresOf(totals, line.columns).map(({ name }) => (
              <Inline key={name} grow style={styles.atEnd}>
                <Text variant="section">{name}</Text>
              </Inline>
            ))}
          </Inline>
        </View>
      )}
      <ReportLine isTotal row={{ label, ...totals }} {...line} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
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
  wraps: { flexShrink: 1, maxWidth: '100%' },
  after: { width: '60%', marginStart: 'auto' },
  total: { backgroundColor: colors.info.fill, borderBottomColor: colors.info.border },
  atEnd: { justifyContent: 'flex-end' },
  apart: { justifyContent: 'space-between' },
}));
