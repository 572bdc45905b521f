import {
  closedThroughPhrase,
  dayField,
  fundRoutes,
  lastDayOf,
  monthOf,
  shiftMonth,
  t,
  type Day,
} from '@fundbook/shared';
import { useState } from 'react';
import { Banner, Button, Chips, DateField, Failure, OfflineNote, Sheet, Text } from '@/components/ui';
import { toast } from '@/context/toasts';
import { useFundChange } from '@/hooks/data/funds';
import { useAction } from '@/hooks/screen/actions';
import { useToday } from '@/hooks/screen/today';
import { messageOf } from '@/lib/i18n/format';
import type { ShownFund } from '@/lib/sync/dashboard-view';

export function ClosingSheet({ fund, onClose }: { fund: ShownFund; onClose(): void }) {
  const changeFund = useFundChange();
  const today = useToday();
  const monthEnd = lastDayOf(shiftMonth(monthOf(today), -1));
  const yearEnd = `${Number(today.slice(0, 4)) - 1}-12-31`;
  const [day, setDay] = useState(
    fund.closedThrough && fund.closedThrough > monthEnd ? fund.closedThrough : monthEnd,
  );
  const [failure, setFailure] = useState<string | null>(null);
  const error =
    day > today ? t('Choose today or an earlier day') : dayField.safeParse(day).error && t('Choose a date');
  const isReopening = fund.closedThrough !== null && day < fund.closedThrough;

  const close = useAction(
    async (closedThrough: Day | null) => {
      await changeFund(fund.id, ({ call }) =>
        call(fundRoutes.edit, { params: { id: fund.id }, body: { closedThrough } }),
      );
      onClose();
      toast(closedThrough ? closedThroughPhrase({ closedThrough })() : t('The books are open.'));
    },
    (refusal) => setFailure(messageOf(refusal)),
  );

  return (
    <Sheet title={t('Close the books')} onClose={onClose}>
      <OfflineNote />
      <Failure message={failure} />
      <Text tone="secondary">
        {t(
          'Nothing on or before this day can then be added, edited or deleted. You can reopen the books, and Activity will say so.',
        )}
      </Text>
      <DateField label={t('Closed through')} value={day} error={error} onChange={setDay} />
      {yearEnd !== monthEnd && (
        <Chips
          label={t('Usual days')}
          options={[
            { value: monthEnd, label: t('End of last month') },
            { value: yearEnd, label: t('End of last year') },
          ]}
          value={day}
          onChange={setDay}
        />
      )}
      {fund.waiting.count > 0 && (
        <Banner
          tone="warning"
          message={t('Changes on this device are waiting to sync. Any in the closed period will be refused.')}
        />
      )}
      <Button
        label={isReopening ? t('Reopen the days after it') : t('Close the books')}
        disabled={Boolean(error) || day === fund.closedThrough}
        busy={close.isBusy}
        needsServer
        onPress={() => close.run(day)}
      />
      {fund.closedThrough && (
        <Button
          kind="dangerLink"
          label={t('Reopen everything')}
          needsServer
          onPress={() => close.run(null)}
        />
      )}
    </Sheet>
  );
}
