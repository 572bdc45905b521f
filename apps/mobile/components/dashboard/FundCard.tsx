import { counted, netOf } from '@fundbook/shared';
import { router } from 'expo-router';
import { Badge, Card, Column, IconTile, Inline, Money, Text, figuresAtEnd } from '@/components/ui';
import { FUND_TYPE_LOOKS, ROLE_LABELS } from '@/constants/labels';
import { dotted } from '@/lib/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export function FundCard({ fund }: { fund: ShownFund }) {
  const { label, icon } = FUND_TYPE_LOOKS[fund.type];
  const isShared = fund.memberCount > 1;
  const isOverdrawn = fund.balance.startsWith('-');
  const net = netOf(fund.thisMonth);
  return (
    <Card testID="fund-card" onPress={() => router.push(`/fund/${fund.id}`)}>
      <Inline gap="cards">
        <IconTile icon={icon} />
        <Column gap="hair" grow>
          <Text variant="name" numberOfLines={2}>
            {fund.name}
          </Text>
          <Text variant="meta">
            {dotted(
              label,
              isShared && counted(fund.memberCount, 'member'),
              isShared && ROLE_LABELS[fund.role],
            )}
          </Text>
        </Column>
        <Column gap="hair" style={figuresAtEnd}>
          <Money atEnd value={fund.balance} currency={fund.currency} />
          {net !== 0n && <Money atEnd signed variant="meta" value={net} currency={fund.currency} />}
        </Column>
      </Inline>
      {(isOverdrawn || fund.waiting.count > 0) && (
        <Inline wrap>
          {isOverdrawn && <Badge tone="error" label="Below zero" />}
          {fund.waiting.count > 0 && <Badge tone="warning" label={`${fund.waiting.count} waiting to sync`} />}
        </Inline>
      )}
    </Card>
  );
}
