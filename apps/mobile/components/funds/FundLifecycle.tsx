import { fundRoutes, t } from '@fundbook/shared';
import { router } from 'expo-router';
import { ExportEverything } from '@/components/reports/ExportEverything';
import { Button, Column, SectionLabel } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { ask } from '@/context/questions';
import { toast } from '@/context/toasts';
import { useFundChange } from '@/hooks/data/funds';
import { useAction } from '@/hooks/screen/actions';
import { useCarefulApi } from '@/hooks/screen/careful-api';
import type { ShownFund } from '@/lib/sync/dashboard-view';

interface FundLifecycleProps {
  fund: ShownFund;
  isSaving: boolean;
  /** Archives the fund together with what is typed in its form. */
  saveAndArchive(): unknown;
  leave(navigate: () => void): void;
}

/** The owner's ways to archive, unarchive and delete a fund. */
export function FundLifecycle({ fund, isSaving, saveAndArchive, leave }: FundLifecycleProps) {
  const api = useCarefulApi();
  const changeFund = useFundChange();
  const { id, name } = fund;
  const isArchived = fund.status === 'archived';

  async function archive() {
    const isSure = await ask({
      title: t('Archive {name}?', { name }),
      message: t(
        'It becomes read-only for every member and leaves the totals. You can unarchive it at any time.',
      ),
      action: t('Archive'),
    });
    if (isSure) saveAndArchive();
  }

  const unarchive = useAction(async () => {
    await changeFund(id, () => api.call(fundRoutes.edit, { params: { id }, body: { status: 'active' } }));
    leave(() => router.dismissTo(`/fund/${id}`));
  });

  async function offerAlternatives() {
    const wantsMembers = await ask({
      title: t('A shared fund cannot be deleted'),
      message: t(
        '{name} also holds the books of {count, plural, one {# other member} other {# other members}}. Archive it, or transfer it to one of them and leave.',
        { name, count: fund.memberCount - 1 },
      ),
      action: t('Go to Members'),
      cancel: t('Back'),
    });
    if (wantsMembers) router.push(`/fund/${id}/members`);
  }

  const remove = useAction(async () => {
    if (fund.memberCount > 1) return offerAlternatives();
    const isSure = await ask({
      title: t('Delete {name}?', { name }),
      message: t('All its entries and receipts are deleted for good.'),
      action: t('Delete for good'),
      isDestructive: true,
      typedName: name,
    });
    if (!isSure) return;
    await changeFund(id, async () => {
      await api.call(fundRoutes.remove, { params: { id } });
      leave(() => router.dismissTo('/'));
    });
    toast(t('{name} was deleted', { name }));
  });

  return (
    <Column style={{ marginTop: SPACE.cards }}>
      <SectionLabel>{t('When you are done with it')}</SectionLabel>
      <ExportEverything fund={fund} />
      <Button
        kind="secondary"
        icon="archive"
        label={isArchived ? t('Unarchive fund') : t('Archive fund')}
        needsServer
        disabled={isSaving}
        busy={unarchive.isBusy}
        onPress={isArchived ? unarchive.run : archive}
      />
      <Button
        kind="dangerLink"
        icon="trash"
        label={t('Delete fund')}
        needsServer
        busy={remove.isBusy}
        onPress={remove.run}
      />
    </Column>
  );
}
