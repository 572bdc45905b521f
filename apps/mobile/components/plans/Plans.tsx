import { t } from '@fundbook/shared';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { Card, Column, Inline, Screen } from '@/components/ui';
import { useFundView } from '@/hooks/data/fund-view';
import { useComingUp } from '@/hooks/data/plans';
import { usePaneWidth } from '@/hooks/screen/layout';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { Budgets } from './Budgets';
import { OutlookLine } from './OutlookLine';
import { Schedules } from './Schedules';

const TWO_COLUMNS_FROM = 740;

/** A fund's bills, schedules, budgets and targets. */
export function Plans({ fund }: { fund: ShownFund }) {
  const view = useFundView(fund.id);
  const comingUp = useComingUp(fund.id);
  const hasTwoColumns = usePaneWidth() >= TWO_COLUMNS_FROM;
  const outlook = comingUp && comingUp.occurrences.length > 0 && (
    <Card>
      <OutlookLine outlook={comingUp} currency={fund.currency} />
    </Card>
  );
  const schedules = view && <Schedules view={view} />;
  const budgets = <Budgets fund={fund} />;
  return (
    <Screen spreads title={t('Plans|of a fund')} parent={`/fund/${fund.id}`} strip={<SyncStrip />}>
      {outlook}
      {hasTwoColumns ? (
        <Inline gap="wide" align="flex-start">
          <Column grow>{schedules}</Column>
          <Column grow>{budgets}</Column>
        </Inline>
      ) : (
        <>
          {schedules}
          {budgets}
        </>
      )}
    </Screen>
  );
}
