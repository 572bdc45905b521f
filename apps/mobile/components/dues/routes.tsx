import { t } from '@fundbook/shared';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Empty, Screen } from '@/components/ui';
import { useChargeSources } from '@/hooks/data/dues';
import { goBack } from '@/hooks/screen/navigation';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { ChargeForm } from './ChargeForm';
import { gridAddress } from './links';
import { EditPlan } from './PlanForm';
import { RatesForm } from './RatesForm';

interface FoundProps<T> {
  fund: ShownFund;
  thing: T | undefined;
  missing: string;
  children(thing: T): ReactNode;
}

/** Shows the screen of what an address names. Once open it stays, so that deleting that thing can close it in peace. */
export function Found<T>({ fund, thing, missing, children }: FoundProps<T>) {
  const [last, setLast] = useState(thing);
  if (thing && thing !== last) setLast(thing);
  if (last) return children(last);
  return (
    <Screen title={fund.name} parent={gridAddress(fund.id)}>
      <Empty icon="search" message={missing}>
        <Button label={t('Back to the fund')} onPress={() => goBack(gridAddress(fund.id))} />
      </Empty>
    </Screen>
  );
}

function planRoute(Form: typeof EditPlan) {
  return function PlanRoute({ fund }: { fund: ShownFund }) {
    const { planId } = useLocalSearchParams<{ planId: string }>();
    const thing = useChargeSources(fund.id).duesPlans.find(({ id }) => id === planId);
    return (
      <Found {...{ fund, thing }} missing={t('These dues were not found.')}>
        {(plan) => <Form {...{ fund, plan }} />}
      </Found>
    );
  };
}

export const EditPlanRoute = planRoute(EditPlan);
export const RatesRoute = planRoute(RatesForm);

export function EditChargeRoute({ fund }: { fund: ShownFund }) {
  const { chargeId } = useLocalSearchParams<{ chargeId: string }>();
  const thing = useChargeSources(fund.id).charges.find(({ id }) => id === chargeId);
  return (
    <Found {...{ fund, thing }} missing={t('This charge was not found.')}>
      {(charge) => <ChargeForm {...{ fund, charge }} />}
    </Found>
  );
}
