import { bulkRoutes, t } from '@fundbook/shared';
import { toast } from '@/context/toasts';
import { useAction } from '@/hooks/screen/actions';
import { useFundChange } from './funds';

/** Undoes a change to many entries, or a settlement, by its revision. */
export function useUndo(id: string) {
  const change = useFundChange();
  const undo = useAction(async (revision: number) => {
    const { count } = await change(id, (api) =>
      api.call(bulkRoutes.undo, { params: { id }, body: { revision } }),
    );
    toast(count > 0 ? t('Undone') : t('Nothing is left to undo.'));
  });
  /** Confirms the change. One that changed nothing has no revision. */
  function offer(message: string, { revision }: { revision: number }) {
    toast(message, revision ? { label: t('Undo'), run: () => undo.run(revision) } : undefined);
  }
  return { ...undo, offer };
}
