import { may, t, type ChargeLine } from '@fundbook/shared';
import { useState } from 'react';
import { PasteBox, PastePreview, usePastedPeople } from '@/components/dues/PastedPeople';
import { NewPlan } from '@/components/dues/PlanForm';
import { RatesForm } from '@/components/dues/RatesForm';
import { Banner, Button, Failure, OfflineNote, PickerField, Screen } from '@/components/ui';
import { toast } from '@/context/toasts';
import { useChargeSources } from '@/hooks/data/dues';
import { goBack, useDiscardGuard } from '@/hooks/screen/navigation';
import type { ShownFund } from '@/lib/sync/dashboard-view';

/** Adds one person or a pasted list. A list that has rates goes on to the dues that they are for. */
export function AddPeople({ fund }: { fund: ShownFund }) {
  const { duesPlans } = useChargeSources(fund.id);
  const [planId, setPlanId] = useState(duesPlans.at(-1)?.id ?? '');
  const [rates, setRates] = useState<ChargeLine[]>();
  const maySetRates = may('changeDues', fund);
  const parent = `/fund/${fund.id}/members` as const;

  const [text, setText] = useState('');
  const leave = useDiscardGuard(!rates && text.trim() !== '');
  const pasted = usePastedPeople(fund, [text, setText], (listed, count) => {
    toast(
      t('{count, plural, =0 {Nobody was added} one {# person was added} other {# people were added}}', {
        count,
      }),
    );
    const lines = listed.flatMap(({ personId, amount }) => (amount ? { personId, amount } : []));
    if (maySetRates && lines.length > 0) setRates(lines);
    else leave(() => goBack(parent));
  });

  if (rates) {
    const plan = duesPlans.find(({ id }) => id === planId);
    return plan ? <RatesForm {...{ fund, plan }} listed={rates} /> : <NewPlan {...{ fund, rates }} />;
  }
  const hasRates = pasted.list.people.some(({ rate }) => rate);
  const footer = (
    <>
      <Failure message={pasted.failure} />
      <Button
        label={hasRates && maySetRates ? t('Continue') : t('Add')}
        needsServer
        busy={pasted.save.isBusy}
        onPress={pasted.save.run}
      />
    </>
  );
  return (
    <Screen kind="form" title={t('Add people')} {...{ parent, footer }}>
      <OfflineNote />
      <PasteBox
        pasted={pasted}
        label={t('Names')}
        hint={t(
          'One to a line. They need no account. You can paste names, or names and rates, from a spreadsheet.',
        )}
      />
      {hasRates && !maySetRates && (
        <Banner
          tone="warning"
          message={t('Only the owner can set rates, so only the names will be added.')}
        />
      )}
      {hasRates && maySetRates && duesPlans.length > 0 && (
        <PickerField
          label={t('The rates are for')}
          options={[
            ...duesPlans.map(({ id, name }) => ({ value: id, label: name })),
            { value: '', label: t('New dues') },
          ]}
          value={planId}
          onChange={setPlanId}
        />
      )}
      <PastePreview pasted={pasted} />
    </Screen>
  );
}
