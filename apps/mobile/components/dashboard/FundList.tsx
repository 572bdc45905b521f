import { netOf, t } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { TodaysBalance } from '@/components/funds/FundFigures';
import {
  Badge,
  Button,
  Card,
  Column,
  IconTile,
  Inline,
  Money,
  SectionLabel,
  Tap,
  Text,
} from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { SPACE } from '@/constants/theme';
import { membershipFacts } from '@/components/fund-gate/wording';
import { usePlaces } from '@/hooks/data/places';
import { themedStyles } from '@/hooks/screen/theme';
import { moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import type { SectionProps } from './section';
import { OwnDebt } from '@/components/dues/OwnDebt';
import { useTextScale } from '@/lib/platform/text-size';

export const newFund = () => router.push('/fund/new');
export const joinFund = () => router.push('/join');

function FundRow({ fund }: { fund: ShownFund }) {
  const styles = useStyles();
  const fontScale = useTextScale();
  const { currency, waiting } = fund;
  const look = FUND_TYPE_LOOKS[fund.type];
  const isAnyPlaceShort = usePlaces(fund.id).some(
    ({ isPocket, balance }) => !isPocket && balance.startsWith('-'),
  );
  // Between settlements, a fund whose people pay from their pockets is always below zero.
  const isOverdrawn = fund.balanceToday.startsWith('-') && (isAnyPlaceShort || !fund.splitsExpenses);
  const net = netOf(fund.thisMonth);
  return (
    <Tap testID="fund-card" onPress={() => router.push(`/fund/${fund.id}`)} style={styles.row}>
      <IconTile icon={look.icon} />
      <Inline grow wrap style={styles.body}>
        <Column gap="hair" style={{ flexGrow: 1, flexBasis: 100 * fontScale }}>
          <Text variant="name" numberOfLines={2}>
            {fund.name}
          </Text>
          <Text variant="meta">{membershipFacts(fund) ?? look.label}</Text>
          <OwnDebt fund={fund} />
        </Column>
        <Column gap="hair" style={styles.figures}>
          <Money atEnd value={fund.balance} currency={currency} />
          <TodaysBalance {...fund} />
          {net !== 0n && (
            <Text variant="meta">
              {t('{amount} this month', { amount: moneyText(net, currency, { signed: true }) })}
            </Text>
          )}
        </Column>
        {(isOverdrawn || waiting.count > 0) && (
          <Inline wrap style={styles.marks}>
            {isOverdrawn && <Badge tone="error" label={t('Below zero')} />}
            {waiting.count > 0 && (
              <Badge tone="warning" label={t('{count, number} waiting to sync', { count: waiting.count })} />
            )}
          </Inline>
        )}
      </Inline>
    </Tap>
  );
}

function FundRows({ funds }: { funds: ShownFund[] }) {
  return (
    <Card flush>
      {funds.map((fund) => (
        <FundRow key={fund.id} fund={fund} />
      ))}
    </Card>
  );
}

export function ActiveFunds({ view }: SectionProps) {
  const actions = (
    <Inline gap="gutter">
      <Button kind="link" label={t('Join fund')} onPress={joinFund} />
      <Button kind="link" label={t('New fund')} onPress={newFund} />
    </Inline>
  );
  return (
    <View style={useStyles().section}>
      <SectionLabel end={actions}>{t('Funds')}</SectionLabel>
      <FundRows funds={view.funds.filter(({ status }) => status === 'active')} />
    </View>
  );
}

export function ArchivedFunds({ view }: Pick<SectionProps, 'view'>) {
  const funds = view.funds.filter(({ status }) => status === 'archived');
  const [isOpen, setIsOpen] = useState(funds.length === view.funds.length);
  if (funds.length === 0) return null;
  return (
    <>
      <Button
        kind="link"
        icon={isOpen ? 'angle-up' : 'angle-down'}
        aria-expanded={isOpen}
        label={t('Archived funds ({count, number})', { count: funds.length })}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <FundRows funds={funds} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // The links beside its label bring room of their own.
  section: { marginTop: -SPACE.tiles },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.cards,
    paddingHorizontal: SPACE.cards,
    paddingVertical: SPACE.tiles,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    outlineOffset: -2,
  },
  // A long balance moves under the name, and neither is squeezed.
  body: { minHeight: 40, alignContent: 'center', rowGap: SPACE.tight },
  figures: { alignItems: 'flex-end', maxWidth: '100%', marginStart: 'auto' },
  marks: { width: '100%' },
}));
