import { denialOf, t, type FundAction, type Phrase } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Button, Empty, Loaded, Loading, Screen } from '@/components/ui';
import { useDashboard } from '@/hooks/data/funds';
import { goBack, useRouteId } from '@/hooks/screen/navigation';
import type { ShownFund } from '@/lib/sync/dashboard-view';

interface FundGateProps {
  fundId: string;
  /** The screen's title while it has no fund to show. */
  title: string;
  action?: FundAction;
  /** For a form: once open it stays open, so that what was typed can be read, and is told why it cannot save. */
  keepsOpen?: boolean;
  children(fund: ShownFund, lostBecause?: string): ReactNode;
}

/** Shows a screen of a fund to those whom the policy lets in, and tells anyone else why not. */
export function FundGate({ fundId, title, action = 'read', keepsOpen, children }: FundGateProps) {
  const dashboard = useDashboard();
  const fund = dashboard.data?.funds.find(({ id }) => id === fundId);
  const denial = fund && denialOf(action, fund);
  const [opened, setOpened] = useState<ShownFund>();
  if (fund && !denial) {
    if (keepsOpen && opened?.id !== fund.id) setOpened(fund);
    return children(fund);
  }
  if (opened)
    return children(fund ?? opened, denial?.message ?? t('You are no longer a member of this fund.'));

  const missing = dashboard.isFetching ? (
    <Loading />
  ) : (
    <Empty
      icon="lock"
      message={t('This fund is not available. It was deleted, or you are not a member of it.')}
    >
      <Button label={t('Go to Dashboard')} onPress={() => router.dismissTo('/')} />
    </Empty>
  );
  return (
    <Screen title={title}>
      {denial ? (
        <Empty icon="lock" message={denial.message}>
          <Button label={t('Back to the fund')} onPress={() => goBack(`/fund/${fundId}`)} />
        </Empty>
      ) : (
        <Loaded read={dashboard}>{() => missing}</Loaded>
      )}
    </Screen>
  );
}

/** A route under `fund/[id]/` that shows this screen behind the gate. */
export function fundRoute(title: Phrase, Content: ComponentType<{ fund: ShownFund }>, action?: FundAction) {
  return function FundRoute() {
    const fundId = useRouteId();
    return (
      <FundGate fundId={fundId} title={title()} action={action}>
        {(fund) => <Content key={fund.id} fund={fund} />}
      </FundGate>
    );
  };
}
