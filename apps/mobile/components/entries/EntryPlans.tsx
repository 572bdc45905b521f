import { entryChangeBy, isClosed, may, t, type Fund } from '@fundbook/shared';
import { router } from 'expo-router';
import { Chip, Inline } from '@/components/ui';
import { useAccount } from '@/context/account';
import { asParams } from '@/hooks/screen/address-state';
import type { ShownEntry } from '@/lib/sync/overlay';

/** What an entry can lead to: a schedule, a refund, or a bill in its place. */
export function EntryPlans({ fund, entry }: { fund: Fund; entry: ShownEntry }) {
  const { user } = useAccount();
  const { kind, nature, amount, categoryId, beneficiary, invoiceNo, memberId, placeId } = entry;
  if (entry.deleted || nature === 'opening') return null;
  const open = (page: 'repeat' | 'unpaid') => router.push(`/fund/${fund.id}/entry/${entry.id}/${page}`);
  const isRemovable =
    may(entryChangeBy(user.id, entry), fund) &&
    !isClosed(fund, entry.date) &&
    !entry.reconciliationId &&
    !entry.isWaiting;

  function refund() {
    const fields = asParams({
      amount,
      categoryId,
      beneficiary,
      invoiceNo,
      memberId,
      placeId,
      note: t('Refund'),
    });
    router.push({ pathname: '/entry/new', params: { ...fields, fund: fund.id, kind: 'income' } });
  }

  return (
    <Inline wrap gap="tight">
      <Chip acts icon="repeat" label={t('Repeat')} onPress={() => open('repeat')} />
      {nature === 'ordinary' && isRemovable && (
        <Chip acts icon="clock-o" label={t('Not paid yet')} onPress={() => open('unpaid')} />
      )}
      {nature === 'ordinary' && kind === 'expense' && (
        <Chip acts icon="reply" label={t('Refund')} onPress={refund} />
      )}
    </Inline>
  );
}
