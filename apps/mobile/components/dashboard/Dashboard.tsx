import { t } from '@fundbook/shared';
import { use, useState, type ComponentType } from 'react';
import { StaleNotice } from '@/components/fund-gate/StaleNotice';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Button, Column, Empty, Inline, Loaded, Screen } from '@/components/ui';
import { useShownCurrency } from '@/context/shown-currency';
import { useDashboard } from '@/hooks/data/funds';
import { usePaneWidth } from '@/hooks/screen/layout';
import type { DashboardView } from '@/lib/sync/dashboard-view';
import { FigureEntries } from './FigureEntries';
import { ActiveFunds, ArchivedFunds, joinFund, newFund } from './FundList';
import { Hero } from './Hero';
import { LatestEntries } from './LatestEntries';
import type { FigureFilter, SectionProps } from './section';
import { SpendingCard } from './SpendingCard';
import { TrendCard } from './TrendCard';
import { LatePartsContext } from '@/components/ledger/late-parts';

function Attention() {
  const late = use(LatePartsContext);
  return late && <late.NeedsAttention />;
}

/** In a phone's order. Where there is room for two columns, each goes to its own. */
const SECTIONS: { Section: ComponentType<SectionProps>; column: 1 | 2 }[] = [
  { Section: Hero, column: 1 },
  { Section: ActiveFunds, column: 1 },
  { Section: Attention, column: 2 },
  { Section: TrendCard, column: 2 },
  { Section: SpendingCard, column: 2 },
  { Section: LatestEntries, column: 1 },
  { Section: ArchivedFunds, column: 1 },
];
const TWO_COLUMNS_FROM = 740;
const GRID = { width: '100%', maxWidth: 1280, alignSelf: 'center' } as const;

function Overview({ view }: { view: DashboardView }) {
  const summary = useShownCurrency(view.currencies);
  const [figure, setFigure] = useState<FigureFilter>();
  const columns = usePaneWidth() < TWO_COLUMNS_FROM ? [1] : [1, 2];

  if (!summary) {
    return (
      <>
        <Empty
          icon="book"
          message={view.funds.length > 0 ? t('You have no active funds') : t('Create your first fund')}
        >
          <Button label={t('Create fund')} onPress={newFund} />
          <Button kind="link" label={t('I have an invite code')} onPress={joinFund} />
        </Empty>
        <ArchivedFunds view={view} />
      </>
    );
  }
  return (
    <Inline gap="gutter" align="flex-start" style={GRID}>
      {columns.map((place) => (
        <Column key={place} grow>
          {SECTIONS.map(
            ({ Section, column }, index) =>
              Math.min(column, columns.length) === place && (
                <Section key={index} {...{ view, summary }} onOpen={setFigure} />
              ),
          )}
        </Column>
      ))}
      {figure && (
        <FigureEntries
          funds={view.funds.filter(
            ({ status, currency }) => status === 'active' && currency === summary.currency,
          )}
          figure={figure}
          onDone={() => setFigure(undefined)}
        />
      )}
    </Inline>
  );
}

export function Dashboard() {
  const dashboard = useDashboard();
  const notices = (
    <>
      <SyncStrip />
      <StaleNotice />
    </>
  );
  return (
    <Screen spreads title={t('Dashboard')} kind="tab" strip={notices} onRefresh={dashboard.refetch}>
      <Loaded read={dashboard} heights={[124, 196, 260]}>
        {(view) => <Overview view={view} />}
      </Loaded>
    </Screen>
  );
}
