import { entryChangeBy, may, t, type Entry } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Inline } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAccount } from '@/context/account';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { goBack } from '@/hooks/screen/navigation';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export function EntryActions({ fund, entry }: { fund: ShownFund; entry: Entry }) {
  const { user, sync } = useAccount();
  const mayChange = may(entryChangeBy(user.id, entry), fund);
  const open = (page: 'edit' | 'duplicate') => router.push(`/fund/${fund.id}/entry/${entry.id}/${page}`);

  const restore = useAction(async (deleted: Entry) => {
    await sync.outbox.restoreEntry(fund, deleted);
    toast(t('Entry restored'));
  });
  const remove = useAction(async () => {
    const deleted = await sync.outbox.deleteEntry(fund, entry);
    toast(t('Entry deleted'), { label: t('Undo'), run: () => restore.run(deleted) });
    goBack(`/fund/${fund.id}`);
  });

  if (entry.deleted)
    return mayChange && <Button icon="undo" label={t('Restore')} onPress={() => restore.run(entry)} />;
  return (
    <Inline wrap style={{ rowGap: SPACE.tiles }}>
      {mayChange && <Button kind="secondary" icon="pencil" label={t('Edit')} onPress={() => open('edit')} />}
      {may('addEntry', fund) && (
        <Button kind="secondary" icon="clone" label={t('Duplicate')} onPress={() => open('duplicate')} />
      )}
      {mayChange && (
        <Button
          kind="dangerLink"
          icon="trash"
          label={t('Delete')}
          onPress={remove.run}
          style={{ marginStart: 'auto' }}
        />
      )}
    </Inline>
  );
}
