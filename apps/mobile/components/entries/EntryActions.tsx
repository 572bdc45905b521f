import { entryChangeBy, hasSlip, isClosed, may, t, type Entry } from '@fundbook/shared';
import { router } from 'expo-router';
import { slipAction } from '@/components/ledger/slip-links';
import { Button, Inline } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { useDeletion } from '@/hooks/data/deletion';
import { goBack } from '@/hooks/screen/navigation';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export function EntryActions({ fund, entry }: { fund: ShownFund; entry: Entry }) {
  const { user } = useAccount();
  const mayChange = may(entryChangeBy(user.id, entry), fund);
  const open = (page: 'edit' | 'duplicate') => router.push(`/fund/${fund.id}/entry/${entry.id}/${page}`);
  const { remove, restore } = useDeletion(fund);
  const isLocked = isClosed(fund, entry.date);
  const slip = slipAction(entry);
  const slipButton = hasSlip(entry) && (
    <Button kind="secondary" icon="print" label={slip.label} onPress={slip.run} />
  );

  if (entry.deleted)
    return (
      <>
        {mayChange && !isLocked && (
          <Button icon="undo" label={t('Restore')} onPress={() => restore.run(entry)} />
        )}
        {slipButton}
      </>
    );
  return (
    <Inline wrap style={{ rowGap: SPACE.tiles }}>
      {mayChange && (
        <Button
          kind="secondary"
          icon={isLocked ? 'paperclip' : 'pencil'}
          label={isLocked ? t('Add a receipt') : t('Edit')}
          onPress={() => open('edit')}
        />
      )}
      {may('addEntry', fund) && entry.nature !== 'opening' && (
        <Button kind="secondary" icon="clone" label={t('Duplicate')} onPress={() => open('duplicate')} />
      )}
      {slipButton}
      {mayChange && !isLocked && !entry.reconciliationId && (
        <Button
          kind="dangerLink"
          icon="trash"
          label={t('Delete')}
          onPress={() => remove.run(entry, () => goBack(`/fund/${fund.id}`))}
          style={{ marginStart: 'auto' }}
        />
      )}
    </Inline>
  );
}
