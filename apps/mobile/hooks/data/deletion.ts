import { t, type Entry } from '@fundbook/shared';
import { useAccount } from '@/context/account';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import type { FundLabel } from '@/lib/sync/pending-change';
import { useAskAboutOtherSide } from './other-side';
import { sayRefused } from './pending';

/** Deletes and restores a fund's entries, and says what the server made of it. */
export function useDeletion(fund: FundLabel) {
  const { outbox, views } = useAccount().sync;
  const askAboutOtherSide = useAskAboutOtherSide();

  const restore = useAction(async (deleted: Entry) => {
    const answers = await askAboutOtherSide(deleted);
    if (!answers) return;
    await outbox.restoreEntry(fund, deleted, answers);
    void outbox.outcomeFor(deleted.id).then((outcome) => {
      if (outcome === 'overtaken') return;
      const isBack = views.of(fund.id)?.entries.some((entry) => entry.id === deleted.id && !entry.deleted);
      if (!isBack) sayRefused(t('The entry was not restored.'));
      else
        toast(
          outcome === 'waiting' ? t('Restored on this device, and waiting to sync') : t('Entry restored'),
        );
    });
  });

  const remove = useAction(async (entry: Entry, onDeleted: () => void) => {
    const answers = await askAboutOtherSide(entry);
    if (!answers) return;
    const deleted = await outbox.deleteEntry(fund, entry, answers);
    toast(t('Entry deleted'), { label: t('Undo'), run: () => restore.run(deleted) });
    onDeleted();
    void outbox
      .outcomeFor(entry.id)
      .then((outcome) => outcome === 'stuck' && sayRefused(t('The entry was not deleted.')));
  });
  return { remove, restore };
}
