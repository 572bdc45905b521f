import type { EntryContent } from '@fundbook/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { FundGate } from '@/components/fund-gate/FundGate';
import { Chip, PickerSheet, Text } from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useDashboard } from '@/hooks/data/funds';
import { useLastFund, writableFunds } from '@/hooks/data/last-fund';
import { useToday } from '@/hooks/screen/today';
import { formValuesOf } from './form-values';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { EntryForm } from './EntryForm';

function FundChoice({ fund, onChange }: { fund: ShownFund; onChange(fundId: string): void }) {
  const [isOpen, setIsOpen] = useState(false);
  const funds = writableFunds(useDashboard().data?.funds ?? []);
  const options = funds.map(({ id, name, type, currency }) => ({
    value: id,
    label: name,
    detail: currency,
    icon: FUND_TYPE_LOOKS[type].icon,
  }));
  return (
    <View style={{ maxWidth: '45%', paddingEnd: SPACE.cards }}>
      {funds.some(({ id }) => id !== fund.id) ? (
        <Chip
          opens
          numberOfLines={1}
          label={fund.name}
          aria-label={`Fund: ${fund.name}`}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Text variant="badge" tone="muted" numberOfLines={1}>
          {fund.name}
        </Text>
      )}
      {isOpen && (
        <PickerSheet
          title="Fund"
          options={options}
          value={fund.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

/** `like` is an entry to duplicate. The copy is dated today and gets its own invoice number and receipts. */
export function NewEntry({ fundId: firstFundId, like }: { fundId: string; like?: EntryContent }) {
  const { user, sync } = useAccount();
  const [fundId, setFundId] = useState(firstFundId);
  const lastFund = useLastFund();
  const start = formValuesOf({ memberId: user.id, ...like, invoiceNo: null, date: useToday() });

  return (
    <FundGate keepsOpen fundId={fundId} title="New entry" action="addEntry">
      {(fund, lostBecause) => (
        <EntryForm
          fund={fund}
          start={start}
          lostBecause={lostBecause}
          fundChoice={(onSwitch) => (
            <FundChoice
              fund={fund}
              onChange={(id) => {
                if (id !== fundId) onSwitch();
                setFundId(id);
              }}
            />
          )}
          save={async (content, receipts) => {
            await sync.outbox.addEntry(
              fund,
              { id: user.id, name: user.displayName ?? '' },
              content,
              receipts,
            );
            lastFund.remember(fund.id);
          }}
        />
      )}
    </FundGate>
  );
}
