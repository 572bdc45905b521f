import { router } from 'expo-router';
import { useState } from 'react';
import { EntryRow } from '@/components/ledger/EntryRow';
import { SyncStrip } from '@/components/sync/SyncStrip';
import { AddButton, Button, Card, Chips, Empty, Loaded, Screen, SectionLabel } from '@/components/ui';
import { useDashboard } from '@/hooks/data/funds';
import { useLastFund, writableFunds } from '@/hooks/data/last-fund';
import { moneyText } from '@/lib/i18n/format';
import type { DashboardView, ShownFund } from '@/lib/sync/dashboard-view';
import { CurrencyOverview } from './CurrencyOverview';
import { FundCard } from './FundCard';
import { SpendingCard } from './SpendingCard';
import { TrendCard } from './TrendCard';

const newFund = () => router.push('/fund/new');
const joinFund = () => router.push('/join');

function ArchivedFunds({ funds, startsOpen }: { funds: ShownFund[]; startsOpen: boolean }) {
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (funds.length === 0) return null;
  return (
    <>
      <Button
        kind="link"
        icon={isOpen ? 'angle-up' : 'angle-down'}
        aria-expanded={isOpen}
        label={`Archived funds (${funds.length})`}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && funds.map((fund) => <FundCard key={fund.id} fund={fund} />)}
    </>
  );
}

interface OverviewProps {
  view: DashboardView;
  /** The currency that the user tapped, if they have. */
  chosen: string;
  onChoose(currency: string): void;
}

function Overview({ view: { funds, currencies, latest }, chosen, onChoose }: OverviewProps) {
  const summary = currencies.find(({ currency }) => currency === chosen) ?? currencies[0];
  const archived = (
    <ArchivedFunds funds={funds.filter(({ status }) => status === 'archived')} startsOpen={!summary} />
  );

  if (!summary) {
    return (
      <>
        <Empty icon="book" message={funds.length > 0 ? 'You have no active funds' : 'Create your first fund'}>
          <Button label="Create fund" onPress={newFund} />
          <Button kind="link" label="I have an invite code" onPress={joinFund} />
        </Empty>
        {archived}
      </>
    );
  }
  return (
    <>
      {currencies.length > 1 && (
        <Chips
          label="Currency"
          options={currencies.map(({ currency, balance }) => {
            const total = moneyText(balance, currency);
            return { value: currency, label: total.includes(currency) ? total : `${currency} · ${total}` };
          })}
          value={summary.currency}
          onChange={onChoose}
        />
      )}
      <CurrencyOverview summary={summary} />
      <TrendCard summary={summary} />
      <SectionLabel>Funds</SectionLabel>
      {funds.map((fund) => fund.status === 'active' && <FundCard key={fund.id} fund={fund} />)}
      <SpendingCard summary={summary} />
      {latest.length > 0 && (
        <>
          <SectionLabel>Latest entries</SectionLabel>
          <Card flush>
            {latest.map((entry) => {
              const fund = funds.find(({ id }) => id === entry.fundId);
              return (
                fund && <EntryRow key={entry.id} entry={entry} currency={fund.currency} whose={fund.name} />
              );
            })}
          </Card>
        </>
      )}
      {archived}
    </>
  );
}

export function Dashboard() {
  const dashboard = useDashboard();
  const lastFund = useLastFund();
  const [chosen, setChosen] = useState('');
  const writable = writableFunds(dashboard.data?.funds ?? []);

  async function quickAdd() {
    const inChosen = writable.filter(({ currency }) => currency === chosen);
    const fund = await lastFund.among(inChosen.length > 0 ? inChosen : writable);
    router.push({ pathname: '/entry/new', params: { fund: fund?.id } });
  }

  return (
    <Screen
      title="Dashboard"
      kind="tab"
      actions={
        <>
          <Button kind="link" label="Join fund" onPress={joinFund} style={{ paddingHorizontal: 4 }} />
          <Button
            kind="link"
            label="New fund"
            onPress={newFund}
            style={{ paddingStart: 4, paddingEnd: 12 }}
          />
        </>
      }
      strip={<SyncStrip />}
      floating={writable.length > 0 && <AddButton label="Add entry" onPress={quickAdd} />}
      onRefresh={dashboard.refetch}
    >
      <Loaded read={dashboard} heights={[104, 68, 260, 76]}>
        {(view) => <Overview view={view} chosen={chosen} onChoose={setChosen} />}
      </Loaded>
    </Screen>
  );
}
