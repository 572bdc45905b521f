import { t, toHundredths, type EntryFilter, type Report } from '@fundbook/shared';
import { StyleSheet } from 'react-native';
import { Card, Figure, Inline } from '@/components/ui';
import { TARGET } from '@/constants/theme';

interface ReportBalancesProps {
  report: Report;
  currency: string;
  onOpen(filter: EntryFilter): void;
}

/** Leads from a range's opening balance to its closing one. It stays away where the net is all that there is. */
export function ReportBalances({ report: { balances, totals }, currency, onOpen }: ReportBalancesProps) {
  const hasMoved = toHundredths(balances.moved) !== 0n;
  if (!hasMoved && toHundredths(balances.opening) === 0n) return null;
  const look = { currency, style: [styles.figure, hasMoved && styles.inPairs] };
  return (
    <Card role="group" aria-label={t('Balances')}>
      <Inline wrap align="flex-start">
        <Figure {...look} label={t('Opening balance')} value={balances.opening} />
        <Figure {...look} signed label={t('Income less expense')} value={totals.net} />
        {hasMoved && (
          <Figure
            {...look}
            signed
            label={t('Moved')}
            value={balances.moved}
            onPress={() => onOpen({ nature: 'move' })}
          />
        )}
        <Figure {...look} label={t('Closing balance')} value={balances.closing} />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minHeight: TARGET, justifyContent: 'center' },
  inPairs: { flexBasis: 120 },
});
