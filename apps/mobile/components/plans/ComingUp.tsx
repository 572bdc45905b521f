import { t } from '@fundbook/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { LedgerHeading, UpcomingFold } from '@/components/ledger/LedgerHeadings';
import { Badge, Button, Column } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import type { ComingUpProps } from '@/components/ledger/late-parts';
import { useComingUp } from '@/hooks/data/plans';
import { themedStyles } from '@/hooks/screen/theme';
import { useToday } from '@/hooks/screen/today';
import { shortDayText } from '@/lib/i18n/format';
import { OccurrenceRow } from './OccurrenceRow';
import { OutlookLine } from './OutlookLine';

const ROWS_AT_A_TIME = 12;

/** The head of the ledger: what schedules are to add, above the entries that are dated ahead. */
export function ComingUp({ fund, isOpen, onPress }: ComingUpProps) {
  const styles = useStyles();
  const today = useToday();
  const comingUp = useComingUp(fund.id);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (!comingUp) return null;
  const { occurrences, shortfall } = comingUp;
  const due = occurrences.filter(({ date }) => date <= today).length;

  return (
    <View role="group" aria-label={t('Coming up')}>
      <UpcomingFold count={occurrences.length + fund.upcomingCount} {...{ isOpen, onPress }}>
        {due > 0 && <Badge tone="warning" label={t('{due, number} due', { due })} />}
        {shortfall && !isOpen && (
          <Badge tone="error" label={t('Short on {day}', { day: shortDayText(shortfall.date) })} />
        )}
      </UpcomingFold>
      {isOpen && (
        <>
          <Column gap="tiles" style={styles.outlook}>
            <OutlookLine outlook={comingUp} currency={fund.currency} />
          </Column>
          <View role="list">
            {occurrences.slice(0, shown).map((occurrence) => (
              <OccurrenceRow key={occurrence.scheduleId + occurrence.date} {...{ fund, occurrence }} />
            ))}
          </View>
          {occurrences.length > shown && (
            <Button kind="link" label={t('Show more')} onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
          )}
          {occurrences.length > 0 && fund.upcomingCount > 0 && (
            <LedgerHeading>{t('Recorded ahead')}</LedgerHeading>
          )}
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  outlook: {
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.cards,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
