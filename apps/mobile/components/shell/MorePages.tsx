import { t } from '@fundbook/shared';
import { router } from 'expo-router';
import { fundFacts } from '@/components/fund-gate/wording';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Card, Column, Icon, IconTile, Inline, Row, Screen, Text } from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { dotted } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { fundPages } from './fund-pages';

/** What a fund is, and its pages that have no tab. */
export function MorePages({ fund }: { fund: ShownFund }) {
  const pages = fundPages(fund).filter(({ shownAs }) => shownAs !== 'tab');
  return (
    <Screen title={t('More')} strip={<SyncStrip />}>
      <Card>
        <Inline gap="cards">
          <IconTile icon={FUND_TYPE_LOOKS[fund.type].icon} />
          <Column gap="hair" grow>
            <Text variant="name">{fund.name}</Text>
            <Text variant="meta">{dotted(fundFacts(fund), fund.currency)}</Text>
          </Column>
        </Inline>
        {fund.description && <Text tone="secondary">{fund.description}</Text>}
      </Card>
      <Card flush>
        {pages.map(({ path, label, about, icon }) => (
          <Row
            key={path}
            aria-label={label}
            title={label}
            detail={about}
            start={<IconTile icon={icon} />}
            end={<Icon name="angle-right" size={18} tone="muted" />}
            onPress={() => router.navigate({ pathname: path, params: { id: fund.id } })}
          />
        ))}
      </Card>
    </Screen>
  );
}
