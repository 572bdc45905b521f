import { netOf } from '@fundbook/shared';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge, Card, Column, IconTile, Inline, Money, Text } from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { SPACE } from '@/constants/theme';
import { fundFacts } from '@/components/fund-gate/wording';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export function FundCard({ fund }: { fund: ShownFund }) {
  const isOverdrawn = fund.balance.startsWith('-');
  const { fontScale } = useWindowDimensions();
  const net = netOf(fund.thisMonth);
  return (
    <Card testID="fund-card" onPress={() => router.push(`/fund/${fund.id}`)}>
      <Inline gap="cards" align="flex-start">
        <IconTile icon={FUND_TYPE_LOOKS[fund.type].icon} />
        <Inline grow wrap gap="cards" style={styles.body}>
          <Column gap="hair" style={{ flexGrow: 1, flexBasis: 100 * fontScale }}>
            <Text variant="name" numberOfLines={2}>
              {fund.name}
            </Text>
            <Text variant="meta">{fundFacts(fund)}</Text>
          </Column>
          <Column gap="hair" style={styles.figures}>
            <Money atEnd value={fund.balance} currency={fund.currency} />
            {net !== 0n && <Money atEnd signed variant="meta" value={net} currency={fund.currency} />}
          </Column>
          {(isOverdrawn || fund.waiting.count > 0) && (
            <Inline wrap style={styles.marks}>
              {isOverdrawn && <Badge tone="error" label="Below zero" />}
              {fund.waiting.count > 0 && (
                <Badge tone="warning" label={`${fund.waiting.count} waiting to sync`} />
              )}
            </Inline>
          )}
        </Inline>
      </Inline>
    </Card>
  );
}

// A long balance moves under the name, and neither is squeezed.
const styles = StyleSheet.create({
  body: { minHeight: 40, alignContent: 'center', rowGap: SPACE.tight },

  figures: { alignItems: 'flex-end', maxWidth: '100%', marginStart: 'auto' },
  marks: { width: '100%' },
});
