import { t } from '@fundbook/shared';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Chip, Inline } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useLedger } from '@/hooks/data/entries';
import { useFundView } from '@/hooks/data/fund-view';
import { shareTotalsOf } from '@/lib/sync/shares-view';
import type { EntryFieldProps } from './field-props';
import { usualSplit } from './split-habit';
import { splitValuesFor } from './split-values';
import { SplitCard } from './SplitCard';

/** Reads a fund's latest split expenses when they are older than all that the device holds. */
function OlderSplits({ fundId, sharedBy }: { fundId: string; sharedBy: string }) {
  useLedger(
    fundId,
    useMemo(() => ({ sharedBy }), [sharedBy]),
  );
  return null;
}

/** A chip, for an expense in a fund of several people, until it is split. */
export function SplitField({ form, fund }: EntryFieldProps) {
  const { control, getValues, setValue } = form;
  const userId = useAccount().user.id;
  const view = useFundView(fund.id);
  const kind = useWatch({ control, name: 'kind' });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'split' });
  if (kind !== 'expense' || !view) return null;
  if (value) return <SplitCard key={fund.id} {...{ form, fund, value, onChange }} error={error?.message} />;
  if (view.replica.parts.people.filter(({ retired }) => !retired).length < 2) return null;

  const start = () => {
    const { shares, placeId } = usualSplit(view, getValues('memberId') || userId);
    onChange(splitValuesFor(shares));
    if (!getValues('placeId')) setValue('placeId', placeId, { shouldDirty: true });
  };
  const isAnyHeld = view.entries.some(({ shares, deleted }) => shares.length > 0 && !deleted);
  const [latest] = isAnyHeld ? [] : shareTotalsOf(view).sort((a, b) => (a.period < b.period ? 1 : -1));
  return (
    <Inline>
      <Chip acts icon="pie-chart" label={t('Split')} onPress={start} />
      {latest && <OlderSplits fundId={fund.id} sharedBy={latest.key} />}
    </Inline>
  );
}
