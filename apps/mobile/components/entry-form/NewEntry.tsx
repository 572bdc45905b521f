import { canBeSplit, editedContent, newContent, t, type Entry, type EntryEdits } from '@fundbook/shared';
import { useState } from 'react';
import { FundGate } from '@/components/fund-gate/FundGate';
import { useAccount } from '@/context/account';
import { useLastFund } from '@/hooks/data/last-fund';
import { useToday } from '@/hooks/screen/today';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { EntryForm } from './EntryForm';
import { formValuesOf, type EntryFormValues } from './form-values';
import { moveOf, otherSideValues, useMoveEnds } from './move-ends';
import type { SavedEntry } from './saving';
import { habitualSplit } from './split-habit';
import { NO_PLAN, isPlanned, type PlanValues } from './plan-values';
import { useScheduling } from './scheduling';

interface NewEntryProps {
  fundId: string;
  prefill: EntryEdits;
  plan?: PlanValues;
  /** It is deleted once the new entry is saved. */
  replaces?: Entry;
}

export function NewEntry({ fundId: firstFundId, prefill, replaces, plan = NO_PLAN }: NewEntryProps) {
  const scheduling = useScheduling();
  const { user, sync } = useAccount();
  const [fundId, setFundId] = useState(firstFundId);
  const lastFund = useLastFund();
  const blank = newContent({ kind: 'expense', date: useToday() }, user.id);
  const author = { id: user.id, name: user.displayName ?? '' };
  const { ends, likeliestFrom } = useMoveEnds(fundId, [prefill.otherSide?.placeId ?? undefined]);

  function startOf(fund: ShownFund): EntryFormValues {
    const asked = editedContent(blank, prefill, user.id);
    const habit =
      canBeSplit(asked) && !prefill.shares && habitualSplit(sync.views.of(fund.id), asked.memberId);
    const values = formValuesOf(
      habit ? editedContent({ ...asked, ...habit }, prefill, user.id) : asked,
      fund,
    );
    if (values.nature !== 'move') return values;
    const end =
      ends.find(({ placeId }) => placeId === prefill.otherSide?.placeId) ?? likeliestFrom(values.placeId);
    return { ...values, ...(end ? otherSideValues(fund, end) : { nature: 'ordinary' }) };
  }

  /** A move is queued in the fund that the money leaves. */
  function add(fund: ShownFund, { content, receipts }: SavedEntry): Promise<Entry> {
    const move = moveOf(fund.id, content);
    if (!move) return sync.outbox.addEntry(fund, author, content, receipts);
    const source = sync.views.of(move.from.fundId)?.fund;
    if (!source) throw new Error(t('You are no longer a member of this fund.'));
    return sync.outbox.addMove(source, author, move, receipts);
  }

  return (
    <FundGate keepsOpen fundId={fundId} title={t('New entry')} action="addEntry">
      {(fund, lostBecause) => (
        <EntryForm
          {...{ fund, lostBecause }}
          start={{ ...startOf(fund), plan }}
          onFundChange={setFundId}
          save={async (saved) => {
            const unpaid = saved.plan.isUnpaid && !replaces?.deleted ? replaces : undefined;
            if (isPlanned(saved.plan)) await scheduling.add(fund.id, saved, unpaid);
            if (saved.plan.isUnpaid) return undefined;
            const { id } = await add(fund, saved);
            const firstFund = sync.views.of(firstFundId)?.fund;
            if (replaces && !replaces.deleted && firstFund)
              await sync.outbox.deleteEntry(firstFund, replaces);
            lastFund.remember(fund.id);
            return id;
          }}
        />
      )}
    </FundGate>
  );
}
