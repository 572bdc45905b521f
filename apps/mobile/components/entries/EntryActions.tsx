import { entryChangeBy, may, type Entry } from '@fundbook/shared';
import { router } from 'expo-router';
import { Button, Inline } from '@/components/ui';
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
    toast('Entry restored');
  });
  const remove = useAction(async () => {
    const deleted = await sync.outbox.deleteEntry(fund, entry);
    toast('Entry deleted', { label: 'Undo', run: () => restore.run(deleted) });
    goBack(`/fund/${fund.id}`);
  });

  if (entry.deleted)
    return mayChange && <Button icon="undo" label="Restore" onPress={() => restore.run(entry)} />;
  return (
    <Inline wrap gap="wide">
      {mayChange && <Button kind="link" icon="pencil" label="Edit" onPress={() => open('edit')} />}
      {may('addEntry', fund) && (
        <Button kind="link" icon="clone" label="Duplicate" onPress={() => open('duplicate')} />
      )}
      {mayChange && (
        <Button
          kind="dangerLink"
          icon="trash"
          label="Delete"
          onPress={remove.run}
          style={{ marginStart: 'auto' }}
        />
      )}
    </Inline>
  );
}
