import { counted, fundRoutes, isolated } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Column, SectionLabel } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { ask } from '@/context/questions';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { useFundChange } from '@/hooks/data/funds';
import type { ShownFund } from '@/lib/sync/dashboard-view';

/** The owner's ways to archive, unarchive and delete a fund. */
export function FundLifecycle({ fund, leave }: { fund: ShownFund; leave(navigate: () => void): void }) {
  const changeFund = useFundChange();
  const isArchived = fund.status === 'archived';
  const params = { id: fund.id };
  const name = isolated(fund.name);

  const toggleArchive = useAction(async () => {
    const message =
      'It becomes read-only for every member and leaves the totals. You can unarchive it at any time.';
    if (!isArchived && !(await ask({ title: `Archive ${name}?`, message, action: 'Archive' }))) return;
    await changeFund(fund.id, ({ call }) =>
      call(fundRoutes.edit, { params, body: { status: isArchived ? 'active' : 'archived' } }),
    );
    leave(() => router.dismissTo(`/fund/${fund.id}`));
  });

  async function offerAlternatives() {
    const wantsMembers = await ask({
      title: 'A shared fund cannot be deleted',
      message: `${name} also holds the books of ${counted(fund.memberCount - 1, 'other member')}. Archive it, or transfer it to one of them and leave.`,
      action: 'Go to Members',
      cancel: 'Back',
    });
    if (wantsMembers) router.push(`/fund/${fund.id}/members`);
  }

  const remove = useAction(async () => {
    if (fund.memberCount > 1) return offerAlternatives();
    const message = 'All its entries and receipts are deleted for good.';
    if (
      !(await ask({
        title: `Delete ${name}?`,
        message,
        action: 'Delete for good',
        isDestructive: true,
        typedName: fund.name,
      }))
    )
      return;
    await changeFund(fund.id, async ({ call }) => {
      await call(fundRoutes.remove, { params });
      leave(() => router.dismissTo('/'));
    });
    toast(`${name} was deleted`);
  });

  return (
    <Column style={{ marginTop: SPACE.cards }}>
      <SectionLabel>When you are done with it</SectionLabel>
      <Button
        kind="secondary"
        icon="archive"
        label={isArchived ? 'Unarchive fund' : 'Archive fund'}
        needsServer
        busy={toggleArchive.isBusy}
        onPress={toggleArchive.run}
      />
      <Button
        kind="dangerLink"
        icon="trash"
        label="Delete fund"
        needsServer
        busy={remove.isBusy}
        onPress={remove.run}
      />
    </Column>
  );
}
