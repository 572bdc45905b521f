import { labels, may, msg, t, type FundType } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Empty } from '@/components/ui';
import { FUND_TYPE_LOOKS } from '@/constants/labels';
import { useAddEntry } from '@/hooks/data/add-entry';
import type { ShownFund } from '@/lib/sync/dashboard-view';
import { useFundParts } from '@/hooks/data/places';

const FIRST_STEPS = labels<FundType>({
  personal: msg('No entries yet. Start with something that you spent or received today.'),
  household: msg('No entries yet. Invite the people you live with, so that everyone records what they pay.'),
  business: msg(
    'No entries yet. Record an invoice with its line items, and Reports will add up each product.',
  ),
  project: msg(
    'No entries yet. Record the project’s money as income, and the balance will show what is left.',
  ),
  shared: msg('No entries yet. Invite the members, so that everyone sees where the money goes.'),
});

/** The first step that suits the fund's type. */
export function EmptyFund({ fund }: { fund: ShownFund }) {
  const { id, type } = fund;
  const addEntry = useAddEntry(id);
  const { icon } = FUND_TYPE_LOOKS[type];
  const hasBudgets = Boolean(useFundParts(id)?.budgets.length);
  if (!addEntry) return <Empty icon={icon} message={t('No entries yet.')} />;

  const isForPeople = type === 'household' || type === 'shared';
  const invitesFirst = isForPeople && fund.memberCount === 1 && may('invite', fund);
  const aimsFirst = type === 'project' && !hasBudgets && may('changeBudgets', fund);
  const message = aimsFirst
    ? t(
        'No entries yet. Say how much the project is to raise, and every entry will show how far it has come.',
      )
    : FIRST_STEPS[isForPeople && !invitesFirst ? 'personal' : type];
  return (
    <Empty icon={icon} message={message}>
      {aimsFirst && (
        <Button
          label={t('Set a target')}
          onPress={() => router.push(`/fund/${id}/budget/new?kind=income&every=once`)}
        />
      )}
      {invitesFirst && (
        <Button label={t('Invite people')} onPress={() => router.navigate(`/fund/${id}/members`)} />
      )}
      <Button
        kind={invitesFirst || aimsFirst ? 'link' : 'primary'}
        label={type === 'business' ? t('Record an invoice') : t('Record the first entry')}
        onPress={addEntry}
      />
      <Button kind="link" label={t('Import old books')} onPress={() => router.push(`/fund/${id}/import`)} />
    </Empty>
  );
}
