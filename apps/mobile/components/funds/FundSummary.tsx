import { ARCHIVED_DENIAL } from '@fundbook/shared';
import { router } from 'expo-router';
import { Banner, Icon, Inline, Money, Tap, Text, Tile } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { moneyText } from '@/lib/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { MonthTiles } from './MonthTiles';

const PAGES = [
  { page: 'members', label: 'Members', icon: 'users' },
  { page: 'activity', label: 'Activity', icon: 'history' },
  { page: 'reports', label: 'Reports', icon: 'pie-chart' },
  { page: 'categories', label: 'Categories', icon: 'tags' },
  { page: 'deleted', label: 'Deleted', icon: 'trash' },
] as const;

export function FundSummary({ fund }: { fund: ShownFund }) {
  const { currency, waiting } = fund;
  return (
    <>
      {fund.status === 'archived' && (
        <Banner tone="warning" icon="archive" message={ARCHIVED_DENIAL.message} />
      )}
      <Tile hero label="Balance">
        <Money variant="hero" value={fund.balance} currency={currency} />
        {waiting.net !== 0n ? (
          <Text variant="meta">{`Includes ${moneyText(waiting.net, currency, { signed: true })} waiting to sync`}</Text>
        ) : (
          <Text variant="meta">
            {fund.description ?? (fund.role === 'viewer' ? 'You can view this fund' : `In ${currency}`)}
          </Text>
        )}
      </Tile>
      <MonthTiles flow={fund.thisMonth} currency={currency} />
      <Inline wrap spread gap="hair">
        {PAGES.map(({ page, label, icon }) => (
          <Tap
            key={page}
            onPress={() => router.push(`/fund/${fund.id}/${page}`)}
            style={{ flexGrow: 1, alignItems: 'center', gap: SPACE.tight }}
          >
            <Icon name={icon} size={18} />
            <Text variant="badge" tone="link">
              {label}
            </Text>
          </Tap>
        ))}
      </Inline>
    </>
  );
}
