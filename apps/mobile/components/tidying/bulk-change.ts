import { RequestFailure } from '@fundbook/api-client';
import { bulkRoutes, t } from '@fundbook/shared';
import { useState } from 'react';
import { requireWithinLimit, type SelectionBarProps } from '@/components/ledger/selection';
import { useAccount } from '@/context/account';
import { ask } from '@/context/questions';
import { absorbSecondTap } from '@/context/tap-shield';
import { useFundChange } from '@/hooks/data/funds';
import { useUndo } from '@/hooks/data/undo';
import { useAction } from '@/hooks/screen/actions';
import { messageOf } from '@/lib/i18n/format';
import { sortOut, type BulkChange } from './obstacles';

const DONE: Record<BulkChange['action'], (count: number) => string> = {
  edit: (count) =>
    t('{count, plural, =0 {Nothing needed changing} one {# entry changed} other {# entries changed}}', {
      count,
    }),
  delete: (count) => t('{count, plural, one {# entry deleted} other {# entries deleted}}', { count }),
  restore: (count) => t('{count, plural, one {# entry restored} other {# entries restored}}', { count }),
};

/** Makes a change to the selected entries. If some cannot take it, it offers to go on without them. */
export function useBulkChange(
  { fund, selection }: SelectionBarProps,
  askAboutOpening: (change: BulkChange) => void,
) {
  const { id } = fund;
  const { user } = useAccount();
  const send = useFundChange();
  const { offer } = useUndo(id);
  const chosen = selection.entries.map((entry) => entry.id).join();
  const [failed, setFailed] = useState<{ chosen: string; message: string }>();

  const action = useAction(async (change: BulkChange) => {
    setFailed(undefined);
    try {
      requireWithinLimit(selection.entries.length);
      const { free, causes } = sortOut(selection.entries, change, fund, user.id);
      if (free.length === 0)
        throw new Error([t('None of these entries can take this change.'), ...causes].join('\n'));
      const question = {
        title: t(
          '{count, plural, one {# entry cannot take this change} other {# entries cannot take this change}}',
          { count: selection.entries.length - free.length },
        ),
        message: causes.join('\n'),
        action: t('Go on with the other {count, number}', { count: free.length }),
        isDestructive: change.action === 'delete',
      };
      // With an answer about the starting balance this is a second try, and the user has agreed already.
      if (causes.length > 0 && !change.beforeOpening && !(await ask(question))) return;

      const body = { ...change, entries: free.map((entry) => ({ id: entry.id, version: entry.version })) };
      const done = await send(id, (api) => api.call(bulkRoutes.change, { params: { id }, body }));
      absorbSecondTap();
      selection.clear();
      offer(DONE[change.action](done.count), done);
    } catch (error) {
      if (error instanceof RequestFailure && 'beforeOpening' in error.fields) askAboutOpening(change);
      else setFailed({ chosen, message: messageOf(error) });
    }
  });
  return { ...action, failure: failed?.chosen === chosen ? failed.message : null };
}
