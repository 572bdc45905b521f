import { entryChangeBy, isClosed, may, personFinder, t, type Fund } from '@fundbook/shared';
import { router } from 'expo-router';
import { Chip, Inline } from '@/components/ui';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { usePeople } from '@/hooks/data/people';
import { asParams } from '@/hooks/screen/address-state';
import type { ShownEntry } from '@/lib/sync/overlay';

/** What an entry can lead to: a schedule, a refund, or a bill in its place. */
export function EntryPlans({ fund, entry }: { fund: Fund; entry: ShownEntry }) {
  const { user } = useAccount();
  const { kind, nature, amount, categoryId, beneficiary, invoiceNo, memberId, placeId } = entry;
  const isFromPocket = personFinder(usePeople(fund.id))(placeId) !== undefined;
  if (entry.deleted || nature === 'opening') return null;
  const open = (page: 'repeat' | 'unpaid' | 'edit') =>
    router.push(`/fund/${fund.id}/entry/${entry.id}/${page}`);
  const isRemovable =
    may(entryChangeBy(user.id, entry), fund) &&
    !isClosed(fund, entry.date) &&
    !entry.reconciliationId &&
    !entry.isWaiting;

  // As income it would be the fund's, and the others would go on owing their whole shares.
  const isSharedCost = isFromPocket && entry.shares.length > 0;
  async function lowerAmount() {
    const question = {
      title: t('Refund a split expense?'),
      message: t(
        'Lower its amount by what came back, and everyone’s share follows. If all of it came back, delete it.',
      ),
      action: t('Edit'),
    };
    if (await ask(question)) open('edit');
  }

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
      {nature === 'ordinary' && kind === 'expense' && (isRemovable || !isSharedCost) && (
        <Chip
          acts
          icon="reply"
          label={t('Refund')}
          onPress={() => (isSharedCost ? void lowerAmount() : refund())}
        />
      )}
    </Inline>
  );
}
