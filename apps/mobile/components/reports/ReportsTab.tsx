import { t } from '@fundbook/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Empty, Loaded, PickerField, Screen } from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { useDashboard } from '@/hooks/data/funds';
import { dotted } from '@/lib/i18n/format';
import { FundsReport } from './FundsReport';
import { Reports } from './Reports';

const ALL_FUNDS = 'all';

export function ReportsTab() {
  const dashboard = useDashboard();
  const [chosenId, setChosenId] = useState<string>();
  const funds = dashboard.data?.funds ?? [];
  const fund =
    funds.find(({ id }) => id === chosenId) ?? funds.find(({ status }) => status === 'active') ?? funds[0];
  const showsAll = chosenId === ALL_FUNDS && funds.length > 1;
  // The fund that was shown first stays, also when it is archived or the list's order changes.
  if (fund && !showsAll && fund.id !== chosenId) setChosenId(fund.id);

  if (!fund) {
    return (
      <Screen kind="tab" title={t('Reports')}>
        <Loaded read={dashboard}>
          {() => (
            <Empty icon="pie-chart" message={t('Reports add up a fund’s entries. Create a fund to start.')}>
              <Button label={t('Create fund')} onPress={() => router.push('/fund/new')} />
            </Empty>
          )}
        </Loaded>
      </Screen>
    );
  }
  const options = funds.map(({ id, name, type, currency, status }) => ({
    value: id,
    label: name,
    detail: dotted(currency, status === 'archived' && t('Archived')),
    icon: FUND_TYPE_LOOKS[type].icon,
  }));
  const all = {
    value: ALL_FUNDS,
    label: t('All funds'),
    detail: t('Side by side'),
    icon: 'th-list',
  } as const;
  const picker = (
    <PickerField
      label={t('Fund')}
      options={funds.length > 1 ? [all, ...options] : options}
      value={showsAll ? ALL_FUNDS : fund.id}
      onChange={setChosenId}
    />
  );
  if (showsAll) return <FundsReport funds={funds} picker={picker} onChoose={setChosenId} />;
  return <Reports key={fund.id} fund={fund} picker={picker} />;
}
