import {
  gridCell,
  t,
  type Day,
  type DuesAccount,
  type FundPerson,
  type GridPeriod,
  type Hundredths,
} from '@fundbook/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { FitText, Tap, Text, Tick } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/screen/theme';
import { dotted, moneyText } from '@/lib/i18n/format';
import { openPerson } from './links';
import { StateMark } from './StateMark';
import { STATE_LABELS } from './wording';

export interface Payer {
  person: FundPerson;
  account: DuesAccount;
}

/** What all rows share. */
export interface GridFrame {
  fundId: string;
  today: Day;
  periods: (GridPeriod & { text: string; heading: [string, string]; isChosen: boolean })[];
  cellWidth: number;
  owedWidth: number;
  /** `amount` is what would clear the cell that was tapped. */
  onChoose(personId: string, amount?: Hundredths): void;
}

interface GridRowProps extends Payer {
  frame: GridFrame;
  /** Undefined unless people are being ticked. */
  isTicked: boolean | undefined;
}

export const GridRow = memo(function GridRow({ person, account, frame, isTicked }: GridRowProps) {
  const styles = useStyles();
  const { id, name } = person;
  const { arrears } = account;
  const owed = arrears > 0n ? moneyText(arrears) : arrears < 0n && t('in credit');
  const isTicking = isTicked !== undefined;
  return (
    <View testID="dues-row" style={[styles.row, isTicked && styles.ticked]}>
      <Tap
        {...(isTicking && { role: 'checkbox', 'aria-checked': isTicked })}
        onPress={() => frame.onChoose(id)}
        style={styles.name}
      >
        {isTicking && <Tick isOn={isTicked} />}
        <Text
          variant="label"
          numberOfLines={2}
          tone={person.retired ? 'secondary' : 'text'}
          style={styles.shrinks}
        >
          {name}
        </Text>
      </Tap>
      {frame.periods.map((period, column) => {
        const { state, toClear } = gridCell(account, period, frame.today);
        return (
          <Tap
            key={column}
            // The name does the same for a keyboard, with one stop to a row.
            tabIndex={-1}
            aria-label={dotted(name, period.text, STATE_LABELS[state])}
            onPress={() => frame.onChoose(id, toClear || undefined)}
            style={[styles.cell, { width: frame.cellWidth }]}
          >
            <StateMark state={state} />
          </Tap>
        );
      })}
      <Tap
        aria-label={dotted(t('Charges and payments of {name}', { name }), owed)}
        onPress={() => openPerson(frame.fundId, id)}
        style={[styles.owed, { width: frame.owedWidth }]}
      >
        {owed && (
          <FitText
            atEnd
            variant={arrears > 0n ? 'label' : 'meta'}
            tone={arrears > 0n ? 'expense' : 'secondary'}
            style={styles.digits}
          >
            {owed}
          </FitText>
        )}
      </Tap>
    </View>
  );
});

/** The periods' names. `children` stand over the people's. */
export function GridHeading({ frame, children }: { frame: GridFrame; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.heading]}>
      <View style={styles.name}>{children}</View>
      {frame.periods.map(({ from, heading: [main, minor], isChosen }, column, periods) => (
        <View key={from} style={[styles.cell, { width: frame.cellWidth }]}>
          <Text
            variant="badge"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            tone={isChosen ? 'link' : 'muted'}
          >
            {main}
          </Text>
          <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.minor}>
            {minor === periods[column - 1]?.heading[1] ? '\u00a0' : minor}
          </Text>
        </View>
      ))}
      <View style={[styles.owed, { width: frame.owedWidth }]}>
        <Text variant="badge" tone="muted" maxFontSizeMultiplier={1.4}>
          {t('Owes')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    minHeight: 48,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  ticked: { backgroundColor: colors.info.fill },
  heading: { backgroundColor: colors.page, borderTopWidth: 1, borderColor: colors.cardBorder },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.tiles,
    paddingStart: SPACE.gutter,
    outlineOffset: -2,
  },
  shrinks: { flexShrink: 1 },
  cell: { alignItems: 'center', justifyContent: 'center' },
  minor: { fontSize: 11, lineHeight: 14 },
  owed: { alignItems: 'flex-end', justifyContent: 'center', paddingEnd: SPACE.gutter, outlineOffset: -2 },
  digits: { fontVariant: ['tabular-nums'] },
}));
