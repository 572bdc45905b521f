import { editedContent, newContent, t, type EntryEdits } from '@fundbook/shared';
import { useState } from 'react';
import { FundGate } from '@/components/fund-gate/FundGate';
import { useAccount } from '@/context/account';
import { useLastFund } from '@/hooks/data/last-fund';
import { useToday } from '@/hooks/screen/today';
import { EntryForm } from './EntryForm';
import { formValuesOf } from './form-values';

export function NewEntry({ fundId: firstFundId, prefill }: { fundId: string; prefill: EntryEdits }) {
  const { user, sync } = useAccount();
  const [fundId, setFundId] = useState(firstFundId);
  const lastFund = useLastFund();
  const blank = newContent({ kind: 'expense', date: useToday() }, user.id);
  const author = { id: user.id, name: user.displayName ?? '' };

  return (
    <FundGate keepsOpen fundId={fundId} title={t('New entry')} action="addEntry">
      {(fund, lostBecause) => (
        <EntryForm
          {...{ fund, lostBecause }}
          start={formValuesOf(editedContent(blank, prefill, user.id), fund)}
          onFundChange={setFundId}
          save={async ({ content, receipts }) => {
            const { id } = await sync.outbox.addEntry(fund, author, content, receipts);
            lastFund.remember(fund.id);
            return id;
          }}
        />
      )}
    </FundGate>
  );
}
