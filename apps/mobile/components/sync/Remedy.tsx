import { dayField, isClosed, shiftDay, t, closedThroughPhrase, type Fund } from '@fundbook/shared';
import { useState } from 'react';
import { Button, DateField } from '@/components/ui';
import { useAccount } from '@/context/account';
import { useAction } from '@/hooks/screen/actions';
import { useToday } from '@/hooks/screen/today';
import type { Outbox } from '@/lib/sync/outbox';
import type { PendingChange } from '@/lib/sync/pending-change';

/** Asks for the one thing that a refused change lacks, and sends it again. */
export function Remedy({ change, fund }: { change: PendingChange; fund: Fund }) {
  const { outbox } = useAccount().sync;
  const today = useToday();
  // A move may have been refused for the other fund's closing.
  const isClosedHere = isClosed(fund, change.payload.entry.date);
  const [date, setDate] = useState(
    isClosedHere && fund.closedThrough ? shiftDay(fund.closedThrough, 1) : today,
  );
  const { run } = useAction((lacking: Parameters<Outbox['supply']>[1]) => outbox.supply(change, lacking));

  switch (change.status.state === 'failed' && change.status.needs) {
    case 'date': {
      const error = date && isClosed(fund, date) ? closedThroughPhrase(fund)() : undefined;
      return (
        <>
          <DateField label={t('New date')} value={date} error={error} onChange={setDate} />
          <Button
            label={t('Send with this date')}
            disabled={Boolean(error) || !dayField.safeParse(date).success}
            onPress={() => run({ date })}
          />
        </>
      );
    }
    case 'unscheduling':
      return (
        change.table === 'entries' && (
          <Button
            kind="secondary"
            label={t('Keep it as a separate entry')}
            onPress={() => run({ occurrence: undefined })}
          />
        )
      );
    case 'alone':
      return <Button label={t('Change this side alone')} onPress={() => run({ alone: true })} />;
    case 'beforeOpening':
      return (
        <>
          <Button
            kind="secondary"
            label={t('Already in the starting balance')}
            onPress={() => run({ beforeOpening: 'inside' })}
          />
          <Button
            kind="secondary"
            label={t('On top of it')}
            onPress={() => run({ beforeOpening: 'extra' })}
          />
        </>
      );
    default:
      return null;
  }
}
