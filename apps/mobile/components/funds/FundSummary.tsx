import { ARCHIVED_DENIAL } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Banner, Icon, Inline, Money, Tap, Text, Tile } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { moneyText } from '@/lib/i18n/format';
import { fundFacts } from '@/components/fund-gate/wording';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { MonthTiles } from './MonthTiles';

const PAGES = [
  { page: 'members', label: 'Members', icon: 'users' },
  { page: 'activity', label: 'Activity', icon: 'history' },
  { page: 'reports', label: 'Reports', icon: 'pie-chart' },
  { page: 'categories', label: 'Categories', icon: 'tags' },
  { page: 'deleted', label: 'Deleted', icon: 'trash' },
] as const;

/** About two lines. A longer description folds, so that it does not push the ledger off the screen. */
const SHORT_DESCRIPTION = 100;

function Description({ text }: { text: string }) {
  const [isOpen, setIsOpen] = useState(false);
  if (text.length <= SHORT_DESCRIPTION && !text.includes('\n')) return <Text variant="meta">{text}</Text>;
  return (
    <Tap aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
      <Text variant="meta" numberOfLines={isOpen ? undefined : 2}>
        {text}
      </Text>
    </Tap>
  );
}

export function FundSummary({ fund }: { fund: ShownFund }) {
  const { currency, waiting } = fund;
  return (
    <>
      {fund.status === 'archived' && (
        <Banner tone="warning" icon="archive" message={ARCHIVED_DENIAL.message} />
      )}
      <Tile hero label="Balance">
        <Money variant="hero" value={fund.balance} currency={currency} />
        <Text variant="meta">
          {waiting.net === 0n
            ? fundFacts(fund)
            : `Includes ${moneyText(waiting.net, currency, { signed: true })} waiting to sync`}
        </Text>
        {fund.description && <Description text={fund.description} />}
      </Tile>
      <MonthTiles flow={fund.thisMonth} currency={currency} />
      <Inline wrap spread gap="hair" style={{ rowGap: SPACE.tiles }}>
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
