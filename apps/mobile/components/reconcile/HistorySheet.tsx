import { may, reconciliationRoutes, t, type Reconciliation } from '@fundbook/shared';
import { Button, Row, Sheet } from '@/components/ui';
import { ask } from '@/context/questions';
import { toast } from '@/context/toasts';
import { useFundChange } from '@/hooks/data/funds';
import { useNameOf } from '@/hooks/data/people';
import { useReconciliations } from '@/hooks/data/reconciling';
import { useAction } from '@/hooks/screen/actions';
import { dayText, dotted, moneyText } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export function HistorySheet({
  fund,
  placeId,
  onClose,
}: {
  fund: ShownFund;
  placeId: string;
  onClose(): void;
}) {
  const history = useReconciliations(fund.id, placeId);
  const nameOf = useNameOf(fund.id);
  const changeFund = useFundChange();

  const undo = useAction(async ({ id, date }: Reconciliation) => {
    onClose();
    const isYes = await ask({
      title: t('Undo the reconciliation of {day}?', { day: dayText(date) }),
      message: t('Its entries can then be changed, and must be ticked again. Any adjusting entry stays.'),
      action: t('Undo'),
      isDestructive: true,
    });
    if (!isYes) return;
    await changeFund(fund.id, ({ call }) => call(reconciliationRoutes.undo, { params: { id } }));
    toast(t('Reconciliation undone'));
  });

  return (
    <Sheet flush title={t('Reconciliations')} onClose={onClose}>
      {history.data?.map((done, index) => (
        <Row
          key={done.id}
          title={dotted(dayText(done.date), moneyText(done.balance, fund.currency))}
          detail={dotted(
            t('{count, plural, one {# entry} other {# entries}}', { count: done.entryCount }),
            nameOf(done.authorId),
          )}
          end={
            index === 0 &&
            may('undoReconciliation', fund) && (
              <Button kind="dangerLink" label={t('Undo')} needsServer onPress={() => undo.run(done)} />
            )
          }
        />
      ))}
      {history.hasNextPage && <Button kind="link" label={t('Show older')} onPress={history.fetchNextPage} />}
    </Sheet>
  );
}
